import { randomBytes } from 'node:crypto';
import { DEV_LOGIN } from '../../dev/credentials';
import { findFreePort } from '../../dev/scripts/ports';
import { dropDatabase, getDatabaseUrl, replaceDatabaseName, runWithClient } from '../../dev/scripts/postgres';
import {
  createServerEnvironment,
  prepareDatabase,
  runServerProgram,
  SERVER_DIRECTORY,
} from '../../dev/scripts/server';
import { generatePrivateKey } from '../../dev/signing';
import type { Signer } from '../../dev/signing';
import type { Alert, IssuerKey } from '../../src/lib/alerts/alert';
import { derivePublicKey } from '../../src/lib/crypto/signatures';
import { startService } from './startService';

export interface SignedInIssuer extends Signer {
  token: string;
}

/** The real server, on a free port and a temporary database. */
export class TestServer {
  readonly url: string;

  private constructor(
    readonly port: number,
    private readonly databaseUrl: URL,
  ) {
    this.url = `http://localhost:${port}`;
  }

  static async runWithServer(
    previewUrl: string,
    operation: (server: TestServer) => Promise<void>,
  ): Promise<void> {
    const databaseUrl = replaceDatabaseName(
      getDatabaseUrl(),
      `beaconline_e2e_${randomBytes(6).toString('hex')}`,
    );
    try {
      await prepareDatabase(databaseUrl);
      const server = new TestServer(await findFreePort(), databaseUrl);
      const stopServer = await startService({
        args: ['--import', 'tsx', 'src/index.ts'],
        cwd: SERVER_DIRECTORY,
        env: {
          ...createServerEnvironment(databaseUrl),
          HOST: '127.0.0.1',
          PORT: String(server.port),
          CORS_ORIGINS: new URL(previewUrl).origin,
        },
        readinessUrl: `${server.url}/readyz`,
      });
      await operation(server).finally(stopServer);
    } finally {
      await dropDatabase(databaseUrl);
    }
  }

  /** Deletes everything but the development issuer and its account. */
  async resetData(): Promise<void> {
    await runWithClient(this.databaseUrl, (client) =>
      client.query('TRUNCATE alerts, sessions, issuer_keys, devices, audit_events, login_attempts'),
    );
  }

  /** Signs in as the development issuer with a new key. */
  async signIn(): Promise<SignedInIssuer> {
    const privateKey = generatePrivateKey();
    const response = await this.postJson('/auth/login', {
      ...DEV_LOGIN,
      publicKey: derivePublicKey(privateKey),
    });
    await assertSuccess(response);
    const { issuerKey, token } = (await response.json()) as { issuerKey: IssuerKey; token: string };
    return { privateKey, issuerKey, token };
  }

  async publishAlert(alert: Alert, { token }: SignedInIssuer): Promise<void> {
    await assertSuccess(await this.postJson('/alerts', alert, token));
  }

  /** Revokes every registered key, with the operator's command. */
  async revokeKeys(): Promise<void> {
    for (const { keyId } of await this.fetchJson<IssuerKey[]>('/issuer-keys')) {
      runServerProgram(this.databaseUrl, ['src/admin.ts', 'revoke-key', keyId, '--yes']);
    }
  }

  listAlerts(): Promise<Alert[]> {
    return this.fetchJson('/alerts');
  }

  postJson(path: string, body: unknown, token?: string): Promise<Response> {
    return fetch(this.url + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
      body: JSON.stringify(body),
    });
  }

  private async fetchJson<Body>(path: string): Promise<Body> {
    const response = await fetch(this.url + path);
    await assertSuccess(response);
    return (await response.json()) as Body;
  }
}

async function assertSuccess(response: Response): Promise<void> {
  if (!response.ok) {
    throw new Error(`${response.url} returned status ${response.status}: ${await response.text()}`);
  }
}
