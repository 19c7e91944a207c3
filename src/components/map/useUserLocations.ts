import { useMemo } from 'react';
import type { UserLocations } from '../../lib/geo/proximity';
import { getHomePoint } from '../../lib/settings/settings';
import { useAppStore } from '../../store/hooks';

export function useUserLocations(): UserLocations {
  const homeLat = useAppStore(({ settings }) => settings.homeLat);
  const homeLon = useAppStore(({ settings }) => settings.homeLon);
  const live = useAppStore(({ liveLocation }) => liveLocation);
  return useMemo(() => ({ home: getHomePoint({ homeLat, homeLon }), live }), [homeLat, homeLon, live]);
}
