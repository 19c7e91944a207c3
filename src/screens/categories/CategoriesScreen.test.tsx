import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/ui/renderApp';
import type { TestApp } from '../../../test/ui/renderApp';
import type { Category } from '../../lib/alerts/alert';

async function renderCategories(categories: Category[]): Promise<TestApp> {
  const app = await renderApp({ settings: { categories } });
  await app.openTab('Settings');
  await app.press(/^Categories/);
  return app;
}

it('checks only the saved categories', async () => {
  await renderCategories(['fire']);

  expect(screen.getAllByRole('switch')).toHaveLength(6);
  expect(screen.getByRole('switch', { checked: true })).toHaveAccessibleName(/^Fire/);
});

it('saves a category that is turned on', async () => {
  const app = await renderCategories(['fire']);

  await app.press(/^Weather/, 'switch');

  expect(app.services.settings.getValue().categories).toEqual(['weather', 'fire']);
});

it('shows the new count in Settings after a category is turned off', async () => {
  const app = await renderCategories(['security', 'fire']);

  await app.press(/^Security/, 'switch');
  await app.press('Back');

  expect(screen.getByRole('button', { name: 'Categories, 1 of 6' })).toBeOnTheScreen();
});

it('says in Settings that Critical alerts remain when every category is off', async () => {
  const app = await renderCategories(['fire']);

  await app.press(/^Fire/, 'switch');
  await app.press('Back');

  expect(screen.getByRole('button', { name: 'Categories, Critical alerts only' })).toBeOnTheScreen();
});
