// Who sees a trail, and who adds to it.

export { AudienceNotice } from './AudienceNotice';
export { InviteActions } from './InviteActions';
export { LeaveSheet } from './LeaveSheet';
export { levelIcons, settled, type Audience } from './levels';
export { VisibilityBadge } from './VisibilityBadge';
export { VisibilityPicker } from './VisibilityPicker';
