export const motion = { pressScale: 0.97, enterDurationMs: 220, pulseDurationMs: 1_800 } as const;
