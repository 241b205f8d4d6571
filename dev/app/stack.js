import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { addressesFor } from '../addresses';

const servedFrom = new URL(
  Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig.hostUri}`,
);

export default addressesFor(Number(servedFrom.port), servedFrom.hostname);
