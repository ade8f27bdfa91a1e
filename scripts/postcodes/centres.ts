import { parse } from 'csv-parse/sync';
import { validOutcode } from 'postcode';
import { z } from 'zod';

/** Latitude and longitude by outward code. */
export type Centres = Record<string, [lat: number, lng: number]>;

export interface Place {
  name: string;
  lat: number;
  lng: number;
}

const AREA_LINE = /^([A-Z]{1,2}):(.+)$/;
const DISTRICT_ENTRY = /^((?:\d+(?:-\d+|[A-Z])? )+)(.+)$/;

function districtsOf(runs: string): string[] {
  return runs
    .trim()
    .split(' ')
    .flatMap((run) => {
      const [first = 0, last] = run.split('-').map(Number);
      return last === undefined
        ? run
        : Array.from({ length: last - first + 1 }, (_, step) => `${first + step}`);
    });
}

function parseArea(line: string): [district: string, placeName: string][] {
  const [, area, entries] = AREA_LINE.exec(line) ?? [];
  if (!area || !entries) throw new Error(`Cannot read the district list at "${line}"`);
  return entries.split(';').flatMap((entry) => {
    const [, runs, name] = DISTRICT_ENTRY.exec(entry.trim()) ?? [];
    if (!runs || !name) throw new Error(`Cannot read "${entry.trim()}" in area ${area}`);
    return districtsOf(runs).map((district): [string, string] => [area + district, name]);
  });
}

/** Places every district in the list. Of places that share a name, the one amid its area's others wins. */
export function centresFromDistrictList(list: string, places: readonly Place[]): Centres {
  const namesakes = new Map<string, Place[]>();
  for (const place of places) namesakes.set(place.name, [...(namesakes.get(place.name) ?? []), place]);

  const centres: Centres = {};
  const unknown = new Set<string>();
  for (const line of list.split('\n').filter((text) => text.trim() && !text.startsWith('#'))) {
    const districts = parseArea(line.trim());
    const remoteness = (place: Place) =>
      districts.reduce((sum, [, name]) => {
        const gaps = namesakes.get(name)?.map(({ lat, lng }) => Math.hypot(lat - place.lat, lng - place.lng));
        return sum + Math.min(...(gaps ?? [0]));
      }, 0);
    for (const [district, name] of districts) {
      if (district in centres) throw new Error(`${district} is in the district list twice`);
      const [place] = namesakes.get(name)?.toSorted((a, b) => remoteness(a) - remoteness(b)) ?? [];
      if (place) centres[district] = [place.lat, place.lng];
      else unknown.add(`${name} (${district})`);
    }
  }
  if (unknown.size > 0) throw new Error(`GeoNames has no place named ${[...unknown].join(', ')}`);
  return centres;
}

const degrees = (name: string, min: number, max: number) => {
  const message = `${name} must be a number from ${min} to ${max}`;
  return z
    .string(message)
    .min(1, message)
    .transform(Number)
    .pipe(z.number(message).min(min, message).max(max, message));
};

const outcodeRowSchema = z.object({
  outcode: z
    .string('outcode is missing')
    .toUpperCase()
    .refine(validOutcode, 'outcode must be like E1 or SW1A'),
  lat: degrees('lat', 49, 61),
  lng: degrees('lng', -9, 2),
});

/** Reads a CSV with `outcode`, `lat` and `lng` columns. */
export function centresFromOutcodeFile(csv: string): Centres {
  const rows = parse<{ record: unknown; info: { lines: number } }>(csv, {
    columns: (header: string[]) => header.map((name) => name.toLowerCase()),
    bom: true,
    trim: true,
    skip_empty_lines: true,
    info: true,
  });
  if (rows.length === 0) throw new Error('The outcode file has no rows');
  const centres: Centres = {};
  for (const { record, info } of rows) {
    const { data, error } = outcodeRowSchema.safeParse(record);
    if (error) throw new Error(`Line ${info.lines} of the outcode file: ${error.issues[0]?.message}`);
    centres[data.outcode] = [data.lat, data.lng];
  }
  return centres;
}
