import { expect, test } from 'vitest';
import { DOTTED_LINE, letterheadOf, signedName, subjectTitle } from './parts';

const letterhead = (fields) =>
  letterheadOf({
    language: 'tr',
    profile: { province: 'İzmir', district: 'Çiğli', schoolName: 'Bilim İlkokulu', ...fields },
  });

test('the letterhead names the district, or the province for a central one', () => {
  expect(letterhead({})).toEqual(['T.C.', 'ÇİĞLİ KAYMAKAMLIĞI', 'BİLİM İLKOKULU MÜDÜRLÜĞÜ']);
  expect(letterhead({ district: '' })[1]).toBe('İZMİR VALİLİĞİ');
  expect(letterhead({ province: 'Iğdır', district: 'MERKEZ' })[1]).toBe('IĞDIR VALİLİĞİ');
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
