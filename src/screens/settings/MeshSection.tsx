import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { useServices } from '../../bootstrap/ServicesProvider';
import { Row, RowGroup, Section, SegmentedControl, SwitchRow } from '../../components/ui';
import { colors } from '../../design-system';
import type { Settings } from '../../lib/settings/settings';
import { useAppStore } from '../../store/hooks';

const BATTERY_OPTIONS = [
  { value: 'balanced', label: 'Balanced' },
  { value: 'saver', label: 'Saver' },
] as const;

const BATTERY_DESCRIPTIONS: Record<Settings['batteryMode'], string> = {
  balanced: 'Looks for phones nearby every 30 seconds while in the background',
  saver: 'Looks every 2 minutes while in the background, so alerts can take longer',
};

// A suspended iOS app cannot keep a scan schedule.
const IOS_BATTERY_DESCRIPTION = 'In the background, iOS decides how often an iPhone looks for phones nearby';

export function MeshSection(): ReactElement {
  const { appInfo, settings } = useServices();
  const { batteryMode, relayEnabled } = useAppStore((state) => state.settings);
  return (
    <Section label="Mesh">
      <RowGroup>
        <SwitchRow
          icon={Waypoints}
          iconColor={colors.mesh}
          title="Mesh relay"
          subtitle={relayEnabled ? 'Pass alerts on to phones nearby' : 'You receive alerts but pass none on'}
          value={relayEnabled}
          onChange={(isEnabled) => settings.updateFields({ relayEnabled: isEnabled })}
        />
        <Row
          title="Battery mode"
          subtitle={appInfo.platform === 'ios' ? IOS_BATTERY_DESCRIPTION : BATTERY_DESCRIPTIONS[batteryMode]}
        >
          <SegmentedControl
            label="Battery mode"
            options={BATTERY_OPTIONS}
            value={batteryMode}
            onChange={(mode) => settings.updateFields({ batteryMode: mode })}
          />
        </Row>
      </RowGroup>
    </Section>
  );
}
