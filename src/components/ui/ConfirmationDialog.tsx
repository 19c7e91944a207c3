import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../design-system';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { ModalBackdrop } from './ModalBackdrop';
import { Text } from './Text';

interface ConfirmationDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  icon?: LucideIcon;
  color?: string;
  confirmLabel: string;
  dismissLabel?: string;
  onConfirm(): void;
  onDismiss(): void;
}

export function ConfirmationDialog({
  isVisible,
  title,
  message,
  icon,
  color = colors.danger,
  confirmLabel,
  dismissLabel = 'Cancel',
  onConfirm,
  onDismiss,
}: ConfirmationDialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ModalBackdrop label={title} isVisible={isVisible} position="center" onClose={onDismiss}>
      <View style={[styles.dialog, { marginBottom: insets.bottom + spacing.lg }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {icon && <IconTile icon={icon} color={color} size="lg" />}
          <Text variant="headline" role="heading">
            {title}
          </Text>
          <Text>{message}</Text>
          <View style={styles.buttons}>
            <Button label={confirmLabel} color={color} onPress={onConfirm} />
            <Button label={dismissLabel} variant="secondary" onPress={onDismiss} />
          </View>
        </ScrollView>
      </View>
    </ModalBackdrop>
  );
}

const MAX_DIALOG_WIDTH = 380;

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    width: '88%',
    maxWidth: MAX_DIALOG_WIDTH,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.sheet,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
});
