import type { TextStyle } from 'react-native';

const tabularNumerals: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  screenTitle: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.4 },
  dialogTitle: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  sectionTitle: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  rowTitle: { fontSize: 15, lineHeight: 20, fontWeight: '800' },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '700', letterSpacing: 0 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400', letterSpacing: 0 },
  count: { fontSize: 15, lineHeight: 20, fontWeight: '700', ...tabularNumerals },
  metadata: { fontSize: 13, lineHeight: 19, fontWeight: '400', ...tabularNumerals },
  control: { fontSize: 13, lineHeight: 18, fontWeight: '600', letterSpacing: 0 },
  toast: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700', ...tabularNumerals },
  sectionLabel: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TypographyVariant = keyof typeof typography;

/** The card's text at each size that Settings offers. */
export const cardTypography = {
  small: { fontSize: 15, lineHeight: 24 },
  medium: { fontSize: 17, lineHeight: 27 },
  large: { fontSize: 20, lineHeight: 31 },
  extraLarge: { fontSize: 23, lineHeight: 35 },
} satisfies Record<string, TextStyle>;
