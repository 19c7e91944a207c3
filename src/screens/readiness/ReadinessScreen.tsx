import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../bootstrap/ServicesProvider';
import { FindingRow } from '../../components/readiness/FindingRow';
import { summarizeReadiness } from '../../components/readiness/summarizeReadiness';
import { useReadiness } from '../../components/readiness/useReadiness';
import { CompactHeader, RingsArt, RowGroup, Screen, Section, Text } from '../../components/ui';
import { colors, spacing } from '../../design-system';
import type { Finding } from '../../lib/readiness/findings';
import { TestAlarmCard } from './TestAlarmCard';

const ART_SIZE = 120;

export function ReadinessScreen(): ReactElement {
  const { deviceAccess } = useServices();
  useEffect(() => void deviceAccess.refresh(), [deviceAccess]);

  const findings = useReadiness();
  const { icon, color, title } = summarizeReadiness(findings);
  const listFindings = (status: Finding['status']): Finding[] =>
    findings.filter((finding) => finding.status === status);
  const failures = listFindings('failed');
  const passes = listFindings('passed');

  return (
    <Screen header={<CompactHeader title="Readiness check" />} glowColor={color}>
      <View style={styles.summary}>
        <RingsArt icon={icon} color={color} size={ART_SIZE} />
        <View aria-live="polite" style={styles.summaryTexts}>
          <Text variant="headline" role="heading" align="center">
            {title}
          </Text>
          <Text color={colors.textSecondary} align="center">
            {`${passes.length} of ${passes.length + failures.length} checks passed`}
          </Text>
        </View>
      </View>
      <FindingSection label="Needs attention" findings={failures} color={colors.warning} />
      <FindingSection label="Good to know" findings={listFindings('note')} />
      <TestAlarmCard />
      <FindingSection label="Working" findings={passes} />
    </Screen>
  );
}

interface FindingSectionProps {
  label: string;
  findings: Finding[];
  color?: string;
}

function FindingSection({ label, findings, color }: FindingSectionProps): ReactElement | null {
  if (findings.length === 0) {
    return null;
  }
  return (
    <Section label={label}>
      <RowGroup color={color}>
        {findings.map((finding) => (
          <FindingRow key={finding.id} finding={finding} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  summaryTexts: { alignSelf: 'stretch', gap: spacing.xs },
});
