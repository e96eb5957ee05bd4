// A module runs when it is first used. These listen from the start, to a sign-out for example,
// whether or not their screens are ever opened.

import '../data/client';
import '../data/refresh';
import '../features/chat/outbox';
import '../features/notes/drafts';
import '../features/uploads/brought/captions';
import '../features/uploads/brought/leftOut';
import '../features/uploads/pick/copies';
import '../features/uploads/UploadsHost';
import '../services/cancellations';
import '../services/drafts';
import '../services/notices';
import '../services/sharedFiles';
import './linking';
