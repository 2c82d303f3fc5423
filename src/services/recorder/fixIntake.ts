import { isSameOuting } from '../../core/recording/interruption';
import type { Settings } from '../../core/settings';
import type { Fix } from '../../core/tracking/fix';
import type { TrackingMode } from './autoTracking';
import type { Session } from './sessions';

export function getTrackingMode(session: Session | null, { autoTrack }: Settings): TrackingMode {
  if (!session || !autoTrack || session.recording.getStatus() === 'paused') return 'off';
  if (session.interruption === null) return 'on';
  return session.interruption === 'stopped' ? 'off' : 'inherited';
}

/** After a process restart the platform can repeat fixes, or deliver those of a later outing. */
function filterFirstFixes(session: Session, fixes: Fix[]): Fix[] {
  const lastVertex = session.recording.vertices.at(-1);
  const lastTimestampMs = lastVertex?.recordedAt ? Date.parse(lastVertex.recordedAt) : -Infinity;
  const newFixes = fixes.filter((fix) => fix.timestampMs > lastTimestampMs);
  if (!newFixes[0]) return [];
  session.interruption = isSameOuting(lastVertex, newFixes[0]) ? 'stillTracking' : 'stopped';
  return session.interruption === 'stillTracking' ? newFixes : [];
}

/** Applies a batch, which can be unsorted, to the session's recording in memory. */
export function applyFixes(session: Session, batch: readonly Fix[], settings: Settings): void {
  const sortedFixes = [...batch].sort((a, b) => a.timestampMs - b.timestampMs);
  const fixes =
    session.interruption === 'undecided' ? filterFirstFixes(session, sortedFixes) : sortedFixes;
  for (const fix of fixes) session.recording.applyFix(fix, settings);
}
