import { ActionBar } from '../../ui/ActionBar';
import { useAppNavigation } from '../routes';
import { KIND_ICONS } from '../widgets/kindIcons';

export function NewItemButtons() {
  const navigation = useAppNavigation();
  return (
    <ActionBar
      buttons={[
        {
          label: 'New Path',
          icon: KIND_ICONS.path,
          variant: 'tonal',
          onPress: () => navigation.navigate('Recorder', { kind: 'path' }),
        },
        {
          label: 'New Area',
          icon: KIND_ICONS.area,
          variant: 'primary',
          onPress: () => navigation.navigate('Recorder', { kind: 'area' }),
        },
        {
          label: 'New Point',
          icon: KIND_ICONS.point,
          variant: 'tonal',
          onPress: () => navigation.navigate('NewPoint'),
        },
      ]}
    />
  );
}
