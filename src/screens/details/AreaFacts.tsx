import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback } from 'react';
import { CROSSING_WARNING } from '../../core/geo/crossings';
import { getFlatPlaneAreaInSteps } from '../../core/geo/flatPlane';
import { HOLE_PROBLEM_MESSAGES, type AreaBreakdown } from '../../core/items/areaBreakdown';
import { compareWithDeed } from '../../core/items/deed';
import type { LoadedItem } from '../../core/items/model';
import { splitIntoParts } from '../../core/items/parts';
import {
  formatArea,
  formatAreaWithSecondUnit,
  formatLengthWithSecondUnit,
} from '../../core/units/format';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { FactRow } from '../../ui/FactRow';
import { useDeferredResult } from '../widgets/useDeferredResult';
import { useSettings } from '../widgets/useSettings';

interface AreaFactsProps extends LoadedItem {
  breakdown: AreaBreakdown | null;
}

export function AreaFacts({ item, vertices, breakdown }: AreaFactsProps) {
  const { units } = useSettings();
  const deed = compareWithDeed(item, units);
  const measure = useCallback(() => getFlatPlaneAreaInSteps(splitIntoParts(vertices)), [vertices]);
  const { result: flatPlaneAreaM2 } = useDeferredResult(
    vertices.length > 0 ? measure : null,
    vertices.length,
  );

  return (
    <>
      {item.hasCrossing && (
        <Banner
          tone="warning"
          title={CROSSING_WARNING}
          message="The crossing is circled above. Use Edit to move or delete a point."
        />
      )}
      {breakdown?.holeProblems.map((problem) => (
        <Banner
          key={problem}
          tone="warning"
          title="Check the exclusions"
          message={HOLE_PROBLEM_MESSAGES[problem]}
        />
      ))}
      <Card>
        {breakdown && breakdown.holes.length > 0 && (
          <>
            <FactRow
              label="Gross area"
              value={formatAreaWithSecondUnit(breakdown.grossM2, units)}
            />
            <FactRow
              label="Excluded"
              value={formatAreaWithSecondUnit(breakdown.excludedM2, units)}
            />
            <FactRow label="Net area" value={formatAreaWithSecondUnit(breakdown.netM2, units)} />
          </>
        )}
        <FactRow
          label="Perimeter"
          value={formatLengthWithSecondUnit(item.perimeterM ?? 0, units)}
        />
        {deed && <FactRow label="Deed" value={formatAreaWithSecondUnit(deed.deedAreaM2, units)} />}
        {!item.hasCrossing && (
          <FactRow
            isQuiet
            label="Flat-plane estimate"
            value={flatPlaneAreaM2 === null ? '…' : formatArea(flatPlaneAreaM2, units)}
          />
        )}
      </Card>
      {deed && (
        <Banner
          tone={deed.isWithinMargin === false ? 'warning' : 'primary'}
          icon={deed.isWithinMargin ? CircleCheck : undefined}
          title={deed.difference}
          message={deed.verdict}
        />
      )}
    </>
  );
}
