import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../design-system';
import { RingsArt } from './RingsArt';
import { Text } from './Text';

const MAX_ART_SIZE = 184;
const MAX_TEXT_WIDTH = 320;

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
  return (
    <View style={styles.container}>
      <RingsArt icon={icon} color={color} size={MAX_ART_SIZE} canShrink />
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
    padding: spacing.sm,
  },
  texts: { maxWidth: MAX_TEXT_WIDTH, gap: spacing.sm },
});
