// Where image bytes live. A key is `<user id>/<name>`, so an account's files can be found by prefix.

export type FileStore = {
  /** Resolves once the bytes are durable. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Buffer | undefined>;
  /** Keys that do not exist are ignored. */
  remove(keys: string[]): Promise<void>;
  list(): AsyncIterable<string>;
  /** Removes all that a user stored, also what an interrupted upload left. */
  removeUser(userId: string): Promise<void>;
  close(): void;
};
