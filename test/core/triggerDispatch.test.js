import { equal } from 'node:assert/strict';
import { mock, test } from 'node:test';
import { createBackend } from '../../backend/app.js';

test('an event with no document before or after runs no trigger', async () => {
  const createServices = mock.fn(() => {
    throw new Error('A trigger requested its context.');
  });
  const missingSnapshot = { data: () => undefined };
  await createBackend(createServices).posts.run({
    id: 'event',
    params: { familyId: 'family', postId: 'post' },
    data: { before: missingSnapshot, after: missingSnapshot },
  });
  equal(createServices.mock.callCount(), 0);
});
