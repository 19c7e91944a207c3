import * as SplashScreen from 'expo-splash-screen';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { Button, Card, EmptyState, Screen, Section, Text } from '../components/ui';
import { colors } from '../design-system';

const MAX_DETAIL_LINE_COUNT = 6;

interface ErrorScreenProps {
  error: unknown;
  onRestart(): void;
}

export function ErrorScreen({ error, onRestart }: ErrorScreenProps): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Screen footer={<Button label="Restart" icon={RotateCw} onPress={onRestart} />}>
      <EmptyState
        icon={TriangleAlert}
        color={colors.warning}
        title="Beaconline has stopped"
        message="You may miss alerts until you restart it. If this happens again, check that your phone has free storage."
      />
      <Section label="Details">
        <Card>
          <Text variant="mono" selectable numberOfLines={MAX_DETAIL_LINE_COUNT}>
            {error instanceof Error ? error.message : String(error)}
          </Text>
        </Card>
      </Section>
    </Screen>
  );
}
