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
  { key: 'students', icon: 'users', Section: StudentsSection },
  { key: 'homework', icon: 'check-square', Section: HomeworkSection },
  { key: 'assessments', icon: 'award', Section: AssessmentsSection },
  { key: 'participation', icon: 'thumbs-up', Section: ParticipationSection },
  { key: 'parents', icon: 'phone', Section: ParentsSection },
  { key: 'health', icon: 'activity', Section: HealthSection },
  { key: 'interviews', icon: 'message-square', Section: InterviewsSection },
  { key: 'seating', icon: 'grid', Section: SeatingSection },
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
