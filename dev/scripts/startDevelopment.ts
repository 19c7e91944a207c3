import { spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { DEV_LOGIN } from '../credentials';
import { DEV_SERVER_PORT, METRO_PORT } from '../ports';
import { loadEnvironment, ROOT_DIRECTORY } from './environment';
import { assertPortIsFree } from './ports';
import { getDatabaseUrl } from './postgres';
import {
  assertServerPackagesAreInstalled,
  createServerEnvironment,
  prepareDatabase,
  SERVER_DIRECTORY,
} from './server';
import { SetupError } from './SetupError';

const PREVIEW_URL = `http://localhost:${METRO_PORT}`;

const SUMMARY = `
Browser preview  ${PREVIEW_URL}/?device=a  (also b and c; Bluetooth links a–b and b–c)
Server           http://localhost:${DEV_SERVER_PORT}
Issuer login     ${DEV_LOGIN.email}  ${DEV_LOGIN.password}
Press Ctrl-C to stop.
`;

function startServer(databaseUrl: URL): ChildProcess {
  return spawn(process.execPath, ['--watch', '--watch-preserve-output', '--import', 'tsx', 'src/index.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      // A development build on a phone reaches the server over the local network, as it does Metro.
      HOST: '0.0.0.0',
      ...createServerEnvironment(databaseUrl),
      PORT: String(DEV_SERVER_PORT),
      CORS_ORIGINS: `${PREVIEW_URL},http://127.0.0.1:${METRO_PORT}`,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Metro gets the terminal's input, for Expo's keyboard shortcuts. */
function startMetro(): ChildProcess {
  const args = [
    require.resolve('expo/bin/cli'),
    'start',
    'dev',
    '--dev-client',
    '--port',
    String(METRO_PORT),
  ];
  return spawn(process.execPath, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
}

/** Stops all of `children` when one exits or a signal arrives. Resolves with the exit code of the first. */
async function superviseProcesses(children: ChildProcess[]): Promise<number> {
  const stopChildren = (): void => children.forEach((child) => child.kill());
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren).on('SIGHUP', stopChildren);

  const exits = children.map((child) => once(child, 'exit') as Promise<[number | null]>);
  const [exitCode] = await Promise.race(exits);
  stopChildren();
  await Promise.all(exits);
  return exitCode ?? 0;
}

async function startDevelopment(): Promise<void> {
  loadEnvironment();
  assertServerPackagesAreInstalled();
  await assertPortIsFree(DEV_SERVER_PORT, 'the server');
  await assertPortIsFree(METRO_PORT, 'Metro');
  const databaseUrl = getDatabaseUrl();
  await prepareDatabase(databaseUrl);

  console.log(SUMMARY);
  process.exitCode = await superviseProcesses([startServer(databaseUrl), startMetro()]);
}

startDevelopment().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
});
