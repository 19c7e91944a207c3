import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Moon from 'lucide-react-native/icons/moon';
import Navigation from 'lucide-react-native/icons/navigation';
import NavigationOff from 'lucide-react-native/icons/navigation-off';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import VolumeX from 'lucide-react-native/icons/volume-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { FindingId } from '../../lib/readiness/findings';

interface FindingDescription {
  icon: LucideIcon;
  title: string;
  detail: string;
  /** Directions for a setting that iOS does not let an app open. */
  iosDirections?: string;
}

export const FINDING_DESCRIPTIONS: Record<FindingId, FindingDescription> = {
  notificationsOn: {
    icon: BellRing,
    title: 'Notifications are on',
    detail: 'They are allowed to play a sound.',
  },
  notificationsDenied: {
    icon: BellOff,
    title: 'Notifications are off',
    detail: 'No alert will sound. You would see it only after opening Beaconline.',
  },
  alarmMuted: {
    icon: VolumeX,
    title: 'The alarm is muted',
    detail: "The sound for Beaconline's notifications is off, so even a Critical alert would be silent.",
  },
  restrictionsUnknown: {
    icon: CircleQuestionMark,
    title: 'Sound settings are unknown',
    detail: "Beaconline couldn't read whether your phone would silence an alert.",
  },

  doNotDisturbBypassed: {
    icon: Moon,
    title: 'Sounds in Do Not Disturb',
    detail: 'Critical alerts are let through.',
  },
  doNotDisturbBlocking: {
    icon: Moon,
    title: 'Do Not Disturb is in the way',
    detail: 'It can silence a Critical alert. Turn on “Override Do Not Disturb”, and avoid “Total silence”.',
  },
  criticalAlertsDenied: {
    icon: Moon,
    title: 'Critical Alerts are off',
    detail: 'Silent mode or a Focus would silence the alarm. Turn on Critical Alerts under Notifications.',
  },
  focusUnknown: {
    icon: Moon,
    title: 'Silent mode and Focus',
    detail:
      "Beaconline can't see these, and they can silence the alarm. Allow Time Sensitive notifications, then try the test alarm with your iPhone set as it is at night.",
  },

  serviceRunning: {
    icon: Activity,
    title: 'Running in the background',
    detail: 'Alerts arrive while the screen is off.',
  },
  serviceStopped: {
    icon: Activity,
    title: 'Stopped in the background',
    detail: 'Alerts may be late while Beaconline is not on screen.',
  },
  iosBackgroundLimit: {
    icon: Smartphone,
    title: 'iPhone can delay alerts',
    detail:
      "While Beaconline is not on screen, online alerts arrive only when iOS wakes it, and two locked iPhones can't find each other. Leave Background App Refresh on, and keep Beaconline open in an emergency.",
  },

  batteryUnrestricted: {
    icon: BatteryFull,
    title: 'No battery limits',
    detail: 'Battery optimization is turned off.',
  },
  batteryOptimized: {
    icon: BatteryWarning,
    title: 'Battery optimization is on',
    detail: 'Your phone may pause Beaconline to save power, which delays alerts.',
  },

  bluetoothOn: { icon: Bluetooth, title: 'Bluetooth is on', detail: 'Phones nearby can pass alerts to you.' },
  bluetoothStarting: {
    icon: Bluetooth,
    title: 'Bluetooth is starting',
    detail: 'Phones nearby can pass alerts to you once it is ready.',
  },
  bluetoothDenied: {
    icon: BluetoothOff,
    title: 'Bluetooth is not allowed',
    detail: 'If the internet goes down, no alert can reach you.',
  },
  bluetoothOff: {
    icon: BluetoothOff,
    title: 'Bluetooth is off',
    iosDirections: 'The switch is in Settings, under Bluetooth.',
    detail: 'If the internet goes down, no alert can reach you.',
  },
  bluetoothUnsupported: {
    icon: BluetoothOff,
    title: "This phone can't join the mesh",
    detail: 'It lacks the Bluetooth features for it, so alerts reach you over the internet only.',
  },

  feedCurrent: {
    icon: Globe,
    title: 'Alerts are up to date',
    detail: 'This phone is online.',
  },
  feedConnecting: { icon: Globe, title: 'Connecting', detail: 'Beaconline is checking for new alerts.' },
  feedUnreachable: {
    icon: WifiOff,
    title: 'No contact with the server',
    detail: 'New alerts can reach you only through phones nearby.',
  },
  feedStale: {
    icon: RefreshCwOff,
    title: 'Alerts may be out of date',
    detail: "This phone is online, but its check for missed alerts hasn't finished.",
  },

  homeAreaSet: {
    icon: House,
    title: 'Home area is set',
    detail: 'It applies even when you are away.',
  },
  homeAreaMissing: {
    icon: House,
    title: 'No home area',
    detail: "Beaconline can't tell which alerts concern your home.",
  },

  liveLocationOn: {
    icon: Navigation,
    title: 'Live location is on',
    detail: 'You are also warned wherever you go.',
  },
  liveLocationOff: {
    icon: NavigationOff,
    title: 'Live location is off',
    detail: 'Away from home, you may miss alerts for where you are.',
  },
  locationDenied: {
    icon: NavigationOff,
    title: 'Location is not allowed',
    detail: 'Away from home, you may miss alerts for where you are.',
  },
  backgroundLocationDenied: {
    icon: Navigation,
    title: 'Location works only while open',
    detail:
      'With Beaconline closed, alerts follow the place where you last opened it. Allow location all the time to be warned wherever you go.',
  },
  locationServicesOff: {
    iosDirections: 'The switch is in Settings, under Privacy & Security.',
    icon: MapPinOff,
    title: "Your phone's location is off",
    detail: 'Away from home, you may miss alerts for where you are.',
  },
  locationServicesOffForBluetooth: {
    icon: MapPinOff,
    title: "Your phone's location is off",
    detail: 'On Android 11 and earlier, Bluetooth needs it to find phones nearby.',
  },

  categoriesOff: {
    icon: LayoutGrid,
    title: 'Some categories are off',
    detail: 'Their alerts notify you only when they are Critical.',
  },
};
