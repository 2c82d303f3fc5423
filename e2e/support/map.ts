import { expect } from '@playwright/test';
import { getBounds } from '../../src/core/geo/bounds';
import { fitCamera } from '../../src/core/map/camera';
import { toScreenPoint } from '../../src/core/map/viewport';

export function getMap(page) {
  return page.getByTestId('map').filter({ visible: true });
}

/** Waits until the visible map has drawn its shapes and tiles, or given up on the tiles. */
export async function waitForMap(page) {
  await expect(getMap(page).locator('canvas')).toBeVisible();
  await expect(getMap(page)).toHaveAttribute('aria-busy', 'false');
}

/** Where `position` is on the page while the map is fitted to `shape`. Both are in [lat, lon]. */
export async function getFittedPagePoint(page, shape, [lat, lon]) {
  const box = await getMap(page).boundingBox();
  const size = { widthPx: box.width, heightPx: box.height };
  const camera = fitCamera(getBounds(shape.map(([lat, lon]) => ({ lat, lon }))), size);
  const { x, y } = toScreenPoint({ lat, lon }, { ...camera, ...size });
  return { x: box.x + x, y: box.y + y };
}

/** How many pixels of the map's canvas have each `#RRGGBB` color. Labels are left out. */
export async function countMapPixels(page, colors) {
  const style = '.maplibregl-marker { display: none }';
  const png = await page.screenshot({ clip: await getMap(page).boundingBox(), style });
  return page.evaluate(
    async ({ base64, colors }) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const image = await createImageBitmap(new Blob([bytes]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const pixels = new DataView(
        context.getImageData(0, 0, image.width, image.height).data.buffer,
      );
      const counts = new Map(colors.map((color) => [parseInt(color.slice(1), 16), 0]));
      for (let offset = 0; offset < pixels.byteLength; offset += 4) {
        const rgb = pixels.getUint32(offset) >>> 8;
        if (counts.has(rgb)) counts.set(rgb, counts.get(rgb) + 1);
      }
      return [...counts.values()];
    },
    { base64: png.toString('base64'), colors },
  );
}

/** Waits until each of `colors` covers at least `minPixelCount` pixels of the map. */
export function expectMapColors(page, colors, minPixelCount) {
  const getLowestCount = async () => Math.min(...(await countMapPixels(page, colors)));
  return expect.poll(getLowestCount).toBeGreaterThanOrEqual(minPixelCount);
}
