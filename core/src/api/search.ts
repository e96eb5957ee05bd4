// Finding people, trails and one's own memories, and each user's recent queries.

import * as z from 'zod';
import { limits } from '../limits';
import { endpoint, pageOf, pageQuery } from './endpoint';
import { textField } from './fields';
import { personSchema, trailSchema, timeSchema } from './models';

export const searchField = textField(limits.searchMax).refine(
  (text) => [...text].length >= limits.searchMin,
  `Type at least ${limits.searchMin} characters`,
);

const pagedSearch = pageQuery.extend({ q: searchField });

export const searchEntrySchema = z.object({
  query: z.string(),
  at: timeSchema,
});

export const foundTrailSchema = trailSchema.extend({
  matchedPlaces: z
    .array(z.string())
    .optional()
    .describe('The places that matched, like "Florence (Firenze)". Empty if the title did'),
});
export type FoundTrail = z.infer<typeof foundTrailSchema>;

export const memorySchema = z.object({
  id: z.string().describe('Of the note, else the photo, else the album'),
  trailId: z.string(),
  trailTitle: z.string(),
  albumId: z.string(),
  photoId: z.string().optional().describe('The first of those that this result stands for'),
  noteId: z.string().optional(),
  photoCount: z.int(),
  color: z.string().optional(),
  takenAt: timeSchema.optional().describe('Left out for an empty album'),
  utcOffsetMinutes: z.int().optional(),
  title: z.string().describe('The note’s title, or the name of the stop or album. May be empty'),
  text: z.string().describe('The caption or note, around the first word that matched'),
  place: z.string().describe('Like "Trastevere, Rome" or "Florence (Firenze)". May be empty'),
});
export type Memory = z.infer<typeof memorySchema>;

export const searchApi = {
  search: endpoint({
    method: 'GET',
    path: '/search',
    summary: 'The first page of both matching users and matching trails',
    query: z.object({ q: searchField }),
    response: z.object({ users: z.array(personSchema), trails: z.array(foundTrailSchema) }),
  }),
  searchUsers: endpoint({
    method: 'GET',
    path: '/search/users',
    summary: 'Users by handle or name',
    query: pagedSearch,
    response: pageOf(personSchema),
  }),
  searchTrails: endpoint({
    method: 'GET',
    path: '/search/trails',
    summary: 'Trails that you may see, by title or place',
    query: pagedSearch,
    response: pageOf(foundTrailSchema),
  }),
  searchMemories: endpoint({
    method: 'GET',
    path: '/search/memories',
    summary: 'Photos, notes and albums in the trails that you own or co-edit',
    query: pagedSearch,
    response: pageOf(memorySchema),
  }),
  listRecent: endpoint({
    method: 'GET',
    path: '/search/recent',
    summary: 'Your recent queries, newest first',
    response: pageOf(searchEntrySchema),
  }),
  addRecent: endpoint({
    method: 'POST',
    path: '/search/recent',
    summary: 'Remember a query',
    body: z.object({ query: searchField }),
  }),
  clearRecent: endpoint({
    method: 'DELETE',
    path: '/search/recent',
    summary: 'Forget your recent queries',
  }),
};
