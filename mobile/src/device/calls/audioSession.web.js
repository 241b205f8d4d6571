const TONE_PERIOD_MS = 3000;
const TONE_DURATION_SECONDS = 1.2;

// The operating system chooses a browser's audio output, so there is no session to manage.
export const CAN_SELECT_SPEAKER = false;
export const startAudioSession = () => null;

function playRepeatingTone(frequenciesHz, volume) {
  // Browsers block audio until the user has interacted with the page.
  if (navigator.userActivation?.hasBeenActive === false) return () => {};

  const context = new AudioContext();
  const amplifier = new GainNode(context, { gain: 0 });
  amplifier.connect(context.destination);
  for (const frequency of frequenciesHz) {
    const oscillator = new OscillatorNode(context, { frequency });
    oscillator.connect(amplifier);
    oscillator.start();
  }

  function playPulse() {
    amplifier.gain.setTargetAtTime(volume, context.currentTime, 0.02);
    amplifier.gain.setTargetAtTime(0, context.currentTime + TONE_DURATION_SECONDS, 0.08);
  }

  playPulse();
  const timer = setInterval(playPulse, TONE_PERIOD_MS);
  return () => {
    clearInterval(timer);
    context.close();
  };
}

// Creating an AudioContext blocks the main thread for about 10 ms, which must not delay the current render.
function scheduleRepeatingTone(frequenciesHz, volume) {
  let stopTone = null;
  const timer = setTimeout(() => {
    stopTone = playRepeatingTone(frequenciesHz, volume);
  });
  return () => {
    clearTimeout(timer);
    stopTone?.();
  };
}

export const playRingtone = () => scheduleRepeatingTone([523, 659, 784], 0.12);
export const playRingback = () => scheduleRepeatingTone([440, 480], 0.04);
