import { clamp, startOfMinute } from 'date-fns';
import type { ReactElement } from 'react';
import { useServices } from '../../bootstrap/ServicesProvider';
import { BottomSheet, Button, Section } from '../../components/ui';
import { MAX_ALERT_LIFETIME_MS } from '../../lib/alerts/validation';
import { resolveExpiryMs } from '../../lib/issuer/draft';
import type { DraftExpiry } from '../../lib/issuer/draft';
import { MIN_ALERT_LIFETIME_MS } from '../../lib/issuer/draftValidation';
import { HOUR_MS, MINUTE_MS } from '../../lib/system/durations';
import { useTime } from '../../store/hooks';
import { ChipGrid } from './ChipGrid';
import { formatLifetime } from './formatLifetime';

const PRESET_OPTIONS = [0.25, 0.5, 1, 3, 6, 12, 24, 72].map((hourCount) => ({
  value: hourCount * HOUR_MS,
  label: formatLifetime(hourCount * HOUR_MS),
}));
const PRESET_COLUMN_WIDTHS = [136, 136];

// Keeps the earliest selectable time valid for at least a minute after it is selected.
const EARLIEST_TIME_MARGIN_MS = 2 * MINUTE_MS;

interface ExpirySheetProps {
  isVisible: boolean;
  expiry: DraftExpiry;
  error: string | undefined;
  onChange(expiry: DraftExpiry): void;
  onClose(): void;
}

export function ExpirySheet({ isVisible, expiry, error, onChange, onClose }: ExpirySheetProps): ReactElement {
  const { DateTimePicker } = useServices().views;
  const currentMinuteMs = useTime((nowMs) => startOfMinute(nowMs).getTime());
  const minimumDate = new Date(currentMinuteMs + MIN_ALERT_LIFETIME_MS + EARLIEST_TIME_MARGIN_MS);
  const maximumDate = new Date(currentMinuteMs + MAX_ALERT_LIFETIME_MS);

  function selectPreset(durationMs: number): void {
    onChange({ kind: 'duration', durationMs });
    onClose();
  }

  return (
    <BottomSheet
      title="Expiry"
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Section label="After sending">
        <ChipGrid
          label="Time until expiry"
          options={PRESET_OPTIONS}
          columnWidths={PRESET_COLUMN_WIDTHS}
          value={expiry.kind === 'duration' ? expiry.durationMs : null}
          onChange={selectPreset}
        />
      </Section>
      <Section label="Or at an exact time" hint="From 15 minutes to 72 hours ahead." error={error}>
        <DateTimePicker
          mode="datetime"
          accessibilityLabel="Exact expiry time"
          value={clamp(resolveExpiryMs(expiry, currentMinuteMs), { start: minimumDate, end: maximumDate })}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={(date) => onChange({ kind: 'time', timeMs: startOfMinute(date).getTime() })}
        />
      </Section>
    </BottomSheet>
  );
}
