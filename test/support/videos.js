import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { BufferSource, Input, MP4 } from 'mediabunny';
import { PHONE } from './browser.js';

export const GPS_COORDINATES = '+48.8584+002.2945/';

// The build that mediabunny publishes for <script> tags; it defines the global `Mediabunny`.
const BROWSER_BUNDLE_PATH = join(
  dirname(createRequire(import.meta.url).resolve('mediabunny')),
  'mediabunny.cjs',
);

/** Runs in the page. Encodes a pan across the JPEG `imageBase64`, with a sine tone, and returns the MP4 as base64. */
async function encodeVideoInPage({
  imageBase64,
  width,
  height,
  seconds,
  frameRate,
  bitrate,
  rotation,
  hasAudio,
  location,
}) {
  const { AudioBufferSource, BufferTarget, CanvasSource, Mp4OutputFormat, Output, Quality } =
    window.Mediabunny;
  const image = await createImageBitmap(new Blob([Uint8Array.fromBase64(imageBase64)]));
  const canvas = new OffscreenCanvas(width, height);
  const output = new Output({
    format: new Mp4OutputFormat({ metadataFormat: 'udta' }),
    target: new BufferTarget(),
  });
  const videoSource = new CanvasSource(canvas, { codec: 'avc', quality: new Quality({ bitrate }) });
  const audioSource = new AudioBufferSource({ codec: 'opus', quality: new Quality({ bitrate: 32_000 }) });
  output.addVideoTrack(videoSource, { rotation });
  if (hasAudio) output.addAudioTrack(audioSource);
  if (location) output.setMetadataTags({ raw: { '©xyz': location } });
  await output.start();

  const frameCount = seconds * frameRate;
  const imageSide = Math.max(width, height);
  for (let index = 0; index < frameCount; index += 1) {
    const panFraction = (1 - Math.cos((2 * Math.PI * index) / frameCount)) / 2;
    const [x, y] = [width, height].map((side) => (side - imageSide) * panFraction);
    canvas.getContext('2d').drawImage(image, x, y, imageSide, imageSide);
    await videoSource.add(index / frameRate, 1 / frameRate);
  }
  if (hasAudio) {
    const tone = new AudioBuffer({ sampleRate: 48_000, length: 48_000 * seconds });
    tone.copyToChannel(
      Float32Array.from({ length: tone.length }, (_, index) => Math.sin(index / 16) / 4),
      0,
    );
    await audioSource.add(tone);
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer).toBase64();
}

const DEFAULT_OPTIONS = { width: 180, height: 320, seconds: 1, frameRate: 5, bitrate: 200_000, rotation: 0 };

/** Runs `encodeInPage(parameters)` in a page that has mediabunny loaded, and returns its base64 result as a Buffer. */
export async function encodeInBrowser(browser, encodeInPage, parameters) {
  const page = await browser.newPage();
  try {
    // WebCodecs needs a secure context, which a loopback origin is and about:blank is not.
    await page.route('**', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.goto(PHONE.baseURL);
    await page.addScriptTag({ path: BROWSER_BUNDLE_PATH });
    return Buffer.from(await page.evaluate(encodeInPage, parameters), 'base64');
  } finally {
    await page.close();
  }
}

/** Returns an H.264 MP4 made from the JPEG buffer `image` with the browser's encoder. See `encodeVideoInPage`. */
export function generateVideo(browser, image, options) {
  const parameters = { ...DEFAULT_OPTIONS, ...options, imageBase64: image.toString('base64') };
  return encodeInBrowser(browser, encodeVideoInPage, parameters);
}

/** Returns the displayed `width` and `height` of the MP4 in `buffer`, and the duration of its audio. */
export async function readVideoProperties(buffer) {
  const input = new Input({ source: new BufferSource(buffer), formats: [MP4] });
  const videoTrack = await input.getPrimaryVideoTrack();
  const audioTrack = await input.getPrimaryAudioTrack();
  return {
    width: await videoTrack.getDisplayWidth(),
    height: await videoTrack.getDisplayHeight(),
    audioSeconds: (await audioTrack?.computeDuration()) ?? 0,
  };
}
