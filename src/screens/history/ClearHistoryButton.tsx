import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useServices } from '../../bootstrap/ServicesProvider';
import { formatCount } from '../../components/formatCount';
import { Button, ConfirmationDialog } from '../../components/ui';
import { colors } from '../../design-system';
import { useAlertLists } from '../../store/hooks';

interface ClearHistoryButtonProps {
  totalCount: number;
  isFiltered: boolean;
}

function describeClearing(totalCount: number, isFiltered: boolean, activeCount: number): string {
  const scope = isFiltered ? ', whatever your search and filters show' : '';
  const effect =
    activeCount > 0
      ? `That includes ${formatCount(activeCount, 'alert')} still active in your area, which will leave your Alerts list and no longer be passed on to phones nearby.`
      : 'No alert is active in your area.';
  return `This deletes ${formatCount(totalCount, 'alert')} from this phone for good${scope}. ${effect}`;
}

export function ClearHistoryButton({ totalCount, isFiltered }: ClearHistoryButtonProps): ReactElement {
  const { history } = useServices();
  const { visibleAlerts, filteredAlerts } = useAlertLists();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Clear history"
        variant="plain"
        size="small"
        color={colors.danger}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationDialog
        isVisible={isConfirming}
        icon={Trash2}
        title="Clear history?"
        message={describeClearing(totalCount, isFiltered, visibleAlerts.length + filteredAlerts.length)}
        confirmLabel="Delete all"
        dismissLabel="Keep history"
        onConfirm={() => {
          setIsConfirming(false);
          history.clearHistory();
        }}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
