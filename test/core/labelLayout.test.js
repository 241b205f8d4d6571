import { deepEqual, equal } from 'node:assert/strict';
import { test } from 'node:test';
import { areOverlapping, layOutLabels } from '../../dev/app/labelLayout.js';

const LABEL_SIZE = { width: 140, height: 36 };
const OPTIONS = { labelSizeById: { ann: LABEL_SIZE, ben: LABEL_SIZE }, mapSize: { width: 320, height: 300 } };

test('a label is centred below its pin by default', () => {
  const boxes = layOutLabels([{ id: 'ann', x: 160, y: 150 }], OPTIONS);
  deepEqual(boxes.get('ann'), { left: 90, top: 178, ...LABEL_SIZE });
});

test('the labels of adjacent pins do not overlap', () => {
  const boxes = layOutLabels(
    [
      { id: 'ann', x: 130, y: 150 },
      { id: 'ben', x: 190, y: 150 },
    ],
    OPTIONS,
  );
  equal(areOverlapping(boxes.get('ann'), boxes.get('ben')), false);
});

test('a label that the edge of the map would clip moves beside its pin', () => {
  const boxes = layOutLabels([{ id: 'ann', x: 30, y: 150 }], OPTIONS);
  deepEqual(boxes.get('ann'), { left: 58, top: 132, ...LABEL_SIZE });
});
