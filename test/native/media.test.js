import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset } from 'expo-media-library';
import { createVideoPlayer } from 'expo-video';
import { Linking } from 'react-native';
import { pickAssets } from '../../mobile/src/device/picker';
import { queuedFiles } from '../../mobile/src/device/shelves';
import { prepareVideo } from '../../mobile/src/device/videos';
import { Camera, cameraHandle } from './support/cameraMock';
import { GPS_COORDINATES, Video } from './support/compressorMock';
import renderApp from './support/renderApp';

const VIDEO_ASSET = {
  type: 'video',
  uri: 'file:///mock/cache/picked.mov',
  fileName: 'picked.mov',
  duration: 12_000,
};
const FAMILY_AUDIENCE = { audience: 'everyone', audienceKey: 'family', createdAt: 1 };

const documents = {
  'posts/ben_1': {
    ...FAMILY_AUDIENCE,
    authorId: 'ben',
    kind: 'spark',
    text: 'Look!',
    mediaIds: ['ben_1.video'],
  },
  'albums/ann_1': {
    ...FAMILY_AUDIENCE,
    authorId: 'ann',
    title: 'Summer',
    coverId: 'ann_2.image',
    itemCount: 1,
  },
  'media/ann_2.image': { ownerId: 'ann', albumId: 'ann_1', holder: 'albums/ann_1', takenDate: '1999' },
};

const playSpy = jest.spyOn(Object.getPrototypeOf(createVideoPlayer(null)), 'play');

const pressButton = async (label) => fireEvent.press(await screen.findByLabelText(label));

/** Presses a menu row, then reports the dismissal that iOS waits for before running its action. */
async function pressMenuRow(label) {
  let modal = await screen.findByLabelText(label);
  while (!modal.props.onDismiss) modal = modal.parent;
  const { onDismiss } = modal.props;
  await pressButton(label);
  await act(async () => onDismiss());
}

const layOutPager = async () =>
  fireEvent(await screen.findByTestId('pager'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 800 } },
  });

const prepareAsset = (fields, signal = new AbortController().signal) =>
  prepareVideo('ann', { ...VIDEO_ASSET, ...fields }, { signal, onProgress: jest.fn() });

async function waitForFirstWrite(api) {
  await waitFor(() => expect(api.commitOnce).toHaveBeenCalled());
  return api.commitOnce.mock.calls[0][0].writes[0];
}

beforeEach(() => jest.clearAllMocks());

describe('video preparation', () => {
  test('compresses to a long side of 1280 pixels', async () => {
    await prepareAsset();
    expect(Video.compress.mock.calls[0][1]).toMatchObject({ compressionMethod: 'manual', maxSize: 1280 });
  });

  test('queues the file with the extension that AVPlayer requires', async () => {
    const { uri } = await queuedFiles.link((await prepareAsset()).id);
    expect(uri).toMatch(/\.mp4$/);
  });

  test('lists the queued file under its media id', async () => {
    const { id } = await prepareAsset();
    expect(await queuedFiles.list()).toContainEqual(expect.objectContaining({ name: id }));
  });

  test('does not raise the bitrate of a low-bitrate source', async () => {
    await prepareAsset({ fileSize: 300e6, duration: 2_400_000 });
    expect(Video.compress.mock.calls[0][1].bitrate).toBe(1_000_000);
  });

  test('removes GPS from the queued file', async () => {
    const file = await queuedFiles.open((await prepareAsset()).id);
    expect(await file.text()).not.toContain(GPS_COORDINATES);
  });

  test('reports the displayed size of a rotated video', async () => {
    expect(await prepareAsset()).toMatchObject({ width: 720, height: 1280 });
  });

  test('reads the recording date', async () => {
    expect((await prepareAsset()).takenAt).toBe(Date.UTC(2024, 5, 1, 10));
  });

  test('refuses a video that would exceed 500 MB once compressed', async () => {
    await expect(prepareAsset({ fileSize: 4e9, duration: 3_600_000 })).rejects.toMatchObject({
      reason: 'namedFileTooLarge',
      values: { name: 'picked.mov', limit: 500 },
    });
  });

  test('cancels the native compression on abort', async () => {
    const abortController = new AbortController();
    Video.compress.mockImplementationOnce(async (_, { getCancellationId }) => {
      getCancellationId('job-1');
      abortController.abort();
      throw new Error('Compression has cancelled');
    });
    await expect(prepareAsset({}, abortController.signal)).rejects.toThrow();
    expect(Video.cancelCompression).toHaveBeenCalledWith('job-1');
  });
});

