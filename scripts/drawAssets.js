import sharp from 'sharp';
import { inProject } from './paths.js';

// Draws the icon, splash and opening picture in mobile/assets.

const PAINTS = `
  <linearGradient id="night" x2="1" y2="1"><stop stop-color="#3B1A82"/><stop offset="1" stop-color="#0F172A"/></linearGradient>
  <linearGradient id="dusk" x2="0" y2="1"><stop stop-color="#0F172A"/><stop offset=".42" stop-color="#4C1D95"/><stop offset=".62" stop-color="#3B82F6"/></linearGradient>
  <linearGradient id="glass" x2="0" y2="1"><stop stop-color="#FDE68A"/><stop offset="1" stop-color="#F59E0B"/></linearGradient>
  <linearGradient id="spill" x2="0" y2="1"><stop stop-color="#FBBF24" stop-opacity=".5"/><stop offset="1" stop-color="#FBBF24" stop-opacity="0"/></linearGradient>
  <radialGradient id="glow"><stop stop-color="#FBBF24" stop-opacity=".75"/><stop offset="1" stop-color="#FBBF24" stop-opacity="0"/></radialGradient>`;

const lamp = (x, y, scale) => `<g transform="translate(${x} ${y}) scale(${scale})" stroke-linejoin="round">
  <circle cy="40" r="480" fill="url(#glow)"/>
  <circle cy="-290" r="42" fill="none" stroke="#FEF3C7" stroke-width="24"/>
  <path d="M-160-110H160L112 240H-112z" fill="url(#glass)" stroke="#FEF3C7" stroke-width="24"/>
  <path d="M-205-115 0-245 205-115zM-125 245H125L80 295H-80z" fill="#FEF3C7" stroke="#FEF3C7" stroke-width="24"/>
  <path d="M0-40C45 30 62 62 62 105a62 62 0 0 1-124 0C-62 62-45 30 0-40z" fill="#FFF"/></g>`;

const stars = Array.from(
  { length: 70 },
  (_, n) =>
    `<circle cx="${(n * n * 37 + n * 211) % 1600}" cy="${(n * n * 13 + n * 97) % 520}" r="${1.5 + (n % 3)}" fill="#FFF" opacity=".${3 + (n % 6)}"/>`,
);
const fir = (x, size) =>
  `<path transform="translate(${x} 760) scale(${size})" d="M0-260 60-130H32L90 0H-90L-32-130H-60z" fill="#171046"/>`;
const pane = (x, y) =>
  `<rect x="${x}" y="${y}" width="84" height="92" rx="8" fill="url(#glass)"/><path d="M${x + 42} ${y}v92M${x} ${y + 46}h84" stroke="#221657" stroke-width="7"/>`;

const PORCH = `<rect width="1600" height="1200" fill="url(#dusk)"/>${stars.join('')}
  <path d="M1130 170a62 62 0 1 0 58 92 52 52 0 0 1-58-92z" fill="#FEF3C7"/>
  <path d="M0 680Q300 560 640 680T1600 620V1200H0z" fill="#2E1A7A"/>
  ${fir(400, 1.25)}${fir(270, 0.9)}${fir(1210, 1.1)}${fir(1360, 1.4)}
  <path d="M930 300h52v130h-52zM550 480 800 290l250 190v280H550z" fill="#221657"/>
  <path d="M510 500 800 278l290 222" fill="none" stroke="#120B35" stroke-width="36" stroke-linecap="round" stroke-linejoin="round"/>
  <circle cx="800" cy="420" r="30" fill="url(#glass)"/>${pane(590, 570)}${pane(935, 570)}
  <path d="M0 770Q800 720 1600 770V1200H0z" fill="#150E3D"/>
  <circle cx="800" cy="600" r="270" fill="url(#glow)" opacity=".55"/>
  <path d="M748 746V640a52 52 0 0 1 104 0v106z" fill="#7C3AED" stroke="#FDE68A" stroke-width="6"/><circle cx="832" cy="682" r="6" fill="#FDE68A"/>
  <path d="M735 748h130l130 170H605z" fill="url(#spill)"/>${lamp(800, 528, 0.15)}`;

const draw = (width, height, shapes) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${PAINTS}${shapes}</svg>`,
    ),
  );
const asset = (name) => inProject('mobile/assets', name);
const ICON = `<rect width="1024" height="1024" fill="url(#night)"/>${lamp(512, 530, 1.1)}`;

await draw(1024, 1024, ICON).removeAlpha().toFile(asset('icon.png'));
await draw(1024, 1024, ICON).resize(264).toFile(asset('logo.png'));
await draw(1024, 1024, lamp(512, 520, 0.85)).toFile(asset('mark.png'));
await draw(1600, 1200, PORCH).jpeg({ quality: 90 }).toFile(asset('porch.jpg'));
