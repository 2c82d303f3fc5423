import type { RecordingSnapshot } from '../../services/recorder/recorderState';
import type { LiveFix } from '../widgets/location/useLiveFix';

/** What every part of the Recorder reads. */
export interface RecorderStatus {
  recording: RecordingSnapshot;
  liveFix: LiveFix;
  /** Also true for an interrupted recording, which waits for Resume in the same way. */
  isPaused: boolean;
  isLoopClosed: boolean;
}
