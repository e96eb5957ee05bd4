// The gesture libraries are large, so in a browser they wait for the photo, or for the first touch.

import { lazy, Suspense, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { reportCrash } from '../../services/crashes';
import { reloadIfOutdated } from '../../services/newVersion';
import type { StripProps } from './GestureStrip';
import { Slide } from './Slide';

const GestureStrip = lazy(() => import('./GestureStrip'));

function Arrived({ onArrival, ...props }: StripProps & { onArrival: (arrived: true) => void }) {
  useEffect(() => onArrival(true), [onArrival]);
  return <GestureStrip {...props} />;
}

export function Strip(props: StripProps) {
  const { position, size, settled, onSettled } = props;
  const [wanted, setWanted] = useState(false);
  const [arrived, setArrived] = useState(false);
  if (settled && !wanted) setWanted(true);

  function goWithout(error: unknown) {
    setArrived(false);
    reloadIfOutdated(error);
    reportCrash(error);
  }

  // The plain photo stays until the strip has drawn its own, so that nothing flashes.
  return (
    <>
      <ErrorBoundary fallback={null} onError={goWithout}>
        <Suspense>{wanted && <Arrived {...props} onArrival={setArrived} />}</Suspense>
      </ErrorBoundary>
      {!arrived && (
        <View onPointerDown={() => setWanted(true)} style={[StyleSheet.absoluteFill, styles.plain]}>
          <Slide
            key={position.photo.id}
            photo={position.photo}
            stage={size}
            inView
            onSettled={onSettled}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ plain: { alignItems: 'center', justifyContent: 'center' } });
