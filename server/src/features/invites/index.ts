// Co-editing: invites, and the seats that they lead to.

export { coEditorIds, copySeats, endCoEditing, revokeEmptyInvites } from './editors';
export { invites } from './routes';
