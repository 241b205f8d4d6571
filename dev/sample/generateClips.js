// Regenerates the sample Sparks in clips/ from the drawn scenes. Usage: node dev/sample/generateClips.js
import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { launchOptions } from '../../test/support/browser.js';
import { generateVideo } from '../../test/support/videos.js';
import { scene } from './pictures.js';

const CLIP_OPTIONS = { width: 432, height: 768, seconds: 5, frameRate: 20, bitrate: 200_000 };

const browser = await chromium.launch(launchOptions());
try {
  for (const name of ['lake', 'party', 'snow']) {
    const video = await generateVideo(browser, await scene(name), CLIP_OPTIONS);
    await writeFile(new URL(`clips/${name}.mp4`, import.meta.url), video);
  }
} finally {
  await browser.close();
}
