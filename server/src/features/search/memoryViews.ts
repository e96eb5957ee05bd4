// Matches as the API shows them: with the words that matched, and where they were written.

import { foldedWords, markWords, spacedWords, wordStart, type Memory } from '@travel-memory/core';
import type { Context } from '../../foundation/context';
import { isoTime } from '../../foundation/views';
import { isAlbumMatch, otherNameStart, type Match } from './matching';
import type { Term } from './terms';

export type Found = { trail: { id: string; title: string }; match: Match; terms: Term[] };

/** Words and the gaps between them. */
const RUNS_BEFORE = 8;
const EXCERPT_LENGTH = 200;

function excerpt(text: string, query: string) {
  const starts = foldedWords(query).map(wordStart);
  const pieces = text.replace(/\s+/g, ' ').match(/.{1,150}( |$)|.{1,150}/gu) ?? [];
  // Marking takes long, so only the piece with the word is marked, and its neighbours.
  const piece = Math.max(
    0,
    pieces.findIndex((each) => holdsAny(each, starts)),
  );
  const first = Math.max(0, piece - 1);
  const runs = markWords(pieces.slice(first, piece + 2).join(''), query);
  const from = Math.max(0, runs.findIndex(({ marked }) => marked) - RUNS_BEFORE);
  const letters = [
    ...runs
      .slice(from)
      .map((run) => run.text)
      .join('')
      .trim(),
  ];
  const before = from + first > 0 ? '…' : '';
  const after = letters.length > EXCERPT_LENGTH || piece + 2 < pieces.length ? '…' : '';
  return before + letters.slice(0, EXCERPT_LENGTH).join('') + after;
}

function holdsAny(text: string, starts: string[]) {
  const words = spacedWords(text);
  return starts.some((start) => words.includes(start));
}

/** The town, with its district, and with whichever region, country or other name was asked for. */
function placeOf({ places }: Context, { match: { moment, fields }, terms }: Found, query: string) {
  const { town, words } = terms[moment.town]!;
  if (!town) return '';
  const asked = foldedWords(query).filter((_, at) => fields[at] === 'town');
  const starts = asked.map(wordStart);
  const wider = [town.region, town.country].filter(
    (name) => name && holdsAny(name, starts) && !holdsAny(town.name, starts),
  );
  const others = asked.filter((word) => !words.includes(wordStart(word))).map(otherNameStart);
  const other = others.length > 0 && places.otherNames(town).find((name) => holdsAny(name, others));
  const names = [terms[moment.district]!.text, town.name, ...wider].filter(Boolean).join(', ');
  return other ? `${names} (${other})` : names;
}

export async function memoryViews(ctx: Context, page: Found[], query: string): Promise<Memory[]> {
  const noteIds = page.flatMap(({ match: { moment } }) =>
    moment.kind === 'note' ? moment.id : [],
  );
  const notes =
    noteIds.length === 0
      ? []
      : await ctx.db
          .selectFrom('notes')
          .select(['id', 'title', 'text'])
          .where('id', 'in', noteIds)
          .execute();

  return page.map((found) => {
    const { trail, match, terms } = found;
    const { moment, fields, photoCount } = match;
    const textOf = (term: number) => terms[term]!.text;
    const note = notes.find(({ id }) => id === moment.id);
    const named = [
      note?.title,
      (fields.includes('stop') || !note?.title) && textOf(moment.stop),
      fields.includes('album') && textOf(moment.album),
    ];
    const wholeAlbum = isAlbumMatch(fields);
    return {
      id: moment.id,
      trailId: trail.id,
      trailTitle: trail.title,
      albumId: moment.albumId,
      photoId: moment.kind === 'photo' ? moment.id : undefined,
      noteId: moment.kind === 'note' ? moment.id : undefined,
      photoCount,
      color: moment.color,
      ...(moment.kind !== 'album' && {
        takenAt: isoTime(moment.takenAt),
        utcOffsetMinutes: moment.utcOffsetMinutes,
      }),
      title: wholeAlbum ? textOf(moment.album) : named.filter(Boolean).join(' · '),
      text: wholeAlbum ? '' : excerpt(note?.text ?? textOf(moment.writing), query),
      place: placeOf(ctx, found, query),
    };
  });
}
