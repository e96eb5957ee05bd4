// What stays at the bottom of a screen. The snackbar keeps clear of it.

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { useNotices } from '../../services/notices';

export function Footer(props: ViewProps) {
  const focused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!focused) return;
    useNotices.setState({ footerHeight: height });
    return () => useNotices.setState({ footerHeight: 0 });
  }, [focused, height]);

  return <View {...props} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />;
}
