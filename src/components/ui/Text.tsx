import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import { colors, fontFamilies, maxFontScales, typography } from '../../design-system';
import type { TextVariant } from '../../design-system';

const DEFAULT_COLORS: Record<TextVariant, string> = {
  display: colors.textPrimary,
  title: colors.textPrimary,
  headline: colors.textPrimary,
  rowTitle: colors.textPrimary,
  reading: colors.textBody,
  body: colors.textBody,
  control: colors.textPrimary,
  caption: colors.textSecondary,
  pill: colors.textPrimary,
  label: colors.textSecondary,
  mono: colors.textSecondary,
};

const HEADING_MAX_SCALES: Partial<Record<TextVariant, number>> = {
  display: maxFontScales.heading,
  title: maxFontScales.heading,
  headline: maxFontScales.headline,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  weight?: keyof typeof fontFamilies;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, weight, align, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={HEADING_MAX_SCALES[variant] ?? maxFontScales.text}
      style={[
        typography[variant],
        // Shrinking lets text wrap inside a row.
        { color: color ?? DEFAULT_COLORS[variant], flexShrink: 1 },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
