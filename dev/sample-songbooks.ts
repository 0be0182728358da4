import { fileURLToPath } from 'node:url';

/** In the order in which the app lists them. */
export const SAMPLE_SONGBOOK_PATHS = ['songs-of-the-bay', 'cantos-del-camino', 'lieder-am-weg'].map(
  (name) => fileURLToPath(new URL(`songbooks/${name}.json`, import.meta.url))
);
