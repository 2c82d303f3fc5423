import { useEffect, useRef, useState } from 'react';
import type { TaskOptions } from '../../../core/longTask';
import type { ShareResult } from '../../../services/sharing/createSharingService';
import type { DeviceChannel } from './describeResult';

export type ShareTask = (options: TaskOptions) => Promise<ShareResult>;

export type ShareTaskState = { channel: DeviceChannel } & (
  | { kind: 'running'; fraction: number }
  | { kind: 'finished'; result: ShareResult }
  | { kind: 'failed'; error: unknown; retryTask: () => void }
);

/** Runs one task at a time. Unmounting cancels it, so no composer opens after the sheet closed. */
export function useShareTask() {
  const [state, setState] = useState<ShareTaskState | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function startTask(channel: DeviceChannel, task: ShareTask): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const reportState = (nextState: ShareTaskState) => {
      if (!signal.aborted) setState(nextState);
    };
    const onProgress = (fraction: number) => reportState({ channel, kind: 'running', fraction });
    const retryTask = () => startTask(channel, task);
    onProgress(0);
    task({ signal, onProgress }).then(
      (result) => reportState({ channel, kind: 'finished', result }),
      (error: unknown) => reportState({ channel, kind: 'failed', error, retryTask }),
    );
  }

  return { state, startTask };
}
