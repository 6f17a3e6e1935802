export const lightShadows = {
  card: '0 3px 10px #18181B0D',
  floatingButton: '0 8px 24px #4361EE4D',
  overlay: '0 8px 28px #18181B29',
};

export type ThemeShadows = typeof lightShadows;

/** The dark theme separates cards by their outlines alone. */
export const darkShadows: ThemeShadows = {
  card: 'none',
  floatingButton: '0 8px 24px #4361EE33',
  overlay: '0 8px 28px #00000080',
};
