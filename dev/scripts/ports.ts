import { once } from 'node:events';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';
import { SetupError } from './SetupError';

/** Binds and releases `port`. Port 0 selects a free one. Resolves with the port that was bound. */
async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

export async function assertPortIsFree(port: number, serviceName: string): Promise<void> {
  try {
    await probePort(port);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') {
      throw new SetupError(
        `Port ${port}, which ${serviceName} needs, is in use. Stop the process that listens on it.`,
      );
    }
    throw error;
  }
}
