import { expect } from '@playwright/test';
import type { Locator, Page, WebSocket } from '@playwright/test';
import type { PreviewPhone } from '../../dev/preview/createPreviewPhone';
import type { PhoneState } from '../../dev/preview/PhoneState';
import type { Alert } from '../../src/lib/alerts/alert';
import { encodePacket } from '../../src/lib/mesh/packetCodec';
import type { Packet } from '../../src/lib/mesh/packetCodec';
import type { TabParamList } from '../../src/navigation/routes';
import { captureSettledScreenshot } from './captureSettledScreenshot';

/** One tab of the browser preview. */
export class Phone {
  private subscribedSocket: WebSocket | null = null;

  constructor(readonly page: Page) {
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => {
        if (payload.includes('"subscribed"')) {
          this.subscribedSocket = socket;
        }
      }),
    );
  }

  hasPushSubscription(): boolean {
    return this.subscribedSocket !== null && !this.subscribedSocket.isClosed();
  }

  async waitForPushSubscription(): Promise<void> {
    await expect.poll(() => this.hasPushSubscription(), 'push subscription').toBe(true);
  }

  /** Screens below the top of the stack stay in the DOM, so this matches visible text only. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** A string matches any part of the accessible name. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name });
  }

  async openTab(name: keyof TabParamList): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async setState(state: Partial<PhoneState>): Promise<void> {
    await this.page.evaluate((fields) => window.previewPhone.store.setState(fields), state);
  }

  /** Every notification since launch, oldest first, so a repeated one appears twice. */
  listNotifications(): Promise<PreviewPhone['notifier']['history']> {
    return this.page.evaluate(() => window.previewPhone.notifier.history);
  }

  async receiveMeshPacket(packet: Packet): Promise<void> {
    const bytes = [...encodePacket(packet)];
    await this.page.evaluate(
      (values) => window.previewPhone.radio.injectPacket(Uint8Array.from(values)),
      bytes,
    );
  }

  async receiveMeshAlert(alert: Alert, hops: number): Promise<void> {
    await this.page.evaluate((packet) => window.previewPhone.radio.injectAlert(packet.alert, packet.hops), {
      alert,
      hops,
    });
  }

  /** Writes screenshots/<project>/<name>.png. `isFullHeight` extends the phone until nothing scrolls. */
  async captureScreenshot(name: string, { isFullHeight = false } = {}): Promise<void> {
    await captureSettledScreenshot(this.page, name, isFullHeight);
  }
}
