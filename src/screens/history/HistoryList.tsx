import { FlashList } from '@shopify/flash-list';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatDay } from '../../components/time/formatTime';
import { screenPadding, SectionLabel } from '../../components/ui';
import { spacing } from '../../design-system';
import type { ReceivedAlert } from '../../lib/alerts/ReceivedAlert';
import { groupAlertsByDay } from './groupAlertsByDay';
import type { HistoryItem } from './groupAlertsByDay';
import { HistoryRow } from './HistoryRow';
import { useStartOfToday } from './useStartOfToday';

// Anchoring to a row would scroll the search field away whenever typing changes the rows.
const NO_SCROLL_ANCHOR = { disabled: true };
/** FlashList does not stretch its empty component to the free height. */
const EMPTY_STATE_HEIGHT_RATIO = 0.44;
const PAGING_THRESHOLD_SCREEN_COUNT = 2;

interface HistoryListProps {
  alerts: ReceivedAlert[];
  isEditing: boolean;
  header: ReactElement;
  emptyState: ReactElement;
  onEndReached(): void;
}

export function HistoryList({
  alerts,
  isEditing,
  header,
  emptyState,
  onEndReached,
}: HistoryListProps): ReactElement {
  const { fontScale, height } = useWindowDimensions();
  const items = useMemo(() => groupAlertsByDay(alerts), [alerts]);
  const [swipedAlertId, setSwipedAlertId] = useState<string | null>(null);
  // A row reports that it has closed after the next swipe has started.
  const handleSwipeClose = useCallback(
    (alertId: string) => setSwipedAlertId((currentId) => (currentId === alertId ? null : currentId)),
    [],
  );

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<HistoryItem>) =>
      item.type === 'day' ? (
        <DayHeading dayMs={item.dayMs} />
      ) : (
        <HistoryRow
          received={item.received}
          isFirstOfDay={item.isFirstOfDay}
          isLastOfDay={item.isLastOfDay}
          isEditing={isEditing}
          isSwiped={item.key === swipedAlertId}
          onSwipeStart={setSwipedAlertId}
          onSwipeClose={handleSwipeClose}
        />
      ),
    [handleSwipeClose, isEditing, swipedAlertId],
  );

  return (
    <FlashList
      testID="history-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={{ minHeight: (height * EMPTY_STATE_HEIGHT_RATIO) / fontScale }}>{emptyState}</View>
      }
      onEndReached={onEndReached}
      onEndReachedThreshold={PAGING_THRESHOLD_SCREEN_COUNT}
      onScrollBeginDrag={() => setSwipedAlertId(null)}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={screenPadding}
    />
  );
}

function DayHeading({ dayMs }: { dayMs: number }): ReactElement {
  return (
    <View style={styles.dayHeading}>
      <SectionLabel label={formatDay(dayMs, useStartOfToday())} />
    </View>
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
