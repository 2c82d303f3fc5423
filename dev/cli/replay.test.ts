import { createSquareRoute, simulateFixes } from '../../test/simulateFixes';
import { parseFixLog } from './fixLog';
import { createReplayer } from './replayer';

const HEADER = 't_s,lat,lon,accuracy_m,speed_mps,heading_deg';

describe('parseFixLog', () => {
  test('reads blank cells as unknown', () => {
    expect(parseFixLog(`${HEADER}\n1.5,45,10,4,,\n`)).toMatchObject([
      { timestampMs: 1500, lat: 45, lon: 10, accuracyM: 4, speedMps: null, headingDeg: null },
    ]);
  });

  test('reads a log saved by a spreadsheet like a clean one', () => {
    expect(parseFixLog(`\ufeff${HEADER.toUpperCase()}\r\n0, 45,10,4,1,90\r\n,,,,,\r\n`)).toEqual(
      parseFixLog(`${HEADER}\n0,45,10,4,1,90`),
    );
  });

  test.each([
    ['', 'header lacks t_s, lat, lon'],
    [`${HEADER}\n0,45,10,4,,\n1,north,10,4,,`, 'row 2: lat is "north", which is not a number'],
    [`${HEADER}\n0,95,10,4,,`, 'row 1: lat is 95, outside ±90'],
    [`${HEADER}\n,45,10,4,,`, 'row 1: t_s is blank'],
    [`${HEADER}\n0,45,5,10,5,4,,`, 'row 1: Too many fields'],
  ])('names the fault in %j', (text, expectedMessage) => {
    expect(() => parseFixLog(text)).toThrow(expectedMessage);
  });
});

describe('replayFixes', () => {
  let replayer;
  beforeAll(async () => {
    replayer = await createReplayer();
  });
  afterAll(() => replayer.close());

  test('measures an area with its margin', async () => {
    const result = await replayer.replayFixes('area', simulateFixes(createSquareRoute(100)));
    expect(result.areaM2).toBeCloseTo(10_000, -3);
    expect(result.areaMarginM2).toBeGreaterThan(0);
  });

  test.each([
    ['the clock is set back by an hour', (index) => (index >= 50 ? -3_600_000 : 0)],
    ['one fix is dated a day ahead', (index) => (index === 50 ? 86_400_000 : 0)],
  ])('keeps recording when %s', async (_, getOffsetMs) => {
    const fixes = simulateFixes(createSquareRoute(50)).map((fix, index) => ({
      ...fix,
      timestampMs: fix.timestampMs + getOffsetMs(index),
    }));
    expect((await replayer.replayFixes('path', fixes)).lengthM).toBeCloseTo(200, -1);
  });

  test('gives zeros when too few points were kept', async () => {
    const result = await replayer.replayFixes('area', simulateFixes([[0, 0, 5]]));
    expect(result).toEqual({ vertices: 0, lengthM: 0, areaM2: 0, perimeterM: 0, areaMarginM2: 0 });
  });
});
