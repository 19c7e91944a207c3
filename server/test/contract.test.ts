import { randomBytes, randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { generateToken } from '../src/crypto/tokens.js';
import type { ApiClient, JsonResponse, RequestOptions } from './support/ApiClient.js';
import { OPERATIONS } from './support/contract.js';
import { DatabaseProxy } from './support/DatabaseProxy.js';
import { setUpDeployment } from './support/Deployment.js';
import { createSignedAlert } from './support/fixtures.js';
import type { TestIssuer } from './support/fixtures.js';

type Scenario = (name: string) => Promise<JsonResponse>;

const deployment = setUpDeployment();
let issuer: TestIssuer;

beforeEach(async () => {
  issuer = await deployment.createIssuer();
});

function createValidRequest(name: string): RequestOptions {
  const { email, password, token } = issuer;
  const requests: Record<string, RequestOptions> = {
    'POST /auth/login': { body: { email, password } },
    'POST /auth/logout': { token },
    'POST /alerts': { token, body: createSignedAlert(issuer) },
    'POST /relayed-alerts': { body: createSignedAlert(issuer) },
    'POST /devices': { body: { deviceId: 'device', token: generateToken() } },
    'GET /push': {
      headers: {
        Connection: 'Upgrade',
        Upgrade: 'websocket',
        'Sec-WebSocket-Version': '13',
        'Sec-WebSocket-Key': randomBytes(16).toString('base64'),
      },
    },
  };
  return requests[name] ?? {};
}

function sendRequest(
  name: string,
  overrides?: RequestOptions,
  api: ApiClient = deployment.api,
): Promise<JsonResponse> {
  return api.send(name.replace('{id}', randomUUID()), { ...createValidRequest(name), ...overrides });
}

async function sendDuplicateAlert(name: string): Promise<JsonResponse> {
  return sendRequest(name, { body: await deployment.api.publishAlert(issuer) });
}

const SCENARIOS_BY_STATUS: Record<string, Scenario> = {
  101: sendRequest,
  200: sendRequest,
  201: sendRequest,
  204: sendRequest,
  400: (name) => sendRequest(name, { body: {} }),
  401: (name) => sendRequest(name, { token: generateToken() }),
  403: (name) => sendRequest(name, { body: createSignedAlert(issuer, { keyId: '0'.repeat(32) }) }),
  404: sendRequest,
  409: async (name) => {
    const { id } = await deployment.api.publishAlert(issuer);
    return sendRequest(name, { body: createSignedAlert(issuer, { id, title: 'Another title' }) });
  },
  413: (name) => sendRequest(name, { body: { padding: 'x'.repeat(17_000) } }),
  415: (name) => sendRequest(name, { headers: { 'Content-Type': 'text/plain' } }),
  422: (name) => sendRequest(name, { body: { ...createSignedAlert(issuer), title: 'Altered' } }),
  426: (name) => sendRequest(name, { headers: {} }),
  429: async (name) => {
    const { api } = await deployment.startInstance({ REQUESTS_PER_MINUTE: '1' });
    await api.send('GET /alerts');
    return sendRequest(name, {}, api);
  },
  503: async (name) => {
    const proxy = await DatabaseProxy.start(deployment.databaseUrl);
    const { api } = await deployment.startInstance({ DATABASE_URL: proxy.url });
    proxy.startOutage();
    return sendRequest(name, {}, api);
  },
};

const SPECIFIC_SCENARIOS: Record<string, Scenario> = {
  'POST /auth/login 401': () => deployment.api.sendSignIn({ ...issuer, password: 'wrong' }),
  'POST /auth/login 409': async () =>
    deployment.api.sendSignIn(await deployment.createAccount(), issuer.issuerKey),
  'POST /alerts 200': sendDuplicateAlert,
  'POST /relayed-alerts 200': sendDuplicateAlert,
  'GET /alerts 400': () => sendRequest('GET /alerts?since=yesterday'),
  'GET /push 400': (name) => sendRequest(name, { headers: { Connection: 'Upgrade', Upgrade: 'websocket' } }),
  'GET /cap/alerts/{id}.xml 200': async (name) =>
    sendRequest(name.replace('{id}', (await deployment.api.publishAlert(issuer)).id)),
  'GET /cap/alerts/{id}.xml 400': (name) => sendRequest(name.replace('{id}', 'not-a-uuid')),
};

// The cases come from openapi.yaml, so a status that no scenario produces fails here.
describe.each(OPERATIONS)('$name', ({ name, responses }) => {
  it.each(Object.keys(responses))('answers %s', async (status) => {
    const runScenario = SPECIFIC_SCENARIOS[`${name} ${status}`] ?? SCENARIOS_BY_STATUS[status];

    const response = await runScenario?.(name);

    expect(response?.status).toBe(Number(status));
  });
});
