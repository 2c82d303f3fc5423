import { useState } from 'react';
import { layout } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';

interface IntegerSettingFieldProps {
  label: string;
  hint?: string;
  value: number;
  range: { min: number; max: number };
  onChange: (value: number) => void;
}

/** Applies each valid value as it is typed, and the previous value while the text is invalid. */
export function IntegerSettingField(props: IntegerSettingFieldProps) {
  const { label, hint, value, range, onChange } = props;
  const [draft, setDraft] = useState<{ text: string; previousValue: number } | null>(null);

  function isValidText(text: string): boolean {
    return /^\s*\d+\s*$/.test(text) && Number(text) >= range.min && Number(text) <= range.max;
  }

  function handleChangeText(text: string) {
    const previousValue = draft?.previousValue ?? value;
    setDraft({ text, previousValue });
    onChange(isValidText(text) ? Number(text) : previousValue);
  }

  const isInvalid = draft !== null && !isValidText(draft.text);
  return (
    <TextField
      label={label}
      hint={hint}
      inputMode="numeric"
      selectTextOnFocus
      value={draft?.text ?? String(value)}
      onChangeText={handleChangeText}
      onBlur={() => setDraft(isInvalid ? draft : null)}
      error={isInvalid ? `Enter a whole number from ${range.min} to ${range.max}.` : null}
      style={layout.fill}
    />
  );
}
