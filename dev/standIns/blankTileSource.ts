import { createRasterStyle } from '../../src/core/map/baseStyle';
import type { TileSource } from '../../src/ports/tileSource';

/** Blank 256 px PNGs. Both let the grid show through; the green one makes the toggle visible. */
const TILES_BASE64 = {
  street:
    'iVBORw0KGgoAAAANSUhEUgAAAQAAAAEAAQMAAABmvDolAAAAA1BMVEX///+nxBvIAAAAAXRSTlMAQObYZgAAAB9JREFUeNrtwQENAAAAwqD3T20ON6AAAAAAAAAAAL4NIQAAAWDknZcAAAAASUVORK5CYII=',
  satellite:
    'iVBORw0KGgoAAAANSUhEUgAAAQAAAAEAAQMAAABmvDolAAAAA1BMVEU0VDB8FthqAAAAAXRSTlOqduWSkAAAAB9JREFUeNrtwQENAAAAwqD3T20ON6AAAAAAAAAAAL4NIQAAAWDknZcAAAAASUVORK5CYII=',
};

export const blankTileSource: TileSource = {
  loadStyle(mapStyle) {
    const urlTemplate = `data:image/png;base64,${TILES_BASE64[mapStyle]}`;
    const style = createRasterStyle([{ urlTemplate, tileSizePx: 256, maxZoom: 12 }]);
    return Promise.resolve({ style, credit: `Blank ${mapStyle} tiles` });
  },
};
