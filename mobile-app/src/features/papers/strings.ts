import { defineStrings, type StringKey } from '@divit/domain/i18n/strings';
import type { FormName } from '@divit/domain/papers/catalogue';
import type { RequestType } from '@divit/domain/requests/request';

export const paperStrings = defineStrings('paperScreen', {
  en: {
    title: 'Preview',
    preview: 'Preview',
    previewOf: 'Preview: {{name}}',
    contents: 'Contents of the form',
    filled: 'Filled',
    blank: 'Blank',
    scale: 'Scale of the form',
    inPoints: 'Points',
    rated: 'Rated 1–4',
    share: 'Share',
    email: 'E-mail',
    emailPlan: 'Send plan by e-mail',
    emailChecklist: 'E-mail checklist',
    emailSample: 'Send sample by e-mail',
    emailFile: 'Send by e-mail',
    offline: 'You are offline. Print and Share still work, and an e-mail goes out later.',
    notBuilt: 'This paper could not be prepared',
    pdfFailed: 'The PDF could not be made',
    pdfAdvice: 'Nothing has changed. Check that the phone has free space, then try again.',
  },
  tr: {
    title: 'Önizleme',
    preview: 'Önizle',
    previewOf: 'Önizleme: {{name}}',
    contents: 'Formun içeriği',
    filled: 'Dolu',
    blank: 'Boş',
    scale: 'Formun ölçeği',
    inPoints: 'Puan',
    rated: 'Derece 1–4',
    share: 'Paylaş',
    email: 'E-posta',
    emailPlan: 'Planı e-postayla gönder',
    emailChecklist: 'Çizelgeyi e-postayla gönder',
    emailSample: 'Örneği e-postayla gönder',
    emailFile: 'E-postayla gönder',
    offline: 'Çevrim dışısınız. Yazdırabilir ve paylaşabilirsiniz; e-posta sonra gönderilir.',
    notBuilt: 'Bu belge hazırlanamadı',
    pdfFailed: 'PDF oluşturulamadı',
    pdfAdvice: 'Hiçbir şey değişmedi. Telefonda boş yer olduğunu kontrol edip yeniden deneyin.',
  },
});

/** The papers whose e-mail button says what it sends. */
export const EMAIL_LABELS: Partial<Record<FormName | RequestType, StringKey<typeof paperStrings>>> =
  {
    annualPlan: 'emailPlan',
    lessonPlan: 'emailPlan',
    checklist: 'emailChecklist',
    groupReport: 'emailSample',
    teacherFile: 'emailFile',
  };
