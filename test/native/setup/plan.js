import { NativeModules } from 'react-native';

// @react-native-community/datetimepicker requires these Android modules at import time.
const PICKER_MODULE_NAMES = [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
];

for (const name of PICKER_MODULE_NAMES) NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() };
