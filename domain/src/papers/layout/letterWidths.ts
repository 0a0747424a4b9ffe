// In hundredths of an em, rounded up: the wider of DejaVu Sans Condensed, which the PDF embeds,
// and Arial, which HTML and DOCX ask for. A line that fits by these fits in every format.
const REGULAR = {
  '26': "'ijl",
  '28': 'Iıîíï',
  '30': ' ,.‘’·',
  '32': '/:;\\f|',
  '34': '-',
  '36': '()[]t',
  '38': '!r',
  '42': '"',
  '46': '*`°',
  '48': '“”',
  '50': 'Jcsz',
  '54': 'kvxy•',
  '56': '?L_aeo–',
  '58': '$0123456789bdghnpqu{}',
  '62': 'FTZ',
  '68': 'ABEKPSVXY',
  '72': '&',
  '74': 'CDHNRUw',
  '76': '#+<=>^~±−×÷',
  '78': 'GOQ',
  '84': 'M',
  '88': 'm',
  '90': '%',
  '96': 'W',
  '102': '@',
  '116': 'سشصض',
};
const BOLD = {
  '28': "'",
  '32': ' ijlıîíï',
  '34': '/I\\|',
  '36': ',.:;‘’·',
  '38': '-',
  '40': 'f',
  '42': '!()[]',
  '44': 't',
  '46': '`r°',
  '48': '"*',
  '54': 'z',
  '56': 'J_cs–',
  '58': '•',
  '60': 'kvxy“”',
  '62': '?FLTaeo',
  '64': '$0123456789',
  '66': 'Zbdghnpqu{}',
  '68': 'EPSY',
  '70': 'VX',
  '74': 'ABCKRU',
  '76': '#+<=>DHN^~±−×÷',
  '78': 'GOQ',
  '80': '&',
  '84': 'w',
  '90': 'M',
  '92': '%',
  '94': 'm',
  '98': '@',
  '100': 'W',
  '128': 'سشصض',
};
const UNLISTED_LETTER = 80;
const UNLISTED_SIGN = 100;

function widthsFrom(groups: Record<number, string>): (code: number) => number {
  const known = new Uint8Array(0x10000);
  for (const [width, letters] of Object.entries(groups)) {
    for (const letter of letters) known[letter.charCodeAt(0)] = Number(width);
  }
  function estimate(code: number): number {
    const letter = String.fromCharCode(code);
    const withoutAccent = known[letter.normalize('NFD').charCodeAt(0)];
    return withoutAccent || (/[\u00a0-\u06ff]/.test(letter) ? UNLISTED_LETTER : UNLISTED_SIGN);
  }
  return (code) => (known[code] ||= estimate(code));
}

const regularWidth = widthsFrom(REGULAR);
const boldWidth = widthsFrom(BOLD);

export type Lettering = { size: number; bold?: boolean };

export function textWidth(text: string, { size, bold }: Lettering): number {
  const widthOf = bold ? boldWidth : regularWidth;
  let total = 0;
  for (let at = 0; at < text.length; at++) total += widthOf(text.charCodeAt(at));
  return (total * size) / 100;
}
