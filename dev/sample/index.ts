import { randomUUID } from 'node:crypto';
import { starterContent } from '@divit/backend/content/starterContent';
import type { Profile } from '@divit/domain/account/profile';
import type { Day } from '@divit/domain/dates/days';
import { firstYearOf, schoolYearOf } from '@divit/domain/dates/schoolYear';
import { localize } from '@divit/domain/i18n/language';
import { applyEdit, type RecordEdit } from '@divit/domain/records/applyEdit';
import { RecordSet } from '@divit/domain/records/recordSet';
import type { Edit } from '@divit/domain/sync/protocol';
import { httpTransport } from '@divit/mobile-app/src/lib/api/httpTransport';
import { serverCalls } from '@divit/mobile-app/src/lib/api/serverCalls';
import { sampleClasses, sampleLeavers } from './classes';
import { sampleClassroom } from './classroom';
import { addSampleCommunity } from './community';
import { TEST_LOGINS } from './logins';
import { addSampleOutcomes } from './outcomes/index';
import { addSampleRequests, sampleMinutes } from './paperwork';
import { samplePupilRecords } from './pupils';
import { seededRandom } from './random';
import type { Sampler } from './sampler';
import { sampleSchoolWeek } from './school';
import { sampleOwnCriteria, sampleScoring } from './scoring';

const SAMPLERS = [
  sampleClasses,
  sampleClassroom,
  sampleOwnCriteria,
  sampleScoring,
  samplePupilRecords,
  sampleSchoolWeek,
  sampleMinutes,
];

type TokenFor = (email: string, isAdmin: boolean) => Promise<string> | string;

function editsAsOf(today: Day, samplers: Sampler[], firstSeed: number): Edit[] {
  const records = new RecordSet();
  const context = {
    today,
    now: new Date(today),
    content: localize(starterContent(), 'tr'),
    newId: randomUUID,
  };
  return samplers.flatMap((sampler, at) => {
    const edits = sampler({ ...context, records, random: seededRandom(firstSeed + at) });
    for (const edit of edits) applyEdit(records, edit as RecordEdit, context);
    return edits;
  });
}

/** The sample teacher's records of this academic year, as of a day. */
export const sampleEdits = (today: Day): Edit[] => editsAsOf(today, SAMPLERS, 1);

/** The class that left last June, for the archive. */
function archivedEdits(today: Day): Edit[] {
  const lastJune = `${firstYearOf(schoolYearOf(today))}-06-12`;
  const samplers = [sampleLeavers, sampleClassroom, sampleScoring, samplePupilRecords];
  return editsAsOf(lastJune, samplers, SAMPLERS.length + 1);
}

/** Makes the test logins and their data, unless an earlier start has. */
export async function addSampleData(
  serverUrl: string,
  today: Day,
  tokenFor: TokenFor,
): Promise<void> {
  async function logIn(who: keyof typeof TEST_LOGINS) {
    const token = await tokenFor(TEST_LOGINS[who].email, who === 'admin');
    const credentials = {
      token: () => token,
      onRenewed: () => undefined,
      onRejected: () => undefined,
    };
    const calls = serverCalls(httpTransport(serverUrl), () => 'en', credentials);
    const { id, displayName } = await calls.get<Profile>('/me');
    if (!displayName) await calls.send('PUT', '/me', TEST_LOGINS[who].profile);
    return { ...calls, id, token, isNew: !displayName };
  }

  const logins = {
    teacher: await logIn('teacher'),
    colleague: await logIn('colleague'),
    admin: await logIn('admin'),
  };
  if (logins.admin.isNew) {
    await addSampleOutcomes(logins, serverUrl);
    await addSampleCommunity(logins, serverUrl);
  }
  if (logins.teacher.isNew) {
    const changes = [...sampleEdits(today), ...archivedEdits(today)].map((edit, seq) => ({
      ...edit,
      seq,
    }));
    while (changes.length > 0) {
      await logins.teacher.send('POST', '/sync', {
        launchId: randomUUID(),
        changes: changes.splice(0, 2000),
      });
    }
    await addSampleRequests(logins, serverUrl);
  }
  await Promise.all(Object.values(logins).map((login) => login.send('POST', '/auth/signout')));
}
