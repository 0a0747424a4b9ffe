import { z } from 'zod';
import { defineStrings } from '../i18n/strings';
import { idField } from '../validation/fields';

export const deletionSchema = z.object({ eraseForumText: z.boolean().default(false) });
export type DeletionChoice = z.output<typeof deletionSchema>;

export const signedInDeviceSchema = z.object({
  id: idField,
  deviceName: z.string(),
  current: z.boolean(),
  createdAt: z.iso.datetime(),
  lastUsedAt: z.iso.datetime(),
});
export type SignedInDevice = z.output<typeof signedInDeviceSchema>;

/** What the app and the web page both promise about deletion. */
export const deletionStrings = defineStrings('deletion', {
  en: {
    title: 'Delete my data',
    goes: 'This deletes your account and profile; your classes, students, marks, scores, measurements and interviews; your plans, lists and calendar entries; your e-mail requests, sent or waiting; and the private messages that you wrote.',
    stays: 'Your forum posts stay, under the name “Former member”.',
    phones:
      'Each of your phones is signed out and wiped when it next connects. This cannot be undone.',
    eraseText: 'Erase the text of my forum posts too',
    confirm: 'Delete for good',
  },
  tr: {
    title: 'Verilerimi sil',
    goes: 'Hesabınız ve profiliniz; sınıflarınız, öğrencileriniz, ödev işaretleri, puanlar, ölçümler ve görüşmeler; planlarınız, çizelgeleriniz ve takvim kayıtlarınız; gönderilmiş ya da bekleyen e-posta istekleriniz ve yazdığınız özel mesajlar silinir.',
    stays: 'Forum gönderileriniz “Eski üye” adıyla kalır.',
    phones:
      'Telefonlarınızın her biri ilk bağlandığında oturumu kapanır ve kayıtları silinir. Bu işlem geri alınamaz.',
    eraseText: 'Forum gönderilerimin metni de silinsin',
    confirm: 'Kalıcı olarak sil',
  },
});
