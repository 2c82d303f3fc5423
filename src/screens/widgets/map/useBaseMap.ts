import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import type { BaseMap, BaseStyle, ColorScheme } from '../../../core/map/baseStyle';
import { doBoundsIntersect, getViewBounds, type Viewport } from '../../../core/map/viewport';
import { useServices } from '../../servicesContext';
import { showError } from '../showError';
import { useSettings } from '../useSettings';
import { useTileStatus } from './useTileStatus';

/** The choice lasts for one map; Settings holds the default. */
function useBaseMapChoice(viewport: Viewport) {
  const { map } = useServices();
  const { mapStyle } = useSettings();
  const { archive, isArchiveKnown } = useStore(map.state);
  const [chosenMap, setChosenMap] = useState<BaseMap>();

  const options: BaseMap[] = archive ? ['street', 'satellite', 'offline'] : ['street', 'satellite'];
  const isCovered = archive !== null && doBoundsIntersect(archive.bounds, getViewBounds(viewport));
  const baseMap = chosenMap ?? (isCovered && archive.isDefault ? 'offline' : mapStyle);
  const nextBaseMap = options[options.indexOf(baseMap) + 1] ?? 'street';
  return {
    baseMap: isArchiveKnown ? baseMap : null,
    isOutsideArchive: baseMap === 'offline' && !isCovered,
    nextBaseMap,
    chooseBaseMap: setChosenMap,
  };
}

export function useBaseMap(scheme: ColorScheme, viewport: Viewport) {
  const { map } = useServices();
  const { baseMap, ...choice } = useBaseMapChoice(viewport);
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

  const hasStyleFailed = baseStyle === null;
  const haveTilesFailed = tileStatus === 'failed';
  const retryLoading = useCallback(() => {
    if (hasStyleFailed) setStyleRetryCount((count) => count + 1);
    if (!haveTilesFailed) return;
    map.network.isOnline().then((isOnline) => {
      if (!isOnline) return;
      reportTileEvent('retry');
      setTileRetryCount((count) => count + 1);
    }, showError);
  }, [map, hasStyleFailed, haveTilesFailed, reportTileEvent]);

  const handleConnectivity = useEffectEvent((isOnline: boolean) => isOnline && retryLoading());
  useEffect(() => map.network.watchConnectivity((isOnline) => handleConnectivity(isOnline)), [map]);

  return {
    ...choice,
    baseStyle: baseStyle ?? null,
    isLoading: baseStyle === undefined || tileStatus === 'loading',
    isUnavailable: hasStyleFailed || haveTilesFailed || tileStatus === 'delayed',
    tileRetryCount,
    reportTileEvent,
    retryLoading,
  };
}
