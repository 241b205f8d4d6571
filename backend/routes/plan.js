import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { idField } from '@porchlight/core/fields';
import { isOwnedBy } from '@porchlight/core/ids';
import { TASK_STATUSES, canSeeTask } from '@porchlight/core/plan/tasks';
import { refuseUnless } from '@porchlight/core/refusal';

/** Creates the receipt `receiptId` in `tx`. Returns false if it already exists. */
async function claimReceipt(family, member, receiptId, tx) {
  refuseUnless(isOwnedBy(receiptId, member.id), 'notAllowed');
  const path = `members/${member.id}/receipts/${receiptId}`;
  if (await family.get(path, tx)) return false;
  tx.create(family.ref(path), { at: FieldValue.serverTimestamp() });
  return true;
}

export default {
  // The outbox can deliver this more than once. `receiptId` keeps a replay from overwriting a later change.
  'task.setStatus': {
    access: 'member',
    input: z.object({ taskId: idField, status: z.enum(TASK_STATUSES), receiptId: idField.optional() }),
    run: ({ db, family, member, now }, { taskId, status, receiptId }) =>
      db.runTransaction(async (tx) => {
        const task = await family.get(`tasks/${taskId}`, tx);
        refuseUnless(canSeeTask(task, member), 'notFound');
        const isReplay = receiptId && !(await claimReceipt(family, member, receiptId, tx));
        if (isReplay || task.status === status) return;
        tx.update(family.ref(`tasks/${taskId}`), {
          status,
          statusChangedBy: member.id,
          statusChangedAt: new Date(now),
          updatedAt: new Date(now),
          completedAt: status === 'done' ? new Date(now) : FieldValue.delete(),
          archived: false,
        });
      }),
  },
};
