import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { findFreePort } from '../../dev/scripts/ports';
import { assertServerPackagesAreInstalled } from '../../dev/scripts/server';
import { findChromium } from './findChromium';
import { startService } from './startService';

type Teardown = () => Promise<void>;

/** Builds the bundle now, so that the first test's timeout does not include the build. */
async function buildBundle(previewUrl: string): Promise<void> {
  const html = await (await fetch(previewUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath === undefined) {
    throw new Error(`${previewUrl} did not return the preview's page`);
  }
  const response = await fetch(new URL(bundlePath, previewUrl));
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`Metro failed to build the preview: ${body.slice(0, 2_000)}`);
  }
}

function startMetro(port: number): Promise<Teardown> {
  return startService({
    args: [require.resolve('expo/bin/cli'), 'start', 'dev', '--dev-client', '--localhost', `--port=${port}`],
    cwd: ROOT_DIRECTORY,
    // CI turns off file watching. The other three keep Expo from contacting its servers.
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    readinessUrl: `http://localhost:${port}/status`,
  });
}

/** Sets CHROMIUM_PATH and PREVIEW_URL for the workers. Starts Metro unless PREVIEW_URL names a running one. */
export default async function runGlobalSetup(): Promise<Teardown | undefined> {
  assertServerPackagesAreInstalled();
  process.env.CHROMIUM_PATH = findChromium();

  let stopMetro: Teardown | undefined;
  if (!process.env.PREVIEW_URL) {
    const port = await findFreePort();
    stopMetro = await startMetro(port);
    process.env.PREVIEW_URL = `http://localhost:${port}`;
  }
  try {
    await buildBundle(process.env.PREVIEW_URL);
  } catch (error) {
    await stopMetro?.();
    throw error;
  }
  return stopMetro;
}
