// Whether the screen in front already shows uploads, so that a snackbar would only cover them.

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

let views = 0;

export const isQueueInView = (): boolean => views > 0;

export function useShowsQueue(shows: boolean): void {
  useFocusEffect(
    useCallback(() => {
      views += Number(shows);
      return () => void (views -= Number(shows));
    }, [shows]),
  );
}
