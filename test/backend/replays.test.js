import '../support/testStack.js';
import { equal } from 'node:assert/strict';
import { test } from 'node:test';
import { createTaskAs } from '../../dev/plan.js';
import { makeFamily } from '../support/world.js';

test('a replayed task completion does not overwrite a later reopening', async () => {
  const { ann, ben, family } = await makeFamily({ Ann: null, Ben: null });
  const task = await createTaskAs(ann, { title: 'Order the cake', assignee: ben });
  const completion = { taskId: task.id, status: 'done', receiptId: ben.newId() };
  await ben.act('task.setStatus', completion);
  await ann.act('task.setStatus', { taskId: task.id, status: 'open', receiptId: ann.newId() });
  await ben.act('task.setStatus', completion);
  equal((await family.get(task.path)).status, 'open');
});
