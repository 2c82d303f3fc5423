import { useWindowDimensions } from 'react-native';
import type { ButtonProps } from './Button';
import { Button } from './Button';
import { layout, Row } from './Stack';

/** From this window width on, icons stand beside their labels and leave more height to content. */
const MIN_INLINE_WIDTH = 540;

/** A screen's footer of equally wide buttons. */
export function ActionBar({ buttons }: { buttons: ButtonProps[] }) {
  const { width, fontScale } = useWindowDimensions();
  const buttonLayout = width >= MIN_INLINE_WIDTH * fontScale ? 'regular' : 'stacked';
  return (
    <Row>
      {buttons.map((button) => (
        <Button key={button.label} {...button} layout={buttonLayout} style={layout.fill} />
      ))}
    </Row>
  );
}
