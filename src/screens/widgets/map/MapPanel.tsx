import { useEffect, useMemo, useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';
import type { MapMarker } from '../../../core/map/scene';
import type { ScreenSize } from '../../../core/map/viewport';
import { createStylesHook, spacing } from '../../../ui/theme';
import { useServices } from '../../servicesContext';
import { showError } from '../showError';
import type { MapPanelProps } from './mapPanelProps';
import { SizedMap } from './SizedMap';

const NO_MARKERS: MapMarker[] = [];

/** The map of every screen, with its controls. It fills its parent. */
export function MapPanel({
  shapes,
  markers = NO_MARKERS,
  userLocation = null,
  ...props
}: MapPanelProps) {
  const styles = useStyles();
  const [size, setSize] = useState<ScreenSize>();
  const { map } = useServices();
  const MapView = useStore(map.state, (state) => state.MapView);
  const scene = useMemo(() => ({ shapes, markers, userLocation }), [shapes, markers, userLocation]);

  useEffect(() => {
    Promise.all([map.loadRenderer(), map.loadArchive()]).catch(showError);
  }, [map]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // In a browser, a screen that another one covers has no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ widthPx: layout.width, heightPx: layout.height });
    }
  }

  return (
    <View testID="map-panel" style={styles.panel} onLayout={handleLayout}>
      {size ? (
        <SizedMap {...props} scene={scene} size={size} MapView={MapView} />
      ) : (
        <View style={styles.unsized}>{props.children}</View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  unsized: { alignItems: 'flex-start', padding: spacing.sm },
}));
