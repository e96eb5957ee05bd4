// A trail's photos in order, and what is made of them: days, stops, the story.

export * from './days';
export * from './digest';
export * from './highlights';
export * from './homes';
export * from './photo';
export * from './runs';
export * from './spots';
export * from './stacks';
export * from './stale';
export * from './stops';
export * from './story';
export * from './telltale';
export * from './wire';
