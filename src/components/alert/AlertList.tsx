import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef, ListRenderItem } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design-system';
import type { ReceivedAlert } from '../../lib/alerts/ReceivedAlert';
import { screenPadding } from '../ui';
import { AlertRow } from './AlertRow';

// Keeping the scroll anchor would insert a new, more severe alert above the visible area.
const NO_SCROLL_ANCHOR = { disabled: true };

const renderRow: ListRenderItem<ReceivedAlert> = ({ item }) => (
  <View style={styles.row}>
    <AlertRow receivedAlert={item} />
  </View>
);

function getAlertId({ alert }: ReceivedAlert): string {
  return alert.id;
}

interface AlertListProps extends Omit<FlashListProps<ReceivedAlert>, 'renderItem'> {
  ref?: Ref<FlashListRef<ReceivedAlert>>;
}

export function AlertList(props: AlertListProps): ReactElement {
  return (
    <FlashList
      renderItem={renderRow}
      keyExtractor={getAlertId}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      indicatorStyle="white"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...screenPadding, flexGrow: 1 },
  row: { paddingBottom: spacing.md },
});
