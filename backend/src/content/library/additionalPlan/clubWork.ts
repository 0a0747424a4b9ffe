/** A year’s work that any club can follow. */
export const clubWork = [
  {
    month: 9,
    aim: { tr: 'Kulübü tanıtmak ve kurmak', en: 'To introduce and form the club' },
    activities: {
      tr: '1. Kulübün amaçlarının sınıflarda tanıtılması\n2. İstekli öğrencilerden üye listesinin oluşturulması\n3. Kulüp dosyasının ve karar defterinin açılması',
      en: '1. Presenting the club’s aims in classes\n2. Listing the students who wish to join\n3. Opening the club’s file and minute book',
    },
  },
  {
    month: 10,
    aim: {
      tr: 'Demokratik katılım ve planlı çalışma alışkanlığı kazandırmak',
      en: 'To build habits of democratic participation and planned work',
    },
    activities: {
      tr: '1. Genel kurulun toplanması, temsilcinin seçilmesi ve görev dağılımı\n2. Üyelerin önerileriyle yıl boyu sürecek kulüp projesinin belirlenmesi\n3. Cumhuriyet Bayramı için kulüp panosunun hazırlanması',
      en: '1. Holding the general meeting, electing a representative and sharing out duties\n2. Choosing the year’s project from members’ proposals\n3. Preparing the club’s display for Republic Day',
    },
  },
  {
    month: 11,
    aim: {
      tr: 'Araştırma ve bilgiyi paylaşma becerisini geliştirmek',
      en: 'To develop skills of research and of sharing knowledge',
    },
    activities: {
      tr: '1. Atatürk’ün kulübün alanına ilişkin görüş ve çalışmalarının araştırılması\n2. Proje için çalışma gruplarının kurulması ve kaynak taraması\n3. Öğretmenler Günü programına katkı sunulması',
      en: '1. Researching Atatürk’s views and work in the club’s field\n2. Forming working groups and finding sources for the project\n3. Contributing to the Teachers’ Day programme',
    },
  },
  {
    month: 12,
    aim: {
      tr: 'Dayanışma ve toplumsal sorumluluk bilinci kazandırmak',
      en: 'To foster solidarity and social responsibility',
    },
    activities: {
      tr: '1. Kulübün alanına uygun bir toplum hizmeti çalışması yapılması\n2. Etkinliklerin engelli öğrenciler için erişilebilirliğinin gözden geçirilmesi\n3. Kulüp bülteninin ilk sayısının hazırlanması',
      en: '1. Doing a piece of community service in the club’s field\n2. Checking that activities are open to students with disabilities\n3. Preparing the first issue of the club’s newsletter',
    },
  },
  {
    month: 1,
    aim: {
      tr: 'Yapılan çalışmaları değerlendirme alışkanlığı kazandırmak',
      en: 'To build the habit of reviewing one’s work',
    },
    activities: {
      tr: '1. Çalışma gruplarının ara sunumlarını yapması\n2. Birinci dönem faaliyet raporunun yazılması\n3. Üyelerin katıldığı etkinliklerin e-Okul’a işlenmesi',
      en: '1. Interim presentations by the working groups\n2. Writing the first term’s activity report\n3. Entering members’ activities in e-Okul',
    },
  },
  {
    month: 2,
    aim: {
      tr: 'Kulübün alanındaki kişi ve meslekleri tanıtmak',
      en: 'To introduce people and occupations in the club’s field',
    },
    activities: {
      tr: '1. İkinci dönem görev dağılımının yapılması\n2. Bir uzmanın, mezunun ya da velinin söyleşiye davet edilmesi\n3. Okul içi yarışmanın şartnamesinin hazırlanıp duyurulması',
      en: '1. Sharing out the second term’s duties\n2. Inviting a specialist, former student or parent to give a talk\n3. Writing and announcing the rules of a school competition',
    },
  },
  {
    month: 3,
    aim: { tr: 'Özgün ürün ortaya koymaya özendirmek', en: 'To encourage original work' },
    activities: {
      tr: '1. Kulübün alanında afiş, yazı ya da bilgi yarışması düzenlenmesi\n2. İstiklâl Marşı’nın kabulü ve Şehitler Günü programlarında görev alınması\n3. Yarışma ürünlerinin panoda sergilenmesi',
      en: '1. Holding a poster, essay or quiz competition in the club’s field\n2. Taking part in the National Anthem and Martyrs’ Day programmes\n3. Displaying the entries',
    },
  },
  {
    month: 4,
    aim: {
      tr: 'Yakın çevreyi tanıtmak, yerinde öğrenme fırsatı sunmak',
      en: 'To explore the neighbourhood and learn on the spot',
    },
    activities: {
      tr: '1. Gerekli izinler alınarak ilgili bir kuruma gezi düzenlenmesi\n2. Gezi izlenimlerinin kulüp bülteninde yayımlanması\n3. 23 Nisan kutlamalarına bir etkinlikle katılım sağlanması',
      en: '1. Visiting a related institution, with the necessary permissions\n2. Publishing impressions of the visit in the newsletter\n3. Joining the 23 April celebrations with an activity',
    },
  },
  {
    month: 5,
    aim: {
      tr: 'Emeğini sunma ve topluluk önünde konuşma becerisini geliştirmek',
      en: 'To develop skills of presenting and public speaking',
    },
    activities: {
      tr: '1. Kulüp projesinin tamamlanması\n2. Ürünlerin yıl sonu sergisinde öğrenci ve velilere sunulması\n3. 19 Mayıs etkinliklerinde görev alınması',
      en: '1. Completing the club’s project\n2. Showing the work to students and parents at the year-end exhibition\n3. Taking part in the 19 May events',
    },
  },
  {
    month: 6,
    aim: {
      tr: 'Yılı değerlendirmek ve deneyimi gelecek yıla aktarmak',
      en: 'To review the year and pass on what was learned',
    },
    activities: {
      tr: '1. Üyelerle değerlendirme toplantısı yapılması, emeği geçenlere teşekkür edilmesi\n2. Yıl sonu faaliyet raporunun sosyal etkinlikler kuruluna sunulması\n3. Kulüp dosyasının okul yönetimine teslim edilmesi',
      en: '1. Holding a review meeting and thanking those who helped\n2. Submitting the year-end report to the social activities board\n3. Handing the club’s file to the school management',
    },
  },
];
