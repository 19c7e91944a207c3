import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement } from 'react';
import { Banner } from '../../components/ui';
import { colors } from '../../design-system';
import type { IssuerProfile } from '../../lib/issuer/IssuerAccount';

export function SessionBanner({ status }: Pick<IssuerProfile, 'status'>): ReactElement | null {
  const navigation = useNavigation();
  switch (status) {
    case 'active':
      return null;
    case 'tokenExpired':
      return (
        <Banner
          icon={KeyRound}
          title="Your sign-in has expired"
          message="You can still send alerts. Sign in again when you have a moment."
          action={{ label: 'Sign in', onPress: () => navigation.navigate('IssuerSignIn') }}
        />
      );
    case 'keyRevoked':
      return (
        <Banner
          icon={ShieldOff}
          color={colors.danger}
          title="This phone can't send alerts"
          message="An administrator revoked its key. Sign in again to get a new one. Your draft is kept."
          isAnnounced
        />
      );
  }
}
