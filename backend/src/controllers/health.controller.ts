import { z } from 'zod';
import { controller } from './controller';

export const reportHealth = controller(
  { answer: z.object({ status: z.literal('ok') }) },
  async ({ backend }) => {
    await backend.db.$client.query('select 1');
    return { status: 'ok' as const };
  },
);
