// The migrations, applied in order of name. A released one is never edited.

import { accounts } from './0001-accounts';
import { layers } from './0002-layers';
import { photos } from './0003-photos';
import { reactions } from './0004-reactions';
import { notifications } from './0005-notifications';
import { jobs } from './0006-jobs';
import { chat } from './0007-chat';
import { search } from './0008-search';
import { digests } from './0009-digests';
import { feed } from './0010-feed';
import { homes } from './0011-homes';
import { districts } from './0012-districts';
import { knownDates } from './0013-known-dates';
import { withheld } from './0014-withheld';
import { commentNotices } from './0015-comment-notices';
import { storedHomes } from './0015-homes';
import { unseenBlocks } from './0015-unseen-blocks';
import { writeKeys } from './0016-write-keys';
import { cancellations } from './0017-cancellations';
import { nearPlaces } from './0018-near-places';
import { clockSteps } from './0020-clock-steps';
import { looks } from './0021-looks';
import { photoChanges } from './0022-photo-changes';
import { rescore } from './0022-rescore';
import { uploaders } from './0022-uploaders';
import { together } from './0024-together';
import { notes } from './0030-notes';
import { shownDistricts } from './0031-shown-districts';
import type { Migration } from './builder';

export const migrations: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-layers': layers,
  '0003-photos': photos,
  '0004-reactions': reactions,
  '0005-notifications': notifications,
  '0006-jobs': jobs,
  '0007-chat': chat,
  '0008-search': search,
  '0009-digests': digests,
  '0010-feed': feed,
  '0011-homes': homes,
  '0012-districts': districts,
  '0013-known-dates': knownDates,
  '0014-withheld': withheld,
  '0015-comment-notices': commentNotices,
  '0015-homes': storedHomes,
  '0015-unseen-blocks': unseenBlocks,
  '0016-write-keys': writeKeys,
  '0017-cancellations': cancellations,
  '0018-near-places': nearPlaces,
  '0020-clock-steps': clockSteps,
  '0021-looks': looks,
  '0022-photo-changes': photoChanges,
  '0022-rescore': rescore,
  '0022-uploaders': uploaders,
  '0024-together': together,
  '0030-notes': notes,
  '0031-shown-districts': shownDistricts,
};
