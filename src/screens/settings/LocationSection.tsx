import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { FindingRow } from '../../components/readiness/FindingRow';
import { useApplyFix } from '../../components/readiness/useApplyFix';
import { NavigationRow, RowGroup, Section, SwitchRow } from '../../components/ui';
import { formatRadius } from '../../lib/geo/formatGeography';
import type { Finding } from '../../lib/readiness/findings';
import { useAppStore } from '../../store/hooks';

export function LocationSection({ findings }: { findings: Finding[] }): ReactElement {
  const navigation = useNavigation();
  const applyFix = useApplyFix();
  const { homeLabel, radiusKm, useLiveLocation } = useAppStore((state) => state.settings);
  const permission = useAppStore((state) => state.permissions.location);
  const isLive = useLiveLocation && permission === 'granted';
  const limitation = findings.find(
    ({ id }) => id === 'backgroundLocationDenied' || id === 'locationServicesOff',
  );
  return (
    <Section label="Location">
      <RowGroup>
        <NavigationRow
          icon={House}
          title="Home area"
          subtitle={homeLabel === null ? 'Not set' : `${homeLabel} · ${formatRadius(radiusKm)}`}
          onPress={() => navigation.navigate('HomeArea')}
        />
        <SwitchRow
          icon={Navigation}
          title="Use live location"
          subtitle={
            permission === 'denied' ? "Allow it in your phone's settings" : 'Also warn me wherever I am'
          }
          value={isLive}
          onChange={(isEnabled) => void applyFix({ type: 'setLiveLocation', isEnabled })}
        />
        {isLive && limitation && <FindingRow finding={limitation} />}
      </RowGroup>
    </Section>
  );
}
