import { defineStrings } from '../i18n/strings';

export const forumRuleStrings = defineStrings('forumRules', {
  en: {
    formerMember: 'Former member',
    unnamed: 'Teacher',
    erased: 'Erased by its author',
    hourlyLimit: 'You can post at most {{limit}} times an hour. Try again in {{count}} minutes.',
    hourlyLimit_one: 'You can post at most {{limit}} times an hour. Try again in 1 minute.',
    suspended:
      'An administrator has suspended you from posting and messaging. Your own records are not affected.',
    gone: 'This post is not available. It was deleted or hidden.',
    hidden: 'A hidden post cannot be edited or answered until an administrator restores it.',
    idTaken: 'This id belongs to something else. Send it again with a new one.',
    targetPath: 'Name the post as topics/:id or topics/:id/replies/:id.',
    notYourself: 'Choose a teacher other than yourself.',
  },
  tr: {
    formerMember: 'Eski üye',
    unnamed: 'Öğretmen',
    erased: 'Yazarı tarafından silindi',
    hourlyLimit:
      'Bir saatte en fazla {{limit}} gönderi paylaşabilirsiniz. {{count}} dakika sonra yeniden deneyin.',
    suspended:
      'Bir yönetici gönderi ve mesaj yazma hakkınızı askıya aldı. Kendi kayıtlarınız bundan etkilenmez.',
    gone: 'Bu gönderi görüntülenemiyor. Silinmiş ya da gizlenmiş.',
    hidden: 'Gizlenen bir gönderi, yönetici geri açana kadar düzenlenemez ve yanıtlanamaz.',
    idTaken: 'Bu kimlik başka bir kayda ait. Yeni bir kimlikle yeniden gönderin.',
    targetPath: 'Gönderiyi topics/:id ya da topics/:id/replies/:id biçiminde belirtin.',
    notYourself: 'Kendinizden başka bir öğretmen seçin.',
  },
});
