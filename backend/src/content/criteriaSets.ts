import type { Starters } from './starters';

type Line = [maxScore: number, tr: string, en: string];

const criteriaOf = (...lines: Line[]) =>
  lines.map(([maxScore, tr, en], at) => ({ id: `c${at + 1}`, label: { tr, en }, maxScore }));

export const starterCriteriaSets: Starters<'criteria-sets'> = {
  classwork: {
    kind: 'performance',
    name: { tr: 'Ders etkinliklerine katılım', en: 'Taking part in class' },
    criteria: criteriaOf(
      [15, 'Derse hazırlıklı gelme', 'Comes prepared'],
      [10, 'Ders araç gereçlerini getirme', 'Brings the equipment'],
      [15, 'Dersi dikkatle izleme', 'Pays attention'],
      [15, 'Söz alma ve soru sorma', 'Speaks up and asks questions'],
      [10, 'Düzenli not tutma', 'Keeps orderly notes'],
      [15, 'Ödevlerini yapma', 'Does the homework'],
      [10, 'Sorumluluk alma', 'Takes responsibility'],
      [10, 'Saygılı davranma', 'Treats others with respect'],
    ),
  },
  performanceTask: {
    kind: 'performance',
    name: { tr: 'Performans çalışması', en: 'Performance task' },
    criteria: criteriaOf(
      [25, 'Bilgilerin doğruluğu', 'Accuracy of the content'],
      [25, 'Kendi emeğiyle hazırlama', 'Own effort'],
      [15, 'Düzen ve özen', 'Neatness and care'],
      [10, 'İş birliği yapma', 'Cooperation'],
      [10, 'Yazım kurallarına uyma', 'Spelling and punctuation'],
      [15, 'Zamanında teslim etme', 'Handed in on time'],
    ),
  },
  talk: {
    kind: 'performance',
    name: { tr: 'Sözlü sunum', en: 'Oral presentation' },
    criteria: criteriaOf(
      [25, 'Konuya hâkim olma', 'Command of the topic'],
      [15, 'Düşünceleri sıralı aktarma', 'Clear order of ideas'],
      [15, 'Dili doğru ve akıcı kullanma', 'Correct, fluent language'],
      [15, 'Ses tonu ve beden dili', 'Voice and body language'],
      [10, 'Görsellerden yararlanma', 'Use of visual aids'],
      [10, 'Soruları yanıtlama', 'Answers to questions'],
      [10, 'Süreye uyma', 'Keeps to the time'],
    ),
  },
  practical: {
    kind: 'performance',
    name: { tr: 'Deney ve uygulama', en: 'Experiment or practical' },
    criteria: criteriaOf(
      [10, 'Amacı açıklama', 'States the aim'],
      [15, 'Güvenlik kurallarına uyma', 'Follows the safety rules'],
      [20, 'İşlem basamaklarını uygulama', 'Carries out the steps'],
      [20, 'Gözlem ve ölçümleri kaydetme', 'Records what is observed'],
      [25, 'Sonuçları yorumlama', 'Interprets the results'],
      [10, 'Çalışma alanını temiz bırakma', 'Leaves the bench clean'],
    ),
  },
  researchProject: {
    kind: 'project',
    name: { tr: 'Araştırma projesi', en: 'Research project' },
    criteria: criteriaOf(
      [10, 'Çalışma planı hazırlama', 'Work plan'],
      [10, 'Farklı kaynaklardan yararlanma', 'Range of sources'],
      [15, 'Bilgilerin doğruluğu', 'Accuracy of the content'],
      [10, 'Özgünlük', 'Originality'],
      [10, 'Görsellerle destekleme', 'Supporting visuals'],
      [10, 'Dili doğru kullanma', 'Correct language'],
      [10, 'Eleştirel düşünme', 'Critical thinking'],
      [5, 'Öğretmene danışma', 'Consults the teacher'],
      [10, 'Projeyi sunma', 'Presentation'],
      [10, 'Zamanında teslim etme', 'Handed in on time'],
    ),
  },
  designProject: {
    kind: 'project',
    name: { tr: 'Model ve tasarım projesi', en: 'Model or design project' },
    criteria: criteriaOf(
      [10, 'Problemi tanımlama', 'Defines the problem'],
      [15, 'Taslak çizme ve planlama', 'Sketch and plan'],
      [10, 'Uygun malzeme seçme', 'Choice of materials'],
      [20, 'Ürünün amaca uygunluğu', 'The product does its job'],
      [15, 'Yaratıcılık', 'Creativity'],
      [10, 'Deneme ve geliştirme', 'Tests and improves'],
      [10, 'Ürünü tanıtma', 'Explains the product'],
      [10, 'Zamanında teslim etme', 'Handed in on time'],
    ),
  },
  groupProject: {
    kind: 'project',
    name: { tr: 'Grup projesi', en: 'Group project' },
    criteria: criteriaOf(
      [10, 'Görev dağılımına katılma', 'Helps to share out the work'],
      [25, 'Kendi görevini tamamlama', 'Completes own part'],
      [15, 'Farklı görüşleri dinleme', 'Listens to other views'],
      [25, 'Ortak ürünün niteliği', 'Quality of the joint product'],
      [15, 'Sunuma katkı sağlama', 'Part in the presentation'],
      [10, 'Çalışma takvimine uyma', 'Keeps to the schedule'],
    ),
  },
};
