import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.join(__dirname, '../..');

// Neither the network nor a developer's .env may change the result.
const ISOLATED_ENVIRONMENT = {
  CI: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  IOS_CRITICAL_ALERTS: '',
};

interface ToolOptions {
  workingDirectory?: string;
  environment?: Record<string, string>;
}

/** Runs an executable of node_modules/.bin and returns its stdout. The error of a failure includes its stderr. */
export function runTool(
  toolName: string,
  toolArguments: string[],
  { workingDirectory = REPOSITORY_ROOT, environment }: ToolOptions = {},
): string {
  return execFileSync(path.join(REPOSITORY_ROOT, 'node_modules/.bin', toolName), toolArguments, {
    cwd: workingDirectory,
    env: { ...process.env, ...ISOLATED_ENVIRONMENT, ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
