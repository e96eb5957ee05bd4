// Whether a photo's larger sizes are still being uploaded, for a picture that could not be loaded.

import { useQuery } from '@tanstack/react-query';
import { photoQuery } from './photos';

const LARGER_SIZE = /\/photos\/([\w-]+)\/(?:card|image)$/;

/** Follows the photo until it is ready. Any other path, or none, is `there`. */
export function useLateImage(failedPath?: string): 'unknown' | 'coming' | 'there' {
  const id = failedPath?.match(LARGER_SIZE)?.[1];
  const { data } = useQuery({ ...photoQuery(id ?? ''), enabled: !!id });
  if (!id || data?.status === 'ready') return 'there';
  return data ? 'coming' : 'unknown';
}
