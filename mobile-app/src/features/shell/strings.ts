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
    recordsSafe: 'Your saved records are safe.',
    signOut: 'Sign out',
    noServerTitle: 'This copy of Divit has no server',
    noServerAdvice:
      'Ask whoever gave you the app for a new copy. It must be built with EXPO_PUBLIC_SERVER_URL set to the https address of your Divit server.',
  },
  tr: {
    classes: 'Sınıflar',
    documents: 'Belgeler',
    forum: 'Forum',
    calendar: 'Takvim',
    more: 'Diğer',
    withUnread: '{{tab}}, {{count}} okunmamış mesaj',
    fetching: 'Kayıtlarınız alınıyor…',
    recordsSafe: 'Kaydettikleriniz güvende.',
    signOut: 'Çıkış yap',
    noServerTitle: 'Divit’in bu sürümünde sunucu adresi yok',
    noServerAdvice:
      'Uygulamayı size verenden yeni bir sürüm isteyin. Derlenirken EXPO_PUBLIC_SERVER_URL ayarına Divit sunucunuzun https adresi yazılmalıdır.',
  },
});
