import type { ComponentType } from 'react';
import type { TileMapProps } from '../components/map/TileMapProps';
import type { SqliteDatabase } from '../lib/db/SqliteDatabase';
import type { EngineDependencies } from '../lib/engine/EngineDependencies';
import type { BackgroundTaskScheduler } from '../lib/system/BackgroundTaskScheduler';

export interface DateTimePickerProps {
  mode: 'date' | 'datetime';
  accessibilityLabel: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange(value: Date): void;
}

/** Views whose libraries load only on a phone. */
export interface NativeViews {
  /** Null when the build cannot show map tiles: Android without a Google Maps key. */
  TileMap: ComponentType<TileMapProps> | null;
  /** An inline control that shows `value` and opens the system picker. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export interface AppInfo {
  version: string;
  platform: 'android' | 'ios';
}

/** Everything that an entry point hands to `registerApp`. */
export interface AppDependencies extends EngineDependencies {
  appInfo: AppInfo;
  backgroundTaskScheduler: BackgroundTaskScheduler;
  views: NativeViews;
  /** Opens the read-only geodata asset. */
  openGeodataDatabase: () => Promise<SqliteDatabase>;
  restartApp: () => void;
}
