import { defineStrings } from '@divit/domain/i18n/strings';
import {
  approved,
  boxesToFill,
  columnsOf,
  emptyRows,
  factsToFill,
  footnote,
  headed,
  inRole,
  itemsOf,
  tableToFill,
  unnamedSigners,
} from '../formParts';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.individualPlan', {
  en: {
    title: 'Individualised Education Plan (BEP) Template',
    description:
      'Present level, goals, adaptations and the unit’s signatures, to be written for one child.',
    tags: 'BEP|inclusion|special education',
    heading: 'Individualised Education Plan (BEP)',
    student:
      'Student’s Full Name|Class and Number|Date of Birth=..... / ..... / ..........|Educational Diagnosis|Subject|Period of the Plan',
    level:
      'Present Level of Performance (what the initial assessment shows the student can do)|Strengths, Interests and Priority Needs',
    adaptations:
      'Adapting the Setting=( ) Front seat   ( ) Peer support   ( ) Fewer distractions   ( ) Support room|Adapting Teaching=( ) Short, stepwise instructions   ( ) Modelling   ( ) Visual and concrete materials   ( ) Frequent practice|Adapting Assessment=( ) Extra time   ( ) Large print   ( ) Oral or practical answers   ( ) A reader or scribe|Informing the Family=( ) Weekly   ( ) Monthly   ( ) In person   ( ) By telephone   ( ) In writing',
    guide:
      'A short-term goal names the condition, an observable behaviour and a criterion, such as 4 times out of 5. Result: (+) met, (±) partly met, (−) not met.',
    columns:
      'Long-term Goal|Short-term Goals|Criterion|Method and Technique|Materials|Start and End Dates|Result',
    terms: 'FIRST TERM|SECOND TERM',
    before: 'Parent|Form Teacher',
    teacher: 'Subject Teacher',
    after: 'School Counsellor|Head of the BEP Unit',
  },
  tr: {
    title: 'BEP Şablonu',
    description:
      'Öğrenciye özel doldurulacak performans düzeyi, amaçlar, uyarlamalar ve birim imzaları.',
    tags: 'BEP|kaynaştırma|özel eğitim',
    heading: 'Bireyselleştirilmiş Eğitim Planı (BEP)',
    student:
      'Öğrencinin Adı Soyadı|Sınıfı ve Numarası|Doğum Tarihi=..... / ..... / ..........|Eğitsel Tanısı|Ders|Planın Süresi',
    level:
      'Eğitsel Performans Düzeyi (kaba değerlendirmeye göre yapabildikleri)|Güçlü Yönleri, İlgileri ve Öncelikli İhtiyaçları',
    adaptations:
      'Ortam Uyarlamaları=( ) Ön sırada oturma   ( ) Akran desteği   ( ) Uyaranların azaltılması   ( ) Destek eğitim odası|Öğretim Uyarlamaları=( ) Kısa ve aşamalı yönerge   ( ) Model olma   ( ) Görsel ve somut materyal   ( ) Sık tekrar|Değerlendirme Uyarlamaları=( ) Ek süre   ( ) Büyük punto   ( ) Sözlü ya da uygulamalı yanıt   ( ) Okuyucu / kodlayıcı desteği|Aileyi Bilgilendirme=( ) Haftalık   ( ) Aylık   ( ) Yüz yüze   ( ) Telefonla   ( ) Yazılı',
    guide:
      'Kısa dönemli amaçlar; koşulu, gözlenebilir davranışı ve ölçütü (örneğin 5 denemenin 4’ünde) içerecek biçimde yazılır. Sonuç: (+) gerçekleşti, (±) kısmen gerçekleşti, (−) gerçekleşmedi.',
    columns:
      'Uzun Dönemli Amaç|Kısa Dönemli Amaçlar|Ölçüt|Yöntem ve Teknik|Kullanılacak Materyaller|Başlangıç-Bitiş Tarihi|Sonuç',
    terms: '1. DÖNEM|2. DÖNEM',
    before: 'Öğrenci Velisi|Sınıf Rehber Öğretmeni',
    teacher: 'Branş Öğretmeni',
    after: 'Rehber Öğretmen|Birim Başkanı',
  },
});

export const individualPlan = starterForm(strings, (source, t) => ({
  orientation: 'landscape',
  ...headed(source, t('heading')),
  blocks: [
    factsToFill(t('student'), 3),
    ...boxesToFill(t('level'), 8),
    factsToFill(t('adaptations')),
    tableToFill(
      columnsOf(t('columns'), [4, 6, 2, 3, 3, 3, 2]),
      itemsOf(t('terms')).flatMap((band) => [{ band }, ...emptyRows(3)]),
      40,
    ),
    footnote(t('guide')),
  ],
  signatures: approved(source, [
    ...unnamedSigners(t('before')),
    inRole(source, t('teacher')),
    ...unnamedSigners(t('after')),
  ]),
}));
