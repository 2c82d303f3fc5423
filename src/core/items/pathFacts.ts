import type { UnitSystem } from '../settings';
import type { PathStats } from '../tracking/pathStats';
import { formatWholeLength } from '../units/format';
import { formatDuration, formatSpeed } from '../units/formatMotion';

export interface PathFact {
  label: string;
  formatValue: (units: UnitSystem) => string;
}

export function listPathFacts({ timing, elevation }: PathStats): PathFact[] {
  const facts: PathFact[] = [];
  if (timing) {
    const { durationS, movingTimeS, averageSpeedMps } = timing;
    facts.push({ label: 'Duration', formatValue: () => formatDuration(durationS) });
    facts.push({ label: 'Moving time', formatValue: () => formatDuration(movingTimeS) });
    if (averageSpeedMps !== null) {
      facts.push({
        label: 'Average speed',
        formatValue: (units) => formatSpeed(averageSpeedMps, units),
      });
    }
  }
  if (elevation) {
    const { climbM, descentM } = elevation;
    facts.push({ label: 'Climb', formatValue: (units) => formatWholeLength(climbM, units) });
    facts.push({ label: 'Descent', formatValue: (units) => formatWholeLength(descentM, units) });
  }
  return facts;
}
