import { SELECTOR_PATH, createMutants } from './mutants.js';
import { listSurvivors, recordDetection } from './results.js';
import { stack } from '../../dev/stack/current.js';

const NO_MUTANT_ID = 0;

/**
 * Returns `{rules, runRequest}` for the rules harness. The suite asserts every denial, so it detects a mutant exactly
 * if the mutant allows a request that the original rules deny. `runRequest` therefore repeats each denied request
 * under the surviving mutants of its path and method, which costs far less than a run of the suite per mutant.
 */
export async function createMutantDetector(projectId) {
  const { mutants, instrumentedRules } = await createMutants();
  const documentsUrl = `${stack.urls.firestore}/v1/projects/${projectId}/databases/(default)/documents`;
  let previousRequest = Promise.resolve();

  /** Calls the emulator's REST API, bypassing the rules. Returns null if the document does not exist. */
  async function callEmulator(method, path, body) {
    const headers = { authorization: 'Bearer owner' };
    const response = await fetch(`${documentsUrl}/${path}`, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    if (response.status === 404) return null;
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return JSON.parse(text);
  }

  const selectMutant = (id) => callEmulator('PATCH', SELECTOR_PATH, { fields: { id: { integerValue: id } } });
  const readTarget = async (path) => ({ path, document: await callEmulator('GET', path) });
  const restoreTarget = ({ path, document }) =>
    document ? callEmulator('PATCH', path, { fields: document.fields }) : callEmulator('DELETE', path);

  function isGovernedBy(mutant, method, { path, document }) {
    const setMethod = document ? 'update' : 'create';
    return (
      mutant.methods.includes(method === 'set' ? setMethod : method) && mutant.pathPattern.test(`/${path}`)
    );
  }

  async function replayUnderMutants({ send, ...request }) {
    const survivors = listSurvivors(mutants).filter(({ pathPattern }) =>
      request.paths.some((path) => pathPattern.test(`/${path}`)),
    );
    if (survivors.length === 0) return;
    const targets = await Promise.all(request.paths.map(readTarget));
    const candidates = survivors.filter((mutant) =>
      targets.some((target) => isGovernedBy(mutant, request.method, target)),
    );
    for (const mutant of candidates) {
      await selectMutant(mutant.id);
      const [{ status }] = await Promise.allSettled([send()]);
      if (status === 'rejected') continue;
      recordDetection(mutant, request);
      await Promise.all(targets.map(restoreTarget));
    }
    if (candidates.length > 0) await selectMutant(NO_MUTANT_ID);
  }

  async function sendAndReplay(request) {
    try {
      return await request.send();
    } catch (error) {
      if (error.code === 'permission-denied') await replayUnderMutants(request);
      throw error;
    }
  }

  await selectMutant(NO_MUTANT_ID);
  return {
    rules: instrumentedRules,
    /** `request` is `{uid, method, paths, send}`. Requests run one at a time, since they share the selector. */
    runRequest(request) {
      const result = previousRequest.then(() => sendAndReplay(request));
      previousRequest = Promise.allSettled([result]);
      return result;
    },
  };
}
