import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

const GREEN = '#0A5A32';
const LIGHT_GREEN = '#6FE09B';
/** In a 100-unit square centred on the origin. */
const CORNERS = [
  [-27, -17],
  [9, -29],
  [30, 1],
  [16, 28],
  [-22, 21],
];

function drawParcel(scale: number): string {
  const dots = CORNERS.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="5.6"/>`);
  return `<g transform="scale(${scale})" fill="white">
    <polygon points="${CORNERS.join(' ')}" fill="${LIGHT_GREEN}" fill-opacity="0.42"
      stroke="white" stroke-width="3.6"/>
    ${dots.join('')}
  </g>`;
}

function drawGraphPaper(cornerRadius: number): string {
  const square = `x="-50" y="-50" width="100" height="100" rx="${cornerRadius}"`;
  return `<pattern id="grid" x="6.25" y="6.25" width="12.5" height="12.5" patternUnits="userSpaceOnUse">
      <path d="M6.25 0V12.5M0 6.25H12.5" stroke="white" stroke-opacity="0.12" stroke-width="0.5"/>
    </pattern>
    <rect ${square} fill="${GREEN}"/><rect ${square} fill="url(#grid)"/>`;
}

const IMAGES = [
  { name: 'icon', sizePx: 1024, content: drawGraphPaper(0) + drawParcel(1) },
  // Android may mask an adaptive icon to the central 66 of its 108 units.
  { name: 'adaptive-icon', sizePx: 1024, content: drawParcel(0.66) },
  { name: 'notification-icon', sizePx: 96, content: drawParcel(1.3) },
  { name: 'splash', sizePx: 512, content: drawGraphPaper(22) + drawParcel(1) },
  { name: 'favicon', sizePx: 48, content: drawGraphPaper(22) + drawParcel(1.15) },
];

for (const { name, sizePx, content } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${content}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: sizePx } }).render();
  writeFileSync(`assets/${name}.png`, image.asPng());
}
