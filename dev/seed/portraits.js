import sharp from 'sharp';

// Illustrated portraits for the demo players, drawn on a 200 x 200 grid.

const SIZE_PX = 480;

const CURLS = [
  [62, 76, 15],
  [68, 56, 17],
  [84, 44, 18],
  [104, 41, 18],
  [123, 48, 17],
  [136, 62, 15],
  [139, 78, 13],
  [90, 58, 12],
  [112, 58, 12],
];

const PARTED_FRINGE =
  '<path d="M58 94C52 54 76 38 100 38s48 16 42 56c-6-16-16-26-26-32-12 14-36 20-52 20z"/>';

// `back` is drawn behind the head and `front` over it.
const HAIRSTYLES = {
  short: {
    back: '',
    front: '<path d="M59 92C50 56 72 36 98 38c26-6 54 16 43 54l-7-20c-20 4-44 0-58-8-8 6-14 16-17 28z"/>',
  },
  curls: {
    back: '',
    front: CURLS.map(([x, y, radius]) => `<circle cx="${x}" cy="${y}" r="${radius}"/>`).join(''),
  },
  ponytail: {
    back: '<path d="M124 50c30-14 46 14 42 44-2 18 2 30 6 40-24 0-36-22-34-46z"/>',
    front: PARTED_FRINGE,
  },
  long: { back: '<path d="M54 90c0-70 92-70 92 0l6 62c-20 12-84 12-104 0z"/>', front: PARTED_FRINGE },
  buns: {
    back: '<circle cx="60" cy="48" r="20"/><circle cx="140" cy="48" r="20"/>',
    front: '<path d="M58 94C52 54 76 38 100 38s48 16 42 56c-6-20-20-32-42-32S64 74 58 94z"/>',
  },
};

function drawPortrait({ hairstyle, hair, skin, shirt, background }) {
  const { back, front } = HAIRSTYLES[hairstyle];
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${SIZE_PX}" height="${SIZE_PX}" viewBox="10 16 180 180">
      <rect width="200" height="200" fill="${background}"/>
      <path d="M0 150 200 104M150 0l34 200" stroke="#FFF" stroke-opacity=".45" stroke-width="4"/>
      <g fill="${hair}">${back}</g>
      <path d="M30 200c2-36 28-48 70-48s68 12 70 48z" fill="${shirt}"/>
      <path d="M85 128h30v26a15 15 0 0 1-30 0z" fill="${skin}"/>
      <path d="M85 128h30v14c-8 8-22 8-30 0z" fill-opacity=".14"/>
      <path d="m84 149-10 7 14 21 12-8zm32 0 10 7-14 21-12-8z" fill="#FFF"/>
      <g fill="${skin}">
        <circle cx="60" cy="99" r="8"/><circle cx="140" cy="99" r="8"/><ellipse cx="100" cy="95" rx="40" ry="45"/>
      </g>
      <g fill="${hair}">${front}</g>
      <g fill="#F43F5E" fill-opacity=".2"><circle cx="76" cy="112" r="7"/><circle cx="124" cy="112" r="7"/></g>
      <g fill="#1C1410"><ellipse cx="84" cy="98" rx="4" ry="5"/><ellipse cx="116" cy="98" rx="4" ry="5"/></g>
      <g fill="#FFF"><circle cx="85.5" cy="96" r="1.4"/><circle cx="117.5" cy="96" r="1.4"/></g>
      <path d="M77 88q7-5 13-1m20 0q6-4 13 1M96 109q4 3 8 0"
        fill="none" stroke="#000" stroke-opacity=".35" stroke-width="2.2" stroke-linecap="round"/>
      <path d="M87 118h26c-2 14-24 14-26 0z" fill="#7F1D1D"/>
      <path d="M88 118h24l-2 4H90z" fill="#FFF"/>
    </svg>
  `;
}

/** Resolves to a JPEG. `appearance` has a key of `HAIRSTYLES` and four colours; see `drawPortrait`. */
export function renderPortrait(appearance) {
  return sharp(Buffer.from(drawPortrait(appearance)))
    .jpeg({ quality: 90 })
    .toBuffer();
}
