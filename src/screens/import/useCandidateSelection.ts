import { useCallback, useMemo, useState } from 'react';
import type { ImportCandidate } from '../../core/formats/importPreview';

/** Tracks the excluded candidates, so that those of a new preview all start selected. */
export function useCandidateSelection(candidates: readonly ImportCandidate[] | undefined) {
  const [excludedCandidates, setExcludedCandidates] = useState(new Set<ImportCandidate>());
  const selectedCandidates = useMemo(
    () => candidates?.filter((candidate) => !excludedCandidates.has(candidate)) ?? [],
    [candidates, excludedCandidates],
  );
  const isAllSelected = selectedCandidates.length === candidates?.length;

  const toggleCandidate = useCallback((candidate: ImportCandidate) => {
    setExcludedCandidates((previous) => {
      const next = new Set(previous);
      if (!next.delete(candidate)) next.add(candidate);
      return next;
    });
  }, []);

  const toggleAll = () => setExcludedCandidates(new Set(isAllSelected ? candidates : []));

  return { selectedCandidates, excludedCandidates, isAllSelected, toggleCandidate, toggleAll };
}

export type CandidateSelection = ReturnType<typeof useCandidateSelection>;
