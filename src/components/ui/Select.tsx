import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, fontFamilies, playHaptic, sizes } from '../../design-system';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ChipSurface } from './Chip';
import { fieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SelectProps<Value extends string> {
  /** The accessible name and the title of the picker. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  variant?: 'field' | 'chip';
  /** Replaces the label of the selected option in the closed control. */
  displayText?: string;
  /** Tints a chip, for example while it filters a list. */
  isActive?: boolean;
}

export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'field',
  displayText,
  isActive = false,
}: SelectProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? label;
  const text = displayText ?? selectedLabel;

  const surface =
    variant === 'chip' ? (
      <ChipSurface label={text} trailingIcon={ChevronDown} isSelected={isActive} />
    ) : (
      <View style={fieldStyles.box}>
        <Text variant="rowTitle" weight="regular" style={styles.fieldText}>
          {text}
        </Text>
        <Icon icon={ChevronDown} size="sm" />
      </View>
    );

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(selectedValue) => {
        playHaptic('selection');
        onChange(selectedValue);
      }}
      itemStyle={styles.wheelItem}
      style={Platform.OS !== 'ios' && styles.transparentPicker}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  // The iOS picker is an inline wheel and needs a sheet. Android's opens its own dialog when pressed.
  if (Platform.OS === 'ios') {
    const closeSheet = (): void => setIsSheetOpen(false);
    return (
      <>
        <PressableScale
          aria-label={`${label}, ${selectedLabel}`}
          onPress={() => setIsSheetOpen(true)}
          style={styles.touchTarget}
        >
          {surface}
        </PressableScale>
        <BottomSheet
          title={label}
          isVisible={isSheetOpen}
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          {picker}
        </BottomSheet>
      </>
    );
  }
  return (
    <View style={styles.touchTarget}>
      <View aria-hidden>{surface}</View>
      {picker}
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', minHeight: sizes.touchTarget },
  fieldText: { flexGrow: 1 },
  wheelItem: { color: colors.textPrimary, fontFamily: fontFamilies.regular },
  // TalkBack skips a view whose opacity is 0.
  transparentPicker: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
