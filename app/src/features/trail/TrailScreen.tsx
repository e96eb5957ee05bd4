// A whole trail.

import type { ScreenProps } from '../../navigation/routes';
import { JourneyScreen } from './JourneyScreen';

export const TrailScreen = ({ route: { params } }: ScreenProps<'Trail'>) => (
  <JourneyScreen key={params.id} kind="trail" {...params} />
);
