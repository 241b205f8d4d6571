import { splitIntoChunks } from '../../lib/batches.js';
import { runAll } from '../../lib/runAll.js';
import { loadTree } from '../tree/index.js';

const READS_PER_REQUEST = 1000;

/** Returns the published tree as `{persons, relations}`, with full person documents. Costs one read per person. */
export async function loadFullTree(ctx) {
  const { persons, relations } = await loadTree(ctx);
  const paths = persons.map(({ id }) => `persons/${id}`);
  const pages = await runAll(splitIntoChunks(paths, READS_PER_REQUEST), (page) => ctx.family.getAll(page));
  const documents = pages.flat().filter(Boolean);
  // A person can be deleted between the two reads.
  const personIds = new Set(documents.map(({ id }) => id));
  return {
    persons: documents,
    relations: relations.filter(
      ({ fromPersonId, toPersonId }) => personIds.has(fromPersonId) && personIds.has(toPersonId),
    ),
  };
}
