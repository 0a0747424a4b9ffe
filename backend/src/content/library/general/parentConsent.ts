import { defineStrings } from '@divit/domain/i18n/strings';
import {
  boxesToFill,
  factsToFill,
  headed,
  heading,
  inRole,
  paragraph,
  unnamedSigners,
} from '../formParts';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.parentConsent', {
  en: {
    title: 'Parental Consent Form',
    description:
      'A parent’s signed consent for a trip, competition or other activity outside school.',
    tags: 'consent|trip|parent',
    activity: 'THE ACTIVITY',
    activityFacts:
      'Activity|Purpose|Place|Date=..... / ..... / ..........|Leaving and Returning At|Transport',
    student: 'THE STUDENT AND PARENT',
    studentFacts:
      'Student’s Full Name|Class and Number|Parent’s Full Name|Parent’s Telephone|Emergency Contact',
    health: 'Health Conditions and Medication to Know of During the Activity',
    statement:
      'I am the parent of the student named above, and have been informed of the activity’s purpose, place, length and transport. My decision on the student’s taking part, under the supervision of the teachers in charge, is given below.',
    decision:
      'Parent’s Decision=( ) I consent   ( ) I do not consent|Afterwards=( ) I will collect the student   ( ) School bus   ( ) Goes home alone|Date=..... / ..... / ..........',
    inCharge: 'Teacher in Charge',
    parent: 'Parent',
  },
  tr: {
    title: 'Veli İzin Belgesi',
    description: 'Gezi, yarışma ve okul dışı etkinlikler için imzalı veli izni.',
    tags: 'izin|gezi|veli',
    activity: 'ETKİNLİK BİLGİLERİ',
    activityFacts:
      'Etkinliğin Adı|Amacı|Yeri|Tarihi=..... / ..... / ..........|Gidiş ve Dönüş Saati|Ulaşım Şekli',
    student: 'ÖĞRENCİ VE VELİ BİLGİLERİ',
    studentFacts:
      'Öğrencinin Adı Soyadı|Sınıfı ve Numarası|Velinin Adı Soyadı|Velinin Telefonu|Acil Durumda Aranacak Kişi',
    health: 'Etkinlik Sırasında Bilinmesi Gereken Sağlık Durumu ve İlaçlar',
    statement:
      'Velisi bulunduğum, yukarıda bilgileri yazılı öğrencinin katılacağı etkinliğin amacı, yeri, süresi ve ulaşım şekli hakkında bilgilendirildim. Öğrencinin etkinliğe görevli öğretmenlerin gözetiminde katılmasına ilişkin kararım aşağıdadır.\nGereğini arz ederim.',
    decision:
      'Velinin Kararı=( ) İzin veriyorum   ( ) İzin vermiyorum|Dönüşte=( ) Okuldan ben alacağım   ( ) Servisle dönecek   ( ) Kendisi dönecek|Tarih=..... / ..... / ..........',
    inCharge: 'Sorumlu Öğretmen',
    parent: 'Öğrenci Velisi',
  },
});

export const parentConsent = starterForm(strings, (source, t) => ({
  orientation: 'portrait',
  ...headed(source, t('title')),
  blocks: [
    heading(t('activity')),
    factsToFill(t('activityFacts')),
    heading(t('student')),
    factsToFill(t('studentFacts')),
    ...boxesToFill(t('health'), 3),
    paragraph(t('statement')),
    factsToFill(t('decision')),
  ],
  signatures: { signers: [inRole(source, t('inCharge')), ...unnamedSigners(t('parent'))] },
}));
