import { logFailure } from '../../utils/log';

const SAMPLE_INTERVAL_MS = 400;
const SPEECH_LEVEL_MIN = 0.03;
// Keeps the indicator on through the pauses between words.
const SPEECH_HOLD_MS = 1000;

/**
 * Calls `onChange(isSpeaking)` when speech starts or stops on the audio `receiver`. WebRTC has no event for audio
 * levels, so this samples local statistics. Returns a function that stops sampling.
 */
export default function watchSpeaking(receiver, onChange) {
  let isSpeaking = false;
  let lastSpeechAt = 0;
  let isStopped = false;

  async function sampleAudioLevel() {
    const report = await receiver.getStats();
    const inbound = [...report.values()].find(({ type }) => type === 'inbound-rtp');
    if (inbound?.audioLevel >= SPEECH_LEVEL_MIN) lastSpeechAt = Date.now();
    const hasRecentSpeech = Date.now() - lastSpeechAt < SPEECH_HOLD_MS;
    if (isStopped || hasRecentSpeech === isSpeaking) return;
    isSpeaking = hasRecentSpeech;
    onChange(isSpeaking);
  }

  function handleError(error) {
    if (!isStopped) logFailure('Reading the audio level')(error);
  }

  const timer = setInterval(() => sampleAudioLevel().catch(handleError), SAMPLE_INTERVAL_MS);
  return () => {
    isStopped = true;
    clearInterval(timer);
  };
}
