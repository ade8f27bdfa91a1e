import { readFileSync } from 'node:fs';
import { distanceKm, locatePostcode } from '../../domain/postcodes';
import { centresFromOutcodeFile } from './centres';

const [file] = process.argv.slice(2);
if (!file) throw new Error('Name a CSV of true centres, with outcode, lat and lng columns');

const truth = Object.entries(centresFromOutcodeFile(readFileSync(file, 'utf8')));
const errors = truth
  .flatMap(([outcode, [lat, lng]]) => {
    const position = locatePostcode(`${outcode} 1AA`);
    return position ? distanceKm(position, { lat, lng }) : [];
  })
  .sort((a, b) => a - b);
const percentile = (share: number) => `${errors[Math.ceil(errors.length * share) - 1]?.toFixed(1)} km`;

console.log(`Resolved ${errors.length} of ${truth.length}`);
console.log(`Error: median ${percentile(0.5)}, 90th percentile ${percentile(0.9)}, worst ${percentile(1)}`);
