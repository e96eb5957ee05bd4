// Every string of the app: one file per feature, with keys typed from those files.

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account.json';
import album from './en/album.json';
import chat from './en/chat.json';
import comments from './en/comments.json';
import common from './en/common.json';
import corrections from './en/corrections.json';
import explore from './en/explore.json';
import filing from './en/filing.json';
import layers from './en/layers.json';
import map from './en/map.json';
import notifications from './en/notifications.json';
import people from './en/people.json';
import search from './en/search.json';
import settings from './en/settings.json';
import sharing from './en/sharing.json';
import timeline from './en/timeline.json';
import trail from './en/trail.json';
import uploads from './en/uploads.json';
import viewer from './en/viewer.json';

const translation = {
  account,
  album,
  chat,
  comments,
  common,
  corrections,
  explore,
  filing,
  layers,
  map,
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

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native never reads text as markup.
  interpolation: { escapeValue: false },
});

/** For code outside components, which use `useTranslation`. */
export const t = i18n.t;
