import { generatePostcodeTable } from './table';

generatePostcodeTable();
