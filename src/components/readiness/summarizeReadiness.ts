import type { LucideIcon } from 'lucide-react-native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { colors } from '../../design-system';
import type { Finding } from '../../lib/readiness/findings';
import { formatCount } from '../formatCount';

interface ReadinessSummary {
  icon: LucideIcon;
  color: string;
  title: string;
}

export function summarizeReadiness(findings: Finding[]): ReadinessSummary {
  const failureCount = findings.filter(({ status }) => status === 'failed').length;
  if (failureCount > 0) {
    return {
      icon: TriangleAlert,
      color: colors.warning,
      title: `${formatCount(failureCount, 'thing')} could stop an alert`,
    };
  }
  const hasLimits = findings.some(({ status }) => status === 'note');
  return {
    icon: ShieldCheck,
    color: colors.accent,
    title: hasLimits ? 'Ready, with limits' : 'Ready for alerts',
  };
}
