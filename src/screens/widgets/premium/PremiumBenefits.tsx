import Layers from 'lucide-react-native/icons/layers';
import MapIcon from 'lucide-react-native/icons/map';
import { ListRow } from '../../../ui/ListRow';
import { Column } from '../../../ui/Stack';

export function PremiumBenefits() {
  return (
    <Column gap="none">
      <ListRow
        icon={MapIcon}
        label="A map for every record"
        description="Satellite or street, with its points and photos."
      />
      <ListRow
        icon={Layers}
        label="Compare on one map"
        description="Several records together, with their totals."
      />
    </Column>
  );
}
