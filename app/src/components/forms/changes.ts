// What a person has changed in a form, and the part of that which a draft may hold.

type Values = Record<string, unknown>;

const pick = <Fields extends Values>(fields: Fields, keep: (name: string) => boolean) =>
  Object.fromEntries(Object.entries(fields).filter(([name]) => keep(name))) as Partial<Fields>;

export const isEmpty = (fields: Values) => Object.keys(fields).length === 0;

export const differing = <Fields extends Values>(fields: Fields, saved: Values) =>
  pick(fields, (name) => JSON.stringify(fields[name]) !== JSON.stringify(saved[name]));

export const namedIn = <Fields extends Values>(fields: Fields, others: Values) =>
  pick(fields, (name) => name in others);

/** Typed text only. A choice, such as an audience or a cover, may not fit what is there later. */
export const textIn = <Fields extends Values>(fields: Fields, saved: Values) =>
  pick(fields, (name) => typeof fields[name] === 'string' && typeof saved[name] === 'string');
