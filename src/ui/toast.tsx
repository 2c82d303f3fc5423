import { useEffect, useId } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { createStore, useStore } from 'zustand';
import { radius, readableColumn, typography, useColors } from './theme';

/** Below the header, so that a toast never covers the Back button. */
const TOAST_OFFSET = 64;
const MAX_TOAST_WIDTH = 440;
const DURATIONS_MS = { success: 3000, info: 4000, error: 7000 };

export function showToast(message: string, kind: keyof typeof DURATIONS_MS = 'info'): void {
  // The message is the ID, so that a repeated one replaces its earlier toast.
  toast[kind](message, { id: message, duration: DURATIONS_MS[kind] });
}

const mountedHostIds = createStore<string[]>(() => []);

/** Only the host mounted last shows toasts, so a Modal that covers the root mounts its own. */
export function ToastHost() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const isTopmost = useStore(mountedHostIds, (ids) => ids.at(-1) === hostId);

  useEffect(() => {
    mountedHostIds.setState((ids) => [...ids, hostId], true);
    return () => mountedHostIds.setState((ids) => ids.filter((id) => id !== hostId), true);
  }, [hostId]);

  if (!isTopmost) return null;
  return (
    <Toaster
      position="top-center"
      offset={insets.top + TOAST_OFFSET}
      visibleToasts={2}
      toastOptions={{
        toastContainerStyle: { ...readableColumn, maxWidth: MAX_TOAST_WIDTH },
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
