import { parse } from 'postcode';
import { POSTCODE_CENTRES } from './postcodes.generated';
import type { Branch } from './wire/branches';

export interface Position {
  lat: number;
  lng: number;
}

type DeliveringBranch = Pick<Branch, 'id' | 'lat' | 'lng' | 'deliveryPostcodePrefixes'>;

const EARTH_RADIUS_KM = 6371;

const squeeze = (text: string) => text.replace(/\s/g, '').toUpperCase();

/** The zones that hold a postcode, narrowest first: E1W, E1 and E for "e1w2ab". None if it is malformed. */
function zonesOf(postcode: string): string[] {
  const parts = parse(squeeze(postcode));
  return parts.valid ? [parts.outcode, parts.district, parts.area] : [];
}

/** `E1` covers E1 and E1W but not E14; `E` covers area E but not EC or EN. */
export function prefixCovers(prefix: string, postcode: string): boolean {
  return zonesOf(postcode).includes(squeeze(prefix));
}

/** Roughly where a postcode is, or undefined when it is malformed or its district is not in the bundled table. */
export function locatePostcode(postcode: string): Position | undefined {
  for (const zone of zonesOf(postcode)) {
    const centre = POSTCODE_CENTRES[zone];
    if (centre) return { lat: centre[0], lng: centre[1] };
  }
  return undefined;
}

/** As the crow flies. */
export function distanceKm(from: Position, to: Position): number {
  const radians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

export function nearestFirst<Place extends Position>(places: readonly Place[], from: Position): Place[] {
  return [...places].sort((a, b) => distanceKm(from, a) - distanceKm(from, b));
}

/** Undefined when there are no branches or the postcode cannot be placed. */
export function nearestBranch<B extends Position>(branches: readonly B[], postcode: string): B | undefined {
  const position = locatePostcode(postcode);
  return position && nearestFirst(branches, position)[0];
}

/** Of the branches that cover a postcode: the customer's default, else the nearest. Undefined when none does. */
export function deliveringBranch<B extends DeliveringBranch>(
  branches: readonly B[],
  postcode: string,
  defaultBranchId?: string | null,
): B | undefined {
  const covering = branches.filter((branch) =>
    branch.deliveryPostcodePrefixes.some((prefix) => prefixCovers(prefix, postcode)),
  );
  return (
    covering.find(({ id }) => id === defaultBranchId) ?? nearestBranch(covering, postcode) ?? covering[0]
  );
}
