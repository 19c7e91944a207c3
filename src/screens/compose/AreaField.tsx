import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useAreaLabel } from '../../components/alert/useAreaLabel';
import { bindUnitsToNumbers } from '../../components/bindUnitsToNumbers';
import type { CircularArea } from '../../lib/geo/coordinates';
import { FieldRow } from './FieldRow';

interface AreaFieldProps {
  area: CircularArea | null;
  error: string | undefined;
}

export function AreaField({ area, error }: AreaFieldProps): ReactElement {
  return area ? <SelectedAreaRow area={area} error={error} /> : <AreaRow label="Not set" error={error} />;
}

function SelectedAreaRow({ area, error }: AreaFieldProps & { area: CircularArea }): ReactElement {
  return <AreaRow label={useAreaLabel(area)} error={error} />;
}

function AreaRow({ label, error }: { label: string; error: string | undefined }): ReactElement {
  const navigation = useNavigation();
  return (
    <FieldRow
      icon={MapPin}
      title="Area"
      subtitle={bindUnitsToNumbers(label)}
      error={error}
      onPress={() => navigation.navigate('AlertArea')}
    />
  );
}
