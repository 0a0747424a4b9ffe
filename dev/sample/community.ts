import { pathOfPost, type Reply, type Topic, type TopicFields } from '@divit/domain/forum/post';
import type { Conversation } from '@divit/domain/messages/conversation';
import { MESSAGE_SEND } from '@divit/domain/messages/message';
import { socketIoOpener } from '@divit/mobile-app/src/lib/socket/socketIo';
import type { SampleLogins, SharedSampler } from './sampler';

type Writer = keyof SampleLogins;
type Said = [by: Writer, text: string];

// Oldest first. Each login keeps some of its hourly allowance for whoever tries the app.
const TOPICS: (TopicFields & { by: Writer; replies: Said[] })[] = [
  {
    by: 'admin',
    category: 'general',
    title: 'Foruma hoş geldiniz',
    body: 'Burası öğretmenler odamızın devamı. Sorun, paylaşın, birbirinizin işini kolaylaştırın.\n\nTek ricamız: öğrenci ve veli adlarını, notlarını, telefonlarını yazmayın.',
    replies: [],
  },
  {
    by: 'colleague',
    category: 'regulations',
    title: 'Ders denetiminde hangi evraklar soruldu?',
    body: 'Bu dönem müdürümüz ders ziyareti yapacak. Yakın zamanda denetim geçirenler, dosyanızda en çok neye bakıldı?',
    replies: [
      [
        'admin',
        'Bizde önce onaylı yıllık plana, sonra zümre tutanaklarına ve sınav analizlerine bakıldı. Sınıf defterindeki konunun planla aynı haftada olmasına dikkat edin.',
      ],
    ],
  },
  {
    by: 'admin',
    category: 'parents',
    title: 'Veli toplantısına katılımı nasıl artırdınız?',
    body: 'Hafta içi toplantılarına velilerin yarısı gelebiliyor. Akşam saatini ya da onar dakikalık randevuyu deneyen oldu mu?',
    replies: [],
  },
  {
    by: 'teacher',
    category: 'classroom',
    title: 'Kesirlerde bölmeyi nasıl somutlaştırıyorsunuz?',
    body: 'Altıncı sınıflarım “ters çevir, çarp” kuralını ezberliyor ama sonucun neden büyüdüğünü açıklayamıyor. İşe yarayan bir etkinliğiniz var mı?',
    replies: [
      [
        'colleague',
        'Üç metrelik kurdeleyi çeyrek metrelik parçalara kestiriyorum. Kesmeden önce tahmin alın; on iki parça çıkınca kuralı kendileri soruyor.',
      ],
      ['teacher', 'Çok iyi fikir, bu hafta deneyeceğim. Teşekkürler!'],
    ],
  },
  {
    by: 'admin',
    category: 'plans',
    title: 'Kar tatilinden sonra yıllık plan',
    body: 'İki ders saatim kaydı. Planı baştan mı çıkarıyorsunuz, yoksa açıklama sütununa telafi tarihini yazmanız yetiyor mu?',
    replies: [
      ['colleague', 'Biz açıklamaya not düşüp ilk zümre toplantısında tutanağa geçiriyoruz.'],
    ],
  },
  {
    by: 'colleague',
    category: 'assessment',
    title: 'Açık uçlu sorularda kısmi puan',
    body: 'Ortak yazılıda aynı çözüme birimiz 4, birimiz 8 vermişiz. Yöntemi doğru olup işlem hatası yapan öğrenciye siz kaç puan veriyorsunuz?',
    replies: [
      [
        'admin',
        'Cevap anahtarını adım adım puanlıyoruz. İlk beş kâğıdı da birlikte okuyunca aramızda fark kalmıyor.',
      ],
    ],
  },
];

const ADVERT =
  'Hazır cevap anahtarları bir tanıdığımın kırtasiyesinde satılıyor, toplu alana indirim var.';

const CHAT: Said[] = [
  ['colleague', 'Elif Hocam merhaba, ortak yazılının sorularını ne zaman hazırlayalım?'],
  ['teacher', 'Merhaba Murat Hocam. Perşembe üçüncü saat boşum, size uyar mı?'],
  ['colleague', 'Uyar. Konu soru dağılım tablosunu da ben getiririm.'],
];

async function addForum(logins: SampleLogins): Promise<void> {
  let repliesPath = '';
  for (const { by, replies, ...fields } of TOPICS) {
    const { id } = await logins[by].send<Topic>('POST', '/forum/topics', fields);
    repliesPath = `/forum/topics/${id}/replies`;
    for (const [writer, body] of replies) await logins[writer].send('POST', repliesPath, { body });
  }
  const advert = await logins.colleague.send<Reply>('POST', repliesPath, { body: ADVERT });
  await logins.teacher.send('POST', '/forum/reports', {
    targetPath: pathOfPost(advert),
    reason: 'Reklam içeriyor.',
  });
}

/** Whoever answers has read what came before, so only the last message is left unread. */
async function addChat(logins: SampleLogins, serverUrl: string): Promise<void> {
  const { id } = await logins.teacher.send<Conversation>('POST', '/conversations', {
    userId: logins.colleague.id,
  });
  for (const [writer, text] of CHAT) {
    await logins[writer].send('PUT', `/conversations/${id}/read`);
    const socket = socketIoOpener(serverUrl)({
      handshake: () => ({ token: logins[writer].token, language: 'en' }),
      onUp: () => undefined,
      onDown: () => undefined,
    });
    await socket.ask(MESSAGE_SEND, { conversationId: id, text }).finally(socket.close);
  }
}

export const addSampleCommunity: SharedSampler = async (logins, serverUrl) => {
  await addForum(logins);
  await addChat(logins, serverUrl);
};
