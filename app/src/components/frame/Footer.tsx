// What stays at the bottom of a screen. The snackbar keeps clear of it.

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { useNotices } from '../../services/notices';

export function Footer(props: ViewProps) {
  const id = useId();
  const focused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!focused) return;
    useNotices.setState(({ footers }) => ({ footers: { ...footers, [id]: height } }));
    return () => useNotices.setState(({ footers: { [id]: _, ...footers } }) => ({ footers }));
  }, [id, focused, height]);

  return <View {...props} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />;
}
