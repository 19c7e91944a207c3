import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { startOfDay, subDays } from 'date-fns';
import { Platform } from 'react-native';
import { HOME } from '../../../test/homeSettings';
import {
  createSignedAlert,
  createSignedCancellation,
  createTestIssuer,
  SAN_FRANCISCO,
} from '../../../test/signedFixtures';
import { renderApp } from '../../../test/ui/renderApp';
import type { RenderAppOptions, TestApp } from '../../../test/ui/renderApp';
import { START_TIME_MS } from '../../../test/VirtualClock';
import type { Alert } from '../../lib/alerts/alert';
import { MAX_STORED_ALERT_COUNT } from '../../lib/alerts/retention';
import { DAY_MS, MINUTE_MS } from '../../lib/system/durations';
import * as rowContentModule from './HistoryRowContent';

const FLOOD = createSignedAlert({ title: 'Flood', category: 'weather', severity: 'high' });
const CAFE_FIRE = createSignedAlert({ title: 'Café fire', category: 'fire', severity: 'high' });
const GRASS_FIRE = createSignedAlert({ title: 'Grass fire', category: 'fire', severity: 'low' });
const ALERTS = [FLOOD, CAFE_FIRE, GRASS_FIRE];

async function renderHistory(options: RenderAppOptions = { alerts: ALERTS }): Promise<TestApp> {
  const app = await renderApp({ settings: HOME, ...options });
  await app.openTab('History');
  return app;
}

/** Sets when each of `ALERTS` was received. */
function renderReceivedAt(...timesMs: number[]): Promise<TestApp> {
  return renderHistory({
    alerts: ALERTS,
    beforeRender: ({ services }) =>
      ALERTS.forEach(({ id }, index) =>
        services.alertStore.updateAlert(id, { receivedAtMs: timesMs[index] }),
      ),
  });
}

function getDayStartMs(ageDays: number): number {
  return startOfDay(subDays(START_TIME_MS, ageDays)).getTime();
}

function getRow({ title }: Pick<Alert, 'title'>) {
  return screen.getByRole('button', { name: new RegExp(` alert: ${title},`) });
}

function listTitles(): string[] {
  return screen
    .queryAllByRole('button', { name: / alert: / })
    .map((row) => / alert: ([^,]+)/.exec(row.props.accessibilityLabel)![1]!);
}

function typeSearch(app: TestApp, text: string): Promise<void> {
  return app.runAndSettle(() => fireEvent.changeText(screen.getByLabelText('Search titles'), text));
}

async function selectOption(app: TestApp, label: string, value: string): Promise<void> {
  if (Platform.OS === 'ios') {
    await app.press(new RegExp(`^${label}, `));
  }
  const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.prompt === label)!;
  await app.runAndSettle(() => fireEvent(picker, 'valueChange', value));
  if (Platform.OS === 'ios') {
    await app.press('Done');
  }
}

function startSwipe(app: TestApp, alert: Alert): Promise<void> {
  return app.runAndSettle(() => fireEvent(getRow(alert), 'swipeableOpenStartDrag'));
}

