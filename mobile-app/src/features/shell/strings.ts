import { defineStrings } from '@divit/domain/i18n/strings';

export const shellStrings = defineStrings('shell', {
  en: {
    classes: 'Classes',
    documents: 'Documents',
    forum: 'Forum',
    calendar: 'Calendar',
    more: 'More',
    withUnread: '{{tab}}, {{count}} unread messages',
    withUnread_one: '{{tab}}, 1 unread message',
    fetching: 'Fetching your records…',
    signOut: 'Sign out',
  },
  tr: {
    classes: 'Sınıflar',
    documents: 'Belgeler',
    forum: 'Forum',
    calendar: 'Takvim',
    more: 'Diğer',
    withUnread: '{{tab}}, {{count}} okunmamış mesaj',
    fetching: 'Kayıtlarınız alınıyor…',
    signOut: 'Çıkış yap',
  },
});
