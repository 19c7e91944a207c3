import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';

const EXCLUDE_DOCUMENTS_STATEMENT =
  '    try? (URL.documentsDirectory as NSURL).setResourceValue(true, forKey: .isExcludedFromBackupKey)';

/**
 * Keeps the database out of iOS backups: its alert history shows where the user has been. Only a run-time
 * attribute can exclude a directory, and no Expo module sets it.
 */
export function withoutDocumentBackup(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS_STATEMENT,
      tag: 'exclude-documents-from-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
}
