import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { saveRemoteFile } from '../../mobile/src/device/saveFile';
import renderApp from './support/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('../../mobile/src/device/saveFile', () => ({ saveRemoteFile: jest.fn() }));

const buildImport = (status, fields) => ({ fileName: `${status}.ged`, status, createdAt: 1, ...fields });

const documents = {
  'imports/review': buildImport('review'),
  'imports/running': buildImport('importing', { completedStepCount: 1, stepCount: 4 }),
  'imports/failed': buildImport('failed', { failure: { reason: 'gedcomCutShort' } }),
  'imports/undone': buildImport('undone'),
  'imports/done': buildImport('imported', {
    report: { addedCount: 7, relationCount: 10, mergedCount: 0, knownCount: 0, notices: [] },
  }),
  'members/ann/groupImports/a': {
    invitees: [{ inviteId: 'i', personId: 'p', name: 'Cleo', address: '+447700900123' }],
    sentInviteIds: [],
    createdAt: 1,
    dueAt: 2,
  },
};

const pressButton = async (label) => fireEvent.press(await screen.findByLabelText(label));

test.each([
  ['import', 'imported.ged'],
  ['import/tree/running', '25% done'],
  ['import/tree/failed', 'Nothing was imported'],
  ['import/tree/undone', 'This import was undone'],
  ['import/tree/done', 'Your tree is in'],
])('the screen at "%s" renders "%s"', async (path, expectedText) => {
  await renderApp({ path, documents });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a member who is not an admin is told who can import', async () => {
  const account = { address: 'ben@example.com', status: 'active', familyId: 'f' };
  await renderApp({ path: 'import', uid: 'ben', documents: { 'accounts/ben': account } });
  expect(await screen.findByText(/Only a family admin can import/)).toBeOnTheScreen();
});

test.each([
  ['import/tree', 'f'],
  ['import/group', 'f'],
  ['new-family/group', null],
])('"%s" opens in the browser with the code in the fragment', async (path, familyId) => {
  const account = { address: 'ann@example.com', status: 'active', familyId };
  const { api } = await renderApp({ path, documents: { 'accounts/ann': account } });
  api.act.mockResolvedValue({ code: 'secret' });
  await pressButton('Open in browser');
  const expectedUrl = `https://porchlight.example/${path}#handoff=secret`;
  await waitFor(() => expect(openBrowserAsync).toHaveBeenLastCalledWith(expectedUrl, expect.anything()));
});

test('exporting passes the signed URL to the share sheet', async () => {
  const download = { url: 'http://127.0.0.1/tree.ged', fileName: 'family-tree.ged' };
  const { api } = await renderApp({ path: 'import' });
  api.act.mockResolvedValue(download);
  await pressButton(/^Export the tree/);
  await waitFor(() => expect(saveRemoteFile).toHaveBeenCalledWith(download));
});

test('an uploaded file can be reviewed on the phone', async () => {
  const { api } = await renderApp({ path: 'import', documents });
  api.act.mockResolvedValue({
    personCount: 7,
    relationCount: 10,
    knownCount: 2,
    sampleNames: [],
    notices: [],
  });
  await pressButton(/^review\.ged/);
  expect(await screen.findByText('Import 5 people')).toBeOnTheScreen();
});

test('the undo sheet lists who will be removed', async () => {
  const { api } = await renderApp({ path: 'import/tree/done', documents });
  api.act.mockResolvedValue({
    removedCount: 3,
    removedNames: ['Noor Haddad'],
    relationCount: 2,
    keptCount: 0,
  });
  await pressButton('Undo this import');
  expect(await screen.findByText('Noor Haddad and 2 others')).toBeOnTheScreen();
});

test('invites are sent after confirmation', async () => {
  const { api } = await renderApp({ path: 'import/group/a', documents });
  await pressButton('Send 1 invite');
  await pressButton('Send now');
  const expectedInput = { importId: 'a', inviteId: 'i' };
  await waitFor(() =>
    expect(api.act).toHaveBeenCalledWith('groupImport.sendInvite', expectedInput, expect.anything()),
  );
});
