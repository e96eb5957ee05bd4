// Keeps counts, dates and covers right, in the same transaction as the change.

export { CHANGES_KEPT, changeTrail, claimTrail } from './change';
export * from './withholding';
export { summarise } from './layers';
export { recountReactions } from './reactions';
