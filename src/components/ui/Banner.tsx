import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, getTintStyle, radii, sizes, spacing } from '../../design-system';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The action moves below the text when less than this width would remain. */
const MIN_TEXT_WIDTH = 150;

interface BannerProps {
  icon: LucideIcon;
  title?: string;
  message?: string;
  color?: string;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress(): void };
  /** Announces the text to screen readers. Use it for the result of a user's action. */
  isAnnounced?: boolean;
}

export function Banner({
  icon,
  title,
  message,
  color = colors.warning,
  action,
  isAnnounced = false,
}: BannerProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const spokenText = [title, message].filter(Boolean).join('. ');
  useAnnouncement(isAnnounced ? spokenText : undefined);

  const style = [styles.banner, getTintStyle(color)];
  const content = (
    <>
      <Icon icon={icon} color={color} />
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {title !== undefined && (
            <Text variant="control" weight="semibold">
              {title}
            </Text>
          )}
          {message !== undefined && (
            <Text variant={title ? 'caption' : 'control'} weight="regular" color={colors.textBody}>
              {message}
            </Text>
          )}
        </View>
        {action && (
          <Text
            variant="control"
            weight="semibold"
            color={color === colors.textSecondary ? colors.accent : color}
          >
            {action.label}
          </Text>
        )}
      </View>
    </>
  );

  return action ? (
    <PressableScale aria-label={`${spokenText} ${action.label}`} onPress={action.onPress} style={style}>
      {content}
    </PressableScale>
  ) : (
    <View accessible role={isAnnounced ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
});
