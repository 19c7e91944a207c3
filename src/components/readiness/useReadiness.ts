import { useServices } from '../../bootstrap/ServicesProvider';
import { evaluateReadiness } from '../../lib/readiness/evaluateReadiness';
import type { Finding } from '../../lib/readiness/findings';
import { MINUTE_MS } from '../../lib/system/durations';
import { useAppStore, useTime } from '../../store/hooks';

export function useReadiness(): Finding[] {
  return evaluateReadiness({
    platform: useServices().appInfo.platform,
    permissions: useAppStore((state) => state.permissions),
    restrictions: useAppStore((state) => state.restrictions),
    meshStatus: useAppStore((state) => state.meshStatus),
    isBackgroundServiceRunning: useAppStore((state) => state.isBackgroundServiceRunning),
    connectivity: useAppStore((state) => state.connectivity),
    settings: useAppStore((state) => state.settings),
    nowMs: useTime((nowMs) => nowMs - (nowMs % MINUTE_MS)),
  });
}
