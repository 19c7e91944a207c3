export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const SCREEN_MARGIN = spacing.lg;

export const radii = { tile: 10, input: 12, button: 14, card: 18, sheet: 24, full: 999 } as const;

export const sizes = { touchTarget: 44, control: 52, chip: 36, pill: 26, tabBar: 56 } as const;

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24 } as const;
