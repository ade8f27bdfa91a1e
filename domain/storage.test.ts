import { expect, test } from 'vitest';
import { storageGroup } from './storage';

test.each([
  ['Frozen', 'frozen'],
  ['Keep in the freezer at -18°C', 'frozen'],
  ['CHILLED', 'chilled'],
  ['Keep refrigerated. Can be frozen', 'chilled'],
  ['Store in a cool, dry place. Refrigerate once open', 'ambient'],
  ['Ambient', 'ambient'],
  ['', 'other'],
])('%j is %s', (storage, group) => expect(storageGroup(storage)).toBe(group));
