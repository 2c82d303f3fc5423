import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useAppNavigation } from '../screens/routes';
import { FailureScreen } from './FailureScreen';

const CRASH_TEXT = {
  title: 'This screen stopped working',
  message: 'Your saved records are safe, and a recording in progress goes on.',
};

/** Catches errors in sheets, which render in a portal outside their screen's boundary. */
export function AppBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={CrashedApp}>{children}</ErrorBoundary>;
}

function CrashedApp({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <FailureScreen
      {...CRASH_TEXT}
      error={error}
      actionLabel="Try again"
      onAction={() => resetErrorBoundary()}
    />
  );
}

export function ScreenBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={CrashedScreen}>{children}</ErrorBoundary>;
}

function CrashedScreen({ error, resetErrorBoundary }: FallbackProps) {
  const navigation = useAppNavigation();
  const canGoBack = navigation.canGoBack();
  return (
    <FailureScreen
      {...CRASH_TEXT}
      error={error}
      actionLabel={canGoBack ? 'Back to Library' : 'Try again'}
      onAction={() => (canGoBack ? navigation.popToTop() : resetErrorBoundary())}
    />
  );
}
