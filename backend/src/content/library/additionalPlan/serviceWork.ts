/** A month’s piece of community service, from October to May. */
export const serviceWork = [
  {
    month: 10,
    theme: { tr: 'Gönüllülük ve ihtiyaç belirleme', en: 'Volunteering and finding needs' },
    work: {
      tr: 'Toplum hizmetinin amacı anlatılır. Okulda ve mahallede gözlem yapılarak ihtiyaçlar listelenir; çalışma grupları kurulur ve veli izinleri alınır.',
      en: 'The purpose of community service is explained. Students observe the school and neighbourhood and list needs. Groups are formed and parents’ consent is obtained.',
    },
    partners: { tr: 'Okul yönetimi, muhtarlık', en: 'School management, the neighbourhood head' },
    product: { tr: 'İhtiyaç listesi, görev dağılımı', en: 'A list of needs and duties' },
  },
  {
    month: 11,
    theme: { tr: 'Yeşil bir çevre', en: 'A greener place' },
    work: {
      tr: 'Yöreye uygun bitkiler araştırılır. Okul bahçesine ya da gösterilen alana fidan dikilir; sulama ve bakım nöbeti düzenlenir.',
      en: 'Students research plants that suit the area, plant saplings in the school garden or a given plot, and set up a rota to tend them.',
    },
    partners: { tr: 'Orman işletmesi, belediye', en: 'Forestry office, municipality' },
    product: { tr: 'Fidan bakım çizelgesi', en: 'A tending rota' },
  },
  {
    month: 12,
    theme: { tr: 'Engelsiz okul', en: 'A school without barriers' },
    work: {
      tr: 'Okulun giriş, koridor ve sınıfları erişilebilirlik yönünden incelenir. Öneriler okul yönetimine sunulur ve farkındalık panosu hazırlanır.',
      en: 'Entrances, corridors and classrooms are checked for access. Proposals go to the school management, and a display raises awareness.',
    },
    partners: { tr: 'Rehberlik servisi', en: 'Guidance service' },
    product: { tr: 'Erişilebilirlik raporu', en: 'An access report' },
  },
  {
    month: 1,
    theme: { tr: 'Kış aylarında hayvanlara yardım', en: 'Animals in winter' },
    work: {
      tr: 'Artık malzemelerden kuş yemlikleri yapılır ve uygun yerlere asılır. Hayvanlara güvenli yaklaşma konusunda bilgi alınır.',
      en: 'Bird feeders are made from scrap and hung in suitable places. Students learn how to approach animals safely.',
    },
    partners: { tr: 'Belediye veteriner işleri', en: 'Municipal vet' },
    product: { tr: 'Kuş yemlikleri', en: 'Bird feeders' },
  },
  {
    month: 2,
    theme: { tr: 'Kitap paylaşımı', en: 'Sharing books' },
    work: {
      tr: 'Okunmuş kitaplar toplanır, öğretmen gözetiminde seçilir ve onarılır. İhtiyacı olan bir sınıfa kitaplık kurulur; küçük sınıflara kitap okunur.',
      en: 'Used books are collected, sorted with a teacher and mended. A class that needs one gets a library, and students read to younger children.',
    },
    partners: {
      tr: 'Halk kütüphanesi, okul-aile birliği',
      en: 'Public library, parent–school association',
    },
    product: { tr: 'Sınıf kitaplığı', en: 'A class library' },
  },
  {
    month: 3,
    theme: { tr: 'Kuşaklar arası dayanışma', en: 'Across the generations' },
    work: {
      tr: 'Bir huzurevi ziyaret edilir ya da mahallenin büyükleri okula davet edilir. İzinleri alınarak anıları ve çocukluk oyunları derlenir.',
      en: 'Students visit a care home or invite older neighbours to school and, with their consent, collect their memories and childhood games.',
    },
    partners: { tr: 'Huzurevi, gönüllü veliler', en: 'Care home, parent volunteers' },
    product: { tr: 'Anı defteri', en: 'A book of memories' },
  },
  {
    month: 4,
    theme: { tr: 'Sıfır atık ve tasarruf', en: 'Zero waste and saving' },
    work: {
      tr: 'Sınıflarda atıklar ayrıştırılır ve haftalık olarak ölçülür. Su, enerji ve ekmek israfına karşı afişler hazırlanır, diğer sınıflara sunum yapılır.',
      en: 'Waste is sorted in class and measured weekly. Students make posters against wasting water, energy and bread, and present them to other classes.',
    },
    partners: { tr: 'Belediye çevre birimi', en: 'Municipal environment unit' },
    product: { tr: 'Ölçüm grafiği, afişler', en: 'A chart and posters' },
  },
  {
    month: 5,
    theme: { tr: 'Paylaşma ve değerlendirme', en: 'Sharing and review' },
    work: {
      tr: 'Yıl içindeki çalışmalar sergilenir. Öğrenciler öz değerlendirme yapar; destek verenlere teşekkür mektubu yazılır ve çalışmalar e-Okul’a işlenir.',
      en: 'The year’s work is exhibited. Students assess themselves and write to thank those who helped, and the work is entered in e-Okul.',
    },
    partners: { tr: 'Sosyal etkinlikler kurulu', en: 'Social activities board' },
    product: { tr: 'Sergi, sonuç raporu', en: 'An exhibition and a final report' },
  },
];
