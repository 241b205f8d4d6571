import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

export const connectEmulators =
  ({ host, ports, urls }) =>
  ({ auth, db, functions }) => {
    connectAuthEmulator(auth, urls.auth, { disableWarnings: true });
    connectFirestoreEmulator(db, host, ports.firestore);
    connectFunctionsEmulator(functions, host, ports.functions);
  };
