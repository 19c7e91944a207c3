import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../design-system';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function SectionLabel({ label, trailing }: { label: string; trailing?: ReactNode }): ReactElement {
  return (
    <View style={styles.label}>
      <Text variant="label" role="heading">
        {label}
      </Text>
      {trailing}
    </View>
  );
}

interface SectionProps {
  label?: string;
  /** Appears at the end of the label's line. */
  trailing?: ReactNode;
  hint?: string;
  /** Replaces `hint` and is announced to screen readers. */
  error?: string;
  children: ReactNode;
}

/** A labelled group of rows or a labelled form control. */
export function Section({ label, trailing, hint, error, children }: SectionProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.section}>
      {label !== undefined && <SectionLabel label={label} trailing={trailing} />}
      {children}
      {error ? (
        <View role="alert" style={styles.note}>
          <Icon icon={CircleAlert} color={colors.danger} size="sm" />
          <Text variant="caption" weight="medium" color={colors.danger}>
            {error}
          </Text>
        </View>
      ) : (
        hint !== undefined && (
          <View style={styles.note}>
            <Text variant="caption">{hint}</Text>
          </View>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
});
