import type { Position } from '@/domain/postcodes';
import { COASTLINES } from './coastlines';

export const PIN_SIZE = 14;
export const LABEL_HEIGHT = 14;
const LETTER_WIDTH = 7.5;

const BOUNDS = { north: 59.6, south: 49.4, west: -10.8, east: 2.8 };
// At these latitudes a degree of longitude is 0.58 of a degree of latitude.
const project = ({ lat, lng }: Position) => ({ x: (lng - BOUNDS.west) * 58, y: (BOUNDS.north - lat) * 100 });
const EXTENT = project({ lat: BOUNDS.south, lng: BOUNDS.east });

interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

const overlap = (a: Box, b: Box) =>
  a.left < b.left + b.width &&
  b.left < a.left + a.width &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;

export function landPicture(fill: string, stroke: string) {
  const outlines = COASTLINES.map((coast) => {
    const points = coast
      .trim()
      .split(/\s+/)
      .map((pair) => {
        const [lat = 0, lng = 0] = pair.split(',').map(Number);
        const { x, y } = project({ lat, lng });
        return `${x.toFixed(1)},${y.toFixed(1)}`;
      });
    return `<polygon points="${points.join(' ')}"/>`;
  });
  const size = `width="${EXTENT.x}" height="${EXTENT.y}" viewBox="0 0 ${EXTENT.x} ${EXTENT.y}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} fill="${fill}" stroke="${stroke}" stroke-linejoin="round">${outlines.join('')}</svg>`;
  return { uri: `data:image/svg+xml;base64,${btoa(svg)}` };
}

/** Puts places on the picture, fitted and centred in `frame`. A label takes the first clear side, or is left off. */
export function placePins<Place extends Position & { name: string }>(
  places: Place[],
  frame: { width: number; height: number },
) {
  const scale = Math.min(frame.width / EXTENT.x, frame.height / EXTENT.y);
  const pins = places.map((place) => {
    const { x, y } = project(place);
    return {
      place,
      x: frame.width / 2 + (x - EXTENT.x / 2) * scale,
      y: frame.height / 2 + (y - EXTENT.y / 2) * scale,
    };
  });
  const taken: Box[] = pins.map(({ x, y }) => ({
    left: x - PIN_SIZE / 4,
    top: y - PIN_SIZE / 4,
    width: PIN_SIZE / 2,
    height: PIN_SIZE / 2,
  }));

  return pins.map((pin) => {
    const width = (pin.place.name.length + 1) * LETTER_WIDTH;
    const gap = PIN_SIZE / 2 + 1;
    const sides = [-0.5, 0, -1, 0.4, -1.4].flatMap((rise) =>
      [gap, -gap - width].map((dx) => ({ dx, dy: rise * LABEL_HEIGHT, width })),
    );
    const boxOf = ({ dx, dy }: { dx: number; dy: number }) => ({
      left: pin.x + dx,
      top: pin.y + dy,
      width,
      height: LABEL_HEIGHT,
    });
    const label = sides.find((side) => {
      const box = boxOf(side);
      return box.left >= 0 && box.left + width <= frame.width && !taken.some((other) => overlap(box, other));
    });
    if (label) taken.push(boxOf(label));
    return { ...pin, label };
  });
}
