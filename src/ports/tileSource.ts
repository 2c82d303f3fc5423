import type { BaseStyle, ColorScheme } from '../core/map/baseStyle';
import type { MapStyle } from '../core/settings';

export interface TileSource {
  /** Rejects when the style has to be downloaded and cannot be. */
  loadStyle(mapStyle: MapStyle, scheme: ColorScheme): Promise<BaseStyle>;
}
