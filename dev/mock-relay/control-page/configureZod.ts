import { z } from 'zod';

// The Content-Security-Policy forbids eval, for which zod probes when a schema is created.
z.config({ jitless: true });
