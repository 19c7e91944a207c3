import { Children, Fragment, isValidElement } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { colors, getTintStyle, radii, spacing } from '../../design-system';

interface CardProps extends ViewProps {
  /** Tints the border. */
  color?: string;
  isPadded?: boolean;
}

export function Card({ color, isPadded = true, style, ...props }: CardProps): ReactElement {
  const border = color !== undefined && { borderColor: getTintStyle(color).borderColor };
  return <View style={[styles.card, isPadded && styles.padded, border, style]} {...props} />;
}

/** A card with a divider between each pair of children. */
export function RowGroup({ children, ...props }: Omit<CardProps, 'isPadded'>): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.card,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  divider: { height: 1, backgroundColor: colors.hairline },
});
