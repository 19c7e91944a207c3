import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { FINDING_DESCRIPTIONS } from '../../components/readiness/findingDescriptions';
import { summarizeReadiness } from '../../components/readiness/summarizeReadiness';
import { useReadiness } from '../../components/readiness/useReadiness';
import { LargeHeader, NavigationRow, RowGroup, Screen, Section } from '../../components/ui';
import { colors } from '../../design-system';
import { AlertsSection } from './AlertsSection';
import { IssuerSection } from './IssuerSection';
import { LocationSection } from './LocationSection';
import { MeshSection } from './MeshSection';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const findings = useReadiness();
  const { color, ...summary } = summarizeReadiness(findings);
  const worstFailure = findings.find(({ status }) => status === 'failed');
  return (
    <Screen>
      <LargeHeader title="Settings" />
      <RowGroup color={color}>
        <NavigationRow
          {...summary}
          subtitle={
            worstFailure ? FINDING_DESCRIPTIONS[worstFailure.id].title : 'Readiness check and test alarm'
          }
          iconColor={color}
          onPress={() => navigation.navigate('Readiness')}
        />
      </RowGroup>
      <LocationSection findings={findings} />
      <AlertsSection />
      <MeshSection />
      <IssuerSection />
      <Section label="This phone">
        <RowGroup>
          <NavigationRow
            icon={Smartphone}
            iconColor={colors.textSecondary}
            title="Device info"
            subtitle="ID, keys and mesh activity"
            onPress={() => navigation.navigate('DeviceInfo')}
          />
          <NavigationRow
            icon={Info}
            iconColor={colors.textSecondary}
            title="About"
            subtitle="How it works, privacy and credits"
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
