import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { memo, type ReactNode } from 'react';

/** Below FlashList's default, because mounting off-screen rows delays the first paint. */
const DRAW_DISTANCE = 150;
const KEEP_SCROLL_OFFSET = { disabled: true };

const FrozenWhileCovered = memo(
  ({ isCovered, children }: { isCovered: boolean; children: ReactNode }) => !isCovered && children,
  (_previousProps, nextProps) => nextProps.isCovered,
);

/**
 * A screen's virtualised list. It neither mounts nor updates while another screen covers it:
 * browsers measure hidden rows as 0 px high, and FlashList would then mount all of them.
 */
export function ScreenList<T>(props: FlashListProps<T>) {
  return (
    <FrozenWhileCovered isCovered={!useIsFocused()}>
      <FlashList
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        {...props}
      />
    </FrozenWhileCovered>
  );
}
