import { addSampleCommunity } from '@divit/dev/sample/community';
import { sampleEdits } from '@divit/dev/sample/index';
import { TEST_LOGINS } from '@divit/dev/sample/logins';
import { addSampleOutcomes } from '@divit/dev/sample/outcomes/index';
import { httpTransport } from '@divit/mobile-app/src/lib/api/httpTransport';
import { serverCalls } from '@divit/mobile-app/src/lib/api/serverCalls';
import { TEST_TODAY } from './defaults';
import { everyScreen, idsToShow } from './everyScreen';

/** The teacher of `npm run dev`, made an administrator so that all of `screens` open for her. */
export async function sampleTeacher(server, { language = 'en', earlierEdits = [] } = {}) {
  const teacher = await server.admin({ ...TEST_LOGINS.teacher.profile, language });
  const loginOf = ({ id, token }) => ({
    ...serverCalls(httpTransport(server.url), () => 'en', { token: () => token }),
    id,
    token,
  });
  const logins = {
    teacher: loginOf(teacher),
    colleague: loginOf(await server.teacher(TEST_LOGINS.colleague.profile)),
    admin: loginOf(await server.admin(TEST_LOGINS.admin.profile)),
  };
  await addSampleOutcomes(logins, server.url);
  await addSampleCommunity(logins, server.url);

  const edits = [...earlierEdits, ...sampleEdits(TEST_TODAY)];
  await teacher.save(edits);
  return { teacher, screens: everyScreen(await idsToShow(edits, teacher)) };
}
