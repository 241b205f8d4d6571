export const MEDIA_PERMISSIONS = ['microphone', 'camera'];

/**
 * Records the page's peer connections and captured tracks in `window.callProbe`. Also limits Chromium's synthetic
 * devices to 160×120 at 5 fps without audio processing, so that six participants fit two cores.
 */
export const installCallProbe = (page) =>
  page.evaluate(() => {
    const probe = { connections: [], tracks: [] };
    window.callProbe = probe;

    window.RTCPeerConnection = class extends window.RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        probe.connections.push(this);
      }
    };

    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async ({ audio, video }) => {
      const stream = await getUserMedia({
        audio: audio && { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
        video: video && { width: 160, height: 120, frameRate: 5 },
      });
      probe.tracks.push(...stream.getTracks());
      return stream;
    };
  });

/** Makes the page's later offers prefer G.711 audio: 30 Opus encoders, as in a six-person call, saturate two cores. */
export const preferLowCpuAudioCodec = (page) =>
  page.evaluate(() => {
    const codecs = RTCRtpReceiver.getCapabilities('audio').codecs.filter(
      ({ mimeType }) => mimeType === 'audio/PCMU',
    );
    window.RTCPeerConnection = class extends window.RTCPeerConnection {
      setLocalDescription(description) {
        const audioTransceiver = this.getTransceivers().find(
          ({ receiver }) => receiver.track.kind === 'audio',
        );
        audioTransceiver.setCodecPreferences(codecs);
        return super.setLocalDescription(description);
      }

      setRemoteDescription({ type, sdp }) {
        // Requests 60 ms audio packets, a third of the default packet rate.
        const rtpMapLine = 'a=rtpmap:0 PCMU/8000\r\n';
        return super.setRemoteDescription({
          type,
          sdp: sdp.replace(rtpMapLine, `${rtpMapLine}a=ptime:60\r\n`),
        });
      }
    };
  });

/** Stops encoding on the page's current connections, which stay open. Later connections are not affected. */
export const pauseCurrentSenders = (page) =>
  page.evaluate(async () => {
    for (const sender of window.callProbe.connections.flatMap((connection) => connection.getSenders())) {
      const parameters = sender.getParameters();
      for (const encoding of parameters.encodings) encoding.active = false;
      await sender.setParameters(parameters);
    }
  });

/** Returns the statistics of each open peer connection on the page. */
export const getConnectionStats = (page) =>
  page.evaluate(() => {
    async function readStats(connection) {
      const report = await connection.getStats();
      const findEntry = (type, kind) =>
        [...report.values()].find((entry) => entry.type === type && entry.kind === kind);
      const selectedPair = report.get(findEntry('transport')?.selectedCandidatePairId);
      const videoSender = connection.getSenders().find(({ track }) => track?.kind === 'video');
      return {
        videoFrames: findEntry('inbound-rtp', 'video')?.framesDecoded ?? 0,
        audioEnergy: findEntry('inbound-rtp', 'audio')?.totalAudioEnergy ?? 0,
        candidateType: report.get(selectedPair?.localCandidateId)?.candidateType,
        remoteIceUsername: connection.currentRemoteDescription?.sdp.match(/a=ice-ufrag:(\S+)/)[1],
        maxBitrate: videoSender?.getParameters().encodings[0]?.maxBitrate,
      };
    }
    const openConnections = window.callProbe.connections.filter(
      ({ signalingState }) => signalingState !== 'closed',
    );
    return Promise.all(openConnections.map(readStats));
  });

/** Returns the kind of each captured track that is still recording and enabled. */
export const listCapturingKinds = (page) =>
  page.evaluate(() =>
    window.callProbe.tracks
      .filter((track) => track.readyState === 'live' && track.enabled)
      .map(({ kind }) => kind),
  );
