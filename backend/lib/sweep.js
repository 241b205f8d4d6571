import { plainDocument } from '@porchlight/core/stored';
import { inFamily } from './context.js';
import { runAll } from './runAll.js';

const PAGE = 500;

const familyIdOf = ({ path }) => path.match(/^families\/([^/]+)/)?.[1];

async function* dueByFamily(ctx, job) {
  for await (const page of ctx.root.pages(job.due(ctx.now), PAGE)) {
    const documents = page.map((snapshot) => ({ ...plainDocument(snapshot), path: snapshot.ref.path }));
    yield* Map.groupBy(documents, familyIdOf);
  }
}

/**
 * A job is `{due(now), run(ctx, documents)}`: a catalogue query, and the work for one family's share of it. Each
 * document carries its full `path`. Sweeps can overlap, so the work must be safe to repeat.
 */
export const runJob = (ctx, job) =>
  runAll(dueByFamily(ctx, job), ([familyId, documents]) => job.run(inFamily(ctx, familyId), documents));
