// Keeps the queue in the app's document directory, which the system never clears: a folder per item.

import { Directory, File, Paths } from 'expo-file-system';
import type { Content } from '../images/types';
import { withChange, type Change, type Files, type Part, type QueueItem } from './item';

type Key = Pick<QueueItem, 'id' | 'accountId'>;

const RECORD = 'item.json';
const NEXT_RECORD = 'item.next.json';

// Paths are never stored: on iOS the document directory moves with each update of the app.
const queueFolder = (accountId: string) => new Directory(Paths.document, 'uploads', accountId);
const folderOf = ({ accountId, id }: Key) => new Directory(queueFolder(accountId), id);

function readRecord(folder: Directory): QueueItem | undefined {
  // Replacing a file deletes it first, so a sudden stop can leave only its successor.
  const file = [RECORD, NEXT_RECORD].map((name) => new File(folder, name)).find((f) => f.exists);
  try {
    return file && (JSON.parse(file.textSync()) as QueueItem);
  } catch {
    return undefined;
  }
}

/** New files go in first and old ones out last, so a record never names a file that is missing. */
function write(item: QueueItem, files: Files): void {
  const folder = folderOf(item);
  const parts = Object.entries(files);
  for (const [part, uri] of parts) {
    if (uri) new File(uri as string).moveSync(new File(folder, part), { overwrite: true });
  }
  const record = new File(folder, NEXT_RECORD);
  record.write(JSON.stringify(item));
  record.moveSync(new File(folder, RECORD), { overwrite: true });
  for (const [part, uri] of parts) {
    const file = new File(folder, part);
    if (!uri && file.exists) file.delete();
  }
}

export async function loadItems(accountId: string): Promise<QueueItem[]> {
  const queue = queueFolder(accountId);
  const folders = queue.exists ? queue.list().filter((entry) => entry instanceof Directory) : [];
  return folders.flatMap((folder) => readRecord(folder) ?? []);
}

export const loadItem = async (item: Key): Promise<QueueItem | undefined> =>
  readRecord(folderOf(item));

export async function loadFile(item: Key, part: Part): Promise<Content | undefined> {
  const file = new File(folderOf(item), part);
  return file.exists ? file.uri : undefined;
}

/** Takes the files over: they are the pickers' and the manipulator's copies in the cache. */
export async function saveItems(entries: [QueueItem, Files][]): Promise<void> {
  for (const [item, files] of entries) {
    folderOf(item).create({ intermediates: true, idempotent: true });
    write(item, files);
  }
}

/** Does nothing to an item that is gone. A file given as null is deleted. */
export async function changeItems(changes: [Key, Change, Files?][]): Promise<void> {
  for (const [item, change, files = {}] of changes) {
    const stored = readRecord(folderOf(item));
    if (stored) write(withChange(stored, change), files);
  }
}

export async function deleteItems(items: Key[]): Promise<void> {
  for (const folder of items.map(folderOf)) if (folder.exists) folder.delete();
}

export const sizeOf = (content: Content): number => new File(content as string).size;

/** An address to show a stored file at, until it is released. */
export const addressOf = (content: Content): { uri: string; release?(): void } => ({
  uri: content as string,
});
