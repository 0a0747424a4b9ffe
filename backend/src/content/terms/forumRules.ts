import { defineStrings } from '@divit/domain/i18n/strings';

export const RULE_SECTIONS = ['pupils', 'respect', 'topic', 'reports', 'messages'] as const;

export const ruleStrings = defineStrings('forumRulesText', {
  en: {
    title: 'Forum rules',
    summary:
      'The forum is a staff room kept by {{operator}}. Write as you would speak in one, and never name a student.',
    pupils: 'Protect students',
    pupilsText:
      'Share nothing that could identify a student or a parent: no names, numbers, scores, health or family details.',
    respect: 'Be respectful',
    respectText:
      'Disagree with the idea, not the person. Insults, threats, harassment, discrimination and unlawful content are not tolerated.',
    topic: 'Keep to teaching',
    topicText:
      'No advertising, campaigning or repeated posts. Do not share the questions of a coming exam, or work that you have no right to share.',
    reports: 'Reports',
    reportsText:
      'Report a post that breaks these rules. Reports from three teachers hide it until an administrator has looked. An administrator may hide a post and suspend its author, who then cannot post or send messages but keeps all their own records. To object, write to {{contact}}.',
    messages: 'Private messages',
    messagesText:
      'The same rules hold there. You can block any teacher, or turn private messages off.',
  },
  tr: {
    title: 'Forum kuralları',
    summary:
      'Forum, {{operator}} tarafından yönetilen bir öğretmenler odasıdır. Orada nasıl konuşuyorsanız öyle yazın ve hiçbir öğrencinin adını vermeyin.',
    pupils: 'Öğrencileri koruyun',
    pupilsText:
      'Bir öğrenciyi ya da veliyi tanıtabilecek hiçbir bilgiyi paylaşmayın: ad, numara, puan, sağlık ya da aile bilgisi.',
    respect: 'Saygılı olun',
    respectText:
      'Kişiyi değil, düşünceyi eleştirin. Hakarete, tehdide, tacize, ayrımcılığa ve yasa dışı içeriğe izin verilmez.',
    topic: 'Konudan ayrılmayın',
    topicText:
      'Reklam ve propaganda yapmayın, aynı gönderiyi yinelemeyin. Yapılacak bir sınavın sorularını ya da paylaşma hakkınız olmayan eserleri paylaşmayın.',
    reports: 'Bildirimler',
    reportsText:
      'Kurallara uymayan gönderiyi bildirin. Üç öğretmenin bildirdiği gönderi, yönetici inceleyene kadar gizlenir. Yönetici gönderiyi gizleyebilir ve yazarını askıya alabilir; askıdaki öğretmen gönderi ve mesaj yazamaz ancak kendi kayıtlarının tümünü kullanmayı sürdürür. İtiraz için {{contact}} adresine yazın.',
    messages: 'Özel mesajlar',
    messagesText:
      'Aynı kurallar özel mesajlarda da geçerlidir. Dilediğiniz öğretmeni engelleyebilir ya da özel mesajları kapatabilirsiniz.',
  },
});
