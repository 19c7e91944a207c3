import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { formatDayAndTime } from '../../components/time/formatTime';
import { resolveExpiryMs } from '../../lib/issuer/draft';
import type { DraftExpiry } from '../../lib/issuer/draft';
import { useTime } from '../../store/hooks';
import { ExpirySheet } from './ExpirySheet';
import { FieldRow } from './FieldRow';
import { formatLifetime } from './formatLifetime';

interface ExpiryFieldProps {
  expiry: DraftExpiry;
  error: string | undefined;
  onChange(expiry: DraftExpiry): void;
}

export function ExpiryField({ expiry, error, onChange }: ExpiryFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = useTime((nowMs) => {
    const lifetimeMs = resolveExpiryMs(expiry, nowMs) - nowMs;
    return lifetimeMs > 0 ? `Expires in ${formatLifetime(lifetimeMs)}` : 'Expiry time has passed';
  });
  const subtitle = useTime((nowMs) => formatDayAndTime(resolveExpiryMs(expiry, nowMs), nowMs));

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <FieldRow icon={Clock} title={title} subtitle={subtitle} error={error} onPress={openSheet} />
      <ExpirySheet
        isVisible={isSheetOpen}
        expiry={expiry}
        error={error}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
