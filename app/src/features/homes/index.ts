// Keeping where people live off the map.

export { HomeQuestionCard } from './HomeQuestionCard';
export { PickedReview, type PickedPhotos } from './review/PickedReview';
export type { ReviewProps } from './review/ReviewSheet';
export { TrailReview } from './review/TrailReview';
export { useMarkHome } from './useMarkHome';
