import { defineStrings } from '@divit/domain/i18n/strings';
import { AssessmentsSection } from '../assessments/AssessmentsSection';
import { HealthSection } from '../health/HealthSection';
import { HomeworkSection } from '../homework/HomeworkSection';
import { InterviewsSection } from '../interviews/InterviewsSection';
import { ParentsSection } from '../parents/ParentsSection';
import { ParticipationSection } from '../participation/ParticipationSection';
import { SeatingSection } from '../seating/SeatingSection';
import { StudentsSection } from '../students/StudentsSection';

export const CLASS_SECTIONS = [
  { key: 'students', Section: StudentsSection },
  { key: 'homework', Section: HomeworkSection },
  { key: 'assessments', Section: AssessmentsSection },
  { key: 'participation', Section: ParticipationSection },
  { key: 'parents', Section: ParentsSection },
  { key: 'health', Section: HealthSection },
  { key: 'interviews', Section: InterviewsSection },
  { key: 'seating', Section: SeatingSection },
] as const;

export const sectionStrings = defineStrings('classSections', {
  en: {
    sections: 'Sections of the class',
    students: 'Students',
    homework: 'Homework',
    assessments: 'Assessments',
    participation: 'Participation',
    parents: 'Parents',
    health: 'Health',
    interviews: 'Interviews',
    seating: 'Seating',
  },
  tr: {
    sections: 'Sınıfın bölümleri',
    students: 'Öğrenciler',
    homework: 'Ödevler',
    assessments: 'Değerlendirmeler',
    participation: 'Derse katılım',
    parents: 'Veliler',
    health: 'Sağlık',
    interviews: 'Görüşmeler',
    seating: 'Oturma planı',
  },
});
