import { createReceivedAlert, formatTimestamp } from '../../../test/engine/engineFixtures';
import { TestDatabase } from '../../../test/engine/TestDatabase';
import { createSignedAlert } from '../../../test/signedFixtures';
import { START_TIME_MS } from '../../../test/VirtualClock';
import { HOUR_MS } from '../system/durations';
import { AlertRepository } from './AlertRepository';

const ALERT_FIELDS = [
  { title: 'Évacuation du quartier', category: 'fire', severity: 'critical', issuedAt: formatTimestamp(0) },
  { title: 'Roads 100% closed', category: 'weather', severity: 'low', issuedAt: formatTimestamp(HOUR_MS) },
  { title: 'ШТОРМОВОЕ предупреждение', category: 'weather', issuedAt: formatTimestamp(2 * HOUR_MS) },
];
const alerts = ALERT_FIELDS.map((fields) => createSignedAlert(fields));

let repository: AlertRepository;

beforeAll(async () => {
  repository = new AlertRepository(await new TestDatabase().openDatabase());
  alerts.forEach((alert) => repository.saveAlert(createReceivedAlert(alert)));
});

it.each([
  ['no filter, newest first', {}, [2, 1, 0]],
  ['a search without the accent', { searchText: 'evacuation' }, [0]],
  ['a search in another case outside ASCII', { searchText: 'штормовое' }, [2]],
  ['words in any order, with extra spaces', { searchText: '  closed   roads ' }, [1]],
  ['a percent sign as text', { searchText: '%' }, [1]],
  ['a quote as text', { searchText: "' or 1=1 --" }, []],
  ['a category', { category: 'weather' }, [2, 1]],
  ['a severity', { severity: 'critical' }, [0]],
  [
    'a date range',
    { receivedFromMs: START_TIME_MS + HOUR_MS, receivedBeforeMs: START_TIME_MS + 2 * HOUR_MS },
    [1],
  ],
])('lists the history for %s', (_description, filter, expectedIndexes) => {
  expect(repository.listHistoryIds(filter, 10)).toEqual(expectedIndexes.map((index) => alerts[index].id));
});

it('returns a saved alert unchanged', () => {
  expect(repository.findAlert(alerts[0].id)).toEqual(createReceivedAlert(alerts[0]));
});
