// A trail's photos as a journey, at the positions that anyone may be shown.

export { loadJourney } from './cache';
export { loadDigests, type RoutedDigest } from './digests';
export { journeys } from './routes';
