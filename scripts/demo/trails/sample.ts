// Reads a sample trail's table into the photos that it stands for.

import { DAY, formatClock, HOUR, MINUTE, type Visibility } from '@travel-memory/core';
import type { Painting } from '../paint';
import { scenes, type Scene } from '../paint/scenes';
import type { Handle } from '../people';
import { randomFrom } from '../random';

export type SampleTrail = {
  owner: Handle;
  title: string;
  description: string;
  /** Public, unless given. */
  visibility?: Visibility;
  /** The first day. */
  from: string;
  /**
   * A line is a sub-trail's title, or a stop in it:
   * `album | day hour | latitude longitude | a scene for each photo | caption | uploader`.
   * A star marks the scene that is the trail's cover.
   */
  table: string;
};

export type SamplePhoto = {
  subTrail: string;
  album: string;
  /** Its stop's day and hour, as the table gives them. */
  when?: string;
  uploader: Handle;
  caption: string;
  isCover: boolean;
  painting: Painting;
  meta: { localTime: string; lat: number | null; lng: number | null };
};

const numbers = (text = '') => text.split(' ').filter(Boolean).map(Number);

function sceneNamed(name: string): Scene {
  if (!(name in scenes)) throw new Error(`There is no scene called "${name}"`);
  return name as Scene;
}

export function photosOf({ owner, title, from, table }: SampleTrail): SamplePhoto[] {
  const random = randomFrom(title);
  const stroll = (degrees?: number) =>
    degrees === undefined ? null : degrees + random.between(-0.0006, 0.0006);
  let subTrail = '';

  return table.split('\n').flatMap((line) => {
    const [album = '', when, where, views, caption = '', uploader = owner] = line
      .split('|')
      .map((cell) => cell.trim());
    if (!views) subTrail = album;
    const [day = 1, hour = 12] = numbers(when);
    const [lat, lng] = numbers(where);
    let clock = Date.parse(from) + (day - 1) * DAY + hour * HOUR;

    return (views?.split(' ') ?? []).map((view, index) => {
      clock += Math.round(random.between(4, 26) * MINUTE);
      const painting = {
        scene: sceneNamed(view.replace('*', '')),
        hour: (clock % DAY) / HOUR,
        seed: `${title} ${clock}`,
        upright: index > 1 && random.chance(0.25),
      };
      const meta = { localTime: formatClock(clock), lat: stroll(lat), lng: stroll(lng) };
      return {
        subTrail,
        album,
        when,
        uploader: uploader as Handle,
        isCover: view.startsWith('*'),
        caption: index === 0 ? caption : '',
        painting,
        meta,
      };
    });
  });
}
