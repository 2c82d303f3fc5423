import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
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
  // Dismissing a modal that is not presented leaves it unable to present again.
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (!isOpen) {
      if (isPresentedRef.current) modalRef.current?.dismiss();
      return;
    }
    Keyboard.dismiss();
    isPresentedRef.current = true;
    modalRef.current?.present();
    const dismissSheet = () => modalRef.current?.dismiss();
    const unsubscribeFromBack = subscribeToBackButton(dismissSheet);
    const unsubscribeFromBlur = screenNavigation?.addListener('blur', dismissSheet);
    return () => {
      unsubscribeFromBack();
      unsubscribeFromBlur?.();
    };
  }, [isOpen, screenNavigation]);

  function handleDismiss() {
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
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
      containerComponent={Platform.OS === 'web' ? FocusTrap : AccessibilityModal}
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
            <IconButton icon={X} label="Close" onPress={() => modalRef.current?.dismiss()} />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const TITLE_ID = 'sheet-title';

/** In browsers a Modal keeps keyboard focus inside the sheet and closes it on Escape. */
function FocusTrap({ children }: PropsWithChildren) {
  const sheets = useBottomSheetModal();
  return (
    <Modal transparent aria-labelledby={TITLE_ID} onRequestClose={() => sheets.dismiss()}>
      {children}
      <ToastHost />
    </Modal>
  );
}

/** Hides the screen from VoiceOver, which ignores only the siblings of a modal view. */
function AccessibilityModal({ children }: PropsWithChildren) {
  const sheets = useBottomSheetModal();
  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={() => sheets.dismiss()}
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
