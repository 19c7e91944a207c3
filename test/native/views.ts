// These libraries look up their native modules when they are imported.
import { NativeModules } from 'react-native';

const MODULE_NAMES = [
  'RNCDatePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
  'RNCTimePicker',
  'RNMapsAirModule',
];

for (const name of MODULE_NAMES) {
  NativeModules[name] = {};
}
