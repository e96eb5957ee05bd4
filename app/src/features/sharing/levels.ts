// The four levels of visibility, and the audience that a level and a custom list make together.

import type { Trail, Visibility } from '@travel-memory/core';

export type Audience = { visibility: Visibility; allowedUserIds: string[] };

export const levelIcons: Record<Visibility, string> = {
  private: 'lock-outline',
  custom: 'account-check-outline',
  friends: 'account-multiple',
  public: 'earth',
};

/** A list that was tried and then left for another level is not sent. */
export const settled = ({ visibility, allowedUserIds }: Audience): Audience => ({
  visibility,
  allowedUserIds: visibility === 'custom' ? allowedUserIds : [],
});

/** A trail that does not exist yet is private. */
export const audienceOf = (trail?: Trail): Audience => ({
  visibility: trail?.visibility ?? 'private',
  allowedUserIds: trail?.allowedUserIds ?? [],
});
