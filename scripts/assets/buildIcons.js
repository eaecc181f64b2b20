import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {Resvg} from '@resvg/resvg-js';
import {LIGHT_COLORS} from '../../src/theme/colors';

const MASCOT_PATH = path.resolve(__dirname, '../../assets/brand/mascot.svg');

// Android masks an adaptive icon to its central 61%, hence the smaller scale.
const IMAGES = [
  {name: 'icon.png', scale: 0.76, background: LIGHT_COLORS.brand},
  {name: 'adaptive-icon.png', scale: 0.48, background: 'none'},
  {name: 'splash.png', scale: 1, background: 'none'},
];

const createLogoSvg = ({scale, background}) => {
  const mascot = readFileSync(MASCOT_PATH, 'utf8').replace(
    '<svg ',
    '<svg x="-38" y="-38" width="74" height="74" ',
  );
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-50 -50 100 100">
      <rect x="-50" y="-50" width="100" height="100" fill="${background}"/>
      <g transform="scale(${scale})">
        <path d="M-50 0A50 50 0 1 1 0 50H-44a6 6 0 0 1-6-6z" fill="${LIGHT_COLORS.surface}"/>
        ${mascot}
      </g>
    </svg>`;
};

// Android draws only the alpha channel of a notification icon, so the white of the eye is cut out.
const createSilhouetteSvg = () => {
  const mask = readFileSync(MASCOT_PATH, 'utf8').replace(
    /#[0-9A-F]{6}/g,
    color => (color === LIGHT_COLORS.white ? 'black' : 'white'),
  );
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="96" height="96">
      <mask id="mascot">${mask}</mask>
      <rect width="96" height="96" fill="white" mask="url(#mascot)"/>
    </svg>`;
};

const writePng = (filePath, svg) => {
  const renderer = new Resvg(svg, {font: {loadSystemFonts: false}});
  writeFileSync(filePath, renderer.render().asPng());
};

export const buildIcons = outputDirectory => {
  for (const image of IMAGES) {
    writePng(path.join(outputDirectory, image.name), createLogoSvg(image));
  }
  writePng(
    path.join(outputDirectory, 'notification-icon.png'),
    createSilhouetteSvg(),
  );
};
