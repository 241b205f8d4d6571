import { plainDocument } from '@porchlight/core/stored';
import { deleteDocuments } from '../../lib/batches.js';

/** Yields pages of the snapshots that match `query`. With `ctx.family`, it omits those of other families. */
export async function* iterateMatches({ root, family }, query) {
  const pathPrefix = family ? `${family.ref().path}/` : '';
  for await (const page of (family ?? root).pages(query)) {
    yield page.filter(({ ref }) => ref.path.startsWith(pathPrefix));
  }
}

export async function listMatches(ctx, query) {
  const documents = [];
  for await (const page of iterateMatches(ctx, query)) {
    documents.push(...page.map((snapshot) => plainDocument(snapshot)));
  }
  return documents;
}

export async function deleteMatches(ctx, query) {
  for await (const page of iterateMatches(ctx, query)) {
    const refs = page.map(({ ref }) => ref);
    await deleteDocuments(ctx.db, refs);
  }
}

export async function updateMatches(ctx, query, fields) {
  for await (const page of iterateMatches(ctx, query)) {
    const batch = ctx.db.batch();
    page.forEach(({ ref }) => batch.update(ref, fields));
    await batch.commit();
  }
}
