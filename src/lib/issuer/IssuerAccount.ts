import { base64 } from '@scure/base';
import type { Alert, UnsignedAlert } from '../alerts/alert';
import type { ApiClient } from '../api/ApiClient';
import { convertToApiError } from '../api/ApiError';
import { deriveKeyId, derivePublicKey, PRIVATE_KEY_BYTE_COUNT, signFields } from '../crypto/signatures';
import type { KeyIngestion } from '../keys/KeyIngestion';
import type { KeyRing } from '../keys/KeyRing';
import { ObservableValue } from '../system/ObservableValue';
import type { PersistedValue } from '../system/PersistedValue';
import type { RandomSource } from '../system/RandomSource';
import { IssuerError } from './IssuerError';
import type { IssuerSession } from './issuerSessionFormat';

/** The session without its secrets. */
export interface IssuerProfile {
  issuerId: string;
  displayName: string;
  email: string;
  keyId: string;
  /** `tokenExpired`: sending still works, but the issuer should sign in again. `keyRevoked`: they must. */
  status: 'active' | 'tokenExpired' | 'keyRevoked';
}

export type AlertFields = Omit<UnsignedAlert, 'issuerId' | 'issuerName' | 'keyId'>;

interface IssuerAccountOptions {
  issuerSession: PersistedValue<IssuerSession | null>;
  api: ApiClient;
  keyRing: KeyRing;
  keyIngestion: KeyIngestion;
  random: RandomSource;
}

/** Sign-in, sign-out and the private key, which no other module reads. */
export class IssuerAccount {
  readonly profile: ObservableValue<IssuerProfile | null>;

  constructor(private readonly options: IssuerAccountOptions) {
    this.profile = new ObservableValue(this.buildProfile());
    options.issuerSession.onChange(() => this.profile.setValue(this.buildProfile()));
    options.keyRing.events.on('change', () => this.profile.setValue(this.buildProfile()));
  }

  /** Registers a new key pair for this phone. Rejects with an `IssuerError`. */
  async signIn(typedEmail: string, password: string): Promise<void> {
    const { api, issuerSession, keyIngestion, keyRing, random } = this.options;
    const email = typedEmail.trim();
    const privateKey = base64.encode(random.generateBytes(PRIVATE_KEY_BYTE_COUNT));
    const publicKey = derivePublicKey(privateKey);
    const response = await api.signIn({ email, password, publicKey }).catch((cause: unknown) => {
      const { status, message } = convertToApiError(cause);
      throw new IssuerError(status === null || status >= 500 ? "Can't reach the server" : message, { cause });
    });

    await keyIngestion.ingestIssuerKey(response.issuerKey);
    const issuerKey = keyRing.getKey(deriveKeyId(publicKey))?.issuerKey;
    if (!issuerKey) {
      throw new IssuerError('This version of the app does not trust that server. Ask your administrator.');
    }
    const { issuerId, issuerName: displayName, keyId } = issuerKey;
    const previousSession = issuerSession.getValue();
    if (
      !(await issuerSession.setValue({
        issuerId,
        displayName,
        email,
        keyId,
        privateKey,
        token: response.token,
      }))
    ) {
      await issuerSession.setValue(previousSession);
      throw new IssuerError("This phone couldn't save your sign-in. Try again.");
    }
  }

  /** Works offline. Queued uploads continue without the token. */
  async signOut(): Promise<void> {
    const { api, issuerSession } = this.options;
    const token = issuerSession.getValue()?.token;
    await issuerSession.setValue(null);
    if (token) {
      // A token that the server cannot be told about signs nothing, and lapses by itself.
      api.signOut(token).catch(() => undefined);
    }
  }

  /** The token for uploading an alert of `issuerId`, or null if this phone has none. */
  getToken(issuerId: string): string | null {
    const session = this.options.issuerSession.getValue();
    return session?.issuerId === issuerId ? session.token : null;
  }

  discardToken(refusedToken: string): void {
    if (this.options.issuerSession.getValue()?.token === refusedToken) {
      this.options.issuerSession.updateFields({ token: null });
    }
  }

  signAlert(fields: AlertFields): Alert {
    const session = this.options.issuerSession.getValue();
    if (!session || this.options.keyRing.isRevoked(session.keyId)) {
      throw new IssuerError('Sign in again to send alerts from this phone.');
    }
    const { issuerId, displayName: issuerName, keyId, privateKey } = session;
    const unsignedAlert = { ...fields, issuerId, issuerName, keyId };
    return { ...unsignedAlert, signature: signFields(unsignedAlert, privateKey) };
  }

  private buildProfile(): IssuerProfile | null {
    const session = this.options.issuerSession.getValue();
    if (!session) {
      return null;
    }
    const { issuerId, displayName, email, keyId, token } = session;
    const tokenStatus = token === null ? 'tokenExpired' : 'active';
    const status = this.options.keyRing.isRevoked(keyId) ? 'keyRevoked' : tokenStatus;
    return { issuerId, displayName, email, keyId, status };
  }
}
