import { useWindowDimensions } from 'react-native';
import type { ButtonProps } from './Button';
import { Button } from './Button';
import { layout, Row } from './Stack';
import { COMPACT_FONT_SCALE } from './theme';

/** From this window width on, icons stand beside their labels and leave more height to content. */
const MIN_INLINE_WIDTH = 540;

/** A row of buttons for a screen's footer. */
export function ActionBar({ buttons }: { buttons: ButtonProps[] }) {
  const { width, fontScale } = useWindowDimensions();
  const buttonLayout = width >= MIN_INLINE_WIDTH * fontScale ? 'regular' : 'stacked';
  // Equal widths would break the longest label inside a word.
  const isLargeText = fontScale >= COMPACT_FONT_SCALE;
  return (
    <Row>
      {buttons.map((button) => (
        <Button
          key={button.label}
          {...button}
          layout={buttonLayout}
          style={isLargeText ? layout.grow : layout.fill}
        />
      ))}
    </Row>
  );
}
