import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {
  useCallback,
  useContext,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { subscribeToBackButton } from './backButton';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './sheetContext';
import { Column, layout, Row } from './Stack';
import { Text } from './Text';
import { createStylesHook, radius, spacing } from './theme';
import { ToastHost } from './toast';

const MAX_SHEET_WIDTH = 560;
const ANIMATION = { duration: 200 };

interface SheetProps {
  title: string;
  isOpen: boolean;
  /**
   * Called once the sheet has left the screen, whether the user dismissed it or `isOpen` became
   * false. Navigate from here, not while the sheet is closing.
   */
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ title, isOpen, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const screenNavigation = useContext(NavigationContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const phaseRef = useRef<'closed' | 'opening' | 'dismissPending' | 'open'>('closed');

  // The library gets stuck if it is dismissed before it has finished opening.
  const dismissSheet = useCallback(() => {
    if (phaseRef.current === 'open') modalRef.current?.dismiss();
    else if (phaseRef.current === 'opening') phaseRef.current = 'dismissPending';
  }, []);

  useEffect(() => {
    if (!isOpen) return dismissSheet();
    Keyboard.dismiss();
    if (phaseRef.current !== 'open') phaseRef.current = 'opening';
    modalRef.current?.present();
    const unsubscribeFromBack = subscribeToBackButton(dismissSheet);
    const unsubscribeFromBlur = screenNavigation?.addListener('blur', dismissSheet);
    return () => {
      unsubscribeFromBack();
      unsubscribeFromBlur?.();
    };
  }, [isOpen, screenNavigation, dismissSheet]);

  function handleSnap() {
    const isDismissPending = phaseRef.current === 'dismissPending';
    phaseRef.current = 'open';
    if (isDismissPending) dismissSheet();
  }

  function handleDismiss() {
    if (phaseRef.current === 'closed') return;
    phaseRef.current = 'closed';
    // A render at this moment would restore the library's portal as an invisible modal over the
    // app. A second dismissal makes it ignore that render, and it then calls onDismiss again.
    modalRef.current?.dismiss();
    onClose();
  }

  const renderContainer = useCallback(
    (props: PropsWithChildren) => <Container {...props} onEscape={dismissSheet} />,
    [dismissSheet],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={handleSnap}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      topInset={insets.top + spacing.lg}
      keyboardBlurBehavior="restore"
      enableContentPanningGesture={Platform.OS !== 'web'}
      // Otherwise the container clips, and a browser scrolls it when a control takes the focus.
      detached={Platform.OS === 'web'}
      containerComponent={renderContainer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Row style={styles.header}>
            <Text variant="title" role="heading" id={TITLE_ID} style={layout.fill}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={dismissSheet} />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const TITLE_ID = 'sheet-title';

type ContainerProps = PropsWithChildren<{ onEscape: () => void }>;

const Container = Platform.OS === 'web' ? FocusTrap : AccessibilityModal;

/** In browsers a Modal keeps keyboard focus inside the sheet and closes it on Escape. */
function FocusTrap({ children, onEscape }: ContainerProps) {
  return (
    <Modal transparent aria-labelledby={TITLE_ID} onRequestClose={onEscape}>
      {children}
      <ToastHost />
    </Modal>
  );
}

/** Hides the screen from VoiceOver, which ignores only the siblings of a modal view. */
function AccessibilityModal({ children, onEscape }: ContainerProps) {
  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onEscape}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'box-none' }]}
    >
      {children}
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

// The library's own background and handle announce themselves as sliders.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: {
    pointerEvents: 'none',
    backgroundColor: colors.overlay,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    borderTopLeftRadius: radius.large,
    borderTopRightRadius: radius.large,
  },
  handleArea: { alignItems: 'center', paddingTop: spacing.sm },
  handle: { width: 40, height: 4, borderRadius: radius.round, backgroundColor: colors.outline },
  header: { marginRight: -spacing.md },
  content: { paddingHorizontal: spacing.lg },
}));
