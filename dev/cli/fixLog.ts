import Papa from 'papaparse';
import type { Fix } from '../../src/core/tracking/fix';

const REQUIRED_COLUMNS = ['t_s', 'lat', 'lon'];

type Row = Partial<Record<string, string>>;

function parseRow(row: Row, rowNumber: number): Fix {
  function readNumber(column: string): number | null {
    const text = row[column]?.trim() ?? '';
    if (text === '') return null;
    if (!Number.isFinite(Number(text))) {
      throw new Error(`row ${rowNumber}: ${column} is "${text}", which is not a number`);
    }
    return Number(text);
  }

  function requireNumber(column: string, limit: number): number {
    const value = readNumber(column);
    if (value === null) throw new Error(`row ${rowNumber}: ${column} is blank`);
    if (Math.abs(value) > limit) {
      throw new Error(`row ${rowNumber}: ${column} is ${value}, outside ±${limit}`);
    }
    return value;
  }

  return {
    timestampMs: Math.round(1000 * requireNumber('t_s', 1e11)),
    lat: requireNumber('lat', 90),
    lon: requireNumber('lon', 180),
    accuracyM: readNumber('accuracy_m'),
    altitudeM: readNumber('altitude_m'),
    speedMps: readNumber('speed_mps'),
    headingDeg: readNumber('heading_deg'),
  };
}

/** Reads CSV with the columns `t_s,lat,lon,accuracy_m,speed_mps,heading_deg`; blank is unknown. */
export function parseFixLog(text: string): Fix[] {
  const { data, errors, meta } = Papa.parse<Row>(text, {
    delimiter: ',',
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (column) => column.trim().toLowerCase(),
  });
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !meta.fields?.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`the comma-separated header lacks ${missingColumns.join(', ')}`);
  }
  if (errors[0]) throw new Error(`row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
  return data.map((row, index) => parseRow(row, index + 1));
}
