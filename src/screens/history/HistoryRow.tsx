import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useEffect } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../bootstrap/ServicesProvider';
import { isAlertInForce } from '../../components/alert/alertAppearance';
import { IconButton, showToast } from '../../components/ui';
import { colors, radii, spacing } from '../../design-system';
import type { ReceivedAlert } from '../../lib/alerts/ReceivedAlert';
import { HistoryRowContent } from './HistoryRowContent';
import { SwipeToDelete } from './SwipeToDelete';

interface HistoryRowProps {
  received: ReceivedAlert;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  isEditing: boolean;
  isSwiped: boolean;
  onSwipeStart(alertId: string): void;
  onSwipeClose(alertId: string): void;
}

/** One slice of a day's card, with the three ways to delete it: swipe, button and accessibility action. */
export const HistoryRow = memo(function HistoryRow({
  received,
  isFirstOfDay,
  isLastOfDay,
  isEditing,
  isSwiped,
  onSwipeStart,
  onSwipeClose,
}: HistoryRowProps): ReactElement {
  const navigation = useNavigation();
  const { alertStore, history } = useServices();
  const { id: alertId, title } = received.alert;
  // A swiped row that leaves the list never reports that it has closed.
  useEffect(() => (isSwiped ? () => onSwipeClose(alertId) : undefined), [alertId, isSwiped, onSwipeClose]);

  function openAlert(): void {
    // Releasing a pointer at the end of a drag also counts as a press.
    if (!isSwiped) {
      navigation.navigate('AlertDetail', { alertId });
    }
  }

  function deleteAlert(): void {
    history.deleteAlert(alertId);
    // A failed write leaves the alert stored, and the app reports it as a storage failure.
    const isDeleted = alertStore.getAlert(alertId)?.isHidden ?? true;
    if (isDeleted) {
      const reminder = isAlertInForce(received) ? ' The alert itself is still active.' : '';
      showToast({
        message: `Deleted from this phone.${reminder}`,
        icon: Trash2,
        color: colors.textSecondary,
      });
    }
  }

  return (
    <View style={[styles.slice, isFirstOfDay && styles.first, isLastOfDay && styles.last]}>
      <SwipeToDelete
        itemId={alertId}
        isSwiped={isSwiped}
        onSwipeStart={() => onSwipeStart(alertId)}
        onClose={() => onSwipeClose(alertId)}
        onDelete={deleteAlert}
      >
        <View style={[styles.row, isEditing && styles.editing]}>
          <HistoryRowContent received={received} onPress={openAlert} onDelete={deleteAlert} />
          {isEditing && (
            <IconButton icon={Trash2} label={`Delete ${title}`} color={colors.danger} onPress={deleteAlert} />
          )}
        </View>
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  slice: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.card },
  editing: { paddingRight: spacing.xs },
});
