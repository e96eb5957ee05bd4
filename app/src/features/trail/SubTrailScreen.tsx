// One part of a trail.

import type { ScreenProps } from '../../navigation/routes';
import { JourneyScreen } from './JourneyScreen';

export const SubTrailScreen = ({ route: { params } }: ScreenProps<'SubTrail'>) => (
  <JourneyScreen key={params.id} kind="subTrail" {...params} />
);
