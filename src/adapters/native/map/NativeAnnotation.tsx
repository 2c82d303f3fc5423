import { Marker, type LngLat } from '@maplibre/maplibre-react-native';
import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { toLonLat } from '../../../core/map/features';
import type { MapAnnotation } from '../../../ports/mapView';

/** Larger than any label. */
const LABEL_FRAME_SIZE = 320;

interface NativeAnnotationProps {
  annotation: MapAnnotation;
  onMapPress: (lngLat: LngLat) => void;
}

/**
 * A Marker consumes every tap within its bounds. For a label without an action, Android reports
 * the tap's position to pass on. iOS does not, so there the label overflows a one-point Marker.
 */
export function NativeAnnotation({ annotation, onMapPress }: NativeAnnotationProps) {
  const { id, position, offset, element, action } = annotation;

  return (
    <Marker
      id={id}
      lngLat={toLonLat(position)}
      offset={[offset.x, offset.y]}
      onPress={(event) => {
        event.stopPropagation();
        if (action) action.onPress();
        else if (Platform.OS === 'android') onMapPress(event.nativeEvent.lngLat);
      }}
    >
      <View
        collapsable={false}
        accessible={Boolean(action)}
        role={action && 'button'}
        aria-label={action?.label}
        accessibilityActions={action && [{ name: 'activate' }]}
        onAccessibilityAction={action?.onPress}
      >
        {Platform.OS === 'ios' && !action ? <PointAnchor>{element}</PointAnchor> : element}
      </View>
    </Marker>
  );
}

function PointAnchor({ children }: PropsWithChildren) {
  return (
    <View style={styles.anchor}>
      <View style={styles.labelFrame}>{children}</View>
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  anchor: { ...centered, width: 1, height: 1, pointerEvents: 'none' },
  labelFrame: { ...centered, width: LABEL_FRAME_SIZE, height: LABEL_FRAME_SIZE },
});
