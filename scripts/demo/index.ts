// Fills an empty server with sample accounts and trails, through the same API that the app uses.

import { emailOf, SAMPLE_PASSWORD } from './people';
import { postTrail } from './post';
import { chat, react, signUpEveryone } from './social';
import { sampleTrails } from './trails';

/** Trails that are posted side by side. The last few go one by one, to lead the feed in order. */
const AT_ONCE = 3;
const IN_ORDER = 3;

export async function fillDemo(baseUrl: string) {
  const cast = await signUpEveryone(baseUrl);
  const waiting = [...sampleTrails];
  async function postUntil(left: number) {
    for (let sample; waiting.length > left && (sample = waiting.shift());) {
      await react(cast, sample, await postTrail(cast, sample));
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, () => postUntil(IN_ORDER)));
  await postUntil(0);
  await chat(cast);
  return { email: emailOf('mara'), password: SAMPLE_PASSWORD };
}
