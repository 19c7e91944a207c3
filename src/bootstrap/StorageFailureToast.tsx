import { useEffect } from 'react';
import { showErrorToast } from '../components/ui';
import { useAppStore } from '../store/hooks';

export function StorageFailureToast(): null {
  const storageFailure = useAppStore((state) => state.storageFailure);
  useEffect(() => {
    if (storageFailure !== null) {
      showErrorToast("Couldn't save or load data. Check your phone's free storage.");
    }
  }, [storageFailure]);
  return null;
}
