import { useState } from 'react';
import { parseDeedAreaM2 } from '../../core/items/deed';
import type { Item } from '../../core/items/model';
import { formatAreaWithSecondUnit } from '../../core/units/format';
import { AREA_UNITS_M2, type AreaUnit } from '../../core/units/units';
import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { useServices } from '../servicesContext';
import { useAction } from '../widgets/useAction';
import { useSettings } from '../widgets/useSettings';

const DEED_UNITS: AreaUnit[] = ['ha', 'sq m', 'acres', 'sq ft'];
const UNIT_OPTIONS = DEED_UNITS.map((unit) => ({ value: unit, label: unit }));

export function DeedSheet({ item, onClose }: { item: Item; onClose: () => void }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Sheet title="Compare with deed" isOpen={isOpen} onClose={onClose}>
      <DeedForm item={item} onSaved={() => setIsOpen(false)} />
    </Sheet>
  );
}

function DeedForm({ item, onSaved }: { item: Item; onSaved: () => void }) {
  const { items } = useServices();
  const { units } = useSettings();
  const [unit, setUnit] = useState<AreaUnit>(units === 'metric' ? 'ha' : 'acres');
  const [text, setText] = useState(
    item.deedAreaM2 === null
      ? ''
      : String(Number((item.deedAreaM2 / AREA_UNITS_M2[unit]).toFixed(6))),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsed = parseDeedAreaM2(text, unit, item.areaM2 ?? 0);

  const save = useAction(async (deedAreaM2: number | null) => {
    await items.updateItem(item.id, { deedAreaM2 });
    onSaved();
  });

  function submitForm() {
    setIsSubmitted(true);
    if (parsed.ok) save.run(parsed.value);
  }

  return (
    <>
      <TextField
        label="Area in the deed"
        inputMode="decimal"
        maxLength={24}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitForm}
        error={!parsed.ok && isSubmitted ? parsed.error : null}
        hint={
          parsed.ok
            ? `Read as ${formatAreaWithSecondUnit(parsed.value, units)}`
            : 'As the deed or listing states it'
        }
      />
      <SegmentedControl label="Unit" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
      <Button label="Compare" variant="primary" isBusy={save.isBusy} onPress={submitForm} />
      {item.deedAreaM2 !== null && (
        <Button label="Remove deed area" variant="plain" onPress={() => save.run(null)} />
      )}
    </>
  );
}
