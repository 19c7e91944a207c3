import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useServices } from '../../bootstrap/ServicesProvider';
import { colors } from '../../design-system';
import type { Finding } from '../../lib/readiness/findings';
import { useAppStore, useTime } from '../../store/hooks';
import { formatTimeAgo } from '../time/formatTime';
import { ButtonRow, Icon, Row, Text } from '../ui';
import { FINDING_DESCRIPTIONS } from './findingDescriptions';
import { FixButton } from './FixButton';

export function FindingRow({ finding: { id, status, fixes } }: { finding: Finding }): ReactElement {
  const { icon, title, detail, iosDirections } = FINDING_DESCRIPTIONS[id];
  const { platform } = useServices().appInfo;
  const lastContactAtMs = useAppStore((state) => state.connectivity.lastContactAtMs);
  const lastContactText = useTime(
    (nowMs) =>
      id === 'feedUnreachable' &&
      lastContactAtMs !== null &&
      `The last contact was ${formatTimeAgo(lastContactAtMs, nowMs)}.`,
  );

  if (status === 'passed') {
    return (
      <Row
        icon={icon}
        title={title}
        subtitle={detail}
        trailing={<Icon icon={Check} color={colors.accent} />}
      />
    );
  }
  const failureColor = status === 'failed' ? colors.warning : undefined;
  return (
    <Row icon={icon} iconColor={failureColor ?? colors.textSecondary} title={title}>
      <Text variant="control" weight="regular" color={colors.textBody}>
        {[detail, lastContactText, platform === 'ios' && iosDirections].filter(Boolean).join(' ')}
      </Text>
      {fixes.length > 0 && (
        <ButtonRow>
          {fixes.map((fix, index) => (
            <FixButton key={fix.type} fix={fix} color={index === 0 ? failureColor : undefined} />
          ))}
        </ButtonRow>
      )}
    </Row>
  );
}
