import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../components/formatCount';
import { Button, EmptyState, LargeHeader, Screen } from '../../components/ui';
import { colors, spacing } from '../../design-system';
import type { HistoryFilter } from '../../lib/alerts/historyFilter';
import { HISTORY_PAGE_ROW_COUNT } from '../../store/alertsStore';
import { useHistory } from '../../store/hooks';
import { ClearHistoryButton } from './ClearHistoryButton';
import { getDateBounds } from './dateRange';
import { HistoryFilters, NO_FILTERS } from './HistoryFilters';
import type { FilterValues } from './HistoryFilters';
import { HistoryList } from './HistoryList';
import { useStartOfToday } from './useStartOfToday';

function buildFilter(
  { searchText, category, severity, dateRange }: FilterValues,
  nowMs: number,
): HistoryFilter {
  return {
    searchText,
    category: category === 'any' ? undefined : category,
    severity: severity === 'any' ? undefined : severity,
    ...getDateBounds(dateRange, nowMs),
  };
}

export function HistoryScreen(): ReactElement {
  const [filterValues, setFilterValues] = useState(NO_FILTERS);
  const [maxRowCount, setMaxRowCount] = useState(HISTORY_PAGE_ROW_COUNT);
  const [isEditing, setIsEditing] = useState(false);
  const todayMs = useStartOfToday();
  const filter = useMemo(() => buildFilter(filterValues, todayMs), [filterValues, todayMs]);
  const { alerts, matchCount, totalCount } = useHistory(filter, maxRowCount);
  const isFiltered = matchCount < totalCount;

  function changeFilters(changedValues: Partial<FilterValues>): void {
    setFilterValues((values) => ({ ...values, ...changedValues }));
    setMaxRowCount(HISTORY_PAGE_ROW_COUNT);
  }

  if (totalCount === 0) {
    // The empty state has no controls, so a filter that outlived it would hide the next alert.
    if (filterValues !== NO_FILTERS || isEditing) {
      setFilterValues(NO_FILTERS);
      setIsEditing(false);
    }
    return (
      <Screen>
        <LargeHeader title="History" />
        <EmptyState
          icon={History}
          color={colors.textSecondary}
          title="No alerts received yet."
          message="Alerts that reach this phone are kept here, even after they end."
        />
      </Screen>
    );
  }

  const totalText = formatCount(totalCount, 'alert');
  const header = (
    <View style={styles.header}>
      <LargeHeader
        title="History"
        subtitle={isFiltered ? `${matchCount.toLocaleString()} of ${totalText}` : totalText}
        trailing={
          <View style={styles.actions}>
            <ClearHistoryButton totalCount={totalCount} isFiltered={isFiltered} />
            <Button
              label={isEditing ? 'Done' : 'Edit'}
              variant="plain"
              size="small"
              onPress={() => setIsEditing(!isEditing)}
            />
          </View>
        }
      />
      <HistoryFilters values={filterValues} onChange={changeFilters} />
    </View>
  );
  const noMatches = (
    <EmptyState
      icon={SearchX}
      color={colors.textSecondary}
      title="No alerts match."
      message="Try other words or fewer filters."
    >
      <Button
        label="Show all alerts"
        variant="tinted"
        size="small"
        onPress={() => changeFilters(NO_FILTERS)}
      />
    </EmptyState>
  );

  return (
    <Screen isScrollable={false}>
      <HistoryList
        alerts={alerts}
        isEditing={isEditing}
        header={header}
        emptyState={noMatches}
        onEndReached={() => setMaxRowCount(alerts.length + HISTORY_PAGE_ROW_COUNT)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    columnGap: spacing.sm,
    marginHorizontal: -spacing.xs,
  },
});
