/** Checks everything about a release build that needs neither the Android SDK nor Xcode. */
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './release/checkAndroidProject';
import { checkAutolinking } from './release/checkAutolinking';
import { checkBundles, checkExportNeedsServerSettings } from './release/checkBundles';
import { checkIosProject } from './release/checkIosProject';
import { prebuildProjectCopy } from './release/prebuildProjectCopy';

async function runStep(description: string, step: () => void | Promise<void>): Promise<void> {
  try {
    await step();
    console.log(`ok      ${description}`);
  } catch (error) {
    console.error(`FAILED  ${description}\n${error instanceof Error ? error.message : error}\n`);
    process.exitCode = 1;
  }
}

async function checkRelease(temporaryDirectory: string): Promise<void> {
  const projectDirectory = path.join(temporaryDirectory, 'project');
  await runStep('Every native module autolinks on both platforms', checkAutolinking);
  await runStep('Prebuild generates both native projects', () => prebuildProjectCopy(projectDirectory));
  await runStep('The Android project declares what the app uses', () =>
    checkAndroidProject(projectDirectory),
  );
  await runStep('The iOS project declares what the app uses', () => checkIosProject(projectDirectory));
  await runStep('An export without server settings fails', () =>
    checkExportNeedsServerSettings(temporaryDirectory),
  );
  await runStep('Both bundles build without development code', () => checkBundles(temporaryDirectory));
}

const temporaryDirectory = mkdtempSync(path.join(os.tmpdir(), 'beaconline-release-'));
void checkRelease(temporaryDirectory).finally(() => rmSync(temporaryDirectory, { recursive: true }));
