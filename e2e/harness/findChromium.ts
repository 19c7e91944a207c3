import { existsSync } from 'node:fs';
import path from 'node:path';
import { SetupError } from '../../dev/scripts/SetupError';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function listCandidatePaths(): string[] {
  if (process.env.CHROMIUM_PATH) {
    return [process.env.CHROMIUM_PATH];
  }
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  return EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
}

export function findChromium(): string {
  const executablePath = listCandidatePaths().find(existsSync);
  if (executablePath === undefined) {
    throw new SetupError(
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable in .env.',
    );
  }
  return executablePath;
}
