import Map from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { layout, Row } from '../../ui/Stack';
import { useAppNavigation } from '../routes';

export function ItemActions({ itemId }: { itemId: string }) {
  const navigation = useAppNavigation();
  const sharedProps = { layout: 'stacked', style: layout.fill } as const;
  return (
    <Row style={styles.row}>
      <Button
        {...sharedProps}
        label="Edit"
        icon={Pencil}
        onPress={() => navigation.navigate('Edit', { itemId })}
      />
      <Button
        {...sharedProps}
        label="View on map"
        icon={Map}
        onPress={() => navigation.navigate('ItemMap', { itemId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });
