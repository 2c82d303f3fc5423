import { getFixWarning } from '../../../core/recording/fixStatus';
import { createGpsPoint, type PlacedPoint } from '../../../core/recording/placedPoint';
import type { Fix } from '../../../core/tracking/fix';
import { UserError } from '../../../core/userError';
import { askConfirmation } from '../../../ui/dialog';
import { useServices } from '../../servicesContext';
import { useSettings } from '../useSettings';

/**
 * Returns a function that turns the latest fix, or `averagedFix`, into a point. It asks first when
 * the fix is old or poor, and resolves with null if the user declines.
 */
export function useGpsPoint() {
  const { location } = useServices();
  const { units } = useSettings();

  return async function getGpsPoint(averagedFix?: Fix): Promise<PlacedPoint | null> {
    const reading = location.getReading();
    if (!reading) throw new UserError('There is no GPS position yet. Wait under open sky.');
    const fix = averagedFix ?? reading.fix;
    const warning = getFixWarning(fix, reading.ageS, units);
    if (warning && !(await askConfirmation({ ...warning, confirmLabel: 'Use anyway' })))
      return null;
    return createGpsPoint(fix);
  };
}
