import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Refusal } from '@porchlight/core/refusal';
import { DAY } from '@porchlight/core/time';
import { queuedFiles } from '../../mobile/src/device/shelves';
import openDrawer from '../../mobile/src/store/drawer';
import renderApp from './support/renderApp';
import { member } from './support/runtime';

const SECOND_ADMIN = { 'members/ben': member('Ben', { role: 'admin' }) };
const NO_OTHER_MEMBER = { 'members/ben': null };
const NO_FAMILY = { 'accounts/ann': { address: 'ann@example.com', status: 'active', familyId: null } };
const STORE_PLAN = { payerId: 'ann', source: 'store', tier: 'plus', expiresAt: Date.now() + DAY };

const buildExport = (fields) => ({
  'dataExports/ann': { status: 'ready', archives: [{ bytes: 2e9 }], createdAt: 1, dueAt: 2, ...fields },
});
const pressButton = async (label) => fireEvent.press(await screen.findByLabelText(label));
const listStorageKeys = async (uid) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`porchlight/${uid}/`));

async function openFinalConfirmation(documents) {
  const runtime = await renderApp({ path: 'delete-account', documents });
  runtime.api.auth.withPassword = jest.fn(async () => {});
  await pressButton('Continue to delete');
  await pressButton('Use a password');
  await fireEvent.changeText(await screen.findByLabelText('Password'), 'secret');
  await pressButton('Sign in');
  await screen.findByText('This cannot be undone');
  return runtime;
}

test.each([
  ['delete-account', /hand over the keys/, {}],
  ['delete-account', /What stays/, { documents: SECOND_ADMIN }],
  ['delete-account', /the whole family is deleted too/, { documents: NO_OTHER_MEMBER }],
  [
    'delete-account',
    /^You pay for a plan/,
    { documents: { ...SECOND_ADMIN, '': { name: 'Ours', plans: [STORE_PLAN] } } },
  ],
  ['delete-account', /Continue to delete/, { documents: NO_FAMILY }],
  ['delete-account', /Sign in to delete your account/, { uid: null }],
  ['settings/leave', /hand over the keys/, {}],
  ['settings/download', /Prepare my download/, {}],
  ['settings/download', /Packing your things/, { documents: buildExport({ status: 'preparing' }) }],
  ['settings/download', /could not be prepared/, { documents: buildExport({ status: 'failed' }) }],
  [
    'settings/download',
    /Save part 2 of 2/,
    { documents: buildExport({ archives: [{ bytes: 1 }, { bytes: 1 }] }) },
  ],
])('the screen at "%s" renders %s', async (path, expectedText, options) => {
  await renderApp({ path, ...options });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the last member’s deletion confirms the deletion of the family', async () => {
  const { api } = await openFinalConfirmation(NO_OTHER_MEMBER);
  await pressButton('Delete my account and the family');
  await screen.findByText('Your account is deleted');
  expect(api.act).toHaveBeenCalledWith(
    'account.delete',
    { isFamilyDeletionConfirmed: true },
    expect.anything(),
  );
});

test('a deletion removes the account’s stored values and queued files', async () => {
  await openFinalConfirmation(SECOND_ADMIN);
  await openDrawer('ann', 'drafts').write('post', { text: 'Unfinished' });
  await queuedFiles.write('ann_1.image', 'bytes');
  await pressButton('Delete my account for good');
  await screen.findByText('Your account is deleted');
  await waitFor(async () =>
    expect([await listStorageKeys('ann'), await queuedFiles.list()]).toEqual([[], []]),
  );
});

test('an expired sign-in returns to the sign-in step', async () => {
  const { api } = await openFinalConfirmation(SECOND_ADMIN);
  api.act.mockRejectedValueOnce(new Refusal('recentSignInRequired'));
  await pressButton('Delete my account for good');
  expect(await screen.findByText('Is it really you?')).toBeOnTheScreen();
});

test('after a forced sign-out, only the drafts of deleted accounts are removed', async () => {
  const { api } = await renderApp({ path: 'settings/download' });
  await screen.findByText('Prepare my download');
  await openDrawer('ann', 'drafts').write('post', { text: 'Deleted account' });
  await openDrawer('ben', 'drafts').write('post', { text: 'Active account' });
  api.act.mockResolvedValue({ deletedUids: ['ann'] });
  await act(() => api.auth.signOut());
  await waitFor(async () => expect(await listStorageKeys('ann')).toEqual([]));
  expect(await listStorageKeys('ben')).toHaveLength(1);
});

test('leaving calls family.leave after a confirmation', async () => {
  const { api } = await renderApp({ path: 'settings/leave', documents: SECOND_ADMIN });
  await pressButton('Leave the family');
  await pressButton('Leave');
  expect(api.act).toHaveBeenCalledWith(
    'family.leave',
    { isFamilyDeletionConfirmed: false },
    expect.anything(),
  );
});

describe('a saved archive', () => {
  async function saveArchive() {
    const { api, session } = await renderApp({ path: 'settings/download', documents: buildExport() });
    api.act.mockResolvedValue({ url: 'http://127.0.0.1/0.zip', fileName: 'porchlight.zip' });
    await pressButton('Save the zip file (2 GB)');
    const cachedFile = new File(Paths.cache, 'exports', 'porchlight.zip');
    await waitFor(() => expect(cachedFile.exists).toBe(true));
    return { api, session, cachedFile };
  }

  test('is downloaded from a newly signed URL', async () => {
    const { api } = await saveArchive();
    expect(api.act).toHaveBeenCalledWith('dataExport.getUrl', { index: 0 }, expect.anything());
  });

  test('is deleted from the cache at sign-out', async () => {
    const { session, cachedFile } = await saveArchive();
    await act(() => session.signOut());
    expect(cachedFile.exists).toBe(false);
  });
});

test('the picker’s copy of a photo is deleted at sign-out', async () => {
  const { session } = await renderApp();
  await screen.findByLabelText('New post');
  const pickedFile = new File(Paths.cache, 'ImagePicker', 'photo.jpg');
  pickedFile.create({ intermediates: true });
  await act(() => session.signOut());
  expect(pickedFile.exists).toBe(false);
});

test('signing out with no family asks first', async () => {
  const documents = { 'accounts/ann': { address: 'ann@example.com', status: 'active', familyId: null } };
  const { store } = await renderApp({ documents });
  await pressButton('Sign out');
  await screen.findByLabelText('Close');
  expect(store.getState().session.uid).toBe('ann');
});
