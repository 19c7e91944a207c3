import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { PressableProps } from 'react-native';
import { colors, playHaptic, sizes, spacing } from '../../design-system';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconColor?: string;
  titleColor?: string;
  trailing?: ReactNode;
}

function RowContent({
  title,
  subtitle,
  icon,
  iconColor,
  titleColor,
  trailing,
}: RowContentProps): ReactElement {
  return (
    <View style={styles.content}>
      {icon && <IconTile icon={icon} color={iconColor} />}
      <View style={styles.texts}>
        <Text variant="rowTitle" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
      </View>
      {trailing}
    </View>
  );
}

/** A row that is not pressable itself. `children` appear below its title. */
export function Row({ children, ...content }: RowContentProps & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <RowContent {...content} />
      {children}
    </View>
  );
}

interface PressableRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'disabled' | 'onPress'> {
  content: RowContentProps;
}

function PressableRow({ content, ...props }: PressableRowProps): ReactElement {
  return (
    <Pressable
      aria-label={[content.title, content.subtitle].filter(Boolean).join(', ')}
      style={({ pressed }) => [styles.row, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    >
      <RowContent {...content} />
    </Pressable>
  );
}

interface NavigationRowProps extends RowContentProps {
  onPress(): void;
  disabled?: boolean;
}

/** `trailing` replaces the chevron; pass null for a row that performs an action. */
export function NavigationRow({ onPress, disabled, ...content }: NavigationRowProps): ReactElement {
  return (
    <PressableRow
      role="button"
      disabled={disabled}
      onPress={onPress}
      content={{ trailing: <Icon icon={ChevronRight} />, ...content }}
    />
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...content }: SwitchRowProps): ReactElement {
  return (
    <PressableRow
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      content={{ ...content, trailing: <SwitchIndicator isOn={value} /> }}
    />
  );
}

interface OptionRowProps extends Omit<RowContentProps, 'trailing'> {
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({ isSelected, onPress, ...content }: OptionRowProps): ReactElement {
  return (
    <PressableRow
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      content={{ ...content, trailing: isSelected && <Icon icon={Check} color={colors.accent} /> }}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  pressed: { backgroundColor: colors.overlay },
  disabled: { opacity: 0.5 },
});
