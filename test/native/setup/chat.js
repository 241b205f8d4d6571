jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn(async () => ({ assets: null })) }));

// The hooks return one shared recorder and one shared player, which tests import to inspect their calls.
jest.mock('expo-audio', () => {
  const recorder = {
    uri: 'file:///cache/recording.m4a',
    prepareToRecordAsync: jest.fn(async () => {}),
    record: jest.fn(),
    stop: jest.fn(async () => {}),
    getStatus: jest.fn(() => ({ durationMillis: 3000, metering: -20 })),
  };
  const player = {
    replace: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    setPlaybackRate: jest.fn(),
    addListener: () => ({ remove() {} }),
  };
  return {
    recorder,
    player,
    RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
    requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
    setAudioModeAsync: jest.fn(async () => {}),
    useAudioRecorder: () => recorder,
    useAudioPlayer: () => player,
    useAudioPlayerStatus: () => ({ playing: false, currentTime: 0 }),
  };
});
