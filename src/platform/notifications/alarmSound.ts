/** The expo-notifications plugin copies this file from assets/sounds into both native projects. */
export const ALARM_SOUND_FILE = 'alarm.wav';
