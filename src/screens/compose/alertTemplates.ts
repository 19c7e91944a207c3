import type { LucideIcon } from 'lucide-react-native';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Droplets from 'lucide-react-native/icons/droplets';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import Lock from 'lucide-react-native/icons/lock';
import type { ValidDraft } from '../../lib/issuer/draftValidation';

export interface AlertTemplate {
  name: string;
  icon: LucideIcon;
  /** The area and the expiry depend on the incident, so a template never changes them. */
  fields: Pick<ValidDraft, 'title' | 'body' | 'severity' | 'category'>;
}

/** No text has a placeholder, so an unedited one is safe to send. Each leaves room for local details. */
export const ALERT_TEMPLATES: readonly AlertTemplate[] = [
  {
    name: 'Evacuate',
    icon: Footprints,
    fields: {
      title: 'Evacuation order: leave now',
      body: 'Leave this area now. Your life is in danger if you stay. Follow the directions of emergency crews and do not go around roadblocks. Take medicine, your phone and pets only if they are at hand. If you cannot leave, call the emergency number. Do not return until officials say it is safe.',
      severity: 'critical',
      category: 'public_safety',
    },
  },
  {
    name: 'Shelter in place',
    icon: House,
    fields: {
      title: 'Shelter in place: go indoors now',
      body: 'It is dangerous to be outdoors in this area. Go inside the nearest building now, with your pets. Close all doors and windows. Turn off fans, heating and air conditioning. Stay in an inner room until officials say it is safe.',
      severity: 'critical',
      category: 'public_safety',
    },
  },
  {
    name: 'Lockdown',
    icon: Lock,
    fields: {
      title: 'Lockdown: lock doors and stay out of sight',
      body: 'There is a threat to life in this area. If you can get away safely, go now. If not, lock or block the door, turn off the lights, silence your phone and stay out of sight. Do not open the door until police or officials say it is safe. Everyone else: stay away.',
      severity: 'critical',
      category: 'security',
    },
  },
  {
    name: 'Severe weather',
    icon: CloudLightning,
    fields: {
      title: 'Severe weather: take shelter now',
      body: 'Dangerous weather is expected in this area. Go inside a sturdy building now and stay away from windows. Do not travel. Keep away from trees and fallen power lines. Never walk or drive through flood water. If water rises, move to higher ground.',
      severity: 'high',
      category: 'weather',
    },
  },
  {
    name: 'Boil water',
    icon: Droplets,
    fields: {
      title: 'Boil tap water before drinking',
      body: 'Tap water in this area may contain germs that make you sick. Use bottled water, or bring tap water to a rolling boil for 1 minute (3 minutes at high altitude) and let it cool. Do this for drinking, cooking, baby formula, ice and brushing teeth until officials say the water is safe.',
      severity: 'medium',
      category: 'health',
    },
  },
];
