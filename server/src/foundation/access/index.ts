// The one place that answers "may this viewer see or change this?". Nothing here is cached.

import { commentRules } from './comments';
import { layerRules } from './layers';
import { noteRules } from './notes';
import { peopleRules } from './people';
import { photoRules } from './photos';
import { callerRules } from './rule';

export const allow = {
  ...callerRules,
  ...commentRules,
  ...layerRules,
  ...noteRules,
  ...peopleRules,
  ...photoRules,
};

export {
  canSeeContribution,
  canSeeTrail,
  canSeeUser,
  coEditing,
  contributors,
  notBlocked,
} from './conditions';
export { changeablePhotos, checkSelection, type Selection } from './photos';
export { followsOwner, isInFeed, isListable } from './feed';
export { seatsTaken, type Checked } from './layers';
export { contributionsTo, conversationsOf, notificationsOf } from './people';
export type { Rule } from './rule';
export { memberViewer, type Viewer } from './viewer';
