import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import keychain from '../device/keychain';

export default function openAuth(app) {
  return initializeAuth(app, { persistence: getReactNativePersistence(keychain) });
}
