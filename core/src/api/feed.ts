// The Explore feed.

import * as z from 'zod';
import { digestSchema } from '../journey/digest';
import { limits } from '../limits';
import { endpoint, pageOf, pageQuery } from './endpoint';
import { idField, textField } from './fields';
import { trailSchema } from './models';

export const feedFilters = ['everyone', 'following', 'friends'] as const;
export type FeedFilter = (typeof feedFilters)[number];

const feedChoiceSchema = z.object({
  filter: z.enum(feedFilters).default('everyone'),
  /** A `placeKey`: only trails that pass through that town. */
  place: textField(300).optional(),
});
export type FeedChoice = z.infer<typeof feedChoiceSchema>;

/** Everything that a card shows. */
export const feedCardSchema = trailSchema.extend({ digest: digestSchema });
export type FeedCard = z.infer<typeof feedCardSchema>;

const feedPageSchema = pageOf(feedCardSchema).extend({
  /** On the first page: the reader has trails, and all are of a kind that Explore never lists. */
  ownTrailsUnlisted: z.boolean(),
});
export type FeedPage = z.infer<typeof feedPageSchema>;

export const feedApi = {
  page: endpoint({
    method: 'GET',
    path: '/feed',
    summary: 'Public trails and friends’ trails, newest-updated first',
    query: feedChoiceSchema.extend(pageQuery.shape),
    response: feedPageSchema,
  }),
  changes: endpoint({
    method: 'POST',
    path: '/feed/changes',
    summary: 'What has become of the cards that the reader holds, and what now heads the feed',
    body: feedChoiceSchema.extend({
      held: z
        .array(
          z.object({ id: idField, version: z.int(), likeCount: z.int(), commentCount: z.int() }),
        )
        .max(limits.feedCardsPerCheck),
    }),
    response: z.object({
      goneIds: z.array(z.string()),
      changed: z.array(feedCardSchema),
      newest: trailSchema.pick({ id: true, ownerId: true, updatedAt: true }).nullable(),
    }),
  }),
};
