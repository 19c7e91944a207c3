import { startOfDay } from 'date-fns';
import { useTime } from '../../store/hooks';

/** In epoch milliseconds. The caller renders again at local midnight. */
export function useStartOfToday(): number {
  return useTime((nowMs) => startOfDay(nowMs).getTime());
}
