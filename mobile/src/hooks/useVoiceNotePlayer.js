import { useNavigation } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { getMessagePath } from '@porchlight/core/chat';
import { Refusal, refuseUnless } from '@porchlight/core/refusal';
import { SECOND } from '@porchlight/core/time';
import { showError } from '../store/slices/toasts';
import { selectIsInCall } from './useCalls';
import useRuntime from './useRuntime';
import { useOnline } from './useSession';
import useTask from './useTask';

const PLAYBACK_RATES = [1, 1.5, 2];

/** One audio player for a whole thread, so that one voice note plays at a time and scrolling does not stop it. */
export default function useVoiceNotePlayer() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const { calls, pictures } = useRuntime();
  const player = useAudioPlayer(null, { updateInterval: 200 });
  const status = useAudioPlayerStatus(player);
  const [messageId, setMessageId] = useState(null);
  const [rate, setRate] = useState(1);
  const [isSuspended, setIsSuspended] = useState(false);
  const requestedIdRef = useRef(null);

  useEventListener(player, 'playbackStatusUpdate', ({ didJustFinish, error }) => {
    if (error) dispatch(showError(new Refusal('voiceNoteUnplayable', { cause: error })));
    if (error || didJustFinish) setMessageId(null);
  });

  useEffect(() => navigation.addListener('blur', () => player.pause()), [navigation, player]);
  useEffect(
    () => () => {
      requestedIdRef.current = null;
    },
    [],
  );

  const play = useTask(async (message) => {
    // Playback reconfigures the audio session, which would cut the call's microphone.
    refuseUnless(!selectIsInCall(calls.getSnapshot()), 'audioInUseByCall');
    requestedIdRef.current = message.id;
    if (message.id !== messageId) {
      refuseUnless(isOnline, 'offline');
      const [uri] = await Promise.all([
        pictures.urlOf({ holder: getMessagePath(message), name: message.mediaId }),
        setAudioModeAsync({ playsInSilentMode: true }),
      ]);
      // Another voice note was chosen, or the player was released, while the URL was being signed.
      if (requestedIdRef.current !== message.id) return;
      player.replace({ uri });
      player.setPlaybackRate(rate, 'high');
      setMessageId(message.id);
    }
    player.play();
  });

  /** Pauses and disables playback, which would end a recording on iOS. Returns the function that enables it again. */
  const suspend = useCallback(() => {
    player.pause();
    setIsSuspended(true);
    return () => setIsSuspended(false);
  }, [player]);

  function cycleRate() {
    const nextRate = PLAYBACK_RATES[(PLAYBACK_RATES.indexOf(rate) + 1) % PLAYBACK_RATES.length];
    player.setPlaybackRate(nextRate, 'high');
    setRate(nextRate);
  }

  return {
    messageId,
    isPlaying: status.playing,
    positionMs: status.currentTime * SECOND,
    rate,
    play: play.run,
    pause: () => player.pause(),
    cycleRate,
    isSuspended,
    suspend,
  };
}
