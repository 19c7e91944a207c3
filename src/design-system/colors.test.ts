import { applyOpacity, colors, severityColors } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const SURFACES = [colors.background, colors.raised, colors.card, colors.overlay];
const SIGNAL_COLORS = [
  colors.accent,
  colors.mesh,
  colors.warning,
  colors.danger,
  ...Object.values(severityColors),
];

function parseChannels(color: string): number[] {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) / 255);
}

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(channels: number[]): number {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The contrast of `color` against `surface` under a layer of `color` at `tintOpacity`. */
function calculateContrast(color: string, surface: string, tintOpacity = 0): number {
  const foreground = parseChannels(color);
  const background = parseChannels(surface).map(
    (value, index) => value + (foreground[index] - value) * tintOpacity,
  );
  return (calculateLuminance(foreground) + 0.05) / (calculateLuminance(background) + 0.05);
}

it.each([colors.textPrimary, colors.textBody, colors.textSecondary, ...SIGNAL_COLORS])(
  'text in %s meets WCAG AA on every surface and on its own tint',
  (color) => {
    const ratios = [
      ...SURFACES.map((surface) => calculateContrast(color, surface)),
      calculateContrast(color, colors.card, 0.12),
    ];

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);

it.each(SIGNAL_COLORS)('text on a fill of %s meets WCAG AA', (color) => {
  expect(calculateContrast(color, colors.textOnFill)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

it('pads the alpha channel to two digits', () => {
  expect(applyOpacity('#39FF14', 0.02)).toBe('#39FF1405');
});
