// Requests that their sender has taken back, so that one which arrives late makes nothing.

export type CancellationTables = {
  cancellations: { userId: string; clientId: string; createdAt: number };
};
