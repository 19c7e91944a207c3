import { Platform } from 'react-native';

export const ANDROID_12_API_LEVEL = 31;
export const ANDROID_14_API_LEVEL = 34;

export function getAndroidApiLevel(): number {
  return Number(Platform.Version);
}
