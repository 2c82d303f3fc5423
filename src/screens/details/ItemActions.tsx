import Map from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { layout, Row } from '../../ui/Stack';
import { useAppNavigation } from '../routes';
import { ShareSheet } from '../widgets/share/ShareSheet';

export function ItemActions({ itemId }: { itemId: string }) {
  const navigation = useAppNavigation();
  const [isSharing, setIsSharing] = useState(false);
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
      <Button
        {...sharedProps}
        label="Share"
        icon={Share2}
        variant="primary"
        onPress={() => setIsSharing(true)}
      />
      <ShareSheet itemIds={[itemId]} isOpen={isSharing} onClose={() => setIsSharing(false)} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });
