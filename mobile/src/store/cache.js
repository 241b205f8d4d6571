import { logFailure } from '../utils/log';
import openDrawer from './drawer';

// In characters. A value stays under 1 MB, and the whole leaves most of AsyncStorage to the outbox and drafts.
export const VALUE_MAX = 300_000;
export const TOTAL_MAX = 1_500_000;

const isList = ({ docs }) => docs.every((doc) => typeof doc.id === 'string');
const sizeOf = (name, docs) => name.length + JSON.stringify(docs).length;

/** The last known answer to each query, for one account at a time. The longest unused go first. */
export default function createCache() {
  let drawer = null;
  let sizes = null;
  let turn = Promise.resolve();

  // In order, so that a write cannot land after the wipe that should have removed it.
  function inTurn(work) {
    const target = drawer;
    const done = turn.then(() => target && work(target));
    turn = done.catch(logFailure('Updating the offline cache'));
    return turn;
  }

  // Waits for earlier writes but not for other reads, so the queries of one screen resolve in one render.
  async function readDocuments(name) {
    const storage = drawer;
    await turn;
    return (await storage?.read(name))?.docs;
  }

  async function measure(target) {
    const saved = await Promise.all(
      (await target.names()).map(async (name) => ({ name, ...(await target.read(name)) })),
    );
    saved.sort((a, b) => (a.savedAt ?? 0) - (b.savedAt ?? 0));
    return new Map(saved.map(({ name, docs = [] }) => [name, sizeOf(name, docs)]));
  }

  async function write(target, name, all) {
    let docs = all;
    while (docs.length > 0 && sizeOf(name, docs) > VALUE_MAX) docs = docs.slice(0, docs.length * 0.75);
    sizes ??= await measure(target);
    sizes.delete(name);
    sizes.set(name, sizeOf(name, docs));
    let total = [...sizes.values()].reduce((sum, size) => sum + size);
    for (const [oldest, size] of sizes) {
      if (total <= TOTAL_MAX) break;
      total -= size;
      sizes.delete(oldest);
      await target.remove(oldest);
    }
    try {
      await target.write(name, { docs, savedAt: Date.now() });
    } catch (error) {
      // The previous value may hold documents that have since been deleted or hidden.
      await target.remove(name);
      throw error;
    }
  }

  return {
    open(uid) {
      drawer = uid && openDrawer(uid, 'cache', isList);
    },
    read: (name) => readDocuments(name).catch(logFailure('Reading the offline cache')),
    listNames: async () => (await inTurn((target) => target.names())) ?? [],
    write: (name, docs) => inTurn((target) => write(target, name, docs)),
    remove: (name) => inTurn((target) => target.remove(name)),
    wipe: () =>
      inTurn((target) => {
        sizes = null;
        return target.clear();
      }),
  };
}
