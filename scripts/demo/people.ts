// The sample accounts, and who follows whom.

export const SAMPLE_PASSWORD = 'sample-password';

/** The first is the one to sign in as. */
export const people = {
  mara: {
    name: 'Mara',
    bio: 'Slow trains and long coast paths.',
    follows: ['ken', 'ines', 'aisha', 'noah'],
  },
  ken: {
    name: 'Ken',
    bio: 'Will cross a country for a good breakfast.',
    follows: ['mara', 'ines', 'tomas'],
  },
  ines: { name: 'Inês', bio: 'Deserts, mostly. One garden.', follows: ['mara', 'ken', 'aisha'] },
  tomas: { name: 'Tomás', bio: 'Uphill by choice.', follows: ['mara', 'ken', 'noah'] },
  aisha: { name: 'Aisha', bio: 'Islands, ferries and night markets.', follows: ['ines', 'noah'] },
  noah: {
    name: 'Noah',
    bio: 'North is always the right direction.',
    follows: ['mara', 'tomas', 'aisha'],
  },
} as const;

export type Handle = keyof typeof people;

export const emailOf = (handle: string) => `${handle}@example.com`;
