import { expect, getButton, pressButton } from './fixtures';

/** Adds each [lat, lon] through the Recorder's manual-point sheet. */
export async function typePoints(page, coordinates) {
  for (const [lat, lon] of coordinates) {
    await pressButton(page, 'Type coordinates');
    await page.getByLabel('Latitude').fill(String(lat));
    await page.getByLabel('Longitude').fill(String(lon));
    await pressButton(page, 'Add point');
    await expect(getButton(page, 'Add point')).toBeHidden();
  }
}