describe('rows', () => {
  it('shows the empty state', async () => {
    await renderHistory({});

    expect(screen.getByText('No alerts received yet.')).toBeOnTheScreen();
  });

  it('reads a row as one sentence', async () => {
    await renderHistory();

    expect(getRow(FLOOD)).toHaveAccessibleName(
      /^High Weather alert: Flood, [^,]+, received Today at \d+:\d\d via Online, 0 hops$/,
    );
  });

  it('groups by local day, newest first', async () => {
    await renderReceivedAt(getDayStartMs(0), getDayStartMs(0) - 1, getDayStartMs(1));

    const texts = screen
      .getAllByText(/^(Today|Yesterday|Flood|\S+ fire)$/)
      .map(({ props }) => props.children);
    expect(texts).toEqual(['Today', 'Flood', 'Yesterday', 'Café fire', 'Grass fire']);
  });

  it('renames the day after midnight', async () => {
    const app = await renderHistory();
    await app.runAndSettle(() => app.device.networkMonitor.setValue(false));
    app.device.clockErrorMs = DAY_MS;

    await app.runAndSettle();

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  it('marks an expired alert', async () => {
    const alert = createSignedAlert({ expiresAt: new Date(START_TIME_MS + MINUTE_MS).toISOString() });
    const app = await renderHistory({ alerts: [alert] });

    await app.advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  it('marks a cancelled alert, without a row for the cancellation', async () => {
    await renderHistory({ alerts: [FLOOD, createSignedCancellation(FLOOD)] });

    expect(getRow(FLOOD)).toHaveAccessibleName(/, Cancelled, /);
  });

  it('gives the distance of an out-of-area alert', async () => {
    const alert = createSignedAlert({ centerLat: SAN_FRANCISCO.lat + 3 });
    await renderHistory({ alerts: [alert] });

    expect(getRow(alert)).toHaveAccessibleName(/, Out of area, .+, \d+ km north, /);
  });

  it('does not repeat the severity that an unverified alert claims', async () => {
    const alert = createSignedAlert({ severity: 'critical' }, createTestIssuer());
    await renderHistory({ alerts: [alert] });

    expect(getRow(alert)).toHaveAccessibleName(/^Weather alert: .+, Unverified, /);
  });

  it('opens Alert detail', async () => {
    const app = await renderHistory();

    await app.press(/ alert: Flood,/);

    expect(screen.getByText(FLOOD.body)).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('searches titles, ignoring case, accents and spaces', async () => {
    const app = await renderHistory();

    await typeSearch(app, '  CAFE ');

    expect(listTitles()).toEqual(['Café fire']);
    expect(screen.getByText('1 of 3 alerts')).toBeOnTheScreen();
  });

  it('combines the category and the severity', async () => {
    const app = await renderHistory();

    await selectOption(app, 'Category', 'fire');
    await selectOption(app, 'Severity', 'high');

    expect(listTitles()).toEqual(['Café fire']);
  });

  it('resets every filter from the no-matches state', async () => {
    const app = await renderHistory();
    await selectOption(app, 'Category', 'fire');
    await typeSearch(app, 'flood');

    await app.press('Show all alerts');

    expect(listTitles()).toHaveLength(3);
  });

  it('counts the current day in "Last 7 days"', async () => {
    const app = await renderReceivedAt(START_TIME_MS, getDayStartMs(6), getDayStartMs(6) - 1);

    await app.press(/^Date range/);
    await app.press('Last 7 days', 'radio');

    expect(listTitles()).toEqual(['Flood', 'Café fire']);
  });

  async function selectExactDates(app: TestApp, ageDaysByField: Record<string, number>): Promise<void> {
    await app.press(/^Date range/);
    await app.press('Exact dates', 'radio');
    for (const [label, ageDays] of Object.entries(ageDaysByField)) {
      await app.runAndSettle(() =>
        fireEvent(screen.getByLabelText(label), 'change', subDays(START_TIME_MS, ageDays)),
      );
    }
    await app.press('Done');
  }

  it('includes the whole of both exact dates', async () => {
    const app = await renderReceivedAt(getDayStartMs(1), getDayStartMs(1) - 1, getDayStartMs(3));

    await selectExactDates(app, { From: 3, To: 2 });

    expect(listTitles()).toEqual(['Café fire', 'Grass fire']);
  });

  it('moves the first date when the last date precedes it', async () => {
    const app = await renderReceivedAt(START_TIME_MS, getDayStartMs(20), getDayStartMs(21));

    await selectExactDates(app, { To: 20 });

    expect(listTitles()).toEqual(['Café fire']);
  });
});

describe('deleting', () => {
  it('deletes a swiped row', async () => {
    const app = await renderHistory();

    await startSwipe(app, FLOOD);
    await app.press('Delete');

    expect(listTitles().sort()).toEqual(['Café fire', 'Grass fire']);
  });

  it('keeps one row swiped at a time', async () => {
    const app = await renderHistory();

    await startSwipe(app, FLOOD);
    await startSwipe(app, GRASS_FIRE);

    expect(screen.getAllByRole('button', { name: 'Delete' })).toHaveLength(1);
  });

  it('ignores the press that ends a swipe', async () => {
    const app = await renderHistory();

    await startSwipe(app, FLOOD);
    await app.press(/ alert: Flood,/);

    expect(screen.queryByText(FLOOD.body)).toBeNull();
  });

  it('closes a swiped row that a search hides', async () => {
    const app = await renderHistory();
    await startSwipe(app, FLOOD);

    await typeSearch(app, 'fire');
    await typeSearch(app, '');

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  it('deletes without a swipe', async () => {
    const app = await renderHistory();

    await app.press('Edit');
    await app.press('Delete Flood');

    expect(listTitles()).not.toContain('Flood');
  });

  it('deletes through the accessibility action', async () => {
    const app = await renderHistory();

    await app.runAndSettle(() =>
      fireEvent(getRow(FLOOD), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
    );

    expect(listTitles()).not.toContain('Flood');
  });

  it('says that deleting does not end an active alert', async () => {
    const app = await renderHistory();

    await app.press('Edit');
    await app.press('Delete Flood');

    expect(screen.getByText(/The alert itself is still active\.$/)).toBeOnTheScreen();
  });

  it('keeps the row and reports a failed deletion', async () => {
    const app = await renderHistory();
    app.device.database.setReadOnly(true);

    await app.press('Edit');
    await app.press('Delete Flood');

    expect(listTitles()).toContain('Flood');
    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  });
});

describe('Clear history', () => {
  it('says what happens to active alerts', async () => {
    const app = await renderHistory({ alerts: [...ALERTS, createSignedCancellation(FLOOD)] });

    await app.press('Clear history');

    expect(screen.getByText(/deletes 3 alerts .* 2 alerts still active/)).toBeOnTheScreen();
  });

  it('keeps the alerts when dismissed', async () => {
    const app = await renderHistory();

    await app.press('Clear history');
    await app.press('Keep history');

    expect(listTitles()).toHaveLength(3);
  });

  it('empties the history when confirmed', async () => {
    const app = await renderHistory();

    await app.press('Clear history');
    await app.press('Delete all');

    expect(screen.getByText('No alerts received yet.')).toBeOnTheScreen();
  });

  it('leaves no filter to hide the next alert', async () => {
    const app = await renderHistory();
    await typeSearch(app, 'fire');
    await app.press('Clear history');
    await app.press('Delete all');

    await app.publishAlerts(createSignedAlert({ title: 'Storm' }));

    expect(listTitles()).toEqual(['Storm']);
  });
});

describe('with a full history', () => {
  const renderRowContent = jest.spyOn(rowContentModule, 'HistoryRowContent');

  /** Stores expired copies of one record, because signing and verifying each alert would take minutes. */
  function renderFullHistory(): Promise<TestApp> {
    return renderHistory({
      alerts: [FLOOD],
      beforeRender: ({ services: { alertRepository } }) => {
        const template = alertRepository.findAlert(FLOOD.id)!;
        for (let index = 1; index < MAX_STORED_ALERT_COUNT; index++) {
          alertRepository.saveAlert({
            ...template,
            alert: { ...FLOOD, id: `id-${index}`, title: `Past ${index}` },
            hash: `hash-${index}`,
            state: 'expired',
            notificationState: 'closed',
            receivedAtMs: START_TIME_MS - index * MINUTE_MS,
            expiresAtMs: START_TIME_MS,
          });
        }
      },
    });
  }

  function listRenderedTitles(): string[] {
    return renderRowContent.mock.calls.map(([{ received }]) => received.alert.title);
  }

  it('mounts only the rows near the viewport', async () => {
    await renderFullHistory();

    expect(screen.getByText('5,000 alerts')).toBeOnTheScreen();
    // The viewport holds 9 rows, and the list draws a few beyond it.
    expect(listTitles().length).toBeGreaterThanOrEqual(8);
    expect(listTitles().length).toBeLessThan(20);
  });

  it('renders only the row that changed', async () => {
    const app = await renderFullHistory();
    renderRowContent.mockClear();

    await app.runAndSettle(() => app.services.history.markAlertRead('id-3'));

    expect(listRenderedTitles()).toEqual(['Past 3']);
  });

  it('renders no row as time passes', async () => {
    const app = await renderFullHistory();
    renderRowContent.mockClear();

    await app.advanceTime(2 * MINUTE_MS);

    expect(listRenderedTitles()).toEqual([]);
  });

  it('loads the next page on scrolling', async () => {
    const app = await renderFullHistory();

    for (const y of [1_700, 3_500]) {
      const nativeEvent = { contentOffset: { x: 0, y }, contentSize: {}, layoutMeasurement: {} };
      await app.runAndSettle(() => fireEvent.scroll(screen.getByTestId('history-list'), { nativeEvent }));
    }

    expect(listTitles()).toContain('Past 37');
  });

  it('searches beyond the loaded pages', async () => {
    const app = await renderFullHistory();

    await typeSearch(app, '4999');

    expect(listTitles()).toEqual(['Past 4999']);
  });
});
