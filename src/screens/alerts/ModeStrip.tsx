import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../components/formatCount';
import { formatTimeAgo, formatTimestamp } from '../../components/time/formatTime';
import { Icon, Text } from '../../components/ui';
import { colors, getTintStyle, radii, spacing } from '../../design-system';
import type { ConnectivityStatus } from '../../lib/sync/Connectivity';
import { useAppStore, useTime } from '../../store/hooks';
import { PulsingDot } from './PulsingDot';

const MODE_APPEARANCES = {
  online: { label: 'Online', color: colors.accent },
  mesh: { label: 'Mesh only', color: colors.mesh },
  offline: { label: 'Offline', color: colors.warning },
  connecting: { label: 'Connecting…', color: colors.textSecondary },
};

function describeLastContact({ mode, lastContactAtMs }: ConnectivityStatus, nowMs: number): string {
  if (lastContactAtMs === null) {
    return 'Not online yet';
  }
  return mode === 'online'
    ? `Checked ${formatTimeAgo(lastContactAtMs, nowMs)}`
    : `Last online ${formatTimestamp(lastContactAtMs, nowMs)}`;
}

export function ModeStrip({ isRefreshing }: { isRefreshing: boolean }): ReactElement {
  const connectivity = useAppStore((state) => state.connectivity);
  const isMeshOff = useAppStore((state) => state.meshStatus.state === 'unavailable');
  const lastContact = useTime((nowMs) => describeLastContact(connectivity, nowMs));

  const { isConnecting, mode, nearbyPeerCount } = connectivity;
  const { label, color } = MODE_APPEARANCES[isConnecting && mode === 'offline' ? 'connecting' : mode];
  const detail = isRefreshing ? 'Checking for alerts…' : lastContact;
  const spokenPeers = isMeshOff ? 'mesh off' : `${formatCount(nearbyPeerCount, 'phone')} nearby`;

  return (
    <View
      accessible
      aria-label={`${label}, ${detail}, ${spokenPeers}`}
      style={[styles.strip, getTintStyle(color)]}
    >
      <View style={styles.mode}>
        <PulsingDot color={color} />
        <View style={styles.texts}>
          <Text weight="semibold" color={color}>
            {label}
          </Text>
          <Text variant="caption">{detail}</Text>
        </View>
      </View>
      <View style={styles.peers}>
        <Icon icon={isMeshOff ? BluetoothOff : Users} size="sm" />
        <Text variant="control" weight="semibold">
          {isMeshOff ? 'Mesh off' : `${nearbyPeerCount} nearby`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  mode: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  texts: { flexShrink: 1 },
  peers: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xxs },
});
