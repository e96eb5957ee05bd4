// Slows the guessing of one account's password. No limit is shared between addresses, so whatever
// others try, the owner still gets in from their own.

import { isIPv6 } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@travel-memory/core';
import type { Context } from '../../foundation/context';

const PAUSE = SECOND;

/** An IPv6 subscriber has a whole /64 to choose addresses from. */
export function networkOf(address: string): string {
  if (!isIPv6(address) || address.includes('.')) return address;
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}

/**
 * Counts a try as wrong from the start, so that a burst cannot outrun the count, and answers with
 * the way to take that back. An email without an account is treated the same.
 */
export async function admitTry({ throttle }: Context, address: string, email: string) {
  const network = networkOf(address);
  const pair = `${network} ${email}`;
  await throttle('signIn', network);
  await throttle('password', pair);
  const attacked = await throttle('wrongPassword', email).then(
    () => false,
    () => true,
  );
  if (attacked) {
    await throttle('passwordUnderAttack', pair);
    await sleep(PAUSE);
  }
  return async function wasRight() {
    await throttle.refund('wrongPassword', email);
    if (attacked) await throttle.refund('passwordUnderAttack', pair);
  };
}
