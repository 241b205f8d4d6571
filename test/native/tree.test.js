import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildSampleTree } from '../../dev/sample/tree';
import { clearShelf, seenFiles } from '../../mobile/src/device/shelves';
import { readSavedChunks, saveChunks } from '../../mobile/src/store/treeFiles';
import renderApp from './support/renderApp';
import { member } from './support/runtime';

const VIEWPORT_PATH = 'members/ann/settings/tree';

const { persons, relations } = buildSampleTree({ elena: { uid: 'ann' }, tomas: { uid: 'ben' } });
const CHUNKS = [
  { id: 'first', records: persons },
  { id: 'second', records: relations },
];
const TREE_DOCUMENTS = {
  'tree/manifest': { chunkIds: ['first', 'second'] },
  ...Object.fromEntries(
    CHUNKS.map(({ id, records }) => [`treeChunks/${id}`, { json: JSON.stringify(records) }]),
  ),
  ...Object.fromEntries(persons.map((person) => [`persons/${person.id}`, person])),
};

const renderScreen = (path, { documents } = {}) =>
  renderApp({ path, documents: { ...TREE_DOCUMENTS, ...documents } });
const pressControl = async (label) => fireEvent.press(await screen.findByLabelText(label));
const saveOfflineCopy = (chunks) => saveChunks('f', chunks, new AbortController().signal);

async function renderCanvas(options) {
  const runtime = await renderScreen('tree', options);
  await fireEvent(await screen.findByTestId('tree-explorer'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  return runtime;
}

function expectSavedViewport(api, expected) {
  return waitFor(() => {
    const writes = api.write.mock.calls
      .flatMap(([batch]) => batch)
      .filter(({ path }) => path === VIEWPORT_PATH);
    expect(writes.at(-1).set).toMatchObject(expected);
  });
}

function expectAction(api, actionName, expected) {
  return waitFor(() =>
    expect(api.act.mock.calls.find(([name]) => name === actionName)[1]).toMatchObject(expected),
  );
}

beforeEach(() => clearShelf(seenFiles));

describe('canvas', () => {
  test('mounts only the cards near the saved viewport', async () => {
    await renderCanvas({
      documents: { [VIEWPORT_PATH]: { anchorId: 'mei', x: 0, y: 0, zoom: 2, sideParentId: null } },
    });
    expect(await screen.findByLabelText(/^Mei Reyes/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Marco Alvarez/)).toBeNull();
  });

  test('Find me moves the viewport to the member’s own card', async () => {
    const { api } = await renderCanvas({
      documents: { [VIEWPORT_PATH]: { anchorId: 'mei', x: 0, y: 0, zoom: 2, sideParentId: null } },
    });
    await pressControl('Find me');
    await expectSavedViewport(api, { anchorId: 'elena' });
  });

  test('a pan saves the viewport', async () => {
    const { api } = await renderCanvas();
    const events = [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX: -106 },
      { state: State.END, translationX: -106, velocityX: 0 },
    ];
    await act(() => fireGestureHandler(getByGestureTestId('tree-pan'), events));
    await expectSavedViewport(api, { anchorId: 'tomas' });
  });

  test('a pinch saves the zoom', async () => {
    const { api } = await renderCanvas();
    const events = [
      { state: State.BEGAN, scale: 1 },
      { state: State.ACTIVE, scale: 1 },
      { scale: 2 },
      { state: State.END, scale: 2 },
    ];
    await act(() => fireGestureHandler(getByGestureTestId('tree-pinch'), events));
    await expectSavedViewport(api, { zoom: expect.closeTo(1.8) });
  });

  test('choosing a side saves the filter', async () => {
    const { api } = await renderCanvas();
    await pressControl('Paternal');
    await expectSavedViewport(api, { sideParentId: 'miguel' });
  });

  test('pressing a card opens the profile', async () => {
    await renderCanvas();
    await pressControl(/^Tomás Alvarez/);
    expect(await screen.findByText('Your brother')).toBeOnTheScreen();
  });
});

describe('offline copy', () => {
  test('loading the tree saves it to the file system', async () => {
    await renderScreen('people');
    await waitFor(async () =>
      expect(await readSavedChunks('f')).toEqual({ chunks: CHUNKS, isComplete: true }),
    );
  });

  test('saved chunks are not read from the server', async () => {
    await saveOfflineCopy(CHUNKS);
    const { treeStore } = await renderScreen('people', {
      documents: { 'treeChunks/first': null, 'treeChunks/second': null },
    });
    await waitFor(() => expect(treeStore.getState().status).toBe('live'));
  });

  test('saving deletes the files of replaced chunks', async () => {
    await saveOfflineCopy(CHUNKS);
    await saveOfflineCopy([CHUNKS[0]]);
    expect((await seenFiles.list()).filter(({ name }) => name.includes('second'))).toEqual([]);
  });
});

describe('forms', () => {
  const NEW_RELATIVE = { profile: { givenName: 'Paz' } };

  test.each([
    ['people/new', 'tree.addPerson', NEW_RELATIVE],
    [
      'person/yuki/parents',
      'tree.addParents',
      { personId: 'yuki', relatives: [NEW_RELATIVE], unionKind: null },
    ],
    ['person/beatriz/partner', 'tree.addPartner', { relative: NEW_RELATIVE, kind: 'married' }],
    ['person/david/child', 'tree.addChild', { relative: NEW_RELATIVE, otherParentId: 'elena' }],
    ['person/sam/sibling', 'tree.addSibling', { relative: NEW_RELATIVE, parentIds: ['david', 'hannah'] }],
  ])('%s submits %s', async (path, actionName, expected) => {
    const { api } = await renderScreen(path);
    await fireEvent.changeText((await screen.findAllByLabelText('First names'))[0], 'Paz');
    await pressControl('Save');
    await expectAction(api, actionName, expected);
  });

  test('turning off "Has died" clears the death date', async () => {
    const { api } = await renderScreen('person/carmen/edit');
    await pressControl('Has died');
    await pressControl('Save');
    await expectAction(api, 'tree.updatePerson', { edited: { deceased: false, deathDate: null } });
  });

  test('another member’s profile is locked for a non-admin', async () => {
    await renderScreen('person/tomas/edit', { documents: { 'members/ann': member('Ann') } });
    expect(await screen.findByText('Not yours to edit')).toBeOnTheScreen();
  });

  test('the links screen changes a relation’s kind', async () => {
    const { api } = await renderScreen('person/marco/links');
    await pressControl(/^Sofia Rossi/);
    await pressControl('Married');
    await pressControl('Save');
    await expectAction(api, 'tree.setRelationKind', { kind: 'married' });
  });
});

test('the relationship finder names the term for any two people', async () => {
  await renderScreen('related?fromId=tomas&toId=marco');
  expect(await screen.findByText('Marco Alvarez is Tomás Alvarez’s half-brother.')).toBeOnTheScreen();
});
