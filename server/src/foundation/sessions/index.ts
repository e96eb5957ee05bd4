export { authenticate, checkSession, type Caller } from './authenticate';
export { readCookie, writeCookie } from './cookies';
export {
  endSessions,
  CLOSE_SOCKETS,
  handleSessionJobs,
  renewSession,
  startSession,
  type Grant,
} from './lifecycle';
export { hashPassword, passwordMatches } from './passwords';
export { writeAs } from './writing';
