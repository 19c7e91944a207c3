import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useServices } from '../../bootstrap/ServicesProvider';
import { ConfirmationDialog, NavigationRow, Row, RowGroup, Section } from '../../components/ui';
import { colors } from '../../design-system';
import type { IssuerProfile } from '../../lib/issuer/IssuerAccount';
import { useAppStore } from '../../store/hooks';

const SIGN_IN_REASONS = {
  tokenExpired: {
    iconColor: colors.warning,
    subtitle: 'Your sign-in has expired. You can still send alerts.',
  },
  keyRevoked: {
    iconColor: colors.danger,
    subtitle: "This phone is no longer trusted, so it can't send alerts.",
  },
};

export function IssuerSection(): ReactElement {
  const navigation = useNavigation();
  const profile = useAppStore((state) => state.issuerProfile);
  return (
    <Section label="Issuer">
      {profile ? (
        <SignedInIssuer profile={profile} />
      ) : (
        <RowGroup>
          <NavigationRow
            icon={Megaphone}
            title="Issuer sign-in"
            subtitle="For staff who send alerts"
            onPress={() => navigation.navigate('IssuerSignIn')}
          />
        </RowGroup>
      )}
    </Section>
  );
}

function SignedInIssuer({
  profile: { displayName, email, status },
}: {
  profile: IssuerProfile;
}): ReactElement {
  const navigation = useNavigation();
  const { errors, issuerAccount } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon={BadgeCheck}
          iconColor={status === 'active' ? colors.accent : colors.textSecondary}
          title={displayName}
          subtitle={email}
        />
        {status !== 'active' && (
          <NavigationRow
            icon={KeyRound}
            title="Sign in again"
            {...SIGN_IN_REASONS[status]}
            onPress={() => navigation.navigate('IssuerSignIn')}
          />
        )}
        <NavigationRow
          icon={Megaphone}
          title="My issued alerts"
          onPress={() => navigation.navigate('IssuedAlerts')}
        />
        <NavigationRow
          icon={LogOut}
          iconColor={colors.danger}
          title="Sign out"
          titleColor={colors.danger}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmationDialog
        isVisible={isConfirming}
        icon={LogOut}
        title="Sign out?"
        message="This phone can't send or cancel alerts until you sign in again, and that needs the internet. Signing out doesn't cancel alerts you have sent."
        confirmLabel="Sign out"
        dismissLabel="Stay signed in"
        onConfirm={() => {
          setIsConfirming(false);
          errors.logRejection('sign out', issuerAccount.signOut());
        }}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
