import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../bootstrap/ServicesProvider';
import {
  CATEGORY_ICONS,
  getAlertColor,
  isAlertInForce,
  SEVERITY_LABELS,
} from '../../components/alert/alertAppearance';
import { SeverityPill } from '../../components/alert/SeverityPill';
import { useAreaLabel } from '../../components/alert/useAreaLabel';
import { bindUnitsToNumbers } from '../../components/bindUnitsToNumbers';
import { Button, IconTile, Pill, PillRow, PressableScale, RowGroup, Text } from '../../components/ui';
import { colors, spacing } from '../../design-system';
import { getAlertArea } from '../../lib/alerts/alert';
import type { IssuedAlert } from '../../lib/issuer/issuedAlert';
import { useTime } from '../../store/hooks';
import { describeDelivery } from './describeDelivery';
import { getStatusPill } from './getStatusPill';

export function IssuedAlertRow({ issuedAlert }: { issuedAlert: IssuedAlert }): ReactElement {
  const navigation = useNavigation();
  const { uploadQueue } = useServices();
  const { receivedAlert, status, upload } = issuedAlert;
  const { alert } = receivedAlert;
  const areaLabel = useAreaLabel(getAlertArea(alert));
  const delivery = useTime((nowMs) => describeDelivery(issuedAlert, nowMs));
  const statusPill = getStatusPill(issuedAlert);
  const isRetryable = upload.state === 'failed' && (status === 'failed' || status === 'cancelled');

  return (
    <RowGroup color={isRetryable ? colors.danger : undefined}>
      <PressableScale
        aria-label={`${alert.title}. ${SEVERITY_LABELS[alert.severity]}. ${statusPill.label}. ${areaLabel}. ${delivery}.`}
        onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
        style={styles.summary}
      >
        <View style={styles.heading}>
          <IconTile
            icon={CATEGORY_ICONS[alert.category]}
            color={getAlertColor(alert.severity, receivedAlert)}
            size="lg"
          />
          <View style={styles.texts}>
            <Text variant="rowTitle">{alert.title}</Text>
            <Text variant="caption">{bindUnitsToNumbers(areaLabel)}</Text>
          </View>
        </View>
        <PillRow>
          <SeverityPill severity={alert.severity} isMuted={!isAlertInForce(receivedAlert)} />
          <Pill {...statusPill} />
        </PillRow>
        <Text variant="caption" color={colors.textBody}>
          {bindUnitsToNumbers(delivery)}
        </Text>
      </PressableScale>
      {isRetryable && (
        <View style={styles.failure}>
          <Text variant="control" weight="regular" color={colors.textBody} style={styles.failureMessage}>
            {upload.failureMessage}
          </Text>
          <Button
            label="Retry"
            aria-label={`Retry: ${alert.title}`}
            variant="tinted"
            size="small"
            icon={RotateCw}
            onPress={() => uploadQueue.retryFailedUpload(upload.alertId)}
          />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.lg },
  heading: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  failureMessage: { flexGrow: 1, flexBasis: '55%' },
});
