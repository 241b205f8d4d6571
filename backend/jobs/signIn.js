import { expiredCodes, expiredRates } from '@porchlight/core/queries/family';

// Each is read again, since a new code or count may have taken its place since the sweep began.
const deleteExpired = ({ db, root, now }, due) =>
  db.runTransaction(async (tx) => {
    const paths = due.map(({ path }) => path);
    const current = await root.getAll(paths, tx);
    paths.filter((_, index) => current[index]?.expiresAt <= now).forEach((path) => tx.delete(root.ref(path)));
  });

export default {
  expiredCodes: { due: expiredCodes, run: deleteExpired },
  expiredRates: { due: expiredRates, run: deleteExpired },
};