describe('the Spark camera', () => {
  async function openCamera() {
    const runtime = await renderApp({ path: 'sparks/new' });
    await fireEvent(await screen.findByTestId('camera'), 'cameraReady');
    return runtime;
  }

  test('limits a recording to 60 seconds', async () => {
    await openCamera();
    await pressButton('Start recording');
    expect(cameraHandle.recordAsync).toHaveBeenCalledWith({ maxDuration: 60 });
  });

  test('flips to the front camera', async () => {
    await openCamera();
    await pressButton('Flip camera');
    expect(screen.getByTestId('camera')).toHaveProp('facing', 'front');
  });

  test('publishes a recording to the chosen audience', async () => {
    const { api } = await openCamera();
    for (const label of ['Start recording', 'Stop recording', 'Household', 'Share']) await pressButton(label);
    expect((await waitForFirstWrite(api)).set).toMatchObject({
      kind: 'spark',
      audienceKey: 'household:home',
    });
  });

  test('links to the system settings when permission is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await renderApp({ path: 'sparks/new' });
    await pressButton('Open settings');
    expect(openSettings).toHaveBeenCalled();
  });

  test('refuses a library video over 60 seconds', async () => {
    launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ ...VIDEO_ASSET, duration: 75_000 }] });
    await openCamera();
    await pressButton('Choose a video');
    expect(await screen.findByText(/“picked.mov” runs for 1:15/)).toBeOnTheScreen();
  });
});

describe('the Spark player', () => {
  async function playSpark() {
    const runtime = await renderApp({ documents });
    await pressButton('Play the Spark by Ben');
    await layOutPager();
    await waitFor(() => expect(playSpy).toHaveBeenCalled());
    return { ...runtime, player: playSpy.mock.contexts[0] };
  }

  test('pauses on a tap', async () => {
    const { player } = await playSpark();
    await pressButton('Pause');
    expect(player.playing).toBe(false);
  });

  test('mutes', async () => {
    const { player } = await playSpark();
    await pressButton('Mute');
    expect(player.muted).toBe(true);
  });

  test('reports a playback error', async () => {
    const { player } = await playSpark();
    await act(() => player.emit('statusChange', { status: 'error' }));
    expect(await screen.findByText('This video could not be played.')).toBeOnTheScreen();
  });

  test('resumes at the same position when its URL is renewed', async () => {
    const { player, pictures } = await playSpark();
    const renewedUrl = 'http://127.0.0.1/renewed';
    jest
      .spyOn(pictures, 'openVideo')
      .mockResolvedValue({ uri: renewedUrl, sourceKey: renewedUrl, release() {} });
    player.currentTime = 42;
    await act(() => player.emit('statusChange', { status: 'error' }));
    await waitFor(() => expect(playSpy.mock.contexts[1].currentTime).toBe(42));
  });
});

describe('albums', () => {
  async function openViewer() {
    const runtime = await renderApp({ documents });
    for (const label of ['Albums', /^Summer, 1 item/, 'Photo, Taken 1999']) await pressButton(label);
    await layOutPager();
    return runtime;
  }

  test('a new album is written with its title', async () => {
    const { api } = await renderApp({ path: 'albums' });
    await pressButton('New album');
    await fireEvent.changeText(screen.getByLabelText('Album name'), ' Winter ');
    await pressButton('Create album');
    expect((await waitForFirstWrite(api)).set).toMatchObject({ title: 'Winter', audienceKey: 'family' });
  });

  test('“Added by me” lists an own item whose album is not visible', async () => {
    const item = { ownerId: 'ann', albumId: 'ben_9', holder: 'albums/ben_9', takenDate: '1984' };
    await renderApp({ documents: { 'media/ann_9.image': item }, path: 'albums' });
    await pressButton('Added by me');
    expect(await screen.findByLabelText('Photo, Taken 1984')).toBeOnTheScreen();
  });

  test('every picked file is uploaded to the album', async () => {
    launchImageLibraryAsync.mockResolvedValueOnce({ assets: [VIDEO_ASSET, VIDEO_ASSET] });
    const { mediaStore } = await renderApp({ documents, path: 'album/ann_1' });
    await pressButton('Add photos and videos');
    const getHolders = () => mediaStore.upload.mock.calls.map(([, { holder }]) => holder);
    await waitFor(() => expect(getHolders()).toEqual(['albums/ann_1', 'albums/ann_1']));
  });

  test('the viewer saves a photo to the photo library', async () => {
    await openViewer();
    await pressButton('Save to this device');
    await waitFor(() => expect(Asset.create).toHaveBeenCalledWith(expect.stringMatching(/\.jpg$/)));
  });

  test('the owner corrects a photo’s date', async () => {
    const { api } = await openViewer();
    await pressButton('Options');
    await pressMenuRow('Change the date');
    await fireEvent.changeText(await screen.findByLabelText('When it was taken'), 'June 1962');
    await pressButton('Save');
    const expectedInput = { mediaId: 'ann_2.image', takenDate: '1962-06' };
    expect(api.act).toHaveBeenCalledWith('album.setItemDate', expectedInput, expect.anything());
  });
});

test('a selection that the picker cannot read is explained', async () => {
  launchImageLibraryAsync.mockRejectedValueOnce(new Error('Failed to read picked video'));
  await renderApp({ path: 'compose' });
  await pressButton('Choose from library');
  expect(await screen.findByText(/could not be read or downloaded/)).toBeOnTheScreen();
});

test('a limit that Android’s picker would reject is left to the platform', async () => {
  await pickAssets({ limit: 500 });
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 0 }));
});
