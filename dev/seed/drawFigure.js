export const FIGURE_SIZE = { width: 900, height: 1200 };

const PALETTES = [
  { wall: '#D9CFC4', floor: '#8C7561', skin: '#E3B592', hair: '#B9893F', top: '#2F6F73' },
  { wall: '#C5CFD9', floor: '#59626E', skin: '#C68F66', hair: '#2E2019', top: '#B5482F' },
  { wall: '#CFD8C6', floor: '#76684F', skin: '#96613F', hair: '#17120F', top: '#D9A521' },
];

/** The path of the right arm, from the shoulder. The left one is its mirror image. */
const ARM_PATHS = {
  front: 'M112 372 L158 540 L168 700',
  flexed: 'M112 372 L268 378 L246 226',
  back: 'M112 372 L214 516 L106 634',
};

export const POSES = Object.keys(ARM_PATHS);

/** Returns an SVG of a standing figure whose waist narrows as `progress` goes from 0 to 1. */
export function drawFigure({ pose = 'front', progress = 0, paletteIndex = 0 }) {
  const { wall, floor, skin, hair, top } = PALETTES[paletteIndex];
  const waist = 112 - 34 * progress;
  const rightHalf = `
    <g fill="none" stroke="${skin}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${ARM_PATHS[pose]}" stroke-width="${50 + 10 * progress}"/>
      <path d="M56 740 L68 900" stroke-width="82"/>
      <path d="M68 900 L76 1060" stroke-width="58"/>
    </g>
    <path d="M-1 640 H${waist} Q118 720 116 810 H14 L-1 740 Z" fill="#23252B"/>
    <path d="M-1 356 Q34 354 42 326 L104 342 Q128 440 ${waist} 560 L${waist + 4} 652 H-1 Z" fill="${top}"/>
    <rect x="42" y="1056" width="92" height="44" rx="22" fill="#F4F4F2"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${FIGURE_SIZE.width}" height="${FIGURE_SIZE.height}">
    <rect width="100%" height="100%" fill="${wall}"/>
    <path d="M0 0 H520 L180 980 H0 Z" fill="#FFFFFF" opacity="0.2"/>
    <rect y="980" width="100%" height="220" fill="${floor}"/>
    <g transform="translate(450 0)">
      <ellipse cy="1098" rx="200" ry="24" opacity="0.25"/>
      <rect x="-34" y="270" width="68" height="100" fill="${skin}"/>
      <ellipse cy="204" rx="74" ry="84" fill="${hair}"/>
      <ellipse cy="228" rx="62" ry="72" fill="${pose === 'back' ? hair : skin}"/>
      ${rightHalf}
      <g transform="scale(-1 1)">${rightHalf}</g>
    </g>
  </svg>`;
}
