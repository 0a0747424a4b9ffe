const FIRST_NAMES =
  `Ada Ahmet Ali Alp Aras Arda Asya Aylin Azra Barış Berk Beren Burak Can Cemre Ceren
  Çağan Çağla Defne Deniz Doruk Duru Ebrar Ece Ecrin Efe Ela Emir Eren Eylül Gökçe Göktuğ Irmak Işıl
  İlker İpek Kaan Kerem Melis Mert Miray Nehir Nil Oğuz Ömer Öykü Poyraz Selin Şule Umut Ülkü Yağmur
  Yiğit Yusuf Zehra Zeynep`.split(/\s+/);
// Words for "sample" and "made up", so that no real child is named.
const SURNAMES = 'Örnekçi Kurgusal Temsilî Farazi Hayalî Timsal Misal Tasarı Eskiz Model'.split(
  ' ',
);

/** Repeatable randomness for sample data. */
export function seededRandom(seed: number) {
  let state = seed >>> 0;
  /** From 0 up to 1. */
  const next = () => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32;
  const between = (min: number, max: number) => min + Math.floor(next() * (max - min + 1));
  const pick = <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item;
  return { next, between, pick, fullName: () => `${pick(FIRST_NAMES)} ${pick(SURNAMES)}` };
}

export type Random = ReturnType<typeof seededRandom>;
