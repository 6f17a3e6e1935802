/** Colour roles, named as in Material 3 so that Paper's components read the same palette. */
export const lightColorRoles = {
  background: '#F5F4F0',
  surface: '#FFFFFF',
  surfaceVariant: '#F2F1ED',
  outline: '#E8E7E1',
  onSurface: '#111827',
  onSurfaceVariant: '#636A77',
  onSurfaceDisabled: '#A5A9B1',
  inverseSurface: '#111827',
  inverseOnSurface: '#FFFFFF',
  primary: '#4361EE',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EEF1FD',
  onPrimaryContainer: '#2A45C2',
  error: '#EE6055',
  errorContainer: '#FEF0EF',
  onErrorContainer: '#9B2D24',
  warning: '#FFB703',
  warningContainer: '#FFF8E0',
  onWarningContainer: '#5C3D00',
  success: '#1D9E75',
  successContainer: '#E8F5EF',
  onSuccessContainer: '#0F5233',
  match: '#D9DFFC',
  activeMatch: '#FFD44D',
  onActiveMatch: '#111827',
  backdrop: '#00000085',
};

export type ColorRole = keyof typeof lightColorRoles;
export type ColorsByRole = Record<ColorRole, string>;

export const darkColorRoles: ColorsByRole = {
  background: '#0F0F17',
  surface: '#1A1A26',
  surfaceVariant: '#252535',
  outline: '#2A2A40',
  onSurface: '#F0F0F8',
  onSurfaceVariant: '#9090A8',
  onSurfaceDisabled: '#5A5A70',
  inverseSurface: '#F0F0F8',
  inverseOnSurface: '#0F0F17',
  primary: '#7B74E8',
  onPrimary: '#0F0F17',
  primaryContainer: '#2A2760',
  onPrimaryContainer: '#9B96F0',
  error: '#FF6B6B',
  errorContainer: '#3A1A1A',
  onErrorContainer: '#FF9B9B',
  warning: '#FFB830',
  warningContainer: '#3A2A00',
  onWarningContainer: '#FFD080',
  success: '#2ED882',
  successContainer: '#0A2A1A',
  onSuccessContainer: '#5EFFA8',
  match: '#3B3780',
  activeMatch: '#FFB830',
  onActiveMatch: '#0F0F17',
  backdrop: '#00000085',
};

/** Android treats the colour `transparent` as unset and draws black text instead. */
export const INVISIBLE_TEXT_COLOR = '#FFFFFF00';

export type Tone = 'primary' | 'success' | 'warning' | 'error';

/** The fill and the text colour of a tinted element. The tone's own role is its solid colour. */
export const toneRoles = {
  primary: { container: 'primaryContainer', onContainer: 'onPrimaryContainer' },
  success: { container: 'successContainer', onContainer: 'onSuccessContainer' },
  warning: { container: 'warningContainer', onContainer: 'onWarningContainer' },
  error: { container: 'errorContainer', onContainer: 'onErrorContainer' },
} as const satisfies Record<Tone, { container: ColorRole; onContainer: ColorRole }>;
