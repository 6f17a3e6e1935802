export { INVISIBLE_TEXT_COLOR, toneRoles, type ColorRole, type Tone } from './colors';
export { createTheme, useDesignTheme } from './createTheme';
export * from './dimensions';
export * from './motion';
export * from './typography';
