import { fireEvent, screen } from '@testing-library/react-native';
import { VALID_DRAFT } from '../../../test/engine/engineFixtures';
import { addNearbyPhone, renderCompose, revokeOwnKey } from '../../../test/ui/issuerActions';
import type { RenderAppOptions, TestApp } from '../../../test/ui/renderApp';
import { START_TIME_MS } from '../../../test/VirtualClock';
import type { Draft } from '../../lib/issuer/draft';
import { MINUTE_MS, SECOND_MS } from '../../lib/system/durations';

const SEND_LABEL = 'Send High alert';
const UPLOAD_ROUTE = 'POST /alerts';

async function renderPreview(fields: Partial<Draft> = {}, options?: RenderAppOptions): Promise<TestApp> {
  const app = await renderCompose({ ...VALID_DRAFT, ...fields }, options);
  await app.press('Preview');
  return app;
}

function turnBluetoothOff(app: TestApp): Promise<void> {
  return app.runAndSettle(() => app.device.transport.setBluetoothState('off'));
}

describe('content', () => {
  it('shows the text as it will be signed', async () => {
    await renderPreview({ title: ' Flood\twarning ', body: 'Move\u0000 now.' });

    expect(screen.getByText('Flood warning', { normalizer: (text) => text })).toBeOnTheScreen();
    expect(screen.getByText('Move now.')).toBeOnTheScreen();
  });

  it('warns that a Critical alert sounds everywhere', async () => {
    await renderPreview({ severity: 'critical' });

    expect(screen.getByText(/^A Critical alert sounds an alarm on every phone/)).toBeOnTheScreen();
  });

  it('returns to the unchanged draft with Edit', async () => {
    const app = await renderPreview();

    await app.press('Edit');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(VALID_DRAFT.title);
  });
});

describe('routes', () => {
  it('counts the phones nearby while offline', async () => {
    const app = await renderPreview({}, { isOnline: false });

    await addNearbyPhone(app);

    expect(screen.getByText('No connection, 1 phone nearby')).toBeOnTheScreen();
  });

  it('warns that no phone is nearby while offline', async () => {
    await renderPreview({}, { isOnline: false });

    expect(screen.getByText('No connection and no phones nearby')).toBeOnTheScreen();
  });

  it.each([
    [true, 'Bluetooth is unavailable'],
    [false, 'No connection and no Bluetooth'],
  ])('warns that Bluetooth is off when isOnline is %s', async (isOnline, expectedTitle) => {
    const app = await renderPreview({}, { isOnline });

    await turnBluetoothOff(app);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('sending', () => {
  it('uploads the previewed alert', async () => {
    const app = await renderPreview();

    await app.press(SEND_LABEL);

    expect(app.world.server.feed).toMatchObject([
      { title: VALID_DRAFT.title, severity: 'high', radiusKm: 5 },
    ]);
  });

  it('sends one alert for two presses', async () => {
    const app = await renderPreview();
    const sendButton = screen.getByRole('button', { name: SEND_LABEL });

    await app.runAndSettle(() => [fireEvent.press(sendButton), fireEvent.press(sendButton)]);

    expect(app.world.server.feed).toHaveLength(1);
  });

  it('replaces Preview with Alert detail', async () => {
    const app = await renderPreview();

    await app.press(SEND_LABEL);

    expect(screen.getByRole('button', { name: 'Cancel alert' })).toBeOnTheScreen();
    expect(screen.queryByText('What people will see', { includeHiddenElements: true })).toBeNull();
  });

  it('keeps the alert on screen while the upload is pending', async () => {
    const app = await renderPreview();
    app.world.server.stubbedResponses.set(UPLOAD_ROUTE, 'timeout');

    await app.press(SEND_LABEL);

    expect(screen.getByText(VALID_DRAFT.body)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sending…' })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
  });

  it('reports the result without navigating if the issuer has left', async () => {
    const app = await renderPreview();
    app.world.server.stubbedResponses.set(UPLOAD_ROUTE, 'timeout');
    await app.press(SEND_LABEL);
    await app.press('Back');

    // The request times out after 10 s. The two presses took 2 s, and the toast appears in the last second.
    await app.advanceTime(7 * SECOND_MS);
    await app.runAndSettle();

    expect(screen.getByText('Mesh only – will upload when online')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Compose' })).toBeOnTheScreen();
  });
});

describe('result', () => {
  it.each([
    [true, 'Sent online and mesh'],
    [false, 'Mesh only – will upload when online'],
  ])('when isOnline is %s, says "%s"', async (isOnline, expectedToast) => {
    const app = await renderPreview({}, { isOnline });

    await app.press(SEND_LABEL);

    expect(screen.getByText(expectedToast)).toBeOnTheScreen();
  });

  it('does not claim the mesh with Bluetooth off', async () => {
    const app = await renderPreview();
    await turnBluetoothOff(app);

    await app.press(SEND_LABEL);

    expect(screen.getByText(/^Sent online only/)).toBeOnTheScreen();
  });

  it("quotes the server's refusal", async () => {
    const app = await renderPreview();
    app.world.server.stubbedResponses.set(UPLOAD_ROUTE, { status: 422, data: { message: 'Bad lifetime.' } });

    await app.press(SEND_LABEL);

    expect(screen.getByText('Mesh only – upload failed. Bad lifetime.')).toBeOnTheScreen();
  });

  it('keeps the draft when the key was revoked during Preview', async () => {
    const app = await renderPreview();
    await revokeOwnKey(app);

    await app.press(SEND_LABEL);

    expect(screen.getByText('Sign in again to send alerts from this phone.')).toBeOnTheScreen();
    expect(app.services.draft.getValue()).toEqual(VALID_DRAFT);
  });

  it('refuses an exact expiry that passed during Preview', async () => {
    const app = await renderPreview({ expiry: { kind: 'time', timeMs: START_TIME_MS + 16 * MINUTE_MS } });
    await app.advanceTime(16 * MINUTE_MS);

    await app.press(SEND_LABEL);

    expect(screen.getByText(/^The expiry time has passed/)).toBeOnTheScreen();
    expect(app.world.server.feed).toEqual([]);
  });
});
