/** Draws `source` scaled to `width` × `height` pixels. A canvas writes no metadata. */
export function renderJpeg(
  source: CanvasImageSource,
  { width, height, quality }: { width: number; height: number; quality: number },
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`Cannot create a ${width}×${height} canvas context`);
  // JPEG has no alpha channel, and transparent pixels would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}
