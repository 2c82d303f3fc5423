import CopyPlus from 'lucide-react-native/icons/copy-plus';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Scale from 'lucide-react-native/icons/scale';
import Scissors from 'lucide-react-native/icons/scissors';
import SquaresSubtract from 'lucide-react-native/icons/squares-subtract';
import { useState } from 'react';
import type { Item, ItemKind } from '../../core/items/model';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet, type MenuOption } from '../../ui/MenuSheet';
import { showToast } from '../../ui/toast';
import { useAppNavigation } from '../routes';
import { useServices } from '../servicesContext';
import { useAction } from '../widgets/useAction';
import { DeedSheet } from './DeedSheet';

/** The menu that keeps advanced tools one step behind the main actions. */
export function ItemTools({ item }: { item: Item }) {
  const { items } = useServices();
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'deed' | null>(null);
  const itemId = item.id;

  const duplicate = useAction(async () => {
    const copy = await items.duplicateItem(itemId);
    navigation.push('Details', { itemId: copy.id });
    showToast('Copy saved. The original is kept.', 'success');
  });

  const tools: (MenuOption & { kinds?: ItemKind[] })[] = [
    {
      kinds: ['area'],
      label: 'Draw an exclusion',
      description: 'Leave out a pond, building or wood',
      icon: SquaresSubtract,
      onSelect: () => navigation.navigate('Edit', { itemId, tool: 'exclusion' }),
    },
    {
      kinds: ['area'],
      label: 'Split',
      description: 'Divide the area along a line',
      icon: Scissors,
      onSelect: () => navigation.navigate('Split', { itemId }),
    },
    {
      kinds: ['area'],
      label: 'Compare with deed',
      icon: Scale,
      onSelect: () => setOpenSheet('deed'),
    },
    { label: 'Duplicate', icon: CopyPlus, onSelect: duplicate.run },
  ];

  return (
    <>
      <IconButton icon={EllipsisVertical} label="More tools" onPress={() => setOpenSheet('menu')} />
      <MenuSheet
        title="Tools"
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        options={tools.filter(({ kinds }) => kinds?.includes(item.kind) ?? true)}
      />
      {openSheet === 'deed' && <DeedSheet item={item} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
