import { randomUUID } from 'node:crypto';
import { createMemoryServer } from '@divit/dev/memory/server';
import { App } from '@divit/mobile-app/src/App';
import { serverCalls } from '@divit/mobile-app/src/lib/api/serverCalls';
import { SystemDayPicker } from '@divit/mobile-app/src/lib/dates/SystemDayPicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { TEST_PROFILE, testClock } from '../../support/defaults';
import { memoryStorage, memoryVault, plantToken } from '../../support/phoneParts';
import { memoryLink } from './memoryLink';
import { recordedPaperServices } from './paperServices';

export const tap = async (name, role = 'button') => {
  const target = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => fireEvent.press(target));
};

export const fill = async (label, text) => {
  const field = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => fireEvent.changeText(field, text));
};

export const visit = (path) => act(async () => router.push(path));

/** Compares a count, since each failed comparison of an element prints its whole tree. */
export const untilGone = (findAll) => waitFor(() => expect(findAll().length).toBe(0));

/** Renders the whole app on the in-memory server, signed in as a teacher who has made `edits`. */
export async function openApp({
  signedIn = true,
  isAdmin = false,
  profile = {},
  edits = [],
  services: replaced = {},
} = {}) {
  const [clock, mails] = [testClock(), []];
  const memory = createMemoryServer({ clock, onMail: (mail) => mails.push(mail) });
  const { setConnected, ...link } = memoryLink(memory);
  const services = {
    ...link,
    ...recordedPaperServices(),
    serverUrl: 'https://divit.example.test',
    storage: memoryStorage(),
    vault: memoryVault(),
    clock,
    newId: randomUUID,
    deviceLanguage: 'en',
    deviceName: 'Test phone',
    pickFile: jest.fn(async () => null),
    DayPicker: SystemDayPicker,
    ...replaced,
  };

  /** Makes an account, and gives its calls to the server, which no cut line stops. */
  async function account(email, fields = {}, admin = false) {
    const token = memory.tokenFor(email, admin);
    const calls = serverCalls(memory.answer, () => 'en', {
      token: () => token,
      onRejected: () => undefined,
    });
    const { id } = await calls.send('PUT', '/me', { ...TEST_PROFILE, ...fields });
    return { ...calls, id, token };
  }

  const teacher = signedIn && (await account('teacher@example.test', profile, isAdmin));
  if (teacher) {
    const changes = edits.map((edit, seq) => ({ ...edit, seq }));
    const { verdicts } = await teacher.send('POST', '/sync', { launchId: randomUUID(), changes });
    expect(verdicts.filter(({ ok }) => !ok)).toEqual([]);
    await plantToken(services, teacher.token);
  }

  render(<App services={services} />);
  await screen.findByRole(
    ...(signedIn ? ['tab', { name: 'Classes' }] : ['button', { name: 'Sign in' }]),
  );
  return {
    services,
    memory,
    mails,
    teacher,
    account,
    goOffline: () => act(async () => setConnected(false)),
    goOnline: () => act(async () => setConnected(true)),
  };
}
