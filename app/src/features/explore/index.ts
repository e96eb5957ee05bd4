export { CommentsButton } from './CommentsButton';
export { LikeButton } from './LikeButton';
