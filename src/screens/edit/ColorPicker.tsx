import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { ITEM_COLORS } from '../../core/items/colors';
import { Row } from '../../ui/Stack';
import { radius, size } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface ColorPickerProps {
  color: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ color, onChange }: ColorPickerProps) {
  return (
    <Row role="radiogroup" aria-label="Colour" wraps>
      {ITEM_COLORS.map(({ name, hex }) => (
        <Touchable
          key={hex}
          role="radio"
          aria-label={name}
          aria-checked={hex === color}
          onPress={() => onChange(hex)}
          style={[styles.swatch, { backgroundColor: hex }]}
        >
          {hex === color && <Check color="white" strokeWidth={3} />}
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexGrow: 1,
    flexBasis: '20%',
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.regular,
  },
});
