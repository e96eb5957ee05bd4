// `message:send`, answered as the same request over HTTP would be.

import { outgoingMessageSchema, type SendAnswer } from '@travel-memory/core';
import type { FastifyError } from 'fastify';
import type { Context } from '../../foundation/context';
import { invalidInput, toHttpError } from '../../foundation/http';
import type { LiveSocket } from '../../foundation/live';
import { writeAs } from '../../foundation/sessions';
import { sendMessage } from './write';

async function answerTo(ctx: Context, socket: LiveSocket, sent: unknown): Promise<SendAnswer> {
  try {
    const { data, error } = outgoingMessageSchema.safeParse(sent);
    if (error) throw invalidInput(error.issues);
    return {
      message: await writeAs(socket.data, () => sendMessage(ctx, socket.data.userId, data)),
    };
  } catch (err) {
    const { status, code, message, fields } = toHttpError(err as FastifyError);
    if (status >= 500) ctx.log.error({ err }, message);
    return { status, error: { code, message, fields } };
  }
}

export function receiveMessages(ctx: Context) {
  ctx.live.io.on('connection', (socket) => {
    // One at a time, so that messages are stored in the order in which they were written.
    let turn = Promise.resolve();
    socket.on('message:send', (sent, acknowledge) => {
      turn = turn.then(async () => {
        const answer = await answerTo(ctx, socket, sent);
        if (typeof acknowledge === 'function') acknowledge(answer);
      });
    });
  });
}
