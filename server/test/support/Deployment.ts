import { execFile } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import { loadConfig, serverConfigSchema } from '../../src/config.js';
import { generateKeyPair } from '../../src/crypto/signatures.js';
import type { Database } from '../../src/db/database.js';
import { runWithWriteLock } from '../../src/db/writeLock.js';
import { findKey, revokeKey } from '../../src/keys/issuerKeys.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/startServer.js';
import { ApiClient } from './ApiClient.js';
import { createAccount } from './fixtures.js';
import type { TestAccount, TestIssuer } from './fixtures.js';
import { SERVER_DIRECTORY, spawnServer, stopProcess } from './serverProcess.js';
import { createTemporaryDatabase } from './temporaryDatabase.js';
import type { TemporaryDatabase } from './temporaryDatabase.js';

type Environment = Record<string, string>;

interface Instance {
  api: ApiClient;
  logLines: string[];
  metricsUrl: string | undefined;
  stop(): Promise<void>;
}

interface ProgramResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

/** One database and authority key, with the server instances and programs that a test runs on them. */
class Deployment {
  readonly authority = generateKeyPair();
  private temporaryDatabase!: TemporaryDatabase;
  private defaultInstance!: Instance;

  get database(): Database {
    return this.temporaryDatabase.database;
  }

  get databaseUrl(): string {
    return this.temporaryDatabase.url;
  }

  /** The client of an instance with default settings. */
  get api(): ApiClient {
    return this.defaultInstance.api;
  }

  async start(): Promise<void> {
    this.temporaryDatabase = await createTemporaryDatabase();
    this.defaultInstance = await this.createInstance({});
  }

  async stop(): Promise<void> {
    await this.defaultInstance?.stop();
    await this.temporaryDatabase?.drop();
  }

  async runQuery(text: string, values?: unknown[]): Promise<Record<string, unknown>[]> {
    return (await this.database.$client.query(text, values)).rows;
  }

  createAccount(overrides?: Partial<TestAccount>): Promise<TestAccount> {
    return createAccount(this.database, overrides);
  }

  /** Creates an issuer and signs it in. */
  async createIssuer(overrides?: Partial<TestAccount>): Promise<TestIssuer> {
    return this.api.signIn(await this.createAccount(overrides));
  }

  async revokeKey({ issuerKey }: TestIssuer): Promise<void> {
    await runWithWriteLock(this.database, async (transaction) => {
      const key = await findKey(transaction, issuerKey.keyId);
      if (key) await revokeKey(transaction, key, this.authority.privateKey);
    });
  }

  /** Starts another instance in this process, until the test ends. */
  async startInstance(environment: Environment = {}): Promise<Instance> {
    const instance = await this.createInstance(environment);
    onTestFinished(instance.stop);
    return instance;
  }

  /** Starts the real entry point in a process of its own, until the test ends. */
  async spawnInstance(environment: Environment = {}): Promise<{ api: ApiClient; child: ChildProcess }> {
    const { url, child } = await spawnServer(
      ['--import', 'tsx', 'src/index.ts'],
      this.createEnvironment(environment),
    );
    onTestFinished(async () => void (await stopProcess(child, 'SIGKILL')));
    return { api: new ApiClient(url), child };
  }

  /** Runs an entry point of src/ to its end. */
  runProgram(
    fileName: string,
    programArguments: string[],
    { input = '', environment = {} } = {},
  ): Promise<ProgramResult> {
    return new Promise((resolve) => {
      const child = execFile(
        process.execPath,
        ['--import', 'tsx', `src/${fileName}`, ...programArguments],
        { cwd: SERVER_DIRECTORY, env: { ...process.env, ...this.createEnvironment(environment) } },
        (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
      );
      child.stdin?.end(input);
      onTestFinished(() => void child.kill());
    });
  }

  runAdmin(commandArguments: string[], input?: string): Promise<ProgramResult> {
    return this.runProgram('admin.ts', commandArguments, { input });
  }

  private createEnvironment(overrides: Environment): Environment {
    return {
      DATABASE_URL: this.databaseUrl,
      AUTHORITY_PRIVATE_KEY: this.authority.privateKey,
      HOST: '127.0.0.1',
      PORT: '0',
      TRUST_PROXY: 'loopback',
      ...overrides,
    };
  }

  private async createInstance(environment: Environment): Promise<Instance> {
    const logLines: string[] = [];
    const logger = createLogger('debug', { write: (line) => logLines.push(line) });
    const server = await startServer(
      loadConfig(serverConfigSchema, this.createEnvironment(environment)),
      logger,
    );
    let stopped: Promise<void> | undefined;
    return {
      api: new ApiClient(server.url),
      logLines,
      metricsUrl: server.metricsUrl,
      stop: () => (stopped ??= server.stop()),
    };
  }
}

/** Gives the test file a database of its own, which is empty at the start of each test. */
export function setUpDeployment(): Deployment {
  const deployment = new Deployment();
  beforeAll(() => deployment.start());
  beforeEach(async () => {
    const tableNames = [
      'audit_events',
      'alerts',
      'sessions',
      'issuer_keys',
      'accounts',
      'issuers',
      'devices',
      'login_attempts',
    ];
    // TRUNCATE can deadlock with the reads of a running instance.
    await deployment.runQuery(tableNames.map((name) => `delete from ${name}`).join(';'));
  });
  afterAll(() => deployment.stop());
  return deployment;
}
