import Volume1 from 'lucide-react-native/icons/volume-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { Banner } from '../../components/ui';
import { colors } from '../../design-system';
import type { Severity } from '../../lib/alerts/alert';

const SOUND_DESCRIPTIONS: Record<Severity, string> = {
  critical: 'A Critical alert sounds an alarm on every phone it reaches in this area.',
  high: 'A High alert sounds on phones in this area, unless people have muted its severity or category.',
  medium: 'A Medium alert sounds on phones in this area, unless people have muted its severity or category.',
  low: 'A Low alert arrives silently, unless people have turned on sound for it.',
};

export function SoundBanner({ severity }: { severity: Severity }): ReactElement {
  const isCritical = severity === 'critical';
  return (
    <Banner
      icon={isCritical ? Volume2 : Volume1}
      color={isCritical ? colors.warning : colors.textSecondary}
      message={SOUND_DESCRIPTIONS[severity]}
    />
  );
}
