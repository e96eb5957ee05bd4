// The type that a note is written and read in.

import { StyleSheet } from 'react-native';

export const reading = StyleSheet.create({
  title: { fontSize: 21, lineHeight: 27, letterSpacing: 0, fontWeight: '500' },
  text: { fontSize: 17, lineHeight: 27, letterSpacing: 0.1 },
});
