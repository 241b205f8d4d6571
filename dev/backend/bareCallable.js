import { onCall } from 'firebase-functions/https';
import { createContext } from '../../backend/lib/context.js';

/** The baseline of the calls benchmark: a callable that writes `fields` to the document at `path`, and nothing else. */
export const createBareCallable = () =>
  onCall(async ({ data: { path, fields } }) => {
    await createContext({}).db.doc(path).set(fields);
  });
