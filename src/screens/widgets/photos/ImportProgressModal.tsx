import { Modal, View } from 'react-native';
import { ProgressBar } from '../../../ui/ProgressBar';
import { createStylesHook, radius, spacing } from '../../../ui/theme';

const LABEL = 'Adding photos';

/** Modal, so that the screen cannot be saved or left without the photos that are being added. */
export function ImportProgressModal({ fraction }: { fraction: number }) {
  const styles = useStyles();
  return (
    <Modal transparent aria-label={LABEL} supportedOrientations={['portrait', 'landscape']}>
      <View style={styles.scrim}>
        <View style={styles.panel}>
          <ProgressBar label={LABEL} fraction={fraction} />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  panel: {
    width: 280,
    padding: spacing.xl,
    borderRadius: radius.large,
    backgroundColor: colors.surface,
  },
}));
