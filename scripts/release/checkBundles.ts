import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PLATFORMS } from './listAutolinkedPackages';
import type { NativePlatform } from './listAutolinkedPackages';
import { runTool } from './runTool';

// Source maps list paths from the repository root, with a leading slash.
const ENTRY_POINT = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|bench|e2e)\/|^\/src\/.*\.test\.tsx?$/;

const VALID_SERVER_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://alerts.example.org',
  EXPO_PUBLIC_AUTHORITY_PUBLIC_KEY: Buffer.alloc(32).toString('base64'),
};
const EMPTY_SERVER_SETTINGS = { EXPO_PUBLIC_API_URL: '', EXPO_PUBLIC_AUTHORITY_PUBLIC_KEY: '' };

// The Hermes compiler's Linux binary is for x64 only.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

interface ExportMetadata {
  fileMetadata: Record<NativePlatform, { bundle: string }>;
}

export function checkExportNeedsServerSettings(temporaryDirectory: string): void {
  assert.throws(
    () => exportBundles(temporaryDirectory, EMPTY_SERVER_SETTINGS),
    /EXPO_PUBLIC_API_URL must be/,
  );
}

export function checkBundles(temporaryDirectory: string): void {
  const outputDirectory = exportBundles(temporaryDirectory, VALID_SERVER_SETTINGS);
  const readOutputFile = (filePath: string): string =>
    readFileSync(path.join(outputDirectory, filePath), 'utf8');
  const { fileMetadata }: ExportMetadata = JSON.parse(readOutputFile('metadata.json'));

  for (const platform of PLATFORMS) {
    const { sources }: { sources: string[] } = JSON.parse(
      readOutputFile(`${fileMetadata[platform].bundle}.map`),
    );
    // With any other path format, the pattern below would match nothing and prove nothing.
    assert.ok(sources.includes(ENTRY_POINT), `The ${platform} source map does not list ${ENTRY_POINT}`);
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    assert.deepEqual(
      developmentSources,
      [],
      `The ${platform} bundle contains ${developmentSources.join(', ')}`,
    );
  }
}

/** Returns the output directory. */
function exportBundles(temporaryDirectory: string, serverSettings: Record<string, string>): string {
  const outputDirectory = path.join(temporaryDirectory, 'export');
  const bytecodeFlags = CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode'];
  runTool('expo', ['export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeFlags], {
    // Metro caches inlined variables in TMPDIR. A private cache keeps the example key out of a real build.
    environment: { ...serverSettings, TMPDIR: temporaryDirectory },
  });
  return outputDirectory;
}
