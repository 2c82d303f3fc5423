import Camera from 'lucide-react-native/icons/camera';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Move from 'lucide-react-native/icons/move';
import SquaresSubtract from 'lucide-react-native/icons/squares-subtract';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type RefObject } from 'react';
import { Button } from '../../ui/Button';
import { MenuSheet, type MenuOption } from '../../ui/MenuSheet';
import { layout, Row } from '../../ui/Stack';
import type { MapPanelHandle } from '../widgets/map/mapPanelProps';
import { useSettings } from '../widgets/useSettings';
import {
  getExclusionOptions,
  getInsertOptions,
  getMoveOptions,
  getPhotoOptions,
} from './menuOptions';
import { PointStepper } from './PointStepper';
import type { EditSession } from './useEditSession';

const MENU_TITLES = {
  move: 'Move this point',
  insert: 'Insert a point',
  photo: 'Add a photo here',
  exclusions: 'Exclusions',
};

type MenuName = keyof typeof MENU_TITLES;

interface PointControlsProps {
  session: EditSession;
  mapRef: RefObject<MapPanelHandle | null>;
  onTypeCoordinates: (index: number) => void;
}

export function PointControls({ session, mapRef, onTypeCoordinates }: PointControlsProps) {
  const { draft, selection } = session;
  const { units } = useSettings();
  const [openMenu, setOpenMenu] = useState<MenuName | null>(null);

  function selectAndReveal(index: number) {
    const vertex = draft.vertices[index];
    session.selectIndex(index);
    if (vertex) mapRef.current?.revealPosition(vertex);
  }

  function getMenuOptions(menu: MenuName): MenuOption[] {
    if (menu === 'exclusions') return getExclusionOptions(session, units);
    if (!selection) return [];
    if (menu === 'insert') return getInsertOptions(session, selection.vertex);
    if (menu === 'photo') return getPhotoOptions(session, selection.vertex);
    return getMoveOptions(session, () => onTypeCoordinates(selection.index));
  }

  const buttonProps = { layout: 'stacked', style: layout.grow, disabled: !selection } as const;

  return (
    <>
      <PointStepper draft={draft} selection={selection} onSelect={selectAndReveal} />
      <Row gap="xs" wraps>
        <Button {...buttonProps} icon={Move} label="Move" onPress={() => setOpenMenu('move')} />
        <Button {...buttonProps} icon={Camera} label="Photo" onPress={() => setOpenMenu('photo')} />
        {draft.kind !== 'point' && (
          <>
            <Button
              {...buttonProps}
              icon={CirclePlus}
              label="Insert"
              onPress={() => setOpenMenu('insert')}
            />
            <Button
              {...buttonProps}
              icon={Trash}
              label="Delete"
              accessibilityLabel="Delete point"
              onPress={() => selection && session.deletePoint(selection.vertex)}
            />
          </>
        )}
        {draft.kind === 'area' && (
          <Button
            {...buttonProps}
            disabled={false}
            icon={SquaresSubtract}
            label="Exclude"
            onPress={() => setOpenMenu('exclusions')}
          />
        )}
      </Row>
      {openMenu && (
        <MenuSheet
          isOpen
          title={MENU_TITLES[openMenu]}
          options={getMenuOptions(openMenu)}
          onClose={() => setOpenMenu(null)}
        />
      )}
    </>
  );
}
