import { deepEqual } from 'node:assert/strict';
import { test } from 'node:test';
import { replaceLoneSurrogates } from '@porchlight/core/stored';

test('half an emoji is replaced at any depth', () => {
  const [high, low] = '🎂'.split('');
  deepEqual(replaceLoneSurrogates({ names: [`a${high}`, `${low}b`] }), { names: ['a\ufffd', '\ufffdb'] });
});

test('whole emoji and values of other types are unchanged', () => {
  const expected = { text: '🎂👨‍👩‍👧', count: 0, photoId: null, sentAt: new Date(0) };
  deepEqual(replaceLoneSurrogates(expected), expected);
});
