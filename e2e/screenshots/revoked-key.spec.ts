import type { WebSocketRoute } from '@playwright/test';
import { DEV_AUTHORITY_PRIVATE_KEY } from '../../dev/credentials';
import type { IssuerKey } from '../../src/lib/alerts/alert';
import { signFields } from '../../src/lib/crypto/signatures';
import { expect, SAMPLE_ALERTS, test } from '../harness';

function createRevocation({ issuerId, issuerName, keyId, publicKey }: IssuerKey): IssuerKey {
  const fields = { issuerId, issuerName, keyId, publicKey, revoked: true };
  return { ...fields, authoritySignature: signFields(fields, DEV_AUTHORITY_PRIVATE_KEY) };
}

test("the issuer's screens after its key is revoked", async ({ context, openPhone, server }) => {
  let subscribedSocket: WebSocketRoute | undefined;
  await context.routeWebSocket(/\/push$/, (socket) => {
    socket.connectToServer().onMessage((message) => {
      socket.send(message);
      subscribedSocket = socket;
    });
  });
  const phone = await openPhone({ isSignedIn: true, alerts: [{ ...SAMPLE_ALERTS.gasFire, isOwn: true }] });
  const [issuerKey] = (await (await fetch(`${server.url}/issuer-keys`)).json()) as [IssuerKey];
  await expect.poll(() => subscribedSocket !== undefined).toBe(true);

  subscribedSocket?.send(JSON.stringify({ type: 'issuerKey', issuerKey: createRevocation(issuerKey) }));

  await phone.openTab('Compose');
  await expect(phone.getText("This phone can't send alerts")).toBeVisible();
  await phone.captureScreenshot('compose-key-revoked');

  await phone.getButton('My alerts').click();
  await expect(phone.getText('Key revoked')).toBeVisible();
  await phone.captureScreenshot('issued-alerts-revoked');
});
