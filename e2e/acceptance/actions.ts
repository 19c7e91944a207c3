import type { Locator } from '@playwright/test';
import type { AlertContent } from '../../dev/sampleAlerts';
import { getAlertArea } from '../../src/lib/alerts/alert';
import type { Draft } from '../../src/lib/issuer/draft';
import { DEV_LOGIN, expect } from '../harness';
import type { Phone } from '../harness';

/** The rows of the list on screen. Each has one sentence as its accessible name. */
export function getAlertRows(phone: Phone): Locator {
  return phone.getButton(/^(?!Delete).* alert: /);
}

export function getAlertRow(phone: Phone, title: string): Locator {
  return getAlertRows(phone).filter({ hasText: title });
}

export async function listNotifiedTitles(phone: Phone): Promise<string[]> {
  return (await phone.listNotifications()).map(({ title }) => title);
}

export async function waitForNearbyCount(phone: Phone, peerCount: number): Promise<void> {
  await expect(phone.getText(`${peerCount} nearby`)).toBeVisible();
}

export async function completeOnboarding(phone: Phone): Promise<void> {
  const buttonNames = [
    'Get started',
    'Allow notifications',
    'Allow Bluetooth',
    'Allow location',
    'Allow all the time',
    'Skip',
  ];
  for (const name of buttonNames) {
    await phone.getButton(name).click();
  }
}

export async function signIn(phone: Phone): Promise<void> {
  await phone.openTab('Settings');
  await phone.getButton('Issuer sign-in').click();
  await phone.page.getByRole('textbox', { name: 'Email' }).fill(DEV_LOGIN.email);
  await phone.page.getByLabel('Password', { exact: true }).fill(DEV_LOGIN.password);
  await phone.getButton(/^Sign in$/).click();
  await expect(phone.page.getByRole('tab', { name: 'Compose' })).toBeVisible();
}

export async function enterPostalCode(phone: Phone, postalCode: string): Promise<void> {
  const field = phone.page.getByRole('textbox', { name: 'Postal code' });
  await field.fill(postalCode);
  await field.press('Enter');
}

/** Fills in Compose with a High Weather alert for the phone's home in San Francisco. */
export async function composeWeatherAlert(phone: Phone, title: string): Promise<void> {
  const { page } = phone;
  await phone.openTab('Compose');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Message' }).fill('Move to higher ground now.');
  await page.getByRole('radio', { name: 'High' }).click();
  await page.getByRole('radio', { name: 'Weather' }).click();
  await phone.getButton(/^Area/).click();
  await enterPostalCode(phone, '94122');
  await phone.getButton('Use this area').click();
}

export function createDraft(content: AlertContent): Partial<Draft> {
  const { title, body, severity, category } = content;
  return { title, body, severity, category, area: getAlertArea(content) };
}

/** Sends what Compose holds. The phone ends on Alert detail. Resolves with the text of the result toast. */
export async function sendDraft(phone: Phone): Promise<string> {
  await phone.openTab('Compose');
  await phone.getButton(/^Preview$/).click();
  // The toast disappears by itself, so the wait for it starts before the click.
  const [toastText] = await Promise.all([
    phone.page.getByRole('status').innerText(),
    phone.getButton(/^Send \w+ alert$/).click(),
  ]);
  await expect(phone.getButton('Cancel alert')).toBeVisible();
  return toastText;
}

export async function openDeviceInfo(phone: Phone): Promise<void> {
  await phone.openTab('Settings');
  await phone.getButton('Device info').click();
}

export async function swipeLeft(row: Locator): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (box === null) {
    throw new Error(`${row} has no bounding box`);
  }
  const { mouse } = row.page();
  const y = box.y + box.height / 2;
  await mouse.move(box.x + box.width * 0.8, y);
  await mouse.down();
  await mouse.move(box.x + box.width * 0.4, y, { steps: 10 });
  await mouse.up();
}
