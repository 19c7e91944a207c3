import { fireEvent, screen } from '@testing-library/react-native';
import { VALID_DRAFT } from '../../../test/engine/engineFixtures';
import { renderCompose, revokeOwnKey, sendAlert } from '../../../test/ui/issuerActions';
import type { TestApp } from '../../../test/ui/renderApp';
import { START_TIME_MS } from '../../../test/VirtualClock';
import { DRAFT_FORMAT, EMPTY_DRAFT } from '../../lib/issuer/draft';
import { HOUR_MS, MINUTE_MS } from '../../lib/system/durations';
import { ALERT_TEMPLATES } from './alertTemplates';

const PREVIEW_HEADING = 'What people will see';

function typeText(app: TestApp, label: 'Title' | 'Message', text: string): Promise<void> {
  return app.runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

describe('draft', () => {
  it('preselects no severity, category or area', async () => {
    await renderCompose();

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
    expect(screen.getByRole('button', { name: 'Area, Not set' })).toBeOnTheScreen();
  });

  it('saves each edit to storage', async () => {
    const app = await renderCompose();

    await typeText(app, 'Title', 'Gas leak');
    await typeText(app, 'Message', 'Leave now.');
    await app.press('Critical', 'radio');
    await app.press('Fire', 'radio');

    expect(JSON.parse(app.device.settingsStorage.items.get(DRAFT_FORMAT.key)!).value).toMatchObject({
      title: 'Gas leak',
      body: 'Leave now.',
      severity: 'critical',
      category: 'fire',
    });
  });

  it('shows a stored draft', async () => {
    await renderCompose(VALID_DRAFT);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(VALID_DRAFT.title);
    expect(screen.getByRole('radio', { name: 'High' })).toBeChecked();
    expect(screen.getByRole('button', { name: /^Area, .+ · 5 km radius$/ })).toBeOnTheScreen();
  });

  it('opens the area picker', async () => {
    const app = await renderCompose();

    await app.press(/^Area/);

    expect(screen.getByRole('button', { name: 'Use this area' })).toBeOnTheScreen();
  });

  it.each([
    ['Discard', EMPTY_DRAFT],
    ['Keep draft', VALID_DRAFT],
  ])('asks before discarding, and obeys "%s"', async (answer, expectedDraft) => {
    const app = await renderCompose(VALID_DRAFT);
    await app.press('Discard draft');

    await app.press(answer);

    expect(app.services.draft.getValue()).toEqual(expectedDraft);
  });
});

describe('counters', () => {
  it('counts an emoji as one character', async () => {
    await renderCompose({ title: '🌊'.repeat(80) });

    expect(screen.getByText('80/80')).toBeOnTheScreen();
    expect(screen.queryByText(/^Shorten/)).toBeNull();
  });

  it('keeps pasted text that is too long, and reports it at once', async () => {
    const app = await renderCompose();
    const pastedText = 'a'.repeat(600);

    await typeText(app, 'Message', pastedText);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(pastedText);
    expect(screen.getByText('Shorten the message to 500 characters or fewer.')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  it('reports no empty field before Preview is pressed', async () => {
    await renderCompose();

    expect(screen.queryByText(/^(Enter|Choose) /)).toBeNull();
  });

  it.each([
    [{ title: '  ' }, 'Enter a title.'],
    [{ body: '' }, 'Enter a message.'],
    [{ severity: null }, 'Choose a severity.'],
    [{ category: null }, 'Choose a category.'],
    [{ area: null }, 'Choose the area.'],
  ])('refuses %j', async (fields, expectedMessage) => {
    const app = await renderCompose({ ...VALID_DRAFT, ...fields });

    await app.press('Preview');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByText(PREVIEW_HEADING)).toBeNull();
  });

  it('removes only the error of the corrected field', async () => {
    const app = await renderCompose();
    await app.press('Preview');

    await typeText(app, 'Title', 'Gas leak');

    expect(screen.queryByText('Enter a title.')).toBeNull();
    expect(screen.getByText('Enter a message.')).toBeOnTheScreen();
  });

  it('shows no errors on the form that sending has emptied', async () => {
    const app = await renderCompose({ ...VALID_DRAFT, title: '' });
    await app.press('Preview');
    await typeText(app, 'Title', 'Gas leak');
    await app.press('Preview');
    await app.press('Send High alert');

    await app.press('Back');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
    expect(screen.queryByText('Enter a title.')).toBeNull();
  });
});

describe('templates', () => {
  async function selectTemplate(app: TestApp, name: string): Promise<void> {
    await app.press('Templates');
    await app.press(new RegExp(`^${name}, `));
  }

  it.each(ALERT_TEMPLATES)('$name needs only an area to reach Preview', async ({ name, fields }) => {
    const app = await renderCompose({ area: VALID_DRAFT.area });
    await selectTemplate(app, name);

    await app.press('Preview');

    expect(screen.getByText(fields.body)).toBeOnTheScreen();
  });

  it('replaces an unedited template without a question', async () => {
    const app = await renderCompose();
    await selectTemplate(app, 'Evacuate');

    await selectTemplate(app, 'Boil water');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Boil tap water before drinking');
  });

  it.each([
    ['Use template', 'Evacuation order: leave now'],
    ['Keep my text', VALID_DRAFT.title],
  ])('asks before replacing typed text, and obeys "%s"', async (answer, expectedTitle) => {
    const app = await renderCompose(VALID_DRAFT);
    await selectTemplate(app, 'Evacuate');

    await app.press(answer);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(expectedTitle);
  });
});

describe('expiry', () => {
  it('applies a preset', async () => {
    const app = await renderCompose();
    await app.press(/^Expires in 6 hours/);

    await app.press('15 minutes', 'radio');

    expect(screen.getByText('Expires in 15 minutes')).toBeOnTheScreen();
  });

  it('applies an exact time', async () => {
    const app = await renderCompose();
    const timeMs = START_TIME_MS + 90 * MINUTE_MS;
    await app.press(/^Expires/);

    await app.runAndSettle(() =>
      fireEvent(screen.getByLabelText('Exact expiry time'), 'change', new Date(timeMs)),
    );

    expect(app.services.draft.getValue().expiry).toEqual({ kind: 'time', timeMs });
  });

  it.each(['minimumDate', 'maximumDate'])("accepts the picker's %s", async (limitName) => {
    const app = await renderCompose(VALID_DRAFT);
    await app.press(/^Expires/);
    const picker = screen.getByLabelText('Exact expiry time');
    await app.runAndSettle(() => fireEvent(picker, 'change', picker.props[limitName]));
    await app.press('Done');

    await app.press('Preview');

    expect(screen.getByText(PREVIEW_HEADING)).toBeOnTheScreen();
  });

  it('reports an exact time once it is less than 15 minutes away', async () => {
    const app = await renderCompose({ expiry: { kind: 'time', timeMs: START_TIME_MS + 16 * MINUTE_MS } });

    await app.advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('Choose an expiry at least 15 minutes from now.')).toBeOnTheScreen();
  });

  it('says that a stored exact time has passed', async () => {
    await renderCompose({ expiry: { kind: 'time', timeMs: START_TIME_MS - HOUR_MS } });

    expect(screen.getByText('Expiry time has passed')).toBeOnTheScreen();
  });
});

describe('session', () => {
  it('asks for a new sign-in after the token expires, and still offers Preview', async () => {
    const app = await renderCompose();
    app.world.server.sessionTokens.clear();

    await sendAlert(app);

    expect(screen.getByText('Your sign-in has expired')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Preview' })).toBeOnTheScreen();
  });

  it('offers sign-in instead of Preview after the key is revoked', async () => {
    const app = await renderCompose(VALID_DRAFT);

    await revokeOwnKey(app);

    expect(screen.getByText("This phone can't send alerts")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Preview' })).toBeNull();
  });
});
