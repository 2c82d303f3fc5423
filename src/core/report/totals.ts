import { CROSSING_WARNING } from '../geo/crossings';
import { getAreaBreakdown, HOLE_PROBLEM_MESSAGES } from '../items/areaBreakdown';
import { compareWithDeed } from '../items/deed';
import type { LoadedItem } from '../items/model';
import { listPathFacts } from '../items/pathFacts';
import type { UnitSystem } from '../settings';
import { getPathStats } from '../tracking/pathStats';
import {
  formatAreaMargin,
  formatAreaWithSecondUnit,
  formatLengthWithSecondUnit,
} from '../units/format';

interface ReportTotals {
  rows: ({ label: string } & Record<UnitSystem, string>)[];
  remarks: string[];
}

function createRow(label: string, formatValue: (units: UnitSystem) => string) {
  return { label, metric: formatValue('metric'), imperial: formatValue('imperial') };
}

function createAreaRow(label: string, areaM2: number) {
  return createRow(label, (units) => formatAreaWithSecondUnit(areaM2, units));
}

function createLengthRow(label: string, lengthM: number) {
  return createRow(label, (units) => formatLengthWithSecondUnit(lengthM, units));
}

function getAreaTotals({ item, vertices }: LoadedItem, preferredUnits: UnitSystem): ReportTotals {
  const { grossM2, excludedM2, netM2, holes, holeProblems } = getAreaBreakdown(vertices);
  const { areaMarginM2 } = item;
  const deed = compareWithDeed(item, preferredUnits);

  const rows =
    holes.length > 0
      ? [
          createAreaRow('Gross area', grossM2),
          createAreaRow('Excluded', excludedM2),
          createAreaRow('Net area', netM2),
        ]
      : [createAreaRow('Area', netM2)];
  if (areaMarginM2 !== null) {
    rows.push(createRow('Margin (95%)', (units) => formatAreaMargin(areaMarginM2, netM2, units)));
  }
  rows.push(createLengthRow('Perimeter', item.perimeterM ?? 0));
  if (deed) rows.push(createAreaRow('Deed', deed.deedAreaM2));

  const remarks = holeProblems.map((problem) => HOLE_PROBLEM_MESSAGES[problem]);
  if (item.hasCrossing) remarks.push(`Warning: ${CROSSING_WARNING}.`);
  if (deed) remarks.push(`${deed.difference}. ${deed.verdict}`);
  return { rows, remarks };
}

function getPathTotals({ item, vertices }: LoadedItem): ReportTotals {
  const factRows = listPathFacts(getPathStats(vertices)).map((fact) =>
    createRow(fact.label, fact.formatValue),
  );
  return { rows: [createLengthRow('Length', item.lengthM), ...factRows], remarks: [] };
}

export function getReportTotals(loadedItem: LoadedItem, units: UnitSystem): ReportTotals | null {
  if (loadedItem.item.kind === 'point') return null;
  return loadedItem.item.kind === 'area'
    ? getAreaTotals(loadedItem, units)
    : getPathTotals(loadedItem);
}
