import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Button, NavigationRow, RowGroup } from '../../components/ui';
import { colors } from '../../design-system';
import { formatRadius } from '../../lib/geo/formatGeography';
import { useAppStore } from '../../store/hooks';
import { StepExplanation, StepLayout } from './StepLayout';
import type { StepProps } from './StepLayout';

export function HomeAreaStep({ progress, onContinue }: StepProps): ReactElement {
  const navigation = useNavigation();
  const { homeLabel, radiusKm } = useAppStore((state) => state.settings);
  const openHomeArea = (): void => navigation.navigate('HomeArea');

  if (homeLabel !== null) {
    return (
      <StepLayout progress={progress} footer={<Button label="Finish" onPress={onContinue} />}>
        <StepExplanation
          icon={House}
          color={colors.accent}
          title="Home area is set"
          message="You will get its alerts even while you are away from home."
        />
        <RowGroup>
          <NavigationRow
            icon={MapPin}
            title={homeLabel}
            subtitle={`Within ${formatRadius(radiusKm)}`}
            onPress={openHomeArea}
          />
        </RowGroup>
      </StepLayout>
    );
  }
  return (
    <StepLayout
      progress={progress}
      footer={
        <>
          <Button label="Set home area" onPress={openHomeArea} />
          <Button label="Skip" variant="plain" color={colors.textSecondary} onPress={onContinue} />
        </>
      }
    >
      <StepExplanation
        icon={House}
        color={colors.accent}
        title="Where is home?"
        message="Set it by postal code or current location to get its alerts wherever you are."
      />
    </StepLayout>
  );
}
