// The server, the connection to it and the session with it.

export { serverProblem, serverUrl } from './address';
export { call, imageSource } from './call';
export { isMetered, isOnline, useMetered, useOnline, watchConnection } from './connection';
export { ApiError, hasStatus, messageOf } from './error';
export { leaveSession, revokeAbandoned, watchAbandoned } from './leaving';
export {
  beginSession,
  currentAccount,
  forgetSession,
  onSignOut,
  setAccount,
  signedInUserId,
  signOutWarnings,
  useAccount,
  useSession,
} from './session';
export { freshAccessToken, restoreSession } from './tokens';
export { send } from './transport';
