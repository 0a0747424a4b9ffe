import { runOrExplain } from '@divit/backend/config/startupError';
import { dayOf } from '@divit/domain/dates/days';
import { serveOverHttp } from '../memory/overHttp';
import { createMemoryServer } from '../memory/server';
import { addSampleData } from '../sample/index';
import { launchInBrowser } from './launch';
import { freePort } from './ports';

await runOrExplain(() =>
  launchInBrowser(async (origins) => {
    const memory = createMemoryServer({
      onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
    });
    memory.state.mailFailure = process.env.MAIL_FAILURE || null;
    const server = await serveOverHttp(memory, await freePort('PORT'), origins);
    await addSampleData(server.url, dayOf(new Date()), memory.tokenFor);
    return server;
  }),
);
