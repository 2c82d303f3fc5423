import type { ImportCandidate } from '../../core/formats/importPreview';
import type { ItemKind } from '../../core/items/model';
import { formatAreaWithSecondUnit, formatLength } from '../../core/units/format';
import { formatCount, formatNumber } from '../../core/units/formatNumber';
import { Card } from '../../ui/Card';
import { FactRow } from '../../ui/FactRow';
import { useSettings } from '../widgets/useSettings';

interface CandidateTotalsProps {
  candidates: readonly ImportCandidate[];
  selectedCandidates: readonly ImportCandidate[];
}

/** Sums the selection. Every kind in the file keeps its row, so that the list does not shift. */
export function CandidateTotals({ candidates, selectedCandidates }: CandidateTotalsProps) {
  const { units } = useSettings();
  const hasKind = (kind: ItemKind) => candidates.some(({ draft }) => draft.kind === kind);
  const filterByKind = (kind: ItemKind) =>
    selectedCandidates.filter(({ draft }) => draft.kind === kind);
  const areas = filterByKind('area');
  const paths = filterByKind('path');
  const areaM2 = areas.reduce((sum, { summary }) => sum + (summary.areaM2 ?? 0), 0);
  const lengthM = paths.reduce((sum, { summary }) => sum + summary.lengthM, 0);
  return (
    <Card>
      {hasKind('area') && (
        <FactRow
          label={formatCount(areas.length, 'area')}
          value={formatAreaWithSecondUnit(areaM2, units)}
        />
      )}
      {hasKind('path') && (
        <FactRow label={formatCount(paths.length, 'path')} value={formatLength(lengthM, units)} />
      )}
      {hasKind('point') && (
        <FactRow label="Points" value={formatNumber(filterByKind('point').length, 0)} />
      )}
    </Card>
  );
}
