import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_ACCOUNT } from '../../../test/engine/FakeServer';
import { renderCompose, revokeOwnKey } from '../../../test/ui/issuerActions';
import { renderApp } from '../../../test/ui/renderApp';
import type { RenderAppOptions, TestApp } from '../../../test/ui/renderApp';
import { SECOND_MS } from '../../lib/system/durations';

const SIGN_IN_ROUTE = 'POST /auth/login';

async function renderSignIn(options?: RenderAppOptions): Promise<TestApp> {
  const app = await renderApp(options);
  await app.openTab('Settings');
  await app.press(/^Issuer sign-in/);
  return app;
}

function typeCredentials(overrides: Partial<typeof TEST_ACCOUNT> = {}): void {
  const { email, password } = { ...TEST_ACCOUNT, ...overrides };
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
}

function pressReturnKey(app: TestApp): Promise<void> {
  return app.runAndSettle(() => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));
}

it('opens Compose after a successful sign-in', async () => {
  const app = await renderSignIn();
  typeCredentials();

  await app.press('Sign in');

  expect(screen.getByRole('heading', { name: 'Compose' })).toBeOnTheScreen();
});

it('submits with the return key of the password field', async () => {
  const app = await renderSignIn();
  typeCredentials();

  await pressReturnKey(app);

  expect(app.services.issuerAccount.profile.getValue()?.status).toBe('active');
});

it('accepts an email with the spaces that autocomplete adds', async () => {
  const app = await renderSignIn();
  typeCredentials({ email: ` ${TEST_ACCOUNT.email} ` });

  await app.press('Sign in');

  expect(app.services.issuerAccount.profile.getValue()?.email).toBe(TEST_ACCOUNT.email);
});

it.each([
  [{ email: '' }, 'Enter your email.'],
  [{ email: 'duty' }, 'Enter an email address such as name@agency.org.'],
  [{ password: '' }, 'Enter your password.'],
  [{ password: 'x'.repeat(257) }, 'A password has at most 256 characters.'],
])('reports invalid input %# without a request', async (overrides, expectedMessage) => {
  const app = await renderSignIn();
  typeCredentials(overrides);

  await app.press('Sign in');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(app.world.server.countRequests(SIGN_IN_ROUTE)).toBe(0);
});

it("shows the server's refusal and keeps the typed email", async () => {
  const app = await renderSignIn();
  typeCredentials({ password: 'wrong' });

  await app.press('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent('Wrong email or password.');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_ACCOUNT.email);
});

it('signs in on a second attempt after a refusal', async () => {
  const app = await renderSignIn();
  typeCredentials({ password: 'wrong' });
  await app.press('Sign in');
  await app.runAndSettle(typeCredentials);

  await app.press('Sign in');

  expect(screen.getByRole('heading', { name: 'Compose' })).toBeOnTheScreen();
});

it('reports an unreachable server', async () => {
  const app = await renderSignIn({ isOnline: false });
  typeCredentials();

  await app.press('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent("Can't reach the server");
});

describe('while the server does not answer', () => {
  async function startPendingSignIn(): Promise<TestApp> {
    const app = await renderSignIn();
    app.world.server.stubbedResponses.set(SIGN_IN_ROUTE, 'timeout');
    typeCredentials();
    await app.press('Sign in');
    return app;
  }

  it('shows progress', async () => {
    await startPendingSignIn();

    expect(screen.getByRole('button', { name: 'Signing in…' })).toBeBusy();
  });

  it('ignores the return key', async () => {
    const app = await startPendingSignIn();

    await pressReturnKey(app);

    expect(app.world.server.countRequests(SIGN_IN_ROUTE)).toBe(1);
  });

  it('times out after 10 seconds', async () => {
    const app = await startPendingSignIn();

    await app.advanceTime(10 * SECOND_MS);

    expect(screen.getByRole('alert')).toHaveTextContent("Can't reach the server");
  });
});

it('prefills the email when signing in again', async () => {
  const app = await renderCompose();
  await revokeOwnKey(app);

  await app.press('Sign in again');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_ACCOUNT.email);
});
