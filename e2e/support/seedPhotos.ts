/**
 * Adds a generated photo at each of `vertexIndexes` (null for a whole-item photo), and returns
 * the name and bytes of each stored file. Needs the dev build.
 */
export async function seedPhotos(page, itemId, vertexIndexes) {
  const storedFiles = await page.evaluate(
    async ({ itemId, vertexIndexes }) => {
      const { adapters, services } = globalThis.devControls;
      const { vertices } = await services.items.loadItem(itemId);
      const storedFiles = [];
      for (const [photoIndex, vertexIndex] of vertexIndexes.entries()) {
        const context = new OffscreenCanvas(640, 480).getContext('2d');
        context.fillStyle = `hsl(${90 + 70 * photoIndex} 40% 50%)`;
        context.fillRect(0, 0, 640, 480);
        const uri = URL.createObjectURL(await context.canvas.convertToBlob());
        const photo = await services.photos.importPhoto(uri, vertices[vertexIndex]?.id ?? null);
        await services.items.addPhotos(itemId, [photo]);
        const bytes = [...(await adapters.files.readFile(photo.localUri))];
        storedFiles.push({ name: `${photo.id}.jpg`, bytes });
      }
      return storedFiles;
    },
    { itemId, vertexIndexes },
  );
  return storedFiles.map(({ name, bytes }) => ({ name, bytes: Buffer.from(bytes) }));
}
