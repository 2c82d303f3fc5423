import { memo } from 'react';
import type { ImportCandidate } from '../../core/formats/importPreview';
import { useColors } from '../../ui/theme';
import { ItemRow } from '../widgets/ItemRow';

interface CandidateRowProps {
  candidate: ImportCandidate;
  isSelected: boolean;
  onToggle: (candidate: ImportCandidate) => void;
}

export const CandidateRow = memo(function CandidateRow({
  candidate,
  isSelected,
  onToggle,
}: CandidateRowProps) {
  const { name, kind } = candidate.draft;
  const item = { ...candidate.summary, name, kind, color: useColors().primary };
  return <ItemRow item={item} isSelected={isSelected} onPress={() => onToggle(candidate)} />;
});
