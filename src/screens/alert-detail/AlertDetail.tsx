import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CATEGORY_ICONS,
  CATEGORY_LABELS,
  getAlertColor,
  isAlertInForce,
} from '../../components/alert/alertAppearance';
import { SeverityPill } from '../../components/alert/SeverityPill';
import { StatePill } from '../../components/alert/StatePill';
import { Button, CompactHeader, Pill, PillRow, Screen, Text } from '../../components/ui';
import { colors, spacing } from '../../design-system';
import { getAlertArea } from '../../lib/alerts/alert';
import type { ReceivedAlert } from '../../lib/alerts/ReceivedAlert';
import { AlertFacts } from './AlertFacts';
import { buildSpokenText } from './alertText';
import { AreaCard } from './AreaCard';
import { IssuerActions } from './IssuerActions';
import { RecipientActions } from './RecipientActions';
import { StatusBanners } from './StatusBanners';
import { useReadAloud } from './useReadAloud';

export function AlertDetail({ receivedAlert }: { receivedAlert: ReceivedAlert }): ReactElement {
  const { alert, verification } = receivedAlert;
  const { isSpeaking, toggleSpeech } = useReadAloud(buildSpokenText(receivedAlert));
  const isVerified = verification === 'verified';
  const isInForce = isAlertInForce(receivedAlert);
  const color = getAlertColor(alert.severity, receivedAlert);
  const textColor = isInForce ? undefined : colors.textSecondary;

  const readAloudButton = (
    <Button
      label={isSpeaking ? 'Stop reading' : 'Read aloud'}
      icon={isSpeaking ? CircleStop : Volume2}
      variant="plain"
      size="small"
      color={isSpeaking ? colors.accent : colors.textPrimary}
      onPress={toggleSpeech}
      style={styles.readAloudButton}
    />
  );

  return (
    <Screen
      glowColor={isInForce ? color : undefined}
      header={<CompactHeader trailing={readAloudButton} />}
      footer={<RecipientActions receivedAlert={receivedAlert} />}
      contentStyle={styles.content}
    >
      <StatusBanners receivedAlert={receivedAlert} />
      <View style={styles.message}>
        <PillRow>
          <SeverityPill severity={alert.severity} isMuted={!isInForce} />
          <Pill label={CATEGORY_LABELS[alert.category]} icon={CATEGORY_ICONS[alert.category]} />
        </PillRow>
        <Text variant="title" role="heading" color={textColor}>
          {alert.title}
        </Text>
        <Text variant="reading" selectable={isVerified} color={textColor}>
          {alert.body}
        </Text>
        <PillRow>
          <StatePill state={isVerified ? 'verified' : 'unverified'} />
          <Text variant="control" color={isVerified ? undefined : colors.textSecondary}>
            {isVerified ? alert.issuerName : `Claims to be ${alert.issuerName}`}
          </Text>
        </PillRow>
      </View>
      <IssuerActions receivedAlert={receivedAlert} />
      <AreaCard area={getAlertArea(alert)} color={color} />
      <AlertFacts receivedAlert={receivedAlert} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  readAloudButton: { paddingHorizontal: spacing.md },
  message: { gap: spacing.sm, paddingHorizontal: spacing.xs },
});
