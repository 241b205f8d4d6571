import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

/** Returns a function that connects each client that it is given to its emulator. */
export const connectEmulators =
  ({ host, ports, urls }) =>
  ({ auth, db, functions }) => {
    if (auth) connectAuthEmulator(auth, urls.auth, { disableWarnings: true });
    if (db) connectFirestoreEmulator(db, host, ports.firestore);
    if (functions) connectFunctionsEmulator(functions, host, ports.functions);
  };
