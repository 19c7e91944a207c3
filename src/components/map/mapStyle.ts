import { colors } from '../../design-system';

export const AREA_FILL_OPACITY = 0.13;
export const AREA_OUTLINE_WIDTH = 2;

export const USER_MARKER_COLORS = { home: colors.accent, live: colors.textPrimary } as const;
