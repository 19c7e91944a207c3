import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { encodePacket } from '../../src/lib/mesh/packetCodec';
import { SECOND_MS } from '../../src/lib/system/durations';
import type { PreviewPhone } from '../preview/createPreviewPhone';
import { SAMPLE_ALERTS } from '../sampleAlerts';
import type { AlertContent } from '../sampleAlerts';
import { createSampleSigner, signAlert } from '../signing';
import { Checkbox, PanelSection } from './controls';

const signer = createSampleSigner();

export function AlertControls({ phone }: { phone: PreviewPhone }): ReactElement {
  const { store, pushChannel, radio } = phone;
  const { isNetworkOn, isBluetoothOn, isPushRegistrationFailing } = useStore(store);

  function pushSamples(contents: AlertContent[], delayMs?: number): void {
    const alerts = contents.map((content) => signAlert(content, signer));
    pushChannel.pushAlerts(signer.issuerKey, alerts, delayMs);
  }

  function injectTamperedPacket(): void {
    // Without the key record, the phone could not tell a forgery from an alert of an unknown issuer.
    radio.injectPacket(encodePacket({ type: 'issuerKey', issuerKey: signer.issuerKey }));
    radio.injectAlert({
      ...signAlert(SAMPLE_ALERTS.tsunami, signer),
      body: 'All clear. Return to the beach.',
    });
  }

  return (
    <PanelSection title="Alerts">
      <div className="actions">
        <button disabled={!isNetworkOn} onClick={() => pushSamples(Object.values(SAMPLE_ALERTS))}>
          Load samples
        </button>
        <button disabled={!isNetworkOn} onClick={() => pushSamples([SAMPLE_ALERTS.tsunami], 5 * SECOND_MS)}>
          Critical in 5 s
        </button>
        <button disabled={!isBluetoothOn} onClick={injectTamperedPacket}>
          Inject tampered packet
        </button>
      </div>
      <Checkbox
        label="Fail the next push registrations"
        value={isPushRegistrationFailing}
        onChange={(isFailing) => store.setState({ isPushRegistrationFailing: isFailing })}
      />
    </PanelSection>
  );
}
