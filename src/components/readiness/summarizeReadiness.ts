import type { LucideIcon } from 'lucide-react-native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { colors } from '../../design-system';
import type { Finding } from '../../lib/readiness/findings';
import { formatCount } from '../formatCount';
import { FINDING_DESCRIPTIONS } from './findingDescriptions';

interface ReadinessSummary {
  icon: LucideIcon;
  color: string;
  title: string;
  /** The title of the most harmful failure, or the number of results. */
  subtitle: string;
}

export function summarizeReadiness(findings: Finding[]): ReadinessSummary {
  const failures = findings.filter(({ status }) => status === 'failed');
  if (failures[0]) {
    return {
      icon: TriangleAlert,
      color: colors.warning,
      title: `${formatCount(failures.length, 'thing')} could stop an alert`,
      subtitle: FINDING_DESCRIPTIONS[failures[0].id].title,
    };
  }
  const noteCount = findings.filter(({ status }) => status === 'note').length;
  const passedText = `${formatCount(findings.length - noteCount, 'check')} passed`;
  return {
    icon: ShieldCheck,
    color: colors.accent,
    title: 'Ready for alerts',
    subtitle: noteCount === 0 ? passedText : `${passedText} · ${formatCount(noteCount, 'thing')} to know`,
  };
}
