import { DEV_LOGIN } from '../../dev/credentials';
import { createPermissions, INITIAL_PHONE_STATE, LOCATIONS } from '../../dev/preview/PhoneState';
import type { PhoneState } from '../../dev/preview/PhoneState';
import { DRAFT_FORMAT, EMPTY_DRAFT } from '../../src/lib/issuer/draft';
import type { Draft } from '../../src/lib/issuer/draft';
import { ISSUER_SESSION_FORMAT } from '../../src/lib/issuer/issuerSessionFormat';
import type { IssuerSession } from '../../src/lib/issuer/issuerSessionFormat';
import type { Settings } from '../../src/lib/settings/settings';
import { seedDatabase } from './seedDatabase';
import type { AlertSeed } from './seedDatabase';
import type { SignedInIssuer } from './TestServer';

/** By default a phone is onboarded and online, has every permission, and is at its home in San Francisco. */
export interface PhoneSetup extends Partial<Omit<PhoneState, 'permissions' | 'restrictions'>> {
  /** No app data and no permissions, so the app starts with Onboarding. */
  isFreshInstall?: boolean;
  permissions?: Partial<PhoneState['permissions']>;
  restrictions?: Partial<PhoneState['restrictions']>;
  settings?: Partial<Settings>;
  isSignedIn?: boolean;
  draft?: Partial<Draft>;
  alerts?: AlertSeed[];
}

export const NO_HOME_AREA = { homeLat: null, homeLon: null, homeLabel: null };

const ONBOARDED_SETTINGS: Partial<Settings> = {
  hasCompletedOnboarding: true,
  homeLat: LOCATIONS['San Francisco'].lat,
  homeLon: LOCATIONS['San Francisco'].lon,
  homeLabel: 'San Francisco 94122',
};

function createSession({ issuerKey, privateKey, token }: SignedInIssuer): IssuerSession {
  const { issuerId, issuerName: displayName, keyId } = issuerKey;
  return { issuerId, displayName, email: DEV_LOGIN.email, keyId, privateKey, token };
}

/** The entry that `PersistedValue` would write. */
function serializeValue(
  { key, version }: { key: string; version: number },
  value: unknown,
): Record<string, string> {
  return { [key]: JSON.stringify({ version, value }) };
}

/** The localStorage entries, without the phone's key prefix, from which the preview launches in that state. */
export async function createPhoneStorage(
  setup: PhoneSetup,
  issuer: SignedInIssuer | null,
): Promise<Record<string, string>> {
  const {
    isFreshInstall,
    permissions,
    restrictions,
    settings,
    isSignedIn,
    draft,
    alerts = [],
    ...state
  } = setup;
  const phoneState: Partial<PhoneState> = {
    ...state,
    permissions: { ...createPermissions(isFreshInstall ? 'undetermined' : 'granted'), ...permissions },
    restrictions: { ...INITIAL_PHONE_STATE.restrictions, ...restrictions },
  };
  if (isFreshInstall) {
    return { phone: JSON.stringify(phoneState) };
  }

  return {
    phone: JSON.stringify(phoneState),
    database: Buffer.from(await seedDatabase(alerts, issuer)).toString('base64'),
    ...serializeValue({ key: 'settings', version: 1 }, { ...ONBOARDED_SETTINGS, ...settings }),
    ...serializeValue(DRAFT_FORMAT, { ...EMPTY_DRAFT, ...draft }),
    ...(issuer && serializeValue(ISSUER_SESSION_FORMAT, createSession(issuer))),
  };
}
