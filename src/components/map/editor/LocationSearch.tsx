import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import type { Services } from '../../../bootstrap/createServices';
import { useServices } from '../../../bootstrap/ServicesProvider';
import type { Coordinates } from '../../../lib/geo/coordinates';
import { useAppStore } from '../../../store/hooks';
import { Banner, Button } from '../../ui';
import { useOpenSystemSettings } from '../../useOpenSystemSettings';
import { ProgressRow } from './ProgressRow';

type LocationStatus = 'locating' | 'located' | 'refused' | 'failed';

async function findLocation({
  deviceAccess,
  errors,
  locationProvider,
}: Services): Promise<Coordinates | 'refused' | 'failed'> {
  if ((await deviceAccess.requestPermission('location')) !== 'granted') {
    return 'refused';
  }
  try {
    return await locationProvider.getCurrentLocation();
  } catch (error) {
    errors.logError('get current location', error);
    return 'failed';
  }
}

/** Starts locating when it mounts. A result that arrives after it has unmounted is dropped. */
export function LocationSearch({ onLocate }: { onLocate(location: Coordinates): void }): ReactElement {
  const services = useServices();
  const openSystemSettings = useOpenSystemSettings();
  const isDenied = useAppStore(({ permissions }) => permissions.location === 'denied');
  const isGranted = useAppStore(({ permissions }) => permissions.location === 'granted');
  const [lastStatus, setStatus] = useState<LocationStatus>('locating');
  // Granting the permission in the system settings resumes the search.
  const status = lastStatus === 'refused' && isGranted ? 'locating' : lastStatus;
  const reportLocation = useEffectEvent(onLocate);

  useEffect(() => {
    let isActive = status === 'locating';
    if (isActive) {
      void findLocation(services).then((result) => {
        if (!isActive) {
          return;
        }
        setStatus(typeof result === 'string' ? result : 'located');
        if (typeof result !== 'string') {
          reportLocation(result);
        }
      });
    }
    return () => {
      isActive = false;
    };
  }, [services, status]);

  const retry = (): void => setStatus('locating');

  switch (status) {
    case 'locating':
      return <ProgressRow message="Finding your location…" />;
    case 'located':
      return <Button label="Update my location" icon={LocateFixed} variant="secondary" onPress={retry} />;
    case 'refused':
      return (
        <Banner
          icon={LocateOff}
          title="Location access is off"
          message="Allow it, or use a postal code, a town or the map."
          action={
            isDenied
              ? { label: 'Open settings', onPress: () => openSystemSettings('app') }
              : { label: 'Allow', onPress: retry }
          }
          isAnnounced
        />
      );
    case 'failed':
      return (
        <Banner
          icon={LocateOff}
          title="Couldn't find your location"
          message="Check that location is turned on for this phone."
          action={{ label: 'Try again', onPress: retry }}
          isAnnounced
        />
      );
  }
}
