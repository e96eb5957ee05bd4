// What a test of the app needs.

export { failNext, requests, setOffline } from './network';
export { addPhoto, JPEG_URI, makeTrail, PASSWORD, signIn, signUp, type TestUser } from './people';
export { renderScreen } from './render';
export { press, shows } from './user';
