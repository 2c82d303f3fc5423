import type { ItemKind } from '../../core/items/model';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useServices } from '../servicesContext';
import { showError } from '../widgets/showError';

const LABEL = 'Import the rows as';
const OPTIONS = [
  { value: 'point', label: 'Points' },
  { value: 'path', label: 'A path' },
  { value: 'area', label: 'An area' },
] as const;

export function TableKindControl({ tableKind }: { tableKind: ItemKind }) {
  const { fileImport } = useServices();
  return (
    <Column gap="xs">
      <Text variant="captionStrong" tone="muted">
        {LABEL}
      </Text>
      <SegmentedControl
        label={LABEL}
        options={OPTIONS}
        value={tableKind}
        onChange={(kind) => void fileImport.setTableKind(kind).catch(showError)}
      />
    </Column>
  );
}
