import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { layout } from './Stack';
import { createStylesHook, spacing } from './theme';

interface SplitLayoutProps {
  map: ReactNode;
  /** The panel's content, which scrolls when it does not fit. */
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** The largest share of the height that the panel takes in portrait. */
  maxPanelHeight?: `${number}%`;
}

/** A map above a panel in portrait, and beside it in landscape. */
export function SplitLayout({ map, children, footer, maxPanelHeight = '50%' }: SplitLayoutProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View style={[layout.fill, isLandscape && styles.landscape]}>
      <View style={layout.fill}>{map}</View>
      <View
        style={isLandscape ? styles.sidePanel : [styles.bottomPanel, { maxHeight: maxPanelHeight }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  landscape: { flexDirection: 'row' },
  sidePanel: { width: '50%', maxWidth: 420, borderLeftWidth: 1, borderColor: colors.divider },
  bottomPanel: { borderTopWidth: 1, borderColor: colors.divider },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
