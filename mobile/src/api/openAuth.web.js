import { browserLocalPersistence, initializeAuth } from 'firebase/auth';

export default function openAuth(app) {
  return initializeAuth(app, { persistence: browserLocalPersistence });
}
