// Whether a proposal is in front, where it needs no announcing.

import { useFocusEffect } from '@react-navigation/native';

let inFront = 0;

function enter() {
  inFront += 1;
  return () => void (inFront -= 1);
}

export const useProposalShown = () => useFocusEffect(enter);

export const isProposalShown = () => inFront > 0;
