import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import type { ReactElement } from 'react';
import { colors } from '../../design-system';
import { Pill } from '../ui';

export const STATE_PILLS = {
  active: { label: 'Active', icon: Check, color: colors.accent },
  expired: { label: 'Expired', icon: Clock },
  cancelled: { label: 'Cancelled', icon: Ban },
  outOfArea: { label: 'Out of area', icon: MapPinOff },
  verified: { label: 'Verified', icon: ShieldCheck, color: colors.accent },
  unverified: { label: 'Unverified', icon: ShieldQuestionMark },
};

export function StatePill({ state }: { state: keyof typeof STATE_PILLS }): ReactElement {
  return <Pill {...STATE_PILLS[state]} />;
}
