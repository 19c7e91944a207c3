import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { formatCount } from '../../components/formatCount';
import { Banner } from '../../components/ui';
import { colors, severityColors } from '../../design-system';
import type { ReceivedAlert } from '../../lib/alerts/ReceivedAlert';

export function FilteredAlertsNotice({
  filteredAlerts,
}: {
  filteredAlerts: ReceivedAlert[];
}): ReactElement | null {
  const navigation = useNavigation();
  if (filteredAlerts.length === 0) {
    return null;
  }
  const criticalCount = filteredAlerts.filter(({ alert }) => alert.severity === 'critical').length;
  return (
    <Banner
      icon={EyeOff}
      color={criticalCount > 0 ? severityColors.critical : colors.textSecondary}
      title={`${formatCount(filteredAlerts.length, 'alert')} hidden by filters`}
      message={criticalCount > 0 ? `Includes ${formatCount(criticalCount, 'Critical alert')}.` : undefined}
      action={{ label: 'View', onPress: () => navigation.navigate('FilteredAlerts') }}
    />
  );
}
