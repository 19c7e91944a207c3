import type { ReactElement } from 'react';
import { useServices } from '../../bootstrap/ServicesProvider';
import { formatDayAndTime } from '../../components/time/formatTime';
import { CompactHeader, RowGroup, Screen, Section, ValueRow } from '../../components/ui';
import { deriveKeyId } from '../../lib/crypto/signatures';
import { useAppStore, useTime } from '../../store/hooks';

/** Groups of four characters are easier to compare and to read aloud. */
function formatFingerprint(keyId: string): string {
  return keyId.replace(/(.{4})(?=.)/g, '$1 ');
}

export function DeviceInfoScreen(): ReactElement {
  const { appInfo, authorityPublicKey } = useServices();
  const { deviceId, lastSyncAt } = useAppStore((state) => state.settings);
  const issuerKeyId = useAppStore((state) => state.issuerProfile?.keyId);
  const recentPeerCount = useAppStore((state) => state.recentPeerCount);
  const relayedAlertCount = useAppStore((state) => state.relayedAlertCount);
  const invalidSignatureCount = useAppStore((state) => state.invalidSignatureCount);
  const lastSyncLabel = useTime((nowMs) =>
    lastSyncAt === null ? 'Never' : formatDayAndTime(Date.parse(lastSyncAt), nowMs),
  );

  return (
    <Screen header={<CompactHeader title="Device info" />}>
      <Section
        label="Activity"
        hint="An alert with an invalid signature was altered or forged. It is dropped: never shown and never passed on."
      >
        <RowGroup>
          <ValueRow label="Peers seen in the last 10 min" value={recentPeerCount.toLocaleString()} />
          <ValueRow label="Alerts relayed" value={relayedAlertCount.toLocaleString()} />
          <ValueRow label="Last feed sync" value={lastSyncLabel} />
          <ValueRow label="Invalid signatures" value={invalidSignatureCount.toLocaleString()} />
        </RowGroup>
      </Section>
      <Section label="Device">
        <RowGroup>
          <ValueRow label="App version" value={appInfo.version} />
          <ValueRow label="Device ID" value={deviceId} isIdentifier />
        </RowGroup>
      </Section>
      <Section
        label="Public key fingerprint"
        hint="The authority key vouches for every issuer. Phones with the same authority key trust the same alerts."
      >
        <RowGroup>
          <ValueRow
            label="Authority key"
            value={formatFingerprint(deriveKeyId(authorityPublicKey))}
            isIdentifier
          />
          {issuerKeyId !== undefined && (
            <ValueRow label="Your issuer key" value={formatFingerprint(issuerKeyId)} isIdentifier />
          )}
        </RowGroup>
      </Section>
    </Screen>
  );
}
