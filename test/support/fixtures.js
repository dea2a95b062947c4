import {readFileSync} from 'node:fs';
import {join} from 'node:path';

// Each fixture is what a released format wrote, so it is never edited. A new
// format adds files of its own.
export const fixture = name =>
  readFileSync(join(__dirname, '../fixtures', name), 'utf8');
