// What the sample accounts do with each other: following, likes, comments and a chat.

import { accountsApi, chatApi, peopleApi, reactionsApi, settingsApi } from '@travel-memory/core';
import { callerAt, type Caller } from './client';
import { emailOf, people, SAMPLE_PASSWORD, type Handle } from './people';
import { randomFrom } from './random';
import type { SampleTrail } from './trails/sample';

export type Member = { id: string; call: Caller };
export type Cast = Record<Handle, Member>;

const handles = Object.keys(people) as Handle[];

const REMARKS = [
  'That light! What time did you have to get up?',
  'Straight onto my list.',
  'How many days would you give it, if you went again?',
  'The third picture belongs on a wall.',
  'Next time I am coming with you.',
  'I have replayed the route twice now.',
] as const;

const CHAT: [from: Handle, to: Handle, text: string][] = [
  ['ines', 'mara', 'The courgettes are back. Do you want some? Please want some.'],
  ['ken', 'mara', 'I added mine to Cliff path.'],
  ['mara', 'ken', 'The evening ones are lovely, thank you!'],
  ['ken', 'mara', 'Same again in May, further south?'],
];

export async function signUpEveryone(baseUrl: string): Promise<Cast> {
  const members = handles.map(async (handle) => {
    const { name, bio } = people[handle];
    const { user, accessToken } = await callerAt(baseUrl)(accountsApi.signUp, {
      body: {
        email: emailOf(handle),
        password: SAMPLE_PASSWORD,
        handle,
        displayName: `${name} (sample)`,
      },
    });
    const call = callerAt(baseUrl, accessToken);
    await call(settingsApi.editProfile, {
      body: { bio: `${bio} A sample account with generated pictures.` },
    });
    return [handle, { id: user.id, call }];
  });
  const cast: Cast = Object.fromEntries(await Promise.all(members));
  for (const handle of handles) {
    for (const other of people[handle].follows) {
      await cast[handle].call(peopleApi.follow, { params: { id: cast[other].id } });
    }
  }
  return cast;
}

export async function react(cast: Cast, { owner, title, visibility }: SampleTrail, id: string) {
  const random = randomFrom(`${title} reactions`);
  const follows = (from: Handle, to: Handle) => people[from].follows.some((other) => other === to);
  const sees = (handle: Handle) =>
    visibility
      ? visibility === 'friends' && follows(handle, owner) && follows(owner, handle)
      : true;
  const firstRemark = Math.floor(random.between(0, REMARKS.length));

  for (const [index, handle] of handles.entries()) {
    if (handle === owner || !sees(handle) || !random.chance(0.75)) continue;
    await cast[handle].call(reactionsApi.like, { params: { id } });
    const text = REMARKS[(firstRemark + index) % REMARKS.length];
    if (text && random.chance(0.4)) {
      await cast[handle].call(reactionsApi.postComment, { params: { id }, body: { text } });
    }
  }
}

export async function chat(cast: Cast) {
  for (const [from, to, text] of CHAT) {
    const { call } = cast[from];
    const { id } = await call(chatApi.openConversation, { body: { userId: cast[to].id } });
    await call(chatApi.sendMessage, { params: { id }, body: { text } });
  }
}
