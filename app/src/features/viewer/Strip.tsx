// On a phone the gestures are part of the app's one bundle.

export { default as Strip } from './GestureStrip';
