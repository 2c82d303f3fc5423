import { useEffect, useState } from 'react';
import { isStaleAge } from '../../../core/recording/fixStatus';
import type { PlacedPoint } from '../../../core/recording/placedPoint';
import { addCornerFix, SETTLE_DURATION_S } from '../../../core/tracking/cornerAverage';
import type { CornerAverage } from '../../../core/tracking/cornerAverage';
import { getAccuracyM } from '../../../core/tracking/fixQuality';
import { formatLengthIn } from '../../../core/units/format';
import { formatCount } from '../../../core/units/formatNumber';
import { getSmallLengthUnit } from '../../../core/units/units';
import { Button } from '../../../ui/Button';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { useServices } from '../../servicesContext';
import { useAction } from '../useAction';
import { useSettings } from '../useSettings';
import { useGpsPoint } from './useGpsPoint';

interface CornerAverageSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onAccept: (point: PlacedPoint) => unknown;
}

/** Averages the fixes that arrive while it is open. */
export function CornerAverageSheet({ isOpen, onClose, onAccept }: CornerAverageSheetProps) {
  return (
    <Sheet title="Average this position" isOpen={isOpen} onClose={onClose}>
      <AverageProgress onAccept={onAccept} onClose={onClose} />
    </Sheet>
  );
}

function describeProgress(average: CornerAverage | null): string {
  if (!average) return 'Waiting for a GPS reading…';
  const readings = formatCount(average.fixCount, 'reading');
  return `${average.isSettled ? 'Settled' : 'Settling'} · ${readings} in ${Math.round(average.durationS)} s`;
}

function AverageProgress({ onAccept, onClose }: Omit<CornerAverageSheetProps, 'isOpen'>) {
  const { location } = useServices();
  const unit = getSmallLengthUnit(useSettings().units);
  const getGpsPoint = useGpsPoint();
  const [average, setAverage] = useState<CornerAverage | null>(null);

  useEffect(
    () =>
      location.watchFixes((fix) => {
        if (isStaleAge(location.getReading()?.ageS ?? 0)) return;
        setAverage((previous) => addCornerFix(previous, fix));
      }),
    [location],
  );

  const acceptAverage = useAction(async () => {
    const point = await getGpsPoint(average?.fix);
    if (!point) return;
    await onAccept(point);
    onClose();
  });

  return (
    <>
      <Text tone="muted">Stand still, and give the phone a clear view of the sky.</Text>
      <Text variant="readout" tone={average?.isSettled ? 'primary' : 'text'}>
        {average ? `±${formatLengthIn(getAccuracyM(average.fix), unit, 1)}` : '–'}
      </Text>
      <ProgressBar
        label={describeProgress(average)}
        fraction={(average?.durationS ?? 0) / SETTLE_DURATION_S}
      />
      <Button
        label="Use this position"
        layout="large"
        variant={average?.isSettled ? 'primary' : 'tonal'}
        disabled={!average}
        onPress={() => acceptAverage.run()}
      />
    </>
  );
}
