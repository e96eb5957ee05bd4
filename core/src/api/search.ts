// Finding people and trails, and each user's recent queries.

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

export const searchApi = {
  search: endpoint({
    method: 'GET',
    path: '/search',
    summary: 'The first page of both matching users and matching trails',
    query: z.object({ q: searchField }),
    response: z.object({ users: z.array(personSchema), trails: z.array(trailSchema) }),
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
    response: pageOf(trailSchema),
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
