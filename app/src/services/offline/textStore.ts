// Named texts on a phone: one file each, in the folder that the system may empty when space is short.

import { Directory, File, Paths } from 'expo-file-system';

type TextEntry = { name: string; size: number; savedAt: number };

const folder = () => new Directory(Paths.cache, 'answers');

export async function readText(name: string): Promise<string | undefined> {
  const file = new File(folder(), name);
  return file.exists ? file.text() : undefined;
}

export async function writeText(name: string, text: string) {
  folder().create({ idempotent: true, intermediates: true });
  new File(folder(), name).write(text);
}

export async function removeText(name: string) {
  const file = new File(folder(), name);
  if (file.exists) file.delete();
}

export async function listTexts(): Promise<TextEntry[]> {
  const entries = folder().exists ? folder().list() : [];
  return entries
    .filter((entry) => entry instanceof File)
    .map((file) => ({ name: file.name, size: file.size, savedAt: file.lastModified ?? 0 }));
}
