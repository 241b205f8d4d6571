import { waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import createDeviceMediaStore from '../../dev/app/deviceMediaStore';
import { keepAttachment } from '../../mobile/src/device/attachments';
import { openRemoteFile, openTextFile, saveRemoteFile } from '../../mobile/src/device/saveFile';
import { seenFiles } from '../../mobile/src/device/shelves';
import { makeRuntime } from './support/runtime';

beforeEach(() => jest.clearAllMocks());

describe('saving files', () => {
  const REMOTE_FILE = { url: 'http://127.0.0.1/file', fileName: 'list.pdf' };
  const previewSpy = jest.spyOn(File.prototype, 'preview');

  test('text opens as a file in the viewer', async () => {
    await openTextFile({ text: 'Hello', fileName: 'note.txt', mimeType: 'text/plain' });
    expect(await previewSpy.mock.contexts[0].text()).toBe('Hello');
  });

  test('a file that no app can show goes to the share sheet', async () => {
    jest.spyOn(File.prototype, 'canPreview').mockResolvedValueOnce(false);
    await openRemoteFile(REMOTE_FILE);
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/list\.pdf$/), {});
  });

  test('a file name cannot form a path', async () => {
    await openRemoteFile({ ...REMOTE_FILE, fileName: '../list.pdf' });
    expect(previewSpy.mock.contexts[0].uri).toMatch(/\/exports\/__list\.pdf$/);
  });

  test('saving uses a picked directory on Android and the share sheet on iOS', async () => {
    const directory = await Directory.pickDirectoryAsync();
    directory.create({ intermediates: true });
    await saveRemoteFile(REMOTE_FILE);
    const counts = { copied: directory.list().length, shared: shareAsync.mock.calls.length };
    expect(counts).toEqual(
      Platform.select({ android: { copied: 1, shared: 0 }, ios: { copied: 0, shared: 1 } }),
    );
  });
});

describe('the device-file MediaStore', () => {
  const mediaStore = createDeviceMediaStore({ quotaBytes: 8 });

  async function uploadText(familyId) {
    const source = new File(Paths.cache, 'source.txt');
    await source.write('Hello');
    return mediaStore.upload(await keepAttachment('ann', { type: 'file', uri: source.uri }), { familyId });
  }

  test('returns a file URL for the content', async () => {
    const { url } = await uploadText('first');
    expect(await new File(url).text()).toBe('Hello');
  });

  test('refuses an upload over the quota', async () => {
    await uploadText('second');
    await expect(uploadText('second')).rejects.toMatchObject({ reason: 'storageFull' });
  });

  test('frees the space of a removed file', async () => {
    await mediaStore.remove((await uploadText('third')).id, 'third');
    expect(await mediaStore.usage('third')).toEqual({ usedBytes: 0, quotaBytes: 8 });
  });
});

test('trimming the picture cache keeps the offline tree', async () => {
  const fileNames = ['tree-1-f-manifest.json', 'ben_old.image'];
  jest
    .spyOn(seenFiles, 'list')
    .mockResolvedValueOnce(fileNames.map((name) => ({ name, bytes: 1e9, savedAt: 0 })));
  const removeSpy = jest.spyOn(seenFiles, 'remove');
  await makeRuntime().pictures.uriOf({ holder: 'posts/ben_1', name: 'ben_new.image' });
  await waitFor(() => expect(removeSpy.mock.calls).toEqual([['ben_old.image']]));
});
