import type { ReactElement } from 'react';
import { useServices } from '../../bootstrap/ServicesProvider';
import { AreaEditor } from '../../components/map/editor/AreaEditor';
import { listRadiusSteps } from '../../components/map/editor/radiusSteps';
import { colors, severityColors } from '../../design-system';
import { MAX_ALERT_RADIUS_KM, MIN_ALERT_RADIUS_KM } from '../../lib/issuer/draftValidation';
import { useAppStore, useGeodata } from '../../store/hooks';

const RADIUS_STEPS = listRadiusSteps(MIN_ALERT_RADIUS_KM, MAX_ALERT_RADIUS_KM);
const DEFAULT_RADIUS_KM = 5;

export function AlertAreaScreen(): ReactElement {
  const { draft } = useServices();
  const { area: initialArea, severity } = useAppStore((state) => state.draft);
  const geodata = useGeodata();

  return (
    <AreaEditor
      title="Alert area"
      color={severity ? severityColors[severity] : colors.accent}
      initialSelection={initialArea && { center: initialArea.center }}
      initialRadiusKm={initialArea?.radiusKm ?? DEFAULT_RADIUS_KM}
      radiusLabel="Radius"
      radiusSteps={RADIUS_STEPS}
      describeArea={geodata ? (area) => `People will see “${geodata.getAreaName(area)}”` : undefined}
      saveLabel="Use this area"
      onSave={(area) => draft.updateFields({ area })}
    />
  );
}
