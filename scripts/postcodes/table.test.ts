import { mkdtempSync, readFileSync, rmSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { distanceKm } from '../../domain/postcodes';
import { centresFromDistrictList, centresFromOutcodeFile } from './centres';
import { generatePostcodeTable } from './table';

const dir = mkdtempSync(join(tmpdir(), 'larder-postcodes-'));
afterAll(() => rmSync(dir, { recursive: true }));

describe('the district list', () => {
  const places = [
    { name: 'Newport', lat: 52.8, lng: -2.4 },
    { name: 'Newport', lat: 51.6, lng: -3 },
    { name: 'Usk', lat: 51.7, lng: -2.9 },
  ];

  test('expands runs, and takes the namesake that lies among its neighbours', () => {
    expect(centresFromDistrictList('# note\nNP: 10 19-20 Newport; 15 Usk\n', places)).toEqual({
      NP10: [51.6, -3],
      NP19: [51.6, -3],
      NP20: [51.6, -3],
      NP15: [51.7, -2.9],
    });
  });

  test.each([
    ['NP: 15 Nowhere', 'no place named Nowhere (NP15)'],
    ['NP: 10-15 Newport; 15 Usk', 'NP15 is in the district list twice'],
    ['NP: Usk', 'Cannot read "Usk" in area NP'],
    ['Newport', 'Cannot read the district list'],
  ])('refuses "%s"', (list, message) => {
    expect(() => centresFromDistrictList(list, places)).toThrow(message);
  });

  test('covers all 124 areas, with no district stranded far from the rest of its area', async () => {
    const target = join(dir, 'default.ts');
    generatePostcodeTable('', target);
    const { POSTCODE_CENTRES } = await import(target);
    const at = (district) => ({ lat: POSTCODE_CENTRES[district][0], lng: POSTCODE_CENTRES[district][1] });
    const areaOf = (district) => district.replace(/\d.*/, '');
    const districts = Object.keys(POSTCODE_CENTRES);
    const reachKm = (area) => (['BT', 'HS', 'IV', 'KW', 'LL', 'PA', 'PH'].includes(area) ? 200 : 110);
    const stranded = (district) => {
      const area = areaOf(district);
      const first = districts.find((other) => areaOf(other) === area);
      return distanceKm(at(district), at(first)) > reachKm(area);
    };

    expect(new Set(districts.map(areaOf)).size).toBe(124);
    expect(districts.filter(stranded)).toEqual([]);
  });
});

describe('a file of exact centres', () => {
  test('is read as a spreadsheet saves it', () => {
    expect(centresFromOutcodeFile('\uFEFFTown,Outcode,Lat,Lng\r\nLondon, e1w ,51.5,-0.06\r\n\r\n')).toEqual({
      E1W: [51.5, -0.06],
    });
  });

  test.each([
    ['outcode,lat,lng\nE1,51.5,0\nE2,,', 'Line 3 of the outcode file: lat must be a number'],
    ['outcode,lat,lng\nE1,0,0', 'lat must be a number from 49 to 61'],
    ['outcode,lat,lng\nE1 4AB,51.5,0', 'outcode must be like E1'],
    ['outcode,lat\nE1,51.5', 'lng must be a number'],
    ['outcode,lat,lng\n', 'has no rows'],
  ])('is refused when it reads %j', (csv, message) => {
    expect(() => centresFromOutcodeFile(csv)).toThrow(message);
  });

  test('replaces the default, and the table is rewritten only when the file changes', () => {
    const [file, target] = [join(dir, 'outcodes.csv'), join(dir, 'exact.ts')];
    writeFileSync(file, 'outcode,lat,lng\nE1,51.51734,-0.05912');
    generatePostcodeTable(file, target);
    expect(readFileSync(target, 'utf8')).toContain('[51.517,-0.059]}');

    utimesSync(target, 0, 0);
    generatePostcodeTable(file, target);
    expect(statSync(target).mtimeMs).toBe(0);

    writeFileSync(file, 'outcode,lat,lng\nE1,52,-1');
    generatePostcodeTable(file, target);
    expect(readFileSync(target, 'utf8')).toContain('[52,-1]}');
  });
});
