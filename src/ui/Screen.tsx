import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Column, layout, Row } from './Stack';
import { Text } from './Text';
import { createStylesHook, readableColumn, size, spacing } from './theme';

const TITLE_CHARACTER_WIDTH = 10;
const HEADER_BUTTONS_WIDTH = 3 * size.target;

interface ScreenProps {
  /** A string becomes the heading; a node takes the heading's position. */
  title: ReactNode;
  /** Replaces the Back button; null removes it. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Docked below the content, within reach of a thumb. */
  footer?: ReactNode;
  /** Lets the header span the window, for screens with a map. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** A header, content and footer that stay clear of the safe areas and the keyboard. */
export function Screen({
  title,
  leading = <BackButton />,
  actions,
  footer,
  isFullWidth,
  children,
}: ScreenProps) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen} role="main">
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <Row gap="none" style={[styles.header, !isFullWidth && readableColumn]}>
          {leading}
          <View style={[styles.title, leading === null && styles.leadingTitle]}>
            {typeof title === 'string' ? <Title text={title} /> : title}
          </View>
          {actions}
        </Row>
        <View style={[layout.fill, !isFullWidth && styles.topDivider]}>{children}</View>
        {Boolean(footer) && (
          <View style={styles.topDivider}>
            <Column gap="sm" style={styles.footerContent}>
              {footer}
            </Column>
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

/** Padded, scrolling content of a readable width. */
export function ScrollBody({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      {children}
    </ScrollView>
  );
}

/** A long title, such as a record's name, is set smaller so that all of it shows. */
function Title({ text }: { text: string }) {
  const { width, fontScale } = useWindowDimensions();
  const isLong = text.length * TITLE_CHARACTER_WIDTH * fontScale > width - HEADER_BUTTONS_WIDTH;
  return (
    <Text isCompact variant={isLong ? 'bodyStrong' : 'title'} role="heading" numberOfLines={3}>
      {text}
    </Text>
  );
}

function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon={ArrowLeft} label="Back" onPress={() => navigation.goBack()} />;
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: 56, paddingHorizontal: spacing.xs },
  title: { flex: 1, padding: spacing.xs },
  leadingTitle: { paddingLeft: spacing.md },
  topDivider: { borderTopWidth: 1, borderTopColor: colors.divider },
  footerContent: { ...readableColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  scrollContent: { ...readableColumn, flexGrow: 1, gap: spacing.xl, padding: spacing.lg },
}));
