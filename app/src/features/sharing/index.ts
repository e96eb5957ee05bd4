// Who sees a trail, and who adds to it.

export { AudienceBadge } from './AudienceBadge';
export { FooterButton } from './FooterButton';
export { InviteActions } from './InviteActions';
export { LeaveSheet } from './LeaveSheet';
export { OwnerGate } from './OwnerGate';
export { audienceOf, levelIcons, settled, type Audience } from './levels';
export { VisibilityBadge } from './VisibilityBadge';
export { VisibilityPicker } from './VisibilityPicker';
