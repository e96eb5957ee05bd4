// A trail's photos in order, and what is made of them: days, stops, the story.

export * from './days';
export * from './digest';
export * from './homes';
export * from './photo';
export * from './runs';
export { cellKey, HOME_SPREAD_DAYS, livedInCells } from './spots';
export * from './stops';
export * from './story';
export * from './wire';
