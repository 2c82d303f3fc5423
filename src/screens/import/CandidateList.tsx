import { StyleSheet } from 'react-native';
import type { ImportPreview } from '../../core/formats/importPreview';
import { formatCount } from '../../core/units/formatNumber';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ScreenList } from '../../ui/ScreenList';
import { Column, layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { readableColumn, spacing } from '../../ui/theme';
import { CandidateRow } from './CandidateRow';
import { CandidatesPlan } from './CandidatesPlan';
import { CandidateTotals } from './CandidateTotals';
import { TableKindControl } from './TableKindControl';
import type { CandidateSelection } from './useCandidateSelection';

interface CandidateListProps {
  preview: ImportPreview;
  selection: CandidateSelection;
}

export function CandidateList({ preview, selection }: CandidateListProps) {
  return (
    <ScreenList
      data={preview.candidates}
      ListHeaderComponent={<ListHeader preview={preview} selection={selection} />}
      renderItem={({ item }) => (
        <CandidateRow
          candidate={item}
          isSelected={!selection.excludedCandidates.has(item)}
          onToggle={selection.toggleCandidate}
        />
      )}
    />
  );
}

function ListHeader({ preview, selection }: CandidateListProps) {
  const { fileNames, candidates, notices, tableKind } = preview;
  return (
    <Column style={styles.header}>
      <Text variant="bodyStrong" numberOfLines={2}>
        {fileNames.join(', ')}
      </Text>
      {tableKind && <TableKindControl tableKind={tableKind} />}
      <CandidatesPlan candidates={selection.selectedCandidates} />
      <CandidateTotals candidates={candidates} selectedCandidates={selection.selectedCandidates} />
      {notices.length > 0 && (
        <Banner tone="warning" title="Skipped or changed">
          {notices.map(({ subject, reason }, index) => (
            <Column key={index} gap="none">
              <Text variant="captionStrong">{subject}</Text>
              <Text variant="caption">{reason}</Text>
            </Column>
          ))}
        </Banner>
      )}
      {candidates.length > 1 && (
        <Row wraps>
          <Text variant="figure" role="heading" aria-level={2} style={layout.grow}>
            {formatCount(candidates.length, 'record')}
          </Text>
          <Button
            label={selection.isAllSelected ? 'Select none' : 'Select all'}
            variant="plain"
            onPress={selection.toggleAll}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { ...readableColumn, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
