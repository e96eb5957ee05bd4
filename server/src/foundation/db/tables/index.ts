// The database as Kysely sees it. Times are milliseconds since 1970; flags are 0 or 1.

import type { Selectable } from 'kysely';
import type { AccountTables } from './accounts';
import type { CancellationTables } from './cancellations';
import type { ChatTables } from './chat';
import type { DigestTables } from './digests';
import type { HomeTables } from './homes';
import type { JobTables } from './jobs';
import type { LayerColumns, LayerTables } from './layers';
import type { NoteTables } from './notes';
import type { NotificationTables } from './notifications';
import type { PhotoTables } from './photos';
import type { ReactionTables } from './reactions';
import type { SearchTables } from './search';
import type { WriteKeyTables } from './writeKeys';

export type Tables = AccountTables &
  ChatTables &
  DigestTables &
  HomeTables &
  JobTables &
  LayerTables &
  NotificationTables &
  PhotoTables &
  ReactionTables &
  CancellationTables &
  WriteKeyTables &
  NoteTables &
  SearchTables;

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
export type LayerRow = Selectable<LayerColumns>;

/** Every table, each after those that it refers to: the order in which a backup copies them. */
export const tableNames = Object.keys({
  secrets: true,
  users: true,
  cancellations: true,
  sessions: true,
  writeKeys: true,
  follows: true,
  blocks: true,
  homes: true,
  homeCells: true,
  trails: true,
  trailViewers: true,
  subTrails: true,
  albums: true,
  albumEditors: true,
  trailEditors: true,
  albumMerges: true,
  albumPlaces: true,
  invites: true,
  invitedAlbums: true,
  photos: true,
  cameraClocks: true,
  pictures: true,
  likes: true,
  comments: true,
  notes: true,
  deletedNotes: true,
  notifications: true,
  conversations: true,
  messages: true,
  searchEntries: true,
  jobs: true,
  digests: true,
  photoChanges: true,
} satisfies Record<keyof Tables, true>) as (keyof Tables)[];
