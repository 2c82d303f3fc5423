import CircleCheck from 'lucide-react-native/icons/circle-check';
import { EmailTooLargeError, type EmailMode } from '../../../core/sharing/emailSize';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ProgressBar } from '../../../ui/ProgressBar';
import { useServices } from '../../servicesContext';
import { describeError } from '../showError';
import { describeResult } from './describeResult';
import type { ShareTaskState } from './useShareTask';

interface ShareTaskStatusProps {
  state: ShareTaskState;
  onSendEmail: (mode: EmailMode) => void;
}

export function ShareTaskStatus({ state, onSendEmail }: ShareTaskStatusProps) {
  const { cloud } = useServices();
  if (state.kind === 'running') return <ProgressBar label="Preparing…" fraction={state.fraction} />;
  if (state.kind === 'finished') {
    const icon = state.result.outcome === 'cancelled' ? undefined : CircleCheck;
    return <Banner tone="primary" icon={icon} {...describeResult(state.channel, state.result)} />;
  }
  if (state.error instanceof EmailTooLargeError) {
    return (
      <Banner tone="warning" title="Too large for one e-mail" message={state.error.message}>
        {state.error.canShrink && (
          <Button
            variant="primary"
            label="Send smaller copies"
            onPress={() => onSendEmail('smaller')}
          />
        )}
        {cloud && <Button label="Send a cloud link" onPress={() => onSendEmail('link')} />}
        <Button label="Attach them anyway" onPress={() => onSendEmail('unlimited')} />
      </Banner>
    );
  }
  return (
    <Banner tone="danger" title="Sharing failed" message={describeError(state.error)}>
      <Button label="Retry" onPress={state.retryTask} />
    </Banner>
  );
}
