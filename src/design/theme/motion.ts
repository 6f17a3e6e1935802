export const durationsMs = { short: 160, long: 360 } as const;

export const pressScales = { button: 0.96, card: 0.978 } as const;
