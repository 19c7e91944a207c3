import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '../../design-system';
import { RingsArt } from './RingsArt';
import { Text } from './Text';

const ART_HEIGHT_RATIO = 0.21;

interface EmptyStateProps {
  icon: LucideIcon;
  color?: string;
  title: string;
  message?: string;
  /** Buttons that tell the user what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  color = colors.accent,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <RingsArt icon={icon} color={color} size={height * ART_HEIGHT_RATIO} />
      <View style={styles.texts}>
        <Text variant="headline" role="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color={colors.textSecondary} align="center">
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
});
