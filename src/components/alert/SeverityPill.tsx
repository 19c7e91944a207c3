import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, severityColors } from '../../design-system';
import { getSeverityRank, SEVERITIES } from '../../lib/alerts/alert';
import type { Severity } from '../../lib/alerts/alert';
import { Pill } from '../ui';
import { SEVERITY_LABELS } from './alertAppearance';

interface SeverityPillProps {
  severity: Severity;
  /** Greys the pill of an alert that is not in force. */
  isMuted?: boolean;
}

export function SeverityPill({ severity, isMuted = false }: SeverityPillProps): ReactElement {
  const color = isMuted ? colors.textSecondary : severityColors[severity];
  const isSolid = severity === 'critical' && !isMuted;
  const bars = (
    <View style={styles.bars}>
      {SEVERITIES.map((barSeverity, rank) => (
        <View
          key={barSeverity}
          style={[
            styles.bar,
            { height: 3 + 3 * rank, backgroundColor: isSolid ? colors.textOnFill : color },
            rank > getSeverityRank(severity) && styles.emptyBar,
          ]}
        />
      ))}
    </View>
  );
  return <Pill label={SEVERITY_LABELS[severity]} color={color} isSolid={isSolid} leading={bars} />;
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 1 },
  bar: { width: 3, borderRadius: 1 },
  emptyBar: { opacity: 0.28 },
});
