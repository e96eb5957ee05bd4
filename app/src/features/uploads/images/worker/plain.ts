// The worker for every format that the browser decodes itself.

import { serve } from './serve';

serve();
