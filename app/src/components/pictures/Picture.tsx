// An image from our server, which fades in over its placeholder colour.

import { Image, type ImageProps } from 'expo-image';
import { memo, useEffect, useMemo, useState, type Dispatch, type SetStateAction } from 'react';
import { useLateImage } from '../../data/lateImage';
import { wasPrefetched } from '../../data/pictures';
import { freshAccessToken, imageSource, useOnline } from '../../services/api';

type Props = Omit<ImageProps, 'source'> & {
  /** Under `/api`: see `photoPath`. */
  path: string;
  color?: string;
  /** Leave it out where the picture only decorates something that has a name. */
  label?: string;
};

const FADE_MS = 150;

type Failure = { path: string; retries: number; small: boolean };
type RecoveryProps = { path: string; onChange: Dispatch<SetStateAction<Failure | undefined>> };

/**
 * Stands beside a picture that failed: offline, with an old token, or before its upload ended.
 * The thumbnail takes its place until that is mended, and then it is asked for again.
 */
function Recovery({ path, onChange }: RecoveryProps) {
  const online = useOnline();
  const late = useLateImage(online ? path : undefined);
  const mended = online && late === 'there';
  useEffect(() => {
    if (!mended) return onChange((failure) => failure && { ...failure, small: true });
    freshAccessToken().then(
      () =>
        onChange(
          (failure) => failure && { ...failure, retries: failure.retries + 1, small: false },
        ),
      () => undefined,
    );
  }, [mended, onChange]);
  return null;
}

export const Picture = memo(function Picture({
  path,
  color,
  label = '',
  style,
  onError,
  ...image
}: Props) {
  const [failure, setFailure] = useState<Failure>();
  const failed = failure?.path === path;
  const shown = failed && failure.small ? path.replace(/\/(card|image)$/, '/thumb') : path;
  const attempt = failed ? failure.retries : 0;
  // A new source object makes expo-image fetch again.
  const { source, key, fade } = useMemo(
    () => ({
      source: imageSource(shown),
      key: `${shown} ${attempt}`,
      fade: wasPrefetched(shown) ? 0 : FADE_MS,
    }),
    [shown, attempt],
  );
  return (
    <>
      {failed && <Recovery path={path} onChange={setFailure} />}
      <Image
        source={source}
        recyclingKey={key}
        accessibilityLabel={label}
        accessible={label !== ''}
        transition={fade}
        cachePolicy="memory-disk"
        draggable={false}
        onError={(event) => {
          if (!failed) setFailure({ path, retries: 0, small: false });
          onError?.(event);
        }}
        style={[{ backgroundColor: color }, style]}
        {...image}
      />
    </>
  );
});
