import type { ProfilePatch } from '@divit/domain/account/profile';

const SCHOOL = {
  schoolName: 'Örnek Ortaokulu',
  principalName: 'Kemal Taslak',
  province: 'İzmir',
  district: 'Bornova',
};

/** Made-up teachers of a made-up school. */
export const TEST_LOGINS = {
  teacher: {
    email: 'teacher@divit.test',
    profile: {
      ...SCHOOL,
      displayName: 'Elif Örnek',
      subjects: [
        { subject: 'Matematik', grade: 6 },
        { subject: 'Matematik', grade: 7 },
      ],
      colleagues: ['Murat Kurgu'],
    },
  },
  colleague: {
    email: 'colleague@divit.test',
    profile: {
      ...SCHOOL,
      displayName: 'Murat Kurgu',
      subjects: [{ subject: 'Matematik', grade: 6 }],
    },
  },
  admin: { email: 'admin@divit.test', profile: { ...SCHOOL, displayName: 'Selin Şablon' } },
} satisfies Record<string, { email: string; profile: ProfilePatch }>;
