export { authenticate, type Caller } from './authenticate';
export { readCookie, writeCookie } from './cookies';
export {
  endSessions,
  forgetIdleSessions,
  renewSession,
  startSession,
  type Grant,
} from './lifecycle';
export { hashPassword, passwordMatches } from './passwords';
