import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, SCREEN_MARGIN, spacing } from '../../design-system';
import { FadeInView } from './FadeInView';
import { IconButton } from './IconButton';
import { ModalBackdrop } from './ModalBackdrop';
import { Text } from './Text';

interface BottomSheetProps {
  title: string;
  isVisible: boolean;
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({ title, isVisible, onClose, footer, children }: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ModalBackdrop label={title} isVisible={isVisible} position="flex-end" onClose={onClose}>
      <FadeInView style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
        <View style={styles.header}>
          <Text variant="headline" role="heading">
            {title}
          </Text>
          <IconButton icon={X} label="Close" color={colors.textSecondary} onPress={onClose} />
        </View>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.content}>{footer}</View>}
      </FadeInView>
    </ModalBackdrop>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingLeft: SCREEN_MARGIN + spacing.xs,
    paddingRight: spacing.sm,
  },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN },
});
