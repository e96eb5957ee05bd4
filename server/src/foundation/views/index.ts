// Rows as the API shows them, for the resources that several features return.

export { albumView, albumViews, subTrailView, trailView, trailViews } from './layers';
export {
  accountOf,
  accountView,
  notificationView,
  peopleById,
  personColumns,
  personView,
  searchTextOf,
} from './people';
export { isoTime, optionalTime } from './time';
