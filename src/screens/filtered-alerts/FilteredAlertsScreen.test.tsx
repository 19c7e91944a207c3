import { screen } from '@testing-library/react-native';
import { createSignedAlert, createSignedCancellation } from '../../../test/signedFixtures';
import { renderApp } from '../../../test/ui/renderApp';
import type { TestApp } from '../../../test/ui/renderApp';
import { CATEGORIES } from '../../lib/alerts/alert';

const HIDDEN_ALERT = createSignedAlert({ title: 'Lockdown', category: 'security' });

async function openFilteredAlerts(): Promise<TestApp> {
  const app = await renderApp({
    alerts: [HIDDEN_ALERT, createSignedAlert()],
    settings: { categories: ['weather'] },
  });
  await app.press(/1 alert hidden by filters/);
  return app;
}

it('lists only the alerts that the filter hides', async () => {
  await openFilteredAlerts();

  expect(screen.getByRole('button', { name: / alert: / })).toHaveAccessibleName(/Lockdown/);
});

it('turns every category on and returns to Alerts', async () => {
  const app = await openFilteredAlerts();

  await app.press('Show all categories');

  expect(app.services.settings.getValue().categories).toEqual(CATEGORIES);
  expect(screen.getAllByRole('button', { name: / alert: / })).toHaveLength(2);
});

it('says when no alert is hidden any longer', async () => {
  const app = await openFilteredAlerts();

  await app.publishAlerts(createSignedCancellation(HIDDEN_ALERT));

  expect(screen.getByText('No alerts are hidden.')).toBeOnTheScreen();
});
