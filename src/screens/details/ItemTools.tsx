import CopyPlus from 'lucide-react-native/icons/copy-plus';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileText from 'lucide-react-native/icons/file-text';
import Footprints from 'lucide-react-native/icons/footprints';
import Play from 'lucide-react-native/icons/play';
import Scale from 'lucide-react-native/icons/scale';
import Scissors from 'lucide-react-native/icons/scissors';
import SquaresSubtract from 'lucide-react-native/icons/squares-subtract';
import { useState } from 'react';
import type { Item, ItemKind, LoadedItem, RecordingTarget } from '../../core/items/model';
import { createAreaDraftFromPath } from '../../core/splitting/derivedDrafts';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet, type MenuOption } from '../../ui/MenuSheet';
import { Spinner } from '../../ui/Spinner';
import { showToast } from '../../ui/toast';
import { useAppNavigation } from '../routes';
import { useServices } from '../servicesContext';
import { KIND_ICONS } from '../widgets/kindIcons';
import { useAction } from '../widgets/useAction';
import { DeedSheet } from './DeedSheet';
import { ReportSheet } from './ReportSheet';

/** The menu that keeps advanced tools one step behind the main actions. */
export function ItemTools({ item, vertices }: LoadedItem) {
  const { items, recorder } = useServices();
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'deed' | 'report' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const itemId = item.id;

  const saveCopy = useAction(async (createCopy: () => Promise<Item>) => {
    navigation.replace('Details', { itemId: (await createCopy()).id });
    showToast('Saved as a new record. The original is kept.', 'success');
  });
  const record = useAction(async (mode: RecordingTarget['mode']) => {
    await recorder.continueItem(itemId, mode);
    navigation.navigate('Recorder');
  });

  const tools: (MenuOption & { kinds?: ItemKind[] })[] = [
    {
      label: 'PDF report',
      description: 'A plan to scale, totals and photos',
      icon: FileText,
      onSelect: () => setOpenSheet('report'),
    },
    {
      kinds: ['area'],
      label: 'Compare with deed',
      description: 'Check the area that is on paper',
      icon: Scale,
      onSelect: () => setOpenSheet('deed'),
    },
    {
      kinds: ['area'],
      label: 'Draw an exclusion',
      description: 'Leave out a pond, building or wood',
      icon: SquaresSubtract,
      onSelect: () => navigation.navigate('Edit', { itemId, tool: 'exclusion' }),
    },
    {
      kinds: ['area'],
      label: 'Walk an exclusion',
      description: 'Go round the part to leave out',
      icon: Footprints,
      onSelect: () => record.run('exclusion'),
    },
    {
      kinds: ['area'],
      label: 'Split',
      description: 'Divide the area along a line',
      icon: Scissors,
      onSelect: () => navigation.navigate('Split', { itemId }),
    },
    {
      kinds: ['path'],
      label: 'Turn into an area',
      description: 'Join the end to the start',
      icon: KIND_ICONS.area,
      disabled: vertices.length === 0,
      onSelect: () =>
        saveCopy.run(() => items.createItem(createAreaDraftFromPath({ item, vertices }))),
    },
    {
      kinds: ['area', 'path'],
      label: 'Continue recording',
      description: 'Add points after the last one',
      icon: Play,
      onSelect: () => record.run('extend'),
    },
    {
      label: 'Duplicate',
      description: 'Save a copy to work on',
      icon: CopyPlus,
      onSelect: () => saveCopy.run(() => items.duplicateItem(itemId)),
    },
  ];

  if (saveCopy.isBusy || record.isBusy) return <Spinner isCompact />;
  return (
    <>
      <IconButton icon={EllipsisVertical} label="More tools" onPress={() => setOpenSheet('menu')} />
      <MenuSheet
        title="More tools"
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        options={tools.filter(({ kinds }) => kinds?.includes(item.kind) ?? true)}
      />
      {openSheet === 'deed' && <DeedSheet item={item} onClose={closeSheet} />}
      {openSheet === 'report' && <ReportSheet itemId={itemId} onClose={closeSheet} />}
    </>
  );
}
