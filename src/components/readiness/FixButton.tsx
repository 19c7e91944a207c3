import { useState } from 'react';
import type { ReactElement } from 'react';
import type { Fix } from '../../lib/readiness/findings';
import type { PermissionName } from '../../lib/system/PermissionProvider';
import type { SystemSettingsPage } from '../../lib/system/SystemSettings';
import { Button } from '../ui';
import { useApplyFix } from './useApplyFix';

const PERMISSION_LABELS: Record<PermissionName, string> = {
  notifications: 'Allow notifications',
  bluetooth: 'Allow Bluetooth',
  location: 'Allow location',
  backgroundLocation: 'Allow all the time',
};

const PAGE_LABELS: Record<SystemSettingsPage, string> = {
  app: 'Open app settings',
  notifications: 'Open notification settings',
  doNotDisturb: 'Let alerts through',
  batteryOptimization: 'Remove battery limits',
  bluetooth: 'Turn on Bluetooth',
  location: 'Turn on location',
};

function getFixLabel(fix: Fix): string {
  switch (fix.type) {
    case 'grantPermission':
      return PERMISSION_LABELS[fix.name];
    case 'openSystemSettings':
      return PAGE_LABELS[fix.page];
    case 'openScreen':
      return fix.screen === 'HomeArea' ? 'Set home area' : 'Choose categories';
    case 'setLiveLocation':
      return fix.isEnabled ? 'Use live location' : 'Go without it';
    case 'startBackgroundService':
      return 'Start it now';
    case 'pullFeed':
      return 'Check for alerts';
    case 'readRestrictions':
      return 'Try again';
  }
}

interface FixButtonProps {
  fix: Fix;
  /** Tints the button. Without it the button is secondary. */
  color?: string;
}

export function FixButton({ fix, color }: FixButtonProps): ReactElement {
  const applyFix = useApplyFix();
  const [isApplying, setIsApplying] = useState(false);
  return (
    <Button
      label={getFixLabel(fix)}
      variant={color ? 'tinted' : 'secondary'}
      color={color}
      size="small"
      isLoading={isApplying}
      onPress={() => {
        setIsApplying(true);
        void applyFix(fix).finally(() => setIsApplying(false));
      }}
    />
  );
}
