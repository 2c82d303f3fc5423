import { createStore } from 'zustand/vanilla';
import type { BaseMap, BaseStyle, ColorScheme } from '../../core/map/baseStyle';
import { createCustomStyle } from '../../core/map/customTiles';
import type { TaskOptions } from '../../core/longTask';
import type { Adapters } from '../../ports/adapters';
import type { MapView } from '../../ports/mapView';
import type { SettingsService } from '../settings/createSettingsService';
import { createArchiveStore, type OfflineArchive } from './archiveStore';

type Dependencies = { settings: SettingsService } & Pick<
  Adapters,
  'filePicker' | 'files' | 'loadMapView' | 'locks' | 'network' | 'tileCache' | 'tileSource'
>;

interface MapState {
  /** Null until `loadRenderer` has resolved. */
  MapView: MapView | null;
  archive: OfflineArchive | null;
  /** False until `loadArchive` has settled. */
  isArchiveKnown: boolean;
}

const ARCHIVE_LOCK = 'map-archive';

export function createMapService(dependencies: Dependencies) {
  const { filePicker, files, loadMapView, locks, network, settings, tileCache, tileSource } =
    dependencies;
  const archiveStore = createArchiveStore(files);
  const state = createStore<MapState>(() => ({
    MapView: null,
    archive: null,
    isArchiveKnown: false,
  }));

  async function changeArchive(task: () => Promise<OfflineArchive | null>): Promise<void> {
    state.setState({ archive: await locks.runExclusive(ARCHIVE_LOCK, task) });
  }

  async function loadArchiveStyle(scheme: ColorScheme): Promise<BaseStyle> {
    const { archive } = state.getState();
    if (!archive) throw new Error('No offline archive has been imported');
    const { createArchiveStyle } = await import('../../core/map/archiveStyle');
    return createArchiveStyle(archive, await files.resolveUri(archive.path), scheme);
  }

  return {
    state,
    network,
    tileCache,

    async loadRenderer(): Promise<void> {
      if (!state.getState().MapView) state.setState({ MapView: await loadMapView() });
    },

    async loadArchive(): Promise<void> {
      if (state.getState().isArchiveKnown) return;
      try {
        state.setState({ archive: await archiveStore.readManifest() });
      } finally {
        state.setState({ isArchiveKnown: true });
      }
      await locks.runExclusive(ARCHIVE_LOCK, () => archiveStore.removeOrphans());
    },

    async loadBaseStyle(baseMap: BaseMap, scheme: ColorScheme): Promise<BaseStyle> {
      if (baseMap === 'offline') return loadArchiveStyle(scheme);
      const { customTileUrl } = settings.state.getState();
      if (baseMap === 'satellite' && customTileUrl) return createCustomStyle(customTileUrl);
      return tileSource.loadStyle(baseMap, scheme);
    },

    /** Lets the user pick a PMTiles file, which replaces the current one. */
    async importArchive(options: TaskOptions = {}): Promise<void> {
      const [file] = await filePicker.pickFiles({ multiple: false });
      if (!file) return;
      const { readArchiveInfo } = await import('../../core/map/readArchive');
      const info = await readArchiveInfo(file);
      await changeArchive(() => archiveStore.replaceArchive(file, info, options));
    },

    setArchiveDefault: (isDefault: boolean) =>
      changeArchive(async () => {
        const archive = await archiveStore.readManifest();
        if (!archive) return null;
        await archiveStore.writeManifest({ ...archive, isDefault });
        return { ...archive, isDefault };
      }),

    removeArchive: () =>
      changeArchive(async () => {
        await archiveStore.removeArchive();
        return null;
      }),
  };
}
