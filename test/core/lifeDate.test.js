import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  isLifeDate,
  lifeDateMonthDay,
  lifeDateOrder,
  lifeDateYear,
  readLifeDate,
  wordLifeDate,
} from '@porchlight/core/lifeDate';
import { anyLifeDate } from '../fixtures/import/trees.js';
import { holds } from '../support/property.js';

test('reads dates as people type them', () => {
  const spellings = {
    '1920-03-15': [
      '15 March 1920',
      'March 15, 1920',
      '1920-03-15',
      '15th of Mar. 1920',
      '15.3.1920',
      '3/15/1920',
      '１９２０/３/１５',
    ],
    '1920-09': ['Sept 1920', '9/1920'],
    '1890~': ['about 1890', 'c. 1890', 'ca1890', '~1890', '1890?'],
    '../1900': ['Before 1900', 'bef. 1900'],
    '1900/..': ['after\u00a01900'],
    '1890/1895': ['between 1890 and 1895', '1890–1895'],
    '-0044-03-15': ['15 March 44 B.C.'],
  };
  for (const [date, typed] of Object.entries(spellings))
    for (const text of typed) assert.equal(readLifeDate(text), date, text);
  assert.equal(readLifeDate('  '), null);
  assert.equal(readLifeDate('01/02/1950', { dayFirst: true }), '1950-02-01');
});

test('refuses a date by its cause', () => {
  for (const [text, reason] of [
    ['01/02/1950', 'lifeDateAmbiguous'],
    ['29 February 1900', 'lifeDateImpossible'],
    ['1920-13-01', 'lifeDateImpossible'],
    ['March 15', 'lifeDateShortYear'],
    ['15/3/20', 'lifeDateShortYear'],
    ['1895-1890', 'lifeDateBackwards'],
    ['spring 1920', 'lifeDateUnreadable'],
  ])
    assert.throws(() => readLifeDate(text), { reason, values: { text } });
});

test('orders dates, and gives a birthday only when the day is sure', () => {
  const ordered = ['-0044', '1890~', '../1900', '1900', '1900-03', '1900-12-31', '1900/..', '1901/1905'];
  assert.deepEqual(
    ordered.toReversed().sort((a, b) => lifeDateOrder(a) - lifeDateOrder(b)),
    ordered,
  );
  assert.deepEqual([lifeDateOrder(null), lifeDateYear('soon'), lifeDateYear('../1900')], [null, null, 1900]);
  assert.deepEqual(['2000-02-29', '2000-02', '2000-02-29~'].map(lifeDateMonthDay), [
    { month: 2, day: 29 },
    null,
    null,
  ]);
  assert.deepEqual(['0000', '1900-00', '../1900~', '1900-02-30', 1900].filter(isLifeDate), []);
});

test('the wording of any date reads back as that date', () => {
  holds(
    fc.property(anyLifeDate, (date) => assert.equal(readLifeDate(wordLifeDate(date)), date)),
    { numRuns: 1000 },
  );
});
