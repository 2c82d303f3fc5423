import Layers from 'lucide-react-native/icons/layers';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatFileSize } from '../../../core/units/formatFileSize';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { askConfirmation } from '../../../ui/dialog';
import { ListRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useServices } from '../../servicesContext';
import { showError } from '../../widgets/showError';
import { useAction } from '../../widgets/useAction';

export function TileCacheCard() {
  const { tileCache } = useServices().map;
  const [sizeBytes, setSizeBytes] = useState<number>();
  useEffect(() => void tileCache.getSizeBytes().then(setSizeBytes, showError), [tileCache]);

  const clearTiles = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Clear viewed maps?',
      message: 'They will need a signal to show again. Your records are not affected.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await tileCache.clearTiles();
    setSizeBytes(await tileCache.getSizeBytes());
  });

  return (
    <Card isList>
      <ListRow
        icon={Layers}
        label="Viewed maps"
        description={sizeBytes === undefined ? 'Measuring…' : `${formatFileSize(sizeBytes)} stored`}
        trailing={
          <Button
            label="Clear"
            accessibilityLabel="Clear viewed maps"
            variant="tonal"
            disabled={sizeBytes === 0}
            isBusy={clearTiles.isBusy}
            onPress={clearTiles.run}
          />
        }
      />
      <Text variant="caption" tone="muted" style={styles.hint}>
        Look at a place before you go, and its map stays on this device.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ hint: { paddingBottom: spacing.md } });
