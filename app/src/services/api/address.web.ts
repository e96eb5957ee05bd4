// Where the server is in a browser: wherever the page came from.

export const serverProblem: string | undefined = undefined;
export const serverUrl: string = location.origin;
