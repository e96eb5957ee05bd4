// Stored milliseconds as the API's ISO 8601 times.

export const isoTime = (milliseconds: number): string => new Date(milliseconds).toISOString();

export const optionalTime = (milliseconds: number | null): string | null =>
  milliseconds === null ? null : isoTime(milliseconds);
