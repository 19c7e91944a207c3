import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../bootstrap/ServicesProvider';
import { Banner, CompactHeader, Row, RowGroup, Screen, Section, Text } from '../../components/ui';
import { colors, radii, spacing } from '../../design-system';
import { CreditsSection } from './CreditsSection';

const APP_ICON_SIZE = 72;

export function AboutScreen(): ReactElement {
  const { appInfo, views } = useServices();
  return (
    <Screen header={<CompactHeader title="About" />}>
      <View style={styles.identity}>
        <Image aria-hidden source={require('../../../assets/images/icon.png')} style={styles.appIcon} />
        <Text variant="title" role="heading">
          Beaconline
        </Text>
        <Text variant="caption">{`Version ${appInfo.version}`}</Text>
      </View>
      <Section label="How it works">
        <RowGroup>
          <Row
            icon={Globe}
            title="Alerts for your area"
            subtitle="Agencies, schools and event staff send them. You need no account."
          />
          <Row
            icon={Waypoints}
            iconColor={colors.mesh}
            title="Even with no signal"
            subtitle="Phones pass alerts on over Bluetooth, up to about 100 m at a time."
          />
          <Row
            icon={ShieldCheck}
            title="Checked as genuine"
            subtitle="Your phone checks who sent each alert and that nobody changed it. An unverified alert never sounds."
          />
        </RowGroup>
      </Section>
      <Section label="What leaves this phone">
        <RowGroup>
          <Row
            icon={Lock}
            title="Not your location"
            subtitle="Your phone decides by itself which alerts concern you. It tells nobody your home area or where you are."
          />
          <Row
            icon={Server}
            iconColor={colors.textSecondary}
            title="To the alert server"
            subtitle="A random device ID and token, your internet address, and alerts that phones nearby passed to you. Issuers also send their sign-in and their alerts."
          />
          <Row
            icon={Bluetooth}
            iconColor={colors.mesh}
            title="To phones nearby"
            subtitle="The alerts you hold, a random ID that keeps changing, and whether this is an iPhone."
          />
          {views.TileMap && (
            <Row
              icon={MapIcon}
              iconColor={colors.textSecondary}
              title={appInfo.platform === 'ios' ? 'To Apple Maps' : 'To Google Maps'}
              subtitle="The area that a map shows, while you look at it online."
            />
          )}
        </RowGroup>
      </Section>
      <Banner
        icon={PhoneCall}
        title="Beaconline can't call for help"
        message="If you are in danger, call your local emergency number."
      />
      <CreditsSection />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: spacing.sm },
  appIcon: {
    width: APP_ICON_SIZE,
    height: APP_ICON_SIZE,
    marginBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.card,
  },
});
