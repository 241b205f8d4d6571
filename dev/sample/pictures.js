import sharp from 'sharp';

const SCENES = {
  lake: {
    sky: ['#312E81', '#FB923C'],
    sun: '#FEF3C7',
    land: ['#6D28D9', '#4C1D95', '#1E1B4B'],
    props: 'sails',
  },
  beach: {
    sky: ['#0EA5E9', '#E0F2FE'],
    sun: '#FDE047',
    land: ['#0284C7', '#22D3EE', '#FDE68A'],
    props: 'sails',
  },
  meadow: {
    sky: ['#38BDF8', '#FEF9C3'],
    sun: '#FACC15',
    land: ['#86EFAC', '#22C55E', '#15803D'],
    props: 'trees',
  },
  autumn: {
    sky: ['#FDBA74', '#FFF7ED'],
    sun: '#FFFFFF',
    land: ['#F59E0B', '#C2410C', '#7C2D12'],
    props: 'trees',
  },
  snow: {
    sky: ['#1E3A8A', '#BFDBFE'],
    sun: '#F8FAFC',
    land: ['#93C5FD', '#DBEAFE', '#FFFFFF'],
    props: 'trees',
  },
  party: {
    sky: ['#DB2777', '#FDE68A'],
    sun: '#FFF7ED',
    land: ['#C084FC', '#9333EA', '#581C87'],
    props: 'balloons',
  },
};
export const SCENE_NAMES = Object.keys(SCENES);

const PROPS = {
  trees:
    '<path d="M-7 0h14v40H-7z" fill="#422006"/><path d="M0-170 48-70H26L66 5H-66L-26-70H-48z" fill="#14532D"/>',
  sails:
    '<path d="M0-170 70-50H0zM-10-150-60-50h50z" fill="#FFF"/><path d="M-75-40H85L55-8H-50z" fill="#BE123C"/>',
  balloons:
    '<path d="M0-260q25 90-5 190" stroke="#FFF" stroke-width="3" fill="none"/><ellipse cy="-330" rx="58" ry="72" fill="#38BDF8"/><ellipse cx="-20" cy="-355" rx="12" ry="20" fill="#FFF" opacity=".6"/>',
};

const jpeg = (size, shapes) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 1000 1000">${shapes}</svg>`,
    ),
  )
    .jpeg()
    .toBuffer();

/** A drawn landscape as a JPEG. Each `variation` moves the sun, hills and props. */
export function scene(name, variation = 0, size = 1000) {
  const { sky, sun, land, props } = SCENES[name];
  const shift = (step, range) => ((variation + 1) * step) % range;
  const hills = land.map((fill, row) => {
    const y = 540 + row * 130;
    return `<path d="M0 ${y}Q250 ${y - 40 - shift(53 + row * 31, 110)} 500 ${y}T1000 ${y - 30}V1000H0z" fill="${fill}"/>`;
  });
  const things = [0, 1, 2].map(
    (at) =>
      `<g transform="translate(${130 + at * 290 + shift(67, 130)} ${730 + shift(41 * (at + 2), 90)})">${PROPS[props]}</g>`,
  );
  const disc = `cx="${200 + shift(230, 600)}" cy="${200 + shift(70, 180)}" fill="${sun}"`;
  return jpeg(
    size,
    `<linearGradient id="s" x2="0" y2=".65"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>
    <rect width="1000" height="1000" fill="url(#s)"/><circle ${disc} r="130" opacity=".25"/><circle ${disc} r="85"/>${hills.join('')}${things.join('')}`,
  );
}

export const portrait = ({ skin, hair, shirt, long }) =>
  jpeg(
    480,
    `<rect width="1000" height="1000" fill="#FFF"/><rect width="1000" height="1000" fill="${shirt}" opacity=".3"/>
    <rect x="250" y="150" width="500" height="${long ? 640 : 380}" rx="240" fill="${hair}"/><ellipse cx="500" cy="1040" rx="370" ry="310" fill="${shirt}"/>
    <ellipse cx="500" cy="500" rx="210" ry="245" fill="${skin}"/><circle cx="420" cy="480" r="20"/><circle cx="580" cy="480" r="20"/>
    <path d="M415 590q85 100 170 0z" fill="#FFF"/>`,
  );
