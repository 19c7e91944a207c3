import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, maxFontScales, sizes, spacing } from '../../design-system';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface LargeHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The title of a tab. It is part of the scrolling content, so large text leaves room for the rest. */
export function LargeHeader({ title, subtitle, trailing }: LargeHeaderProps): ReactElement {
  return (
    <View style={styles.large}>
      <View style={styles.largeTitleRow}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {trailing}
      </View>
      {subtitle !== undefined && (
        <Text variant="control" weight="regular" color={colors.textSecondary} style={styles.subtitle}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

interface CompactHeaderProps {
  title?: string;
  trailing?: ReactNode;
}

/** The bar of a pushed screen, with its Back button. */
export function CompactHeader({ title, trailing }: CompactHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.compact}>
      <IconButton icon={ChevronLeft} label="Back" size="lg" onPress={() => navigation.goBack()} />
      {title !== undefined && (
        <Text
          variant="reading"
          weight="semibold"
          color={colors.textPrimary}
          role="heading"
          align="center"
          maxFontSizeMultiplier={maxFontScales.heading}
        >
          {title}
        </Text>
      )}
      <View style={styles.compactTrailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  large: { paddingHorizontal: spacing.xs },
  largeTitleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  subtitle: { marginTop: -spacing.xxs },
  compact: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  compactTrailing: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', minWidth: sizes.touchTarget },
});
