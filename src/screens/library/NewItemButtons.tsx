import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { useAppNavigation } from '../routes';
import { KIND_ICONS } from '../widgets/kindIcons';

export function NewItemButtons() {
  const navigation = useAppNavigation();
  const sharedProps = { layout: 'stacked', style: styles.button } as const;
  return (
    <Row style={styles.row}>
      <Button
        {...sharedProps}
        label="New Path"
        icon={KIND_ICONS.path}
        variant="tonal"
        onPress={() => navigation.navigate('Recorder', { kind: 'path' })}
      />
      <Button
        {...sharedProps}
        label="New Area"
        icon={KIND_ICONS.area}
        variant="primary"
        onPress={() => navigation.navigate('Recorder', { kind: 'area' })}
      />
      <Button
        {...sharedProps}
        label="New Point"
        icon={KIND_ICONS.point}
        variant="tonal"
        onPress={() => navigation.navigate('NewPoint')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: { flex: 1, minHeight: 64 },
});
