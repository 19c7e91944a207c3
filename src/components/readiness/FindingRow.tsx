import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { colors } from '../../design-system';
import type { Finding } from '../../lib/readiness/findings';
import { useAppStore, useTime } from '../../store/hooks';
import { formatTimeAgo } from '../time/formatTime';
import { ButtonRow, Icon, Row } from '../ui';
import { FINDING_DESCRIPTIONS } from './findingDescriptions';
import { FixButton } from './FixButton';

const STATUS_COLORS: Record<Finding['status'], string> = {
  failed: colors.warning,
  note: colors.textSecondary,
  passed: colors.accent,
};

export function FindingRow({ finding: { id, status, fixes } }: { finding: Finding }): ReactElement {
  const { icon, title, detail } = FINDING_DESCRIPTIONS[id];
  const lastContactAtMs = useAppStore((state) => state.connectivity.lastContactAtMs);
  const subtitle = useTime((nowMs) =>
    id === 'feedUnreachable' && lastContactAtMs !== null
      ? `${detail} The last contact was ${formatTimeAgo(lastContactAtMs, nowMs)}.`
      : detail,
  );
  return (
    <Row
      icon={icon}
      iconColor={STATUS_COLORS[status]}
      title={title}
      subtitle={subtitle}
      trailing={status === 'passed' && <Icon icon={Check} color={colors.accent} />}
    >
      {fixes.length > 0 && (
        <ButtonRow>
          {fixes.map((fix, index) => (
            <FixButton
              key={fix.type}
              fix={fix}
              color={status === 'failed' && index === 0 ? colors.warning : undefined}
            />
          ))}
        </ButtonRow>
      )}
    </Row>
  );
}
