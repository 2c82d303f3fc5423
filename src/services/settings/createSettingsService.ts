import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';
import { createDefaultSettings, preferencesSchema, type Settings } from '../../core/settings';
import type { Device } from '../../ports/device';
import type { Store } from '../../store/openStore';

const DOCUMENT_ID = 'settings';

const settingsSchema = z.extend(preferencesSchema, {
  disclaimerAccepted: z.boolean(),
  premium: z.boolean(),
});

/** Only values that were set are stored, so a new setting needs no migration. */
const documentSchema = z.object({ id: z.string(), values: z.partial(settingsSchema) });

interface Dependencies {
  store: Pick<Store, 'openCollection'>;
  device: Pick<Device, 'getRegionCode'>;
}

export async function createSettingsService({ store, device }: Dependencies) {
  const collection = await store.openCollection({ name: 'settings', schema: documentSchema });
  const state = createStore<Settings>(() => createDefaultSettings(device.getRegionCode()));

  collection.watchChanges((_id, document) => state.setState({ ...document?.values }));
  state.setState({ ...(await collection.getDocument(DOCUMENT_ID))?.values });

  async function updateValues(update: (stored: Partial<Settings>) => Partial<Settings>) {
    await collection.updateDocument(DOCUMENT_ID, (document) => ({
      id: DOCUMENT_ID,
      values: update(document?.values ?? {}),
    }));
  }

  return {
    state,
    /** `state` changes once `patch` is durable. */
    updateSettings: (patch: Partial<Settings>) =>
      updateValues((stored) => ({ ...stored, ...patch })),
    /** Applies only those of `values` that have never been set on this device. */
    fillUnsetSettings: (values: Partial<Settings>) =>
      updateValues((stored) => ({ ...values, ...stored })),
  };
}

export type SettingsService = Awaited<ReturnType<typeof createSettingsService>>;
