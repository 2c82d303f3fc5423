import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useAppNavigation } from '../screens/routes';
import { FailureScreen } from './FailureScreen';

export function ScreenBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={CrashedScreen}>{children}</ErrorBoundary>;
}

function CrashedScreen({ error, resetErrorBoundary }: FallbackProps) {
  const navigation = useAppNavigation();
  const canGoBack = navigation.canGoBack();
  return (
    <FailureScreen
      title="This screen stopped working"
      message="Your saved records are safe, and a recording in progress goes on."
      error={error}
      actionLabel={canGoBack ? 'Back to Library' : 'Try again'}
      onAction={() => (canGoBack ? navigation.popToTop() : resetErrorBoundary())}
    />
  );
}
