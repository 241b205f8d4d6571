import { HttpsError, onCall } from 'firebase-functions/https';
import { createContext } from '../../backend/lib/context.js';
import { stack } from '../stack/current.js';

/**
 * The baseline of the calls benchmark: a callable that writes `fields` to the document at `path`, and nothing else.
 * The stack is checked per request, because the emulator discovers functions without the process environment.
 */
export const createBareCallable = () =>
  onCall(async ({ data: { path, fields } }) => {
    if (stack.name !== 'bench')
      throw new HttpsError('not-found', 'Available only when PORCHLIGHT_STACK is "bench".');
    await createContext({}).db.doc(path).set(fields);
  });
