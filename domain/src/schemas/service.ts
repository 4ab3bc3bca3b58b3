import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';

const serviceInfo = z.object({
  sampleData: z.boolean().describe('This server holds made-up demo content'),
  billing: z.enum(['none', 'local']),
  liveBeta: z.boolean(),
  hasModel: z.boolean().describe('Without one, a stand-in answers as the coach, and photos get no estimate'),
});
export type ServiceInfo = z.infer<typeof serviceInfo>;

export const serviceEndpoints = {
  'GET /health': {
    summary: 'Whether the server is up',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  'GET /service': { summary: 'What this server offers', access: 'public', response: serviceInfo },
} as const satisfies Endpoints;
