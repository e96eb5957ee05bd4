// Keeps the queue in IndexedDB. An item and its files always change in one transaction.

import { createStore, get, promisifyRequest } from 'idb-keyval';
import type { Content } from '../images/types';
import { withChange, type Change, type Files, type Part, type QueueItem } from './item';

type Key = Pick<QueueItem, 'id' | 'accountId'>;

const database = createStore('travel-memory-uploads', 'queue');
const itemKey = ({ accountId, id }: Key) => ['item', accountId, id];
const fileKey = ({ id }: Key, part: Part) => ['file', id, part];
/** An array sorts after every string. */
const under = (...prefix: string[]) => IDBKeyRange.bound(prefix, [...prefix, []]);

function writeFiles(store: IDBObjectStore, item: Key, files: Files): void {
  for (const [part, content] of Object.entries(files) as [Part, Content | null][]) {
    if (content) store.put(content, fileKey(item, part));
    else store.delete(fileKey(item, part));
  }
}

export const loadItems = (accountId: string): Promise<QueueItem[]> =>
  database('readonly', (store) => promisifyRequest(store.getAll(under('item', accountId))));

export const loadItem = (item: Key): Promise<QueueItem | undefined> => get(itemKey(item), database);

export const loadFile = (item: Key, part: Part): Promise<Content | undefined> =>
  get(fileKey(item, part), database);

export const saveItems = (entries: [QueueItem, Files][]): Promise<void> =>
  database('readwrite', (store) => {
    for (const [item, files] of entries) {
      store.put(item, itemKey(item));
      writeFiles(store, item, files);
    }
    // From here the browser finishes the copy by itself, even if the page goes away.
    store.transaction.commit();
    return promisifyRequest(store.transaction);
  });

/** Does nothing to an item that is gone. A file given as null is deleted. */
export const changeItems = (changes: [Key, Change, Files?][]): Promise<void> =>
  database('readwrite', (store) => {
    for (const [item, change, files = {}] of changes) {
      const request = store.get(itemKey(item));
      request.onsuccess = () => {
        if (!request.result) return;
        store.put(withChange(request.result, change), itemKey(item));
        writeFiles(store, item, files);
      };
    }
    return promisifyRequest(store.transaction);
  });

export const deleteItems = (items: Key[]): Promise<void> =>
  database('readwrite', (store) => {
    for (const item of items) {
      store.delete(itemKey(item));
      store.delete(under('file', item.id));
    }
    return promisifyRequest(store.transaction);
  });

export const sizeOf = (content: Content): number => (content as Blob).size;

/** An address to show a stored file at, until it is released. */
export function addressOf(content: Content): { uri: string; release(): void } {
  const uri = URL.createObjectURL(content as Blob);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
