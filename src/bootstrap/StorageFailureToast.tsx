import { useEffect, useRef } from 'react';
import { showErrorToast } from '../components/ui';
import { SECOND_MS } from '../lib/system/durations';
import { useAppStore } from '../store/hooks';
import { useServices } from './ServicesProvider';

// With full storage every keystroke in Compose fails to save, and each toast would replace all others.
const MIN_TOAST_INTERVAL_MS = 30 * SECOND_MS;

export function StorageFailureToast(): null {
  const { clock } = useServices();
  const storageFailure = useAppStore((state) => state.storageFailure);
  const lastToastAtMs = useRef(-Infinity);

  useEffect(() => {
    const nowMs = clock.getTimeMs();
    if (storageFailure !== null && nowMs - lastToastAtMs.current >= MIN_TOAST_INTERVAL_MS) {
      lastToastAtMs.current = nowMs;
      showErrorToast("Couldn't save or load data. Check your phone's free storage.");
    }
  }, [clock, storageFailure]);

  return null;
}
