import { chromiumPath, postgresBinDir } from './programs';

console.log(`Chromium: ${chromiumPath()}\nPostgreSQL: ${postgresBinDir()}`);
