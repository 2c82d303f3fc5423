import type { Vertex } from '../../core/items/model';
import { formatAccuracy } from '../../core/recording/fixStatus';
import { formatWholeLength } from '../../core/units/format';
import { Card } from '../../ui/Card';
import { FactRow } from '../../ui/FactRow';
import { useSettings } from '../widgets/useSettings';

export function PointFacts({ vertex }: { vertex: Vertex }) {
  const { units } = useSettings();
  const { accuracyM, altitudeM } = vertex;
  if (accuracyM === null && altitudeM === null) return null;
  return (
    <Card>
      {accuracyM !== null && <FactRow label="Accuracy" value={formatAccuracy(vertex, units)} />}
      {altitudeM !== null && (
        <FactRow label="Altitude" value={formatWholeLength(altitudeM, units)} />
      )}
    </Card>
  );
}
