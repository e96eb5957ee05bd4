// How much one account or trail can keep, each well above what people really bring.

export const allowances = {
  trails: {
    most: 10_000,
    refusal: 'An account can have at most {most} trails. Delete one to make another.',
  },
  photos: {
    most: 100_000,
    refusal: 'A trail can hold at most {most} photos. Add the rest to a new trail.',
  },
  notes: {
    most: 5000,
    refusal: 'A trail can hold at most {most} notes. Delete one to write another.',
  },
  follows: {
    most: 10_000,
    refusal: 'You can follow at most {most} people. Unfollow someone first.',
  },
  invites: {
    most: 2000,
    refusal: 'At most {most} of your invites can wait for an answer. Withdraw some first.',
  },
  cameraClocks: {
    most: 100,
    refusal: 'You can match the clocks of at most {most} cameras in one trail.',
  },
  sockets: {
    most: 50,
    refusal: 'An account can be open in at most {most} windows and devices at once. Close some.',
  },
} as const;

export type Allowance = keyof typeof allowances;
