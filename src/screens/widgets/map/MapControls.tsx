import HardDrive from 'lucide-react-native/icons/hard-drive';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Satellite from 'lucide-react-native/icons/satellite';
import Scan from 'lucide-react-native/icons/scan';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BaseMap } from '../../../core/map/baseStyle';
import { followsUser, type MapFocus } from '../../../core/map/camera';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Stack';
import { spacing } from '../../../ui/theme';

const BASE_MAP_ICONS = { street: MapIcon, satellite: Satellite, offline: HardDrive };

/** Four buttons in a column need this height. */
const MIN_COLUMN_HEIGHT_PX = 220;

interface MapControlsProps {
  mapHeightPx: number;
  nextBaseMap: BaseMap;
  focus: MapFocus;
  isFollowing: boolean;
  onBaseMapChange: (baseMap: BaseMap) => void;
  onRecenter: () => void;
  onZoom: (zoomDelta: number) => void;
}

export const MapControls = memo(function MapControls(props: MapControlsProps) {
  const { nextBaseMap, focus, isFollowing, onBaseMapChange, onRecenter, onZoom } = props;
  const Group = props.mapHeightPx < MIN_COLUMN_HEIGHT_PX ? Row : Column;
  const locateIcon = isFollowing ? LocateFixed : Locate;
  return (
    <View style={styles.controls}>
      <Group gap="xs">
        <IconButton
          isFloating
          icon={BASE_MAP_ICONS[nextBaseMap]}
          label={`Show ${nextBaseMap} map`}
          onPress={() => onBaseMapChange(nextBaseMap)}
        />
        <IconButton
          isFloating
          icon={followsUser(focus) ? locateIcon : Scan}
          tone={isFollowing ? 'primary' : 'text'}
          label="Recentre"
          onPress={onRecenter}
        />
      </Group>
      <Group gap="xs">
        <IconButton isFloating icon={Plus} label="Zoom in" onPress={() => onZoom(1)} />
        <IconButton isFloating icon={Minus} label="Zoom out" onPress={() => onZoom(-1)} />
      </Group>
    </View>
  );
});

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    inset: spacing.sm,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
