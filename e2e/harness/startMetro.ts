import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { findFreePort } from '../../dev/scripts/ports';
import { assertServerPackagesAreInstalled } from '../../dev/scripts/server';
import { startService } from './startService';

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

/** Playwright's global setup. Sets PREVIEW_URL for the workers, unless it already names a running Metro. */
export default async function startMetro(): Promise<(() => Promise<void>) | undefined> {
  assertServerPackagesAreInstalled();
  if (process.env.PREVIEW_URL) {
    await buildBundle(process.env.PREVIEW_URL);
    return undefined;
  }

  const port = await findFreePort();
  process.env.PREVIEW_URL = `http://localhost:${port}`;
  const stopMetro = await startService({
    args: [
      require.resolve('expo/bin/cli'),
      'start',
      'dev',
      '--dev-client',
      '--localhost',
      '--port',
      String(port),
    ],
    cwd: ROOT_DIRECTORY,
    // CI turns off file watching. The other three keep Expo from contacting its servers.
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    readinessUrl: `${process.env.PREVIEW_URL}/status`,
  });
  try {
    await buildBundle(process.env.PREVIEW_URL);
  } catch (error) {
    await stopMetro();
    throw error;
  }
  return stopMetro;
}
