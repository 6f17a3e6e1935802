export { toneRoles, type ColorRole, type Tone } from './colors';
export { createTheme, useDesignTheme } from './createTheme';
export * from './dimensions';
export * from './motion';
export * from './typography';
