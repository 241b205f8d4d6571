import './testStack.js';
import { unzipSync } from 'fflate';
import jobs from '../../backend/jobs/index.js';
import { runJob } from '../../backend/lib/sweep.js';
import { serverContext } from './world.js';

/** Runs the purge job for the account of `person` only. `options` can set `now` and `services`. */
export function runAccountPurge(person, options) {
  const { due, run } = jobs.purgeAccounts;
  const isOwnAccount = ({ id }) => id === person.uid;
  return runJob(serverContext(options), {
    due,
    run: (ctx, accounts) => run(ctx, accounts.filter(isOwnAccount)),
  });
}

export const getAccount = (person) => serverContext().root.get(`accounts/${person.uid}`);

/** Returns an object that maps each entry name of the zip in `bytes` to its content as a Buffer. */
export function readZipEntries(bytes) {
  const entries = Object.entries(unzipSync(new Uint8Array(bytes)));
  return Object.fromEntries(entries.map(([name, content]) => [name, Buffer.from(content)]));
}
