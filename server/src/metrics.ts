import { createServer } from 'node:http';
import type { Server } from 'node:http';
import express from 'express';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'method' | 'route' | 'status'>;
  storedAlerts: Counter;
  subscribers: Gauge;
  droppedSockets: Counter<'reason'>;
  listenerConnected: Gauge;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestDuration: new Histogram({
      name: 'beaconline_http_request_duration_seconds',
      help: 'Time from request to response.',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    storedAlerts: new Counter({
      name: 'beaconline_alerts_stored_total',
      help: 'Alerts and cancellations that this instance stored.',
      registers,
    }),
    subscribers: new Gauge({
      name: 'beaconline_push_subscribers',
      help: 'Subscribed push sockets.',
      registers,
    }),
    droppedSockets: new Counter({
      name: 'beaconline_push_dropped_sockets_total',
      help: 'Push sockets that the server closed.',
      labelNames: ['reason'],
      registers,
    }),
    listenerConnected: new Gauge({
      name: 'beaconline_database_listener_connected',
      help: '1 while this instance receives changes from the database.',
      registers,
    }),
  };
}

/** Process metrics are sampled only once the server listens. */
export function createMetricsServer({ registry }: Metrics): Server {
  const app = express().get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
  return createServer(app).once('listening', () => collectDefaultMetrics({ register: registry }));
}
