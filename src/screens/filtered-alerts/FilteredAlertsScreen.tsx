import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../bootstrap/ServicesProvider';
import { AlertList } from '../../components/alert/AlertList';
import { Button, CompactHeader, EmptyState, Screen, Text } from '../../components/ui';
import { colors, spacing } from '../../design-system';
import { CATEGORIES } from '../../lib/alerts/alert';
import type { RootScreenProps } from '../../navigation/routes';
import { useAlertLists } from '../../store/hooks';

export function FilteredAlertsScreen({ navigation }: RootScreenProps<'FilteredAlerts'>): ReactElement {
  const { settings } = useServices();
  const { filteredAlerts } = useAlertLists();
  const header = <CompactHeader title="Hidden by filters" />;

  function showAllCategories(): void {
    navigation.goBack();
    settings.updateFields({ categories: [...CATEGORIES] });
  }

  if (filteredAlerts.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={ListFilter}
          color={colors.textSecondary}
          title="No alerts are hidden."
          message="Go back to see every active alert for your area."
        />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={<Button label="Show all categories" variant="secondary" onPress={showAllCategories} />}
    >
      <AlertList
        data={filteredAlerts}
        ListHeaderComponent={
          <Text color={colors.textSecondary} style={styles.introduction}>
            Active in your area, in categories you turned off.
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
});
