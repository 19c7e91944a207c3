import { createBrowserRadio } from './createBrowserRadio';

type MessageHandler = (event: { data: unknown }) => void;

/** Delivers in order and asynchronously, to every other open channel of the same name. */
class FakeBroadcastChannel {
  static openChannels: FakeBroadcastChannel[] = [];
  onmessage: MessageHandler | null = null;

  constructor(readonly name: string) {
    FakeBroadcastChannel.openChannels.push(this);
  }

  postMessage(data: unknown): void {
    const { openChannels } = FakeBroadcastChannel;
    if (!openChannels.includes(this)) return;
    for (const channel of openChannels.filter((other) => other !== this && other.name === this.name)) {
      setTimeout(() => channel.onmessage?.({ data }), 1);
    }
  }
}

function openTab(deviceName: string) {
  const transport = createBrowserRadio(deviceName);
  transport.start();
  jest.advanceTimersByTime(10);
  return transport;
}

/** Ends the tab that was opened last, which has one channel, without a `pagehide` event. */
function crashLastTab(): void {
  FakeBroadcastChannel.openChannels.pop();
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeBroadcastChannel.openChannels = [];
  Object.assign(globalThis, { BroadcastChannel: FakeBroadcastChannel, addEventListener: () => {} });
});

afterEach(() => jest.clearAllTimers());

it('links the tabs as A–B–C', () => {
  const tabs = ['a', 'b', 'c', 'd'].map(openTab);

  expect(tabs.map((tab) => tab.getNearbyPeerCount())).toEqual([1, 2, 1, 0]);
});

it('carries a packet to neighbours only', () => {
  const [a, b, c] = ['a', 'b', 'c'].map(openTab);
  const receivers: string[] = [];
  b.onPacket(() => receivers.push('b'));
  c.onPacket(() => receivers.push('c'));

  a.broadcast(Uint8Array.of(1));
  jest.advanceTimersByTime(10);

  expect(receivers).toEqual(['b']);
});

it('unlinks a tab whose Bluetooth is switched off', () => {
  const [a, b] = ['a', 'b'].map(openTab);

  a.setBluetoothState('off');
  jest.advanceTimersByTime(10);

  expect(b.getNearbyPeerCount()).toBe(0);
});

it('unlinks a tab that has stopped answering', () => {
  const [b] = ['b', 'a'].map(openTab);

  crashLastTab();
  jest.advanceTimersByTime(15_000);

  expect(b.getNearbyPeerCount()).toBe(0);
});

it('replaces the link of a reloaded tab', () => {
  const [b] = ['b', 'a'].map(openTab);
  const eventTypes: string[] = [];
  b.onPeer(({ type }) => eventTypes.push(type));

  crashLastTab();
  openTab('a');

  expect(eventTypes).toEqual(['unlinked', 'sighted', 'linked']);
});
