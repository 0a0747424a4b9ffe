/** Four weekly sessions a month, separated by `|`. */
export const chessSessions = [
  {
    month: 10,
    topics: {
      tr: 'Tanışma, çalışma kuralları ve satrancın tarihi|Satranç tahtası: yatay, dikey, çapraz ve karelerin adları|Kale ve filin hareketi, taş alma|Vezir ve şahın hareketi',
      en: 'Introductions, ground rules and the history of chess|The board: ranks, files, diagonals and the names of squares|How the rook and bishop move and capture|How the queen and king move',
    },
  },
  {
    month: 11,
    topics: {
      tr: 'Atın hareketi ve at turu alıştırmaları|Piyonun hareketi, terfi ve geçerken alma|Taşların dizilişi ve değerleri; kârlı değişim|Şah çekme ve şah tehdidinden kurtulma yolları',
      en: 'How the knight moves, with knight’s tour exercises|The pawn, promotion and en passant|Setting up, piece values and good exchanges|Check, and the ways out of it',
    },
  },
  {
    month: 12,
    topics: {
      tr: 'Mat kavramı ve tek hamlede mat alıştırmaları|Rok ve koşulları|Pat ve diğer beraberlik durumları|Hamlelerin yazılması (notasyon)',
      en: 'Checkmate, with mate-in-one exercises|Castling and its conditions|Stalemate and other draws|Writing down moves (notation)',
    },
  },
  {
    month: 1,
    topics: {
      tr: 'İki kaleyle merdiven matı|Vezir ve şahla mat|Kale ve şahla mat|Dönem sonu grup içi turnuvası',
      en: 'The ladder mate with two rooks|Mate with king and queen|Mate with king and rook|An end-of-term tournament within the group',
    },
  },
  {
    month: 2,
    topics: {
      tr: 'Açılış ilkeleri: merkez, gelişim ve şah güvenliği|Açılış tuzakları ve çoban matına karşı savunma|İtalyan açılışı|Vezir gambitinin temel fikirleri',
      en: 'Opening principles: the centre, development and king safety|Opening traps, and defending against scholar’s mate|The Italian Game|The main ideas of the Queen’s Gambit',
    },
  },
  {
    month: 3,
    topics: {
      tr: 'Çatal ve çifte saldırı|Açmaz ve şiş|Açarak şah ve çifte şah|İki hamlede mat alıştırmaları',
      en: 'Forks and double attacks|Pins and skewers|Discovered and double check|Mate-in-two exercises',
    },
  },
  {
    month: 4,
    topics: {
      tr: 'Oyun ortasında plan yapma: açık hatlar ve zayıf kareler|Piyon oyun sonları: kare kuralı ve opozisyon|Temel kale oyun sonları|Usta oyunlarının incelenmesi',
      en: 'Planning in the middlegame: open files and weak squares|Pawn endings: the rule of the square and opposition|Basic rook endings|Studying master games',
    },
  },
  {
    month: 5,
    topics: {
      tr: 'Turnuva kuralları, saat kullanımı ve centilmenlik|Okul turnuvası: ilk turlar|Okul turnuvası: son turlar ve oyun analizi|Yılın değerlendirilmesi ve gösteri maçı',
      en: 'Tournament rules, the clock and fair play|School tournament: opening rounds|School tournament: final rounds and analysis|Review of the year and an exhibition game',
    },
  },
];
