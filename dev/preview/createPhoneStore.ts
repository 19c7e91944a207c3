import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';
import type { Unsubscribe } from '../../src/lib/system/events';
import { getStorageKey, INITIAL_PHONE_STATE } from './PhoneState';
import type { PhoneState } from './PhoneState';

export type PhoneStore = StoreApi<PhoneState>;

export function createPhoneStore(deviceName: string): PhoneStore {
  const storageKey = getStorageKey(deviceName, 'phone');
  const storedState = JSON.parse(localStorage.getItem(storageKey) ?? '{}') as Partial<PhoneState>;
  const store = createStore<PhoneState>(() => ({ ...INITIAL_PHONE_STATE, ...storedState }));
  store.subscribe((state) => localStorage.setItem(storageKey, JSON.stringify(state)));
  return store;
}

export function subscribeToField<Key extends keyof PhoneState>(
  store: PhoneStore,
  key: Key,
  listener: (value: PhoneState[Key]) => void,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) {
      listener(state[key]);
    }
  });
}
