// Regenerates the sample voice note, clips/melody.m4a. Usage: node dev/sample/generateVoiceNote.js
import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { launchOptions } from '../../test/support/browser.js';
import { encodeInBrowser } from '../../test/support/videos.js';

// The opening of "Ode to Joy", at half a second per note.
const FREQUENCIES_HZ = [330, 330, 349, 392, 392, 349, 330, 294, 262, 262, 294, 330, 294, 262];

/** Runs in the page. Returns an audio-only MP4 of `frequenciesHz` as base64. */
async function encodeMelodyInPage(frequenciesHz) {
  const { AudioBufferSource, BufferTarget, Mp4OutputFormat, Output, Quality } = window.Mediabunny;
  const sampleRate = 48_000;
  const samplesPerNote = sampleRate / 2;
  const melody = new AudioBuffer({ sampleRate, length: samplesPerNote * frequenciesHz.length });
  for (const [noteIndex, frequencyHz] of frequenciesHz.entries()) {
    const samples = Float32Array.from({ length: samplesPerNote }, (_, index) => {
      const amplitude = 0.4 * (1 - index / samplesPerNote) ** 2;
      return amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate);
    });
    melody.copyToChannel(samples, 0, noteIndex * samplesPerNote);
  }

  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new AudioBufferSource({ codec: 'opus', quality: new Quality({ bitrate: 24_000 }) });
  output.addAudioTrack(source);
  await output.start();
  await source.add(melody);
  await output.finalize();
  return new Uint8Array(output.target.buffer).toBase64();
}

const browser = await chromium.launch(launchOptions());
try {
  const audio = await encodeInBrowser(browser, encodeMelodyInPage, FREQUENCIES_HZ);
  await writeFile(new URL('clips/melody.m4a', import.meta.url), audio);
} finally {
  await browser.close();
}
