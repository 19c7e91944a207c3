import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FadeInView, RingsArt, Screen, Text } from '../../components/ui';
import { colors, radii, spacing } from '../../design-system';

const MAX_ART_SIZE = 224;

export interface StepProps {
  progress: { stepNumber: number; stepCount: number };
  onContinue(): void;
}

interface StepLayoutProps {
  progress: StepProps['progress'];
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({ progress, footer, children }: StepLayoutProps): ReactElement {
  const { stepNumber, stepCount } = progress;
  const progressBar = (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepNumber} of ${stepCount}`}
      style={styles.progressBar}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < stepNumber && styles.reachedSegment]} />
      ))}
    </View>
  );
  return (
    <Screen header={progressBar} footer={<View style={styles.footer}>{footer}</View>}>
      <FadeInView style={styles.content}>{children}</FadeInView>
    </Screen>
  );
}

interface StepExplanationProps {
  icon: LucideIcon;
  color: string;
  title: string;
  /** An element replaces the explanatory text. */
  message: string | ReactElement;
}

export function StepExplanation({ icon, color, title, message }: StepExplanationProps): ReactElement {
  return (
    <View style={styles.explanation}>
      <RingsArt icon={icon} color={color} size={MAX_ART_SIZE} canShrink />
      <View style={styles.texts}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        {typeof message === 'string' ? (
          <Text variant="reading" color={colors.textSecondary} align="center">
            {message}
          </Text>
        ) : (
          message
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progressBar: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  segment: { flex: 1, height: spacing.xs, backgroundColor: colors.controlBorder, borderRadius: radii.full },
  reachedSegment: { backgroundColor: colors.accent },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  explanation: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  texts: { alignSelf: 'stretch', gap: spacing.md },
});
