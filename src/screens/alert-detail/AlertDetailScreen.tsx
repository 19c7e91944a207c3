import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button, CompactHeader, EmptyState, Screen } from '../../components/ui';
import { colors } from '../../design-system';
import type { RootScreenProps } from '../../navigation/routes';
import { useReceivedAlert } from '../../store/hooks';
import { AlertDetail } from './AlertDetail';

export function AlertDetailScreen({ navigation, route }: RootScreenProps<'AlertDetail'>): ReactElement {
  const receivedAlert = useReceivedAlert(route.params.alertId);

  // A cancellation repeats its target's text, and would read as an active alert.
  if (receivedAlert === null || receivedAlert.alert.cancelsId !== null) {
    return (
      <Screen
        header={<CompactHeader />}
        footer={<Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          icon={SearchX}
          color={colors.textSecondary}
          title="This alert is no longer stored."
          message="It was removed from History, or it hasn't reached this phone."
        />
      </Screen>
    );
  }
  // The key resets speech, dialogs and scrolling when a notification opens another alert.
  return <AlertDetail key={receivedAlert.hash} receivedAlert={receivedAlert} />;
}
