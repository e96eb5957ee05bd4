// An image from our server, which fades in over its placeholder colour.

import { Image, type ImageProps } from 'expo-image';
import { memo, useEffect, useMemo, useState } from 'react';
import { freshAccessToken, imageSource, useOnline } from '../../services/api';

type Props = Omit<ImageProps, 'source'> & {
  /** Under `/api`: see `photoPath`. */
  path: string;
  color?: string;
  /** Leave it out where the picture only decorates something that has a name. */
  label?: string;
};

const FADE_MS = 150;

/** A picture that failed, offline or with an old token, is asked for again when that is mended. */
function useRetries(path: string) {
  const online = useOnline();
  const [failedPath, setFailedPath] = useState<string>();
  const [retries, setRetries] = useState(0);
  useEffect(() => {
    if (!online || !failedPath) return;
    freshAccessToken().then(
      () => setRetries((count) => count + 1),
      () => undefined,
    );
  }, [online, failedPath]);
  const failed = failedPath === path;
  return {
    // Offline, the thumbnail is the size most likely to have been kept.
    shown: failed && !online ? path.replace(/\/(card|image)$/, '/thumb') : path,
    attempt: failed ? retries : 0,
    fail: () => setFailedPath(path),
  };
}

export const Picture = memo(function Picture({
  path,
  color,
  label = '',
  style,
  onError,
  ...image
}: Props) {
  const { shown, attempt, fail } = useRetries(path);
  // A new source object makes expo-image fetch again.
  const { source, key } = useMemo(
    () => ({ source: imageSource(shown), key: `${shown} ${attempt}` }),
    [shown, attempt],
  );
  return (
    <Image
      source={source}
      recyclingKey={key}
      accessibilityLabel={label}
      accessible={label !== ''}
      transition={FADE_MS}
      cachePolicy="memory-disk"
      draggable={false}
      onError={(event) => {
        fail();
        onError?.(event);
      }}
      style={[{ backgroundColor: color }, style]}
      {...image}
    />
  );
});
