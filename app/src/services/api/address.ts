// Where the server is on a phone: an address given at build time.

import { t } from '../../i18n';

const configured = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').trim().replace(/\/+$/, '');

function problemOf(address: string) {
  if (!address) return t('common.errors.noServer');
  if (!__DEV__ && !/^https:\/\//i.test(address)) return t('common.errors.insecureServer');
  return undefined;
}

/** Why this build must not talk to its server. The app then shows this and nothing else. */
export const serverProblem: string | undefined = problemOf(configured);
export const serverUrl: string = serverProblem ? '' : configured;
