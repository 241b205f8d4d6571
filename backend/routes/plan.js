import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { idField } from '@porchlight/core/fields';
import { TASK_STATUSES, canSeeTask } from '@porchlight/core/plan/tasks';
import { refuseUnless } from '@porchlight/core/refusal';

export default {
  // Idempotent, because the outbox can deliver it more than once.
  'task.setStatus': {
    access: 'member',
    input: z.object({ taskId: idField, status: z.enum(TASK_STATUSES) }),
    run: ({ db, family, member, now }, { taskId, status }) =>
      db.runTransaction(async (tx) => {
        const task = await family.get(`tasks/${taskId}`, tx);
        refuseUnless(canSeeTask(task, member), 'notFound');
        if (task.status === status) return;
        tx.update(family.ref(`tasks/${taskId}`), {
          status,
          statusChangedBy: member.id,
          completedAt: status === 'done' ? new Date(now) : FieldValue.delete(),
          archived: false,
        });
      }),
  },
};
