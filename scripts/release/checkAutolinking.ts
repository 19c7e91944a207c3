import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { listAutolinkedPackages, PLATFORMS } from './listAutolinkedPackages';
import type { NativePlatform } from './listAutolinkedPackages';
import { REPOSITORY_ROOT } from './runTool';

// These have native code for Android only.
const EXEMPT_PACKAGES: Record<NativePlatform, string[]> = {
  android: [],
  ios: ['expo-intent-launcher', 'expo-status-bar'],
};

function hasNativeCode(packageName: string): boolean {
  const entries = readdirSync(path.join(REPOSITORY_ROOT, 'node_modules', packageName));
  return entries.includes('android') || entries.includes('ios');
}

export function checkAutolinking(): void {
  const nativePackages = Object.keys(dependencies).filter(hasNativeCode);
  for (const platform of PLATFORMS) {
    const acceptedPackages = [...listAutolinkedPackages(platform), ...EXEMPT_PACKAGES[platform]];
    const unlinkedPackages = nativePackages.filter((name) => !acceptedPackages.includes(name));
    assert.deepEqual(unlinkedPackages, [], `Not linked on ${platform}: ${unlinkedPackages.join(', ')}`);
  }
}
