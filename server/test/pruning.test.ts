import { describe, expect, it } from 'vitest';
import { deleteStaleDevices } from '../src/push/devices.js';
import { setUpDeployment } from './support/Deployment.js';
import { PushClient } from './support/PushClient.js';

const deployment = setUpDeployment();

describe('pruning', () => {
  it('deletes only the registrations that were unused for 90 days', async () => {
    await deployment.api.registerDevice('stale');
    await deployment.runQuery("update devices set last_seen_at = now() - interval '91 days'");
    await deployment.api.registerDevice('current');

    await deployment.startInstance();

    await expect
      .poll(() => deployment.runQuery('select device_id from devices'))
      .toEqual([{ device_id: 'current' }]);
  });

  it('keeps an old registration whose phone has subscribed since', async () => {
    const token = await deployment.api.registerDevice();
    await deployment.runQuery("update devices set last_seen_at = now() - interval '91 days'");
    await PushClient.subscribe(deployment.api, token);

    expect(await deleteStaleDevices(deployment.database)).toBe(0);
  });

  it('deletes only expired tokens', async () => {
    await deployment.createIssuer();
    await deployment.runQuery("update sessions set last_used_at = now() - interval '91 days'");
    const { keyId } = (await deployment.createIssuer()).issuerKey;

    await deployment.startInstance();

    await expect.poll(() => deployment.runQuery('select key_id from sessions')).toEqual([{ key_id: keyId }]);
  });
});
