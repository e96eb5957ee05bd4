// The gesture libraries are large, so in a browser the photo does not wait for them.

import { lazy } from 'react';

export const Strip = lazy(() => import('./GestureStrip'));
