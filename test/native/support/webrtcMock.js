import { View } from 'react-native';

// The part of react-native-webrtc that the app uses. `createdObjects` lets tests inspect what the app made.

export const createdObjects = { connections: [], capturedStreams: [] };

export const RTCView = (props) => <View testID="rtc-view" {...props} />;

export const createTrack = (kind, settings) => ({ kind, enabled: true, getSettings: () => settings });

export class MediaStream {
  release = jest.fn();
  toURL = () => 'stream-url';
  getAudioTracks = () => this.tracks.filter(({ kind }) => kind === 'audio');
  getVideoTracks = () => this.tracks.filter(({ kind }) => kind === 'video');

  constructor(tracks) {
    this.tracks = tracks;
  }
}

export const mediaDevices = {
  enumerateDevices: async () => [{ kind: 'videoinput' }, { kind: 'videoinput' }, { kind: 'audioinput' }],
  getUserMedia: jest.fn(async ({ video }) => {
    const stream = new MediaStream([video ? createTrack('video', video) : createTrack('audio')]);
    createdObjects.capturedStreams.push(stream);
    return stream;
  }),
};

function createSender(track) {
  const parameters = { encodings: [{}] };
  const sender = {
    track,
    getParameters: () => parameters,
    setParameters: jest.fn(),
    async replaceTrack(nextTrack) {
      sender.track = nextTrack;
    },
  };
  return sender;
}

export class RTCPeerConnection {
  listeners = {};
  senders = [];
  setConfiguration = jest.fn();
  setRemoteDescription = jest.fn();
  addIceCandidate = jest.fn();
  restartIce = jest.fn();
  close = jest.fn();

  constructor() {
    createdObjects.connections.push(this);
  }

  addEventListener(type, listener) {
    this.listeners[type] = listener;
  }

  addTrack(track) {
    this.senders.push(createSender(track));
    return this.senders.at(-1);
  }

  addTransceiver() {
    return { sender: this.addTrack(null) };
  }

  async setLocalDescription() {
    this.localDescription = { sdp: 'local-sdp' };
  }

  simulateState(connectionState) {
    this.connectionState = connectionState;
    this.listeners.connectionstatechange();
  }
}
