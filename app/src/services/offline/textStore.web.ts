// Named texts in a browser: one File each in IndexedDB, so that listing them reads none.

import { createStore, del, get, set, values } from 'idb-keyval';

const store = createStore('answers', 'answers');

export const readText = async (name: string) => (await get<File>(name, store))?.text();

export const writeText = (name: string, text: string) => set(name, new File([text], name), store);

export const removeText = (name: string) => del(name, store);

export const listTexts = async () =>
  (await values<File>(store)).map(({ name, size, lastModified }) => ({
    name,
    size,
    savedAt: lastModified,
  }));
