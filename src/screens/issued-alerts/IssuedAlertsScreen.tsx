import { FlashList } from '@shopify/flash-list';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, CompactHeader, EmptyState, Screen, screenPadding } from '../../components/ui';
import { spacing } from '../../design-system';
import type { RootScreenProps } from '../../navigation/routes';
import { useIssuedAlerts } from '../../store/hooks';
import { IssuedAlertRow } from './IssuedAlertRow';

export function IssuedAlertsScreen({ navigation }: RootScreenProps<'IssuedAlerts'>): ReactElement {
  const issuedAlerts = useIssuedAlerts();
  const isEmpty = issuedAlerts.length === 0;

  return (
    <Screen header={<CompactHeader title="My issued alerts" />} isScrollable={isEmpty}>
      {isEmpty ? (
        <EmptyState
          icon={Megaphone}
          title="No alerts issued yet"
          message="Alerts that you and your colleagues send appear here, each with its delivery status."
        >
          <Button
            label="Compose an alert"
            variant="secondary"
            onPress={() => navigation.popTo('Tabs', { screen: 'Compose' })}
          />
        </EmptyState>
      ) : (
        <FlashList
          data={issuedAlerts}
          keyExtractor={({ receivedAlert }) => receivedAlert.alert.id}
          renderItem={({ item }) => <IssuedAlertRow issuedAlert={item} />}
          ItemSeparatorComponent={RowSeparator}
          // The default keeps the visible rows in place, which hides a new first row.
          maintainVisibleContentPosition={{ disabled: true }}
          indicatorStyle="white"
          contentContainerStyle={screenPadding}
        />
      )}
    </Screen>
  );
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: spacing.md },
});
