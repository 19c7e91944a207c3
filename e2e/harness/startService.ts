import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
const STARTUP_TIMEOUT_MS = 120_000;

interface ServiceOptions {
  /** The arguments of `node`. */
  args: string[];
  cwd: string;
  env: NodeJS.ProcessEnv;
  readinessUrl: string;
}

async function isResponding(url: string): Promise<boolean> {
  const response = await fetch(url).catch(() => null);
  return response?.ok ?? false;
}

/** Resolves, once `readinessUrl` responds, with a function that stops the process. */
export async function startService({
  args,
  cwd,
  env,
  readinessUrl,
}: ServiceOptions): Promise<() => Promise<void>> {
  const child = spawn(process.execPath, args, { cwd, env, stdio: ['ignore', 'ignore', 'inherit'] });
  const exit = once(child, 'exit');
  async function stopService(): Promise<void> {
    child.kill();
    await exit;
  }

  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isResponding(readinessUrl))) {
    if (child.exitCode !== null || Date.now() > deadlineMs) {
      await stopService();
      throw new Error(
        `"node ${args.join(' ')}" did not respond at ${readinessUrl} (exit code ${child.exitCode})`,
      );
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return stopService;
}
