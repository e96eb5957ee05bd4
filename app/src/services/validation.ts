// Loaded before any schema: the page's content security policy forbids the code that zod compiles.

import * as z from 'zod';

z.config({ jitless: true });
