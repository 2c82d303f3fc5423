import { useCallback } from 'react';
import type { Vertex } from '../../core/items/model';
import { listPathFacts } from '../../core/items/pathFacts';
import { getPathStatsInSteps } from '../../core/tracking/pathStats';
import { Card } from '../../ui/Card';
import { FactRow } from '../../ui/FactRow';
import { useDeferredResult } from '../widgets/useDeferredResult';
import { useSettings } from '../widgets/useSettings';
import { ElevationProfile } from './ElevationProfile';

export function PathFacts({ vertices, width }: { vertices: readonly Vertex[]; width: number }) {
  const { units } = useSettings();
  const measure = useCallback(() => getPathStatsInSteps(vertices), [vertices]);
  const stats = useDeferredResult(measure, vertices.length).result;
  if (!stats) return null;
  const facts = listPathFacts(stats);
  if (facts.length === 0) return null;
  return (
    <>
      <Card>
        {facts.map(({ label, formatValue }) => (
          <FactRow key={label} label={label} value={formatValue(units)} />
        ))}
      </Card>
      {stats.elevation && <ElevationProfile elevation={stats.elevation} width={width} />}
    </>
  );
}
