import { useState } from 'react';
import { MAX_NAME_LENGTH } from '../../core/items/model';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { describeError } from '../widgets/showError';

interface NameSheetProps {
  title: string;
  isOpen: boolean;
  name: string;
  onRename: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameSheet({ title, isOpen, ...formProps }: NameSheetProps) {
  return (
    <Sheet title={title} isOpen={isOpen} onClose={formProps.onClose}>
      <NameForm {...formProps} />
    </Sheet>
  );
}

function NameForm({ name, onRename, onClose }: Omit<NameSheetProps, 'title' | 'isOpen'>) {
  const [text, setText] = useState(name);
  const [error, setError] = useState<string | null>(null);

  function saveName() {
    onRename(text).then(onClose, (cause: unknown) => setError(describeError(cause)));
  }

  return (
    <>
      <TextField
        label="Name"
        value={text}
        error={error}
        maxLength={MAX_NAME_LENGTH}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
      <Button variant="primary" label="Save name" onPress={saveName} />
    </>
  );
}
