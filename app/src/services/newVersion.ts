// A phone has the whole app, so no part of it can be missing after the server is upgraded.

export const reloadIfOutdated = (_error: unknown): void => {};
