import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SEVERITY_LABELS } from '../../components/alert/alertAppearance';
import { AlertCard } from '../../components/alert/AlertCard';
import { useAreaLabel } from '../../components/alert/useAreaLabel';
import { AreaMap } from '../../components/map/AreaMap';
import { useAreaName } from '../../components/map/useAreaName';
import { formatDayAndTime } from '../../components/time/formatTime';
import { Banner, Button, CompactHeader, RowGroup, Screen, Section, ValueRow } from '../../components/ui';
import { colors, severityColors, spacing } from '../../design-system';
import { resolveExpiryMs } from '../../lib/issuer/draft';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppStore, useTime } from '../../store/hooks';
import { DeliveryBanner } from './DeliveryBanner';
import { SoundBanner } from './SoundBanner';
import { useSendAlert } from './useSendAlert';

const MAP_HEIGHT = 180;

export function PreviewScreen({ navigation, route }: RootScreenProps<'Preview'>): ReactElement {
  const { draft } = route.params;
  const { isSending, failureMessage, sendAlert } = useSendAlert({ navigation, route });
  const isMeshOnly = useAppStore(
    (state) => state.connectivity.mode !== 'online' && state.meshStatus.state === 'active',
  );
  const areaName = useAreaName(draft.area);
  const areaLabel = useAreaLabel(draft.area);
  const expiryLabel = useTime((nowMs) => formatDayAndTime(resolveExpiryMs(draft.expiry, nowMs), nowMs));
  const severityColor = severityColors[draft.severity];

  const footer = (
    <>
      {failureMessage !== null && (
        <Banner
          icon={CircleAlert}
          color={colors.danger}
          title="Not sent"
          message={failureMessage}
          isAnnounced
        />
      )}
      <View style={styles.buttons}>
        <Button label="Edit" variant="secondary" disabled={isSending} onPress={() => navigation.goBack()} />
        <Button
          label={isSending ? 'Sending…' : `Send ${SEVERITY_LABELS[draft.severity]} alert`}
          icon={Send}
          color={severityColor}
          isLoading={isSending}
          onPress={() => void sendAlert()}
          style={styles.sendButton}
        />
      </View>
    </>
  );

  return (
    <Screen header={<CompactHeader title="Preview" />} footer={footer}>
      <DeliveryBanner />
      <Section label="What people will see">
        <AlertCard
          alert={draft}
          subtitle={areaName}
          via={isMeshOnly ? 'mesh' : 'online'}
          hops={isMeshOnly ? 1 : 0}
          timeLabel="Now"
          isExpanded
        />
      </Section>
      <RowGroup>
        <AreaMap area={draft.area} color={severityColor} height={MAP_HEIGHT} />
        <ValueRow label="Area" value={areaLabel} />
        <ValueRow label="Expires" value={expiryLabel} />
      </RowGroup>
      <SoundBanner severity={draft.severity} category={draft.category} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  sendButton: { flex: 1 },
});
