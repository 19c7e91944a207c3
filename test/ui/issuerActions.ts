import { EMPTY_DRAFT } from '../../src/lib/issuer/draft';
import type { Draft } from '../../src/lib/issuer/draft';
import type { ValidDraft } from '../../src/lib/issuer/draftValidation';
import { VALID_DRAFT } from '../engine/engineFixtures';
import { signIssuerKey } from '../signedFixtures';
import { renderApp } from './renderApp';
import type { RenderAppOptions, TestApp } from './renderApp';

/** Opens the Compose tab of a signed-in issuer whose stored draft has `draft`'s fields. */
export async function renderCompose(
  draft: Partial<Draft> = {},
  options: RenderAppOptions = {},
): Promise<TestApp> {
  const app = await renderApp({
    isSignedIn: true,
    beforeRender: ({ services }) => services.draft.setValue({ ...EMPTY_DRAFT, ...draft }),
    ...options,
  });
  await app.openTab('Compose');
  return app;
}

/** Sends through the engine, without the screens. Returns the alert's id. */
export async function sendAlert(app: TestApp, fields: Partial<ValidDraft> = {}): Promise<string> {
  const alertId = app.services.random.generateUuid();
  await app.runAndSettle(() => app.services.alertSender.sendAlert(alertId, { ...VALID_DRAFT, ...fields }));
  return alertId;
}

export function revokeOwnKey({ runAndSettle, services, world }: TestApp): Promise<void> {
  const issuerKey = world.server.issuerKeys.get(services.issuerAccount.profile.getValue()!.keyId)!;
  return runAndSettle(() => world.server.publishIssuerKey(signIssuerKey({ ...issuerKey, revoked: true })));
}

/** Links a second phone, which has no network, to the app's phone. */
export async function addNearbyPhone({ device, runAndSettle, world }: TestApp): Promise<void> {
  const peer = await world.launchDevice({ isOnline: false });
  await runAndSettle(() => world.setInRange(device, peer));
}
