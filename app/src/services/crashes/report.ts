// What a crash report may hold: the error, its stack, and which screens and routes came before it.

import type { Breadcrumb, BrowserOptions, ErrorEvent } from '@sentry/browser';
import { SECOND } from '@travel-memory/core';

const BREADCRUMBS_KEPT = 30;
const HIDDEN = '[hidden]';

/** Whatever an error message may quote of a user's data. */
const PRIVATE_PARTS = [
  /\b(?:data|blob|file|content|https?):\S+/g,
  /\S+@\S+/g,
  /[\w-]{20,}(?:\.[\w-]+)*/g,
  /-?\d+\.\d+/g,
  /["“{[][^]*/g,
  // In single quotes, engines name properties. Anything else there is a value.
  /(?<!\w)'(?![a-z]\w*')[^]*/g,
];

let breadcrumbs: Breadcrumb[] = [];

/** `message` is a screen's name or a route's pattern, never anything with a user's data in it. */
export function leaveBreadcrumb(category: 'navigation' | 'http', message: string) {
  breadcrumbs = [...breadcrumbs, { category, message, timestamp: Date.now() / SECOND }].slice(
    -BREADCRUMBS_KEPT,
  );
}

export const withoutPrivateParts = (text: string) =>
  PRIVATE_PARTS.reduce((rest, part) => rest.replace(part, '\0'), text).replaceAll('\0', HIDDEN);

/** Built up from what is allowed, so that nothing an SDK adds can slip through. */
function allowedPartsOf(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, environment, sdk } = event;
  const values = event.exception?.values?.map(({ type, value = '', stacktrace, mechanism }) => ({
    type,
    value: withoutPrivateParts(value),
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      // An error with no stack of its own is blamed on the page's address.
      frames: stacktrace?.frames?.filter((frame) =>
        /\.(js|bundle|jsbundle)\b/.test(frame.filename ?? ''),
      ),
    },
  }));
  return {
    type,
    event_id,
    timestamp,
    platform,
    level,
    release,
    environment,
    sdk,
    exception: { values },
    breadcrumbs,
  };
}

export const reportOptions = {
  sendDefaultPii: false,
  sendClientReports: false,
  maxBreadcrumbs: 0,
  beforeSend: allowedPartsOf,
} satisfies BrowserOptions;
