import { screen } from '@testing-library/react-native';
import { createSignedAlert, createTestIssuer } from '../../../test/signedFixtures';
import { addNearbyPhone, renderCompose, revokeOwnKey, sendAlert } from '../../../test/ui/issuerActions';
import type { RenderAppOptions, TestApp } from '../../../test/ui/renderApp';
import { MINUTE_MS, SECOND_MS } from '../../lib/system/durations';

const UPLOAD_ROUTE = 'POST /alerts';
const REFUSAL = { status: 422, data: { message: "This phone's clock is wrong." } };

async function renderIssuedAlerts(options?: RenderAppOptions): Promise<TestApp> {
  const app = await renderCompose({}, options);
  await app.press('My alerts');
  return app;
}

function cancelAlert(app: TestApp, alertId: string): Promise<void> {
  return app.runAndSettle(() => app.services.alertSender.cancelAlert(alertId));
}

describe('list', () => {
  it('leads from the empty state to Compose', async () => {
    const app = await renderIssuedAlerts();

    await app.press('Compose an alert');

    expect(screen.getByRole('heading', { name: 'Compose' })).toBeOnTheScreen();
  });

  it("lists a colleague's alert but not another issuer's", async () => {
    const app = await renderIssuedAlerts();
    const otherIssuer = createTestIssuer({ issuerName: 'Hillside School' });
    app.world.server.publishIssuerKey(otherIssuer.issuerKey);

    await app.publishAlerts(
      createSignedAlert({ title: 'From a colleague' }),
      createSignedAlert({ title: 'From a school' }, otherIssuer),
    );

    expect(screen.getByText('From a colleague')).toBeOnTheScreen();
    expect(screen.queryByText('From a school')).toBeNull();
  });

  it('reads a row as one sentence', async () => {
    const app = await renderIssuedAlerts();

    await sendAlert(app);

    expect(
      screen.getByLabelText(
        /^Flash flood warning\. High\. Active\. .+ · 5 km radius\. Sent online · 6 h left\.$/,
      ),
    ).toBeOnTheScreen();
  });

  it('opens Alert detail', async () => {
    const app = await renderIssuedAlerts();
    await sendAlert(app);

    await app.press(/^Flash flood warning/);

    expect(screen.getByRole('button', { name: 'Cancel alert' })).toBeOnTheScreen();
  });
});

describe('upload', () => {
  it('claims the mesh once a phone has taken the alert', async () => {
    const app = await renderIssuedAlerts();
    await addNearbyPhone(app);

    await sendAlert(app);

    expect(screen.getByText(/^Sent online and mesh/)).toBeOnTheScreen();
  });

  it('counts down to the next attempt', async () => {
    const app = await renderIssuedAlerts({ isOnline: false });
    await sendAlert(app);

    await app.advanceTime(14 * SECOND_MS);

    expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();
    expect(screen.getByText(/ · next try in 2[01] s$/)).toBeOnTheScreen();
  });

  it('counts the phones that have taken a waiting alert', async () => {
    const app = await renderIssuedAlerts({ isOnline: false });
    await addNearbyPhone(app);

    await sendAlert(app);

    expect(screen.getByText(/^Passed to 1 phone nearby/)).toBeOnTheScreen();
  });

  it('turns active when the network returns', async () => {
    const app = await renderIssuedAlerts({ isOnline: false });
    await sendAlert(app);

    await app.runAndSettle(() => app.device.networkMonitor.setValue(true));

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it("shows a failure with the server's message", async () => {
    const app = await renderIssuedAlerts();
    app.world.server.stubbedResponses.set(UPLOAD_ROUTE, REFUSAL);

    await sendAlert(app);

    expect(screen.getByText('Failed')).toBeOnTheScreen();
    expect(screen.getByText(REFUSAL.data.message)).toBeOnTheScreen();
  });

  it('uploads a failed alert with Retry', async () => {
    const app = await renderIssuedAlerts();
    app.world.server.stubbedResponses.set(UPLOAD_ROUTE, REFUSAL);
    await sendAlert(app);
    app.world.server.stubbedResponses.clear();

    await app.press(/^Retry/);

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });
});

describe('alerts that are no longer in force', () => {
  it('marks an expired alert', async () => {
    const app = await renderIssuedAlerts();
    await sendAlert(app, { expiry: { kind: 'duration', durationMs: 15 * MINUTE_MS } });

    await app.advanceTime(16 * MINUTE_MS);

    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  it('marks a cancelled alert', async () => {
    const app = await renderIssuedAlerts();

    await cancelAlert(app, await sendAlert(app));

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  it('says that a cancellation has not been uploaded', async () => {
    const app = await renderIssuedAlerts();
    const alertId = await sendAlert(app);
    await app.runAndSettle(() => app.device.networkMonitor.setValue(false));

    await cancelAlert(app, alertId);

    expect(screen.getByText('Cancellation waiting')).toBeOnTheScreen();
    expect(screen.getByText(/^People may still see it as active/)).toBeOnTheScreen();
  });

  it('retries a failed cancellation rather than its target', async () => {
    const app = await renderIssuedAlerts();
    const alertId = await sendAlert(app);
    app.world.server.stubbedResponses.set(UPLOAD_ROUTE, REFUSAL);
    await cancelAlert(app, alertId);
    app.world.server.stubbedResponses.clear();

    await app.press(/^Retry/);

    expect(app.world.server.feed.at(-1)?.cancelsId).toBe(alertId);
  });

  it('marks the alerts of a revoked key', async () => {
    const app = await renderIssuedAlerts();
    await sendAlert(app);

    await revokeOwnKey(app);

    expect(screen.getByText('Key revoked')).toBeOnTheScreen();
  });
});
