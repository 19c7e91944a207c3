import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useServices } from '../../bootstrap/ServicesProvider';
import { AlertList } from '../../components/alert/AlertList';
import { Screen, showErrorToast } from '../../components/ui';
import { colors, spacing } from '../../design-system';
import { getSeverityRank } from '../../lib/alerts/alert';
import type { ReceivedAlert } from '../../lib/alerts/ReceivedAlert';
import { useAlertLists } from '../../store/hooks';
import { AlertsEmptyState } from './AlertsEmptyState';
import { AlertsHeader } from './AlertsHeader';
import { CategoryChips } from './CategoryChips';
import { FilteredAlertsNotice } from './FilteredAlertsNotice';
import { ModeStrip } from './ModeStrip';
import { SetupBanners } from './SetupBanners';

function isUrgent({ alert, verification }: ReceivedAlert): boolean {
  return verification === 'verified' && getSeverityRank(alert.severity) >= getSeverityRank('high');
}

export function AlertsScreen(): ReactElement {
  const { onlineSync } = useServices();
  const { visibleAlerts, filteredAlerts } = useAlertLists();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlashListRef<ReceivedAlert>>(null);
  useScrollToTop(listRef);

  async function refreshAlerts(): Promise<void> {
    setIsRefreshing(true);
    const isCaughtUp = await onlineSync.pullFeed();
    setIsRefreshing(false);
    if (!isCaughtUp) {
      showErrorToast("Couldn't check for new alerts. Check your internet connection.");
    }
  }

  // Banners must not push an urgent alert off the screen, so they then follow the list.
  const hasUrgentAlert = visibleAlerts.some(isUrgent);

  return (
    <Screen isScrollable={false}>
      <AlertList
        ref={listRef}
        data={visibleAlerts}
        ListHeaderComponent={
          <View style={styles.header}>
            <AlertsHeader isRefreshing={isRefreshing} onRefresh={refreshAlerts} />
            <ModeStrip isRefreshing={isRefreshing} />
            <CategoryChips />
            <FilteredAlertsNotice filteredAlerts={filteredAlerts} />
            {!hasUrgentAlert && <SetupBanners />}
          </View>
        }
        ListEmptyComponent={<AlertsEmptyState hasFilteredAlerts={filteredAlerts.length > 0} />}
        ListFooterComponent={hasUrgentAlert ? <SetupBanners /> : null}
        ListFooterComponentStyle={styles.footer}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshAlerts}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.overlay}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm },
});
