import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../design-system';

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.input,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
