import { createReceivedAlert, formatTimestamp } from '../../../test/engine/engineFixtures';
import { createSignedAlert } from '../../../test/signedFixtures';
import { HOUR_MS } from '../system/durations';
import { buildAlertLists } from './alertLists';

it('sorts by severity, then newest first', () => {
  const alerts = [
    createSignedAlert({ title: 'Older High' }),
    createSignedAlert({ title: 'Newest Low', severity: 'low', issuedAt: formatTimestamp(2 * HOUR_MS) }),
    createSignedAlert({ title: 'Newer High', issuedAt: formatTimestamp(HOUR_MS) }),
    createSignedAlert({ title: 'Critical', severity: 'critical' }),
  ];

  const { visibleAlerts } = buildAlertLists(
    alerts.map((alert) => createReceivedAlert(alert)),
    ['weather'],
  );

  expect(visibleAlerts.map(({ alert }) => alert.title)).toEqual([
    'Critical',
    'Newer High',
    'Older High',
    'Newest Low',
  ]);
});
