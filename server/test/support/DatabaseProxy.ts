import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import type { AddressInfo, Socket } from 'node:net';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A TCP proxy that separates one server from PostgreSQL without affecting the database's other clients. */
export class DatabaseProxy {
  url = '';
  private readonly sockets = new Set<Socket>();
  private isAccepting = true;

  static async start(databaseUrl: string): Promise<DatabaseProxy> {
    const proxy = new DatabaseProxy();
    const { host, port } = new pg.Client(databaseUrl);
    const upstreamAddress = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
    const server = createServer({ noDelay: true }, (socket) => {
      if (proxy.isAccepting) proxy.linkSockets(socket, connect({ ...upstreamAddress, noDelay: true }));
      else socket.resetAndDestroy();
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => {
      proxy.cutConnections();
      server.close();
    });

    const url = new URL(databaseUrl);
    url.searchParams.set('host', '127.0.0.1');
    url.searchParams.set('port', String((server.address() as AddressInfo).port));
    proxy.url = url.href;
    return proxy;
  }

  cutConnections(): void {
    for (const socket of this.sockets) socket.destroy();
  }

  /** Open connections stop carrying data without an error, as when a firewall forgets them. */
  stallConnections(): void {
    for (const socket of this.sockets) socket.unpipe();
  }

  startOutage(): void {
    this.isAccepting = false;
    this.cutConnections();
  }

  endOutage(): void {
    this.isAccepting = true;
  }

  private linkSockets(first: Socket, second: Socket): void {
    for (const [source, destination] of [
      [first, second],
      [second, first],
    ] as const) {
      this.sockets.add(source);
      source.pipe(destination);
      source.on('error', () => source.destroy());
      source.on('close', () => {
        this.sockets.delete(source);
        destination.destroy();
      });
    }
  }
}
