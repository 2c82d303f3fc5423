import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ViewfinderHandle } from '../../../ports/camera';
import { layout } from '../../../ui/Stack';
import { radius, size, spacing } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { Touchable } from '../../../ui/Touchable';
import { useServices } from '../../servicesContext';
import { useAction } from '../useAction';
import { FullScreenModal, MODAL_COLORS } from './FullScreenModal';

interface CameraModalProps {
  /** The modal stays open until the promise settles, so nothing is saved without the photo. */
  onCapture: (uri: string) => Promise<void>;
  onClose: () => void;
}

export function CameraModal({ onCapture, onClose }: CameraModalProps) {
  const { photos, device } = useServices();
  const { Viewfinder } = photos.camera;
  const { width, height } = useWindowDimensions();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);

  const capture = useAction(async () => {
    if (!viewfinderRef.current) return;
    try {
      const uri = await viewfinderRef.current.capturePhoto();
      device.vibrate('tap');
      await onCapture(uri);
    } finally {
      onClose();
    }
  });

  function handleError() {
    onClose();
    showToast('The camera could not start. Close other apps that use it, and try again.', 'error');
  }

  function handleClose() {
    if (!capture.isBusy) onClose();
  }

  return (
    <FullScreenModal title="Camera" closeLabel="Close camera" onClose={handleClose}>
      <View style={[layout.fill, width > height && styles.landscape]}>
        <View style={layout.fill}>
          <Viewfinder ref={viewfinderRef} onReady={() => setIsReady(true)} onError={handleError} />
        </View>
        <Touchable
          aria-label="Capture photo"
          disabled={!isReady || capture.isBusy}
          onPress={() => capture.run()}
          style={styles.shutterRing}
        >
          <View style={styles.shutter}>
            {capture.isBusy && <ActivityIndicator aria-hidden color={MODAL_COLORS.background} />}
          </View>
        </Touchable>
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  landscape: { flexDirection: 'row' },
  shutterRing: {
    alignSelf: 'center',
    margin: spacing.xl,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: MODAL_COLORS.text,
    borderRadius: radius.round,
  },
  shutter: {
    width: size.largeTarget,
    height: size.largeTarget,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: MODAL_COLORS.text,
  },
});
