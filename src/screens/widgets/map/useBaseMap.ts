import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import type { BaseMap, BaseStyle, ColorScheme } from '../../../core/map/baseStyle';
import { useServices } from '../../servicesContext';
import { showError } from '../showError';
import { useSettings } from '../useSettings';
import { useTileStatus } from './useTileStatus';

/** The choice lasts for one map; Settings holds the default. */
function useBaseMapChoice() {
  const { map } = useServices();
  const { mapStyle } = useSettings();
  const { archive, isArchiveKnown } = useStore(map.state);
  const [chosenMap, setChosenMap] = useState<BaseMap>();

  const options: BaseMap[] = archive ? ['street', 'satellite', 'offline'] : ['street', 'satellite'];
  const baseMap = chosenMap ?? (archive?.isDefault ? 'offline' : mapStyle);
  const nextBaseMap = options[options.indexOf(baseMap) + 1] ?? 'street';
  return {
    baseMap: isArchiveKnown ? baseMap : null,
    /** The region that has tiles, where it is known to be limited. */
    coverage: baseMap === 'offline' ? archive?.bounds : undefined,
    nextBaseMap,
    showNextBaseMap: () => setChosenMap(nextBaseMap),
  };
}

export function useBaseMap(scheme: ColorScheme) {
  const { map } = useServices();
  const { baseMap, ...choice } = useBaseMapChoice();
  const { tileStatus, reportTileEvent } = useTileStatus();
  /** Undefined until the first style has loaded, and null after one has failed. */
  const [baseStyle, setBaseStyle] = useState<BaseStyle | null>();
  const [styleRetryCount, setStyleRetryCount] = useState(0);
  const [tileRetryCount, setTileRetryCount] = useState(0);

  useEffect(() => {
    if (!baseMap) return;
    let isCurrent = true;
    const applyStyle = (loadedStyle: BaseStyle | null) => {
      if (!isCurrent) return;
      setBaseStyle(loadedStyle);
      if (loadedStyle) reportTileEvent('styleChange');
    };
    map.loadBaseStyle(baseMap, scheme).then(applyStyle, () => applyStyle(null));
    return () => {
      isCurrent = false;
    };
  }, [map, baseMap, scheme, styleRetryCount, reportTileEvent]);

  async function retryFailedLoads(): Promise<void> {
    if (baseStyle === null) setStyleRetryCount((count) => count + 1);
    if (tileStatus === 'failed' && (await map.network.isOnline())) {
      reportTileEvent('retry');
      setTileRetryCount((count) => count + 1);
    }
  }

  const retryLoading = () => void retryFailedLoads().catch(showError);
  const handleConnectivity = useEffectEvent((isOnline: boolean) => isOnline && retryLoading());
  useEffect(() => map.network.watchConnectivity((isOnline) => handleConnectivity(isOnline)), [map]);

  return {
    ...choice,
    baseStyle: baseStyle ?? null,
    isLoading: baseStyle === undefined || tileStatus === 'loading',
    isUnavailable: baseStyle === null || tileStatus === 'failed' || tileStatus === 'delayed',
    tileRetryCount,
    reportTileEvent,
    retryLoading,
  };
}
