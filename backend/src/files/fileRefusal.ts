import { defineStrings, type StringKey, type StringValues } from '@divit/domain/i18n/strings';
import { Refusal } from '@divit/domain/validation/refusal';

const strings = defineStrings('tableFiles', {
  en: {
    not_utf8:
      'The file’s text encoding is not UTF-8, so Turkish letters would come out wrong. Save it as UTF-8 (in Excel: “CSV UTF-8”) or as .xlsx, and try again.',
    scanned_pdf:
      'This PDF is a scan or a photo and holds no text. Download the list again as an Excel file, or paste it as text.',
    locked_file:
      'The file is locked with a password. Open it, save a copy without the password, and choose that copy.',
    unreadable_file:
      'The file is damaged, or is not a kind that can be read. Choose an .xls, .xlsx, .csv, .txt or PDF file, or copy the table and paste it.',
    empty_file: 'The file is empty. Download or save it again, and choose the new copy.',
    unpacks_too_large:
      'The workbook unpacks to more than {{limit}} MB. Copy the rows that you need into a new workbook.',
    sheet_too_large:
      'The file reaches beyond {{rows}} rows, {{columns}} columns or {{cells}} cells. Copy the rows that you need into a new workbook.',
    too_many_pages: 'The PDF has more than {{limit}} pages. Save only the pages that you need.',
  },
  tr: {
    not_utf8:
      'Dosyanın metin kodlaması UTF-8 değil; Türkçe harfler bozuk çıkar. Dosyayı UTF-8 (Excel’de “CSV UTF-8”) ya da .xlsx olarak kaydedip yeniden deneyin.',
    scanned_pdf:
      'Bu PDF taranmış bir görüntü; içinde metin yok. Listeyi Excel dosyası olarak yeniden indirin ya da metin olarak yapıştırın.',
    locked_file:
      'Dosya parolayla kilitli. Dosyayı açıp parolasız bir kopyasını kaydedin ve o kopyayı seçin.',
    unreadable_file:
      'Dosya bozuk ya da okunabilen bir türde değil. Bir .xls, .xlsx, .csv, .txt ya da PDF dosyası seçin veya tabloyu kopyalayıp yapıştırın.',
    empty_file: 'Dosya boş. Yeniden indirin ya da kaydedin ve yeni kopyayı seçin.',
    unpacks_too_large:
      'Çalışma kitabı açıldığında {{limit}} MB’ı aşıyor. Gereken satırları yeni bir çalışma kitabına kopyalayın.',
    sheet_too_large:
      'Dosya {{rows}} satır, {{columns}} sütun ya da {{cells}} hücre sınırını aşıyor. Gereken satırları yeni bir çalışma kitabına kopyalayın.',
    too_many_pages: 'PDF {{limit}} sayfadan uzun. Yalnızca gereken sayfaları kaydedin.',
  },
});

type Cause = StringKey<typeof strings>;

export const badFile = (cause: Cause) => new Refusal(400, cause, strings.phrase(cause));

export const oversizedFile = (cause: Cause, limits: StringValues) =>
  new Refusal(413, cause, strings.phrase(cause, limits));
