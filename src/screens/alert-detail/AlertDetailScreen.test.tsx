import { screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { Share } from 'react-native';
import {
  createRevocation,
  createSignedAlert,
  createSignedCancellation,
  createTestIssuer,
  SAN_FRANCISCO,
} from '../../../test/signedFixtures';
import { sendAlert } from '../../../test/ui/issuerActions';
import { renderApp } from '../../../test/ui/renderApp';
import type { RenderAppOptions, TestApp } from '../../../test/ui/renderApp';
import type { Alert } from '../../lib/alerts/alert';
import { MINUTE_MS } from '../../lib/system/durations';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const ALERT = createSignedAlert();

async function openAlert(alert: Alert = ALERT, options: RenderAppOptions = {}): Promise<TestApp> {
  const app = await renderApp({ alerts: [alert], ...options });
  await app.runAndSettle(() => app.device.notifier.tapAlert(alert.id));
  return app;
}

function getSpeechOptions(): Speech.SpeechOptions | undefined {
  return jest.mocked(Speech.speak).mock.lastCall?.[1];
}

beforeEach(() => jest.clearAllMocks());

describe('content', () => {
  it('opens from a row and shows the message and its sender', async () => {
    const app = await renderApp({ alerts: [ALERT] });

    await app.press(/Flash flood warning/);

    expect(screen.getByRole('heading', { name: ALERT.title })).toBeOnTheScreen();
    for (const text of [ALERT.body, 'High', 'Weather', 'Verified', ALERT.issuerName]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByLabelText('Received via: Online · 0 hops')).toBeOnTheScreen();
  });

  it('counts down to the expiry time', async () => {
    const app = await openAlert();

    await app.advanceTime(3 * MINUTE_MS);

    expect(screen.getByLabelText(/^Expires: .* · in 5 h 57 min$/)).toBeOnTheScreen();
  });

  it.each([
    ['Your home is inside this area', 0],
    [/^This area is \d+ km north of your home$/, -1],
  ])('says %s', async (sentence, latitudeOffset) => {
    await openAlert(ALERT, {
      settings: { homeLat: SAN_FRANCISCO.lat + latitudeOffset, homeLon: SAN_FRANCISCO.lon },
    });

    expect(screen.getByText(sentence)).toBeOnTheScreen();
  });

  it('shows the Expired banner when the open alert expires', async () => {
    const app = await openAlert(createSignedAlert({ expiresAt: '2027-03-01T09:15:00Z' }));

    await app.advanceTime(16 * MINUTE_MS);

    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  it('shows the Cancelled banner when a cancellation arrives', async () => {
    const app = await openAlert();

    await app.publishAlerts(createSignedCancellation(ALERT));

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  it('presents the name of an unverified sender as a claim', async () => {
    await openAlert(createSignedAlert({}, createTestIssuer({ issuerName: 'City Police' })));

    expect(screen.getByText('Sender could not be confirmed')).toBeOnTheScreen();
    expect(screen.getByText('Claims to be City Police')).toBeOnTheScreen();
  });

  it('warns when the key of the sender is revoked', async () => {
    const app = await openAlert();

    await app.runAndSettle(() => app.world.server.publishIssuerKey(createRevocation()));

    expect(screen.getByText('Sender no longer trusted')).toBeOnTheScreen();
    expect(screen.queryByText('Verified')).toBeNull();
  });

  it('says when the alert has been deleted', async () => {
    const app = await openAlert();

    await app.runAndSettle(() => app.services.history.deleteAlert(ALERT.id));

    expect(screen.getByText('This alert is no longer stored.')).toBeOnTheScreen();
  });

  it('does not show a cancellation as an alert', async () => {
    await openAlert(createSignedCancellation(ALERT));

    expect(screen.queryByText(ALERT.body)).toBeNull();
  });
});

describe('recipient actions', () => {
  it('marks the alert as read', async () => {
    const app = await openAlert();

    await app.press('Mark as read');

    expect(app.device.getReceivedAlert(ALERT.id).read).toBe(true);
    expect(screen.getByRole('button', { name: 'Marked read' })).toBeDisabled();
  });

  it('shares the message, area, times and sender', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const app = await openAlert();

    await app.press('Share');

    expect(share.mock.lastCall?.[0].message?.split('\n')).toEqual([
      'High weather alert: Flash flood warning',
      '',
      ALERT.body,
      '',
      expect.stringMatching(/^Area: .+5 km radius$/),
      expect.stringMatching(/^Issued: \w+ \d+, \d\d:\d\d$/),
      expect.stringMatching(/^Expires: \w+ \d+, \d\d:\d\d$/),
      `From ${ALERT.issuerName}, via Beaconline`,
    ]);
  });

  it('labels the shared text of a cancelled alert', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const app = await openAlert();
    await app.publishAlerts(createSignedCancellation(ALERT));

    await app.press('Share');

    expect(share.mock.lastCall?.[0].message).toMatch(/^Cancelled alert: /);
  });

  it('does not offer to share an unverified alert', async () => {
    await openAlert(createSignedAlert({}, createTestIssuer()));

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });
});

describe('read aloud', () => {
  it('speaks the title and the instructions', async () => {
    const app = await openAlert();

    await app.press('Read aloud');

    expect(Speech.speak).toHaveBeenCalledWith(
      expect.stringContaining(`${ALERT.title}.\n${ALERT.body}`),
      expect.anything(),
    );
  });

  it.each(['Stop reading', 'Back'])('stops on "%s"', async (buttonName) => {
    const app = await openAlert();
    await app.press('Read aloud');

    await app.press(buttonName);

    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });

  it('offers to read again after the speech ends', async () => {
    const app = await openAlert();
    await app.press('Read aloud');

    await app.runAndSettle(getSpeechOptions()?.onDone);

    expect(screen.getByRole('button', { name: 'Read aloud' })).toBeOnTheScreen();
  });

  it('reports a speech failure', async () => {
    const app = await openAlert();
    await app.press('Read aloud');

    await app.runAndSettle(() => getSpeechOptions()?.onError?.(new Error('no voice is installed')));

    expect(screen.getByText(/Couldn't read aloud/)).toBeOnTheScreen();
  });
});

describe('issuer actions', () => {
  it('offers none to a recipient', async () => {
    await openAlert();

    expect(screen.queryByRole('button', { name: /Cancel alert|Send again/ })).toBeNull();
  });

  it('publishes a cancellation after confirmation', async () => {
    const app = await openAlert(ALERT, { isSignedIn: true });
    await app.press('Cancel alert');

    await app.press('Send cancellation');

    expect(app.world.server.feed.map(({ cancelsId }) => cancelsId)).toEqual([null, ALERT.id]);
    expect(screen.getByText('Sent online and mesh')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel alert' })).toBeNull();
  });

  it('keeps the alert when the confirmation is dismissed', async () => {
    const app = await openAlert(ALERT, { isSignedIn: true });
    await app.press('Cancel alert');

    await app.press('Keep alert');

    expect(app.device.getReceivedAlert(ALERT.id).state).toBe('active');
  });

  it('uploads a refused alert with Retry', async () => {
    const app = await renderApp({ isSignedIn: true });
    app.world.server.stubbedResponses.set('POST /alerts', { status: 422, data: { message: 'Refused.' } });
    const alertId = await sendAlert(app);
    app.world.server.stubbedResponses.clear();
    await app.runAndSettle(() => app.device.notifier.tapAlert(alertId));

    await app.press(/^Upload failed.*Retry$/);

    expect(app.world.server.feed.map(({ id }) => id)).toEqual([alertId]);
  });

  it('fills Compose for Send again', async () => {
    const app = await openAlert(ALERT, { isSignedIn: true });

    await app.press('Send again');

    expect(screen.getByDisplayValue(ALERT.title)).toBeOnTheScreen();
  });

  it('asks before Send again replaces a draft', async () => {
    const app = await openAlert(ALERT, { isSignedIn: true });
    await app.runAndSettle(() => app.services.draft.updateFields({ title: 'Unsent' }));

    await app.press('Send again');
    await app.press('Keep draft');

    expect(app.services.draft.getValue().title).toBe('Unsent');
  });
});
