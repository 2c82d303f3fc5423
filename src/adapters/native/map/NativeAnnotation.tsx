import { Marker, type LngLat } from '@maplibre/maplibre-react-native';
import { Platform, View } from 'react-native';
import { toLonLat } from '../../../core/map/features';
import type { MapAnnotation } from '../../../ports/mapView';

interface NativeAnnotationProps {
  annotation: MapAnnotation;
  onMapPress: (lngLat: LngLat) => void;
}

export function NativeAnnotation({ annotation, onMapPress }: NativeAnnotationProps) {
  const { id, position, offset, element, action } = annotation;

  // A Marker consumes every tap on it. Only Android reports where the tap was, to pass it on.
  function handlePress(lngLat: LngLat) {
    if (action) action.onPress();
    else if (Platform.OS === 'android') onMapPress(lngLat);
  }

  return (
    <Marker
      id={id}
      lngLat={toLonLat(position)}
      offset={[offset.x, offset.y]}
      onPress={(event) => {
        event.stopPropagation();
        handlePress(event.nativeEvent.lngLat);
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
        {element}
      </View>
    </Marker>
  );
}
