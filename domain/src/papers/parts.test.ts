import { expect, test } from 'vitest';
import { DOTTED_LINE, letterheadOf, signedName, subjectTitle, teacherSigner } from './parts';

const letterhead = (fields, language = 'tr') =>
  letterheadOf({
    language,
    profile: { province: 'İzmir', district: 'Çiğli', schoolName: 'Bilim İlkokulu', ...fields },
  });

test('the letterhead names the district, or the province for a central one', () => {
  expect(letterhead({})).toEqual(['T.C.', 'ÇİĞLİ KAYMAKAMLIĞI', 'BİLİM İLKOKULU MÜDÜRLÜĞÜ']);
  expect(letterhead({ district: '' })[1]).toBe('İZMİR VALİLİĞİ');
  expect(letterhead({ province: 'Iğdır', district: 'MERKEZ' })[1]).toBe('IĞDIR VALİLİĞİ');
});

test('a Turkish name keeps its dotted capitals on an English paper', () => {
  expect(letterhead({ district: 'Silivri' }, 'en').slice(1)).toEqual([
    'SİLİVRİ DISTRICT GOVERNORSHIP',
    'BİLİM İLKOKULU',
  ]);
});

test('a word that she typed herself is not printed twice', () => {
  expect(letterhead({ schoolName: 'Bilim İlkokulu Müdürlüğü' })[2]).toBe(
    'BİLİM İLKOKULU MÜDÜRLÜĞÜ',
  );
  expect(subjectTitle('Müzik dersi', 'tr')).toBe('MÜZİK DERSİ');
});

test('a signer’s surname is in capitals, and an unknown name is a dotted line', () => {
  expect(signedName('Ayşe Nil Çelik', 'tr')).toBe('Ayşe Nil ÇELİK');
  expect(signedName('', 'tr')).toBe(DOTTED_LINE);
});

test.each([
  ['Matematik', 7, 'Matematik Öğretmeni'],
  ['Matematik', 3, 'Sınıf Öğretmeni'],
  ['Türkçe, Hayat Bilgisi', 1, 'Sınıf Öğretmeni'],
  ['İngilizce', 3, 'İngilizce Öğretmeni'],
  ['Arapça (Seçmeli), Arapça dersi, Seçmeli Arapça', 8, 'Arapça Öğretmeni'],
  ['Fizik, Kimya', 10, 'Ders Öğretmeni'],
])('the teacher of %s in grade %i signs as %s', (subjects, grade, role) => {
  const courses = subjects.split(', ').map((subject) => ({ subject, grade }));
  expect(teacherSigner({ language: 'tr', profile: { displayName: '' } }, ...courses).role).toBe(
    role,
  );
});
