import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useServices } from '../../bootstrap/ServicesProvider';
import { NavigationRow, Row, RowGroup, Section, SegmentedControl } from '../../components/ui';
import { CATEGORIES, SEVERITIES } from '../../lib/alerts/alert';
import { SEVERITY_LABELS } from '../../lib/notifications/notificationContent';
import { useAppStore } from '../../store/hooks';

const SEVERITY_OPTIONS = SEVERITIES.map((value) => ({ value, label: SEVERITY_LABELS[value] }));

function describeCategoryCount(categoryCount: number): string {
  if (categoryCount === 0) {
    return 'Critical alerts only';
  }
  return categoryCount === CATEGORIES.length
    ? `All ${categoryCount}`
    : `${categoryCount} of ${CATEGORIES.length}`;
}

export function AlertsSection(): ReactElement {
  const navigation = useNavigation();
  const { settings } = useServices();
  const { categories, soundMinSeverity } = useAppStore((state) => state.settings);
  return (
    <Section label="Alerts">
      <RowGroup>
        <NavigationRow
          icon={LayoutGrid}
          title="Categories"
          subtitle={describeCategoryCount(categories.length)}
          onPress={() => navigation.navigate('Categories')}
        />
        <Row title="Play a sound from" subtitle="Critical alerts always sound">
          <SegmentedControl
            label="Minimum severity for sound"
            options={SEVERITY_OPTIONS}
            value={soundMinSeverity}
            onChange={(severity) => settings.updateFields({ soundMinSeverity: severity })}
          />
        </Row>
      </RowGroup>
    </Section>
  );
}
