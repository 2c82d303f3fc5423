import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import type { IconGlyph } from '../../../ui/Icon';
import { layout, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { radius, size, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

/** Pictures are shown on black in both colour schemes. */
export const MODAL_COLORS = { background: '#000000', control: '#2A322C', text: '#FFFFFF' };

interface FullScreenModalProps {
  title: string;
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** A Modal is a separate native window, so it needs its own gesture root and safe area. */
export function FullScreenModal({ title, closeLabel, onClose, children }: FullScreenModalProps) {
  return (
    <Modal
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
      backdropColor={MODAL_COLORS.background}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <SafeAreaView style={layout.fill}>
            <Row gap="md" style={styles.header}>
              <ModalButton icon={X} label={closeLabel} onPress={onClose} />
              <Text variant="figure" role="heading" aria-live="polite" style={styles.title}>
                {title}
              </Text>
            </Row>
            {children}
          </SafeAreaView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

interface ModalButtonProps {
  icon: IconGlyph;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

export function ModalButton({ icon: Glyph, label, ...props }: ModalButtonProps) {
  return (
    <Touchable {...props} aria-label={label} style={styles.button}>
      <Glyph aria-hidden color={MODAL_COLORS.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: MODAL_COLORS.background },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  title: { flex: 1, color: MODAL_COLORS.text },
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: MODAL_COLORS.control,
  },
});
