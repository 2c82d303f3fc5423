import { useEffect } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';
import { Button } from './Button';
import { dialogQueue } from './dialog';
import { layout, Row } from './Stack';
import { Text } from './Text';
import { createStylesHook, radius, spacing } from './theme';

export function DialogHost() {
  const styles = useStyles();
  const dialog = useStore(dialogQueue, (queue) => queue[0]);

  useEffect(() => {
    if (dialog && Keyboard.isVisible()) Keyboard.dismiss();
  }, [dialog]);

  if (!dialog) return null;

  const content = (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Text variant="title" role="heading">
          {dialog.title}
        </Text>
        <Text tone="muted">{dialog.message}</Text>
        <Row wraps style={styles.choices}>
          {dialog.choices.map(({ label, confirms, variant }) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => dialog.close(confirms)}
              style={layout.grow}
            />
          ))}
        </Row>
      </ScrollView>
    </View>
  );

  // iOS cannot present a Modal while a sibling one, such as the photo viewer, is on screen.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal transparent aria-label={dialog.title} onRequestClose={() => dialog.close(false)}>
      {content}
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 420,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.large,
    backgroundColor: colors.overlay,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  choices: { marginTop: spacing.md },
}));
