import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { radius, readableColumn, typography, useColors } from './theme';

/** Below the header, so that a toast never covers the Back button. */
const TOAST_OFFSET = 56;
const DURATIONS_MS = { success: 3000, info: 4000, error: 7000 };

export function showToast(message: string, kind: keyof typeof DURATIONS_MS = 'info'): void {
  // The message is the ID, so that a repeated one replaces its earlier toast.
  toast[kind](message, { id: message, duration: DURATIONS_MS[kind] });
}

export function ToastHost() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      position="top-center"
      offset={insets.top + TOAST_OFFSET}
      visibleToasts={2}
      toastOptions={{
        toastContainerStyle: readableColumn,
        titleStyle: { ...typography.bodyStrong, fontWeight: 'normal', color: colors.text },
        style: {
          borderWidth: 1,
          borderColor: colors.outline,
          borderRadius: radius.regular,
          backgroundColor: colors.surface,
        },
      }}
    />
  );
}
