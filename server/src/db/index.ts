export { readBulk } from './bulk';
export { chunksOf } from './chunks';
export type { Db, Engine, Tx } from './engine';
export { openDatabase } from './open';
export { readCursor, readPage, toPage, type SortKey } from './paging';
export { prepared } from './prepared';
export type { LayerRow, Row, Tables } from './tables';
export { afterCommit, transact } from './transaction';
export { holdsText } from './text';
