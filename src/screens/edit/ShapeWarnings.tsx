import { CROSSING_WARNING } from '../../core/geo/crossings';
import { HOLE_PROBLEM_MESSAGES, type AreaBreakdown } from '../../core/items/areaBreakdown';
import { Banner } from '../../ui/Banner';

export function ShapeWarnings({ breakdown }: { breakdown: AreaBreakdown }) {
  return (
    <>
      {breakdown.crossings.length > 0 && <Banner tone="warning" title={CROSSING_WARNING} />}
      {breakdown.holeProblems.map((problem) => (
        <Banner
          key={problem}
          tone="warning"
          title="Check the exclusions"
          message={HOLE_PROBLEM_MESSAGES[problem]}
        />
      ))}
    </>
  );
}
