import { WAVEFORM_BAR_COUNT } from './chat.js';

const SILENCE_DECIBELS = -55;
const DIGIT_MAX = 9;

/** Maps a microphone reading in dBFS to a level from 0 (silence, or no reading) to 1. */
export const convertDecibelsToLevel = (decibels) =>
  Math.min(1, Math.max(0, 1 - (decibels ?? SILENCE_DECIBELS) / SILENCE_DECIBELS));

/** Encodes `levels` as WAVEFORM_BAR_COUNT digits, each the peak of its share of the recording. */
export function encodeWaveform(levels) {
  const samplesPerBar = levels.length / WAVEFORM_BAR_COUNT;
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => {
    const samples = levels.slice(Math.floor(index * samplesPerBar), Math.ceil((index + 1) * samplesPerBar));
    return Math.round(Math.max(0, ...samples) * DIGIT_MAX);
  }).join('');
}

/** Returns WAVEFORM_BAR_COUNT levels. A missing or malformed digit decodes to 0. */
export const decodeWaveform = (waveform = '') =>
  Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => (Number(waveform[index]) || 0) / DIGIT_MAX);
