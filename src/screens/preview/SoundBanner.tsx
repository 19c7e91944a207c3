import Volume1 from 'lucide-react-native/icons/volume-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { CATEGORY_LABELS, SEVERITY_LABELS } from '../../components/alert/alertAppearance';
import { Banner } from '../../components/ui';
import { colors } from '../../design-system';
import type { Alert } from '../../lib/alerts/alert';

/** Tells the issuer how recipients' settings will treat the alert. */
export function SoundBanner({ severity, category }: Pick<Alert, 'severity' | 'category'>): ReactElement {
  if (severity === 'critical') {
    return (
      <Banner
        icon={Volume2}
        message="A Critical alert sounds an alarm on every phone it reaches in this area."
      />
    );
  }
  const defaultSound = severity === 'low' ? 'is silent' : 'sounds';
  return (
    <Banner
      icon={Volume1}
      color={colors.textSecondary}
      message={`A ${SEVERITY_LABELS[severity]} alert ${defaultSound} by default. People who turned off “${CATEGORY_LABELS[category]}” are not notified.`}
    />
  );
}
