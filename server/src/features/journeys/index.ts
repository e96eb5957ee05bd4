// A trail's photos as a journey. Every position that leaves the server for anyone but the photo's
// uploader comes from here, with homes and hidden stops concealed.

export { loadHomes, loadJourney } from './cache';
export { loadDigests, type RoutedDigest } from './digests';
export { journeys } from './routes';
