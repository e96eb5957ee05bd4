// Rows as the API shows them, for the resources that several features return.

export { albumView, albumViews, editorsOf, subTrailView, trailView, trailViews } from './layers';
export { notificationViews } from './notifications';
export {
  accountOf,
  accountView,
  peopleById,
  personColumns,
  personView,
  searchTextOf,
} from './people';
export { isoTime, optionalTime } from './time';
