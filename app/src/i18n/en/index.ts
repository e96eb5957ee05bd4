// The app's words in English, in one file for each part of the app.

import account from './account.json';
import album from './album.json';
import brought from './brought.json';
import chat from './chat.json';
import comments from './comments.json';
import common from './common.json';
import corrections from './corrections.json';
import explore from './explore.json';
import filing from './filing.json';
import homes from './homes.json';
import layers from './layers.json';
import map from './map.json';
import notes from './notes.json';
import notifications from './notifications.json';
import people from './people.json';
import search from './search.json';
import settings from './settings.json';
import sharing from './sharing.json';
import timeline from './timeline.json';
import trail from './trail.json';
import uploads from './uploads.json';
import viewer from './viewer.json';

export const translation = {
  account,
  album,
  brought,
  chat,
  comments,
  common,
  corrections,
  explore,
  filing,
  homes,
  layers,
  map,
  notes,
  notifications,
  people,
  search,
  settings,
  sharing,
  timeline,
  trail,
  uploads,
  viewer,
};
