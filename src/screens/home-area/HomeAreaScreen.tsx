import { useState } from 'react';
import type { ReactElement } from 'react';
import { useServices } from '../../bootstrap/ServicesProvider';
import { AreaEditor } from '../../components/map/editor/AreaEditor';
import { listRadiusSteps } from '../../components/map/editor/radiusSteps';
import { getHomePoint, MAX_HOME_RADIUS_KM, MIN_HOME_RADIUS_KM } from '../../lib/settings/settings';
import { RemoveHomeButton } from './RemoveHomeButton';

const RADIUS_STEPS = listRadiusSteps(MIN_HOME_RADIUS_KM, MAX_HOME_RADIUS_KM);

export function HomeAreaScreen(): ReactElement {
  const services = useServices();
  const [settings] = useState(() => services.settings.getValue());
  const center = getHomePoint(settings);

  return (
    <AreaEditor
      title="Home area"
      renderHeaderAction={(closeScreen) => center && <RemoveHomeButton onRemoved={closeScreen} />}
      initialSelection={center && { center, label: settings.homeLabel ?? undefined }}
      initialRadiusKm={settings.radiusKm}
      radiusLabel="Also warn me within"
      radiusSteps={RADIUS_STEPS}
      saveLabel="Save home area"
      onSave={(area, homeLabel) =>
        services.settings.updateFields({
          homeLat: area.center.lat,
          homeLon: area.center.lon,
          homeLabel,
          radiusKm: area.radiusKm,
        })
      }
    />
  );
}
