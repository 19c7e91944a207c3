export { expect } from '@playwright/test';
export { DEV_LOGIN } from '../../dev/credentials';
export { SAMPLE_ALERTS } from '../../dev/sampleAlerts';
export { test } from './fixtures';
export type { Phone } from './Phone';
export { NO_HOME_AREA } from './phoneStorage';
export type { AlertSeed } from './seedDatabase';
