export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { sm: 8, md: 12, field: 14, lg: 16, xl: 20, xxl: 24, full: 999 } as const;

export const iconSizes = { metadata: 16, field: 18, action: 22, tile: 24 } as const;

export const MIN_TOUCH_TARGET_SIZE = 44;
export const HEADER_HEIGHT = 52;
export const MAX_COLUMN_WIDTH = 680;
