import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { colors, fontFamilies, maxFontScales, sizes, spacing, typography } from '../../design-system';
import { fieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Section } from './Section';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  hint?: string;
  error?: string;
  /** Marks the field without a message, for an error that several fields share. */
  isInvalid?: boolean;
  /** Turns red above `limit`. The field never truncates its text. */
  counter?: { count: number; limit: number };
  /** Shows a clear button while the field has text. */
  onClear?(): void;
  /** The minimum height of a multiline field, in lines. */
  minLineCount?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  isInvalid = Boolean(error),
  counter,
  onClear,
  minLineCount = 3,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isClearable = onClear !== undefined && Boolean(inputProps.value);
  const minHeight = minLineCount * typography.rowTitle.lineHeight + 2 * INPUT_PADDING;

  return (
    <Section
      label={isLabelHidden ? undefined : label}
      trailing={counter && <Counter {...counter} />}
      hint={hint}
      error={error}
    >
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          isInvalid && fieldStyles.invalid,
          (secureTextEntry || isClearable) && styles.boxWithButton,
        ]}
      >
        {icon && <Icon icon={icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={maxFontScales.text}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          selectionColor={colors.mesh}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && [styles.multiline, { minHeight }]]}
          {...inputProps}
        />
        {isClearable && (
          <IconButton icon={X} label="Clear text" color={colors.textSecondary} onPress={onClear} />
        )}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide password' : 'Show password'}
            color={colors.textSecondary}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Section>
  );
}

function Counter({ count, limit }: { count: number; limit: number }): ReactElement {
  return (
    <Text
      variant="mono"
      aria-label={`${count} of ${limit} characters`}
      color={count > limit ? colors.danger : undefined}
    >
      {`${count}/${limit}`}
    </Text>
  );
}

const INPUT_PADDING = 14;

const styles = StyleSheet.create({
  boxWithButton: { paddingRight: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: INPUT_PADDING,
    color: colors.textPrimary,
    fontFamily: fontFamilies.regular,
    fontSize: typography.rowTitle.fontSize,
    // The border of the box shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { lineHeight: typography.rowTitle.lineHeight, textAlignVertical: 'top' },
});
