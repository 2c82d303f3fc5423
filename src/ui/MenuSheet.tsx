import { useRef, useState } from 'react';
import { Card } from './Card';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuOption extends Omit<ListRowProps, 'onPress'> {
  onSelect: () => void;
}

interface MenuSheetProps {
  title: string;
  options: MenuOption[];
  isOpen: boolean;
  onClose: () => void;
}

/** Runs the selected option after the sheet has closed, so it can navigate or open another. */
export function MenuSheet({ title, options, isOpen, onClose }: MenuSheetProps) {
  const selectedOptionRef = useRef<MenuOption>(null);
  const [isClosing, setIsClosing] = useState(false);

  function selectOption(option: MenuOption) {
    selectedOptionRef.current = option;
    setIsClosing(true);
  }

  function handleClose() {
    const selectedOption = selectedOptionRef.current;
    selectedOptionRef.current = null;
    setIsClosing(false);
    onClose();
    selectedOption?.onSelect();
  }

  return (
    <Sheet title={title} isOpen={isOpen && !isClosing} onClose={handleClose}>
      <Card isList>
        {options.map((option) => (
          <ListRow key={option.label} {...option} onPress={() => selectOption(option)} />
        ))}
      </Card>
    </Sheet>
  );
}
