// A browser stores no token where scripts can read it: the server keeps them in HttpOnly cookies.

export const usesCookies: boolean = true;

export const loadTokens = async () => ({});

export const saveTokens = async () => undefined;
