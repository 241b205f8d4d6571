import { buildSampleTree } from '../../../dev/sample/tree.js';
import { seedTree } from '../../support/tree.js';
import { button, makeFamily, matchName } from './journey.js';

export const TREE = { tag: '@tree' };

export const getCard = (page, name) => button(page.getByTestId('tree-canvas'), name);
export const getChip = (page, name) => page.getByRole('radio', { name: matchName(name) });
export const getGroup = (page, name) => page.getByRole('group', { name, exact: true });
export const getSheet = (page) => page.getByRole('dialog');

export async function createSampleFamily(cast = { Elena: null }) {
  const members = await makeFamily(cast);
  await seedTree(members.elena, buildSampleTree(members));
  return members;
}
