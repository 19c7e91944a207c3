import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconTile, Text } from '../../components/ui';
import { colors, spacing } from '../../design-system';
import { MeshArt } from './MeshArt';
import { StepLayout } from './StepLayout';
import type { StepProps } from './StepLayout';

const FEATURES = [
  { icon: ShieldCheck, text: 'Every sender is checked' },
  { icon: Waypoints, text: 'You help warn your neighbors' },
  { icon: Lock, text: 'No account and no tracking' },
];

export function WelcomeStep({ progress, onContinue }: StepProps): ReactElement {
  return (
    <StepLayout progress={progress} footer={<Button label="Get started" onPress={onContinue} />}>
      <MeshArt />
      <Text variant="display" role="heading">
        Get warned, even{'\n'}
        <Text variant="display" color={colors.accent}>
          with no signal.
        </Text>
      </Text>
      <Text color={colors.textSecondary}>
        When networks fail, Beaconline passes alerts from phone to phone over Bluetooth.
      </Text>
      <View style={styles.features}>
        {FEATURES.map(({ icon, text }) => (
          <View key={text} style={styles.feature}>
            <IconTile icon={icon} size="sm" />
            <Text color={colors.textPrimary}>{text}</Text>
          </View>
        ))}
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  features: { gap: spacing.md, paddingVertical: spacing.sm },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
