import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useServices } from '../../bootstrap/ServicesProvider';
import { formatCount } from '../../components/formatCount';
import { Button, ConfirmationDialog } from '../../components/ui';
import { colors } from '../../design-system';
import { useAlertLists, useAppStore } from '../../store/hooks';

interface ClearHistoryButtonProps {
  totalCount: number;
  isFiltered: boolean;
}

export function ClearHistoryButton({ totalCount, isFiltered }: ClearHistoryButtonProps): ReactElement {
  const { history } = useServices();
  const { visibleAlerts, filteredAlerts } = useAlertLists();
  const [isConfirming, setIsConfirming] = useState(false);
  const isIssuer = useAppStore((state) => state.issuerProfile !== null);
  const activeCount = visibleAlerts.length + filteredAlerts.length;
  const sentences = [
    `This deletes ${formatCount(totalCount, 'alert')} from this phone permanently.`,
    isFiltered && 'That includes those that your search and filters hide.',
    activeCount > 0 &&
      `${formatCount(activeCount, 'alert')} still active in your area will leave your Alerts list too.`,
    'Deleted alerts are no longer passed on to phones nearby.',
    isIssuer && 'Active alerts that you issued stay in My issued alerts.',
  ];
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
        message={sentences.filter(Boolean).join(' ')}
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
