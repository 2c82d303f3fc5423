import type { UnitSystem } from '../settings';
import { formatNumber } from './formatNumber';
import { LENGTH_UNITS_M } from './units';

/** "45 s", "12 min 5 s" or "3 h 20 min". */
export function formatDuration(durationS: number): string {
  const seconds = Math.round(durationS);
  const minutes = Math.floor(seconds / 60);
  if (minutes === 0) return `${seconds} s`;
  if (minutes < 60) return `${minutes} min ${seconds % 60} s`;
  return `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export function formatSpeed(speedMps: number, units: UnitSystem): string {
  const metersPerHour = speedMps * 3600;
  return units === 'metric'
    ? `${formatNumber(metersPerHour / LENGTH_UNITS_M.km, 1)} km/h`
    : `${formatNumber(metersPerHour / LENGTH_UNITS_M.mi, 1)} mph`;
}
