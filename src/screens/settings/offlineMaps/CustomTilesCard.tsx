import { useState } from 'react';
import { normalizeTileUrl, validateTileUrl } from '../../../core/map/customTiles';
import { Card } from '../../../ui/Card';
import { TextField } from '../../../ui/TextField';
import { useServices } from '../../servicesContext';
import { showError } from '../../widgets/showError';
import { useSettings } from '../../widgets/useSettings';

/** Like every setting, a valid address applies as it is typed. */
export function CustomTilesCard() {
  const { settings } = useServices();
  const { customTileUrl } = useSettings();
  const [draft, setDraft] = useState<{ text: string; error: string | null }>();

  function changeAddress(text: string) {
    const urlTemplate = normalizeTileUrl(text);
    const error = urlTemplate ? validateTileUrl(urlTemplate) : null;
    setDraft({ text, error });
    if (!error) settings.updateSettings({ customTileUrl: urlTemplate || null }).catch(showError);
  }

  return (
    <Card>
      <TextField
        label="Custom tile address"
        hint="Replaces the satellite map with sharper imagery that you may use. Leave it empty for the standard imagery."
        placeholder="https://…/{z}/{x}/{y}.jpg"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={draft?.text ?? customTileUrl ?? ''}
        error={draft?.error}
        onChangeText={changeAddress}
      />
    </Card>
  );
}
