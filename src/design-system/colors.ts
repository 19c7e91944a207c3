export const colors = {
  background: '#050816',
  raised: '#0B1220',
  card: '#101827',
  overlay: '#1B2638',
  scrim: 'rgba(2, 4, 12, 0.76)',
  hairline: 'rgba(148, 163, 184, 0.16)',
  controlBorder: '#2B3750',

  textPrimary: '#F8FAFC',
  textBody: '#E2E8F0',
  textSecondary: '#A3B1C6',
  textOnFill: '#050816',

  accent: '#39FF14',
  mesh: '#00BFFF',
  warning: '#FACC15',
  danger: '#FF6467',
} as const;

export const severityColors = {
  low: '#A5B4FC',
  medium: '#FACC15',
  high: '#FB923C',
  critical: '#FF6467',
} as const;

export const mapColors = {
  land: '#182337',
  water: '#071022',
  coast: '#31456A',
} as const;

/** `color` must have the form #RRGGBB. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}

export function getTintStyle(color: string): { backgroundColor: string; borderColor: string } {
  return { backgroundColor: applyOpacity(color, 0.1), borderColor: applyOpacity(color, 0.26) };
}

export function getGlowStyle(color: string): { boxShadow: string } {
  return { boxShadow: `0 4px 18px ${applyOpacity(color, 0.24)}` };
}
