import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PermissionName } from '../../src/lib/system/PermissionProvider';
import type { SystemRestrictions } from '../../src/lib/system/SystemSettings';
import type { PhoneStore } from '../preview/createPhoneStore';
import { LOCATIONS } from '../preview/PhoneState';
import { Checkbox, Dropdown, PanelSection } from './controls';

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['notifications', 'Notification permission'],
  ['bluetooth', 'Bluetooth permission'],
  ['location', 'Location permission'],
  ['backgroundLocation', 'Background location'],
];
const RESTRICTION_LABELS: [keyof SystemRestrictions, string][] = [
  ['isDoNotDisturbBlocking', 'Do Not Disturb'],
  ['isAlarmMuted', 'Alarm muted'],
  ['isBatteryOptimized', 'Battery optimization'],
  ['isLocationOff', 'Location services off'],
];
const NO_FIX = 'No fix';
const locationsByName = new Map(Object.entries(LOCATIONS));

export function PhoneControls({ store }: { store: PhoneStore }): ReactElement {
  const { isNetworkOn, isBluetoothOn, location, permissions, promptResponse, restrictions } = useStore(store);
  const locationName = [...locationsByName].find(([, { lat }]) => lat === location?.lat)?.[0] ?? NO_FIX;
  return (
    <>
      <PanelSection title="Radios">
        <Checkbox
          label="Network"
          value={isNetworkOn}
          onChange={(isOn) => store.setState({ isNetworkOn: isOn })}
        />
        <Checkbox
          label="Bluetooth"
          value={isBluetoothOn}
          onChange={(isOn) => store.setState({ isBluetoothOn: isOn })}
        />
        <Dropdown
          label="Position"
          options={[...locationsByName.keys(), NO_FIX]}
          value={locationName}
          onChange={(name) => store.setState({ location: locationsByName.get(name) ?? null })}
        />
      </PanelSection>
      <PanelSection title="System settings">
        {PERMISSION_LABELS.map(([name, label]) => (
          <Dropdown
            key={name}
            label={label}
            options={['undetermined', 'granted', 'denied']}
            value={permissions[name]}
            onChange={(status) => store.setState({ permissions: { ...permissions, [name]: status } })}
          />
        ))}
        <Checkbox
          label="Decline permission prompts"
          value={promptResponse === 'denied'}
          onChange={(isDeclining) => store.setState({ promptResponse: isDeclining ? 'denied' : 'granted' })}
        />
        {RESTRICTION_LABELS.map(([name, label]) => (
          <Checkbox
            key={name}
            label={label}
            value={restrictions[name]}
            onChange={(isOn) => store.setState({ restrictions: { ...restrictions, [name]: isOn } })}
          />
        ))}
      </PanelSection>
    </>
  );
}
