import { defineStrings } from '@divit/domain/i18n/strings';

export const checklistAdminStrings = defineStrings('inspectionAdmin', {
  en: {
    subtitle: 'Every teacher ticks these items, in this order.',
    add: 'Add item',
    edit: 'Edit item',
    empty: 'The checklist is empty',
    label: 'Item',
    target: 'Links to',
    targetHint: 'Teachers also see what Divit knows of it.',
    linksTo: 'Links to: {{target}}',
    moveUp: 'Move up: {{item}}',
    moveDown: 'Move down: {{item}}',
  },
  tr: {
    subtitle: 'Her öğretmen bu maddeleri bu sırayla görür.',
    add: 'Madde ekle',
    edit: 'Maddeyi düzenle',
    empty: 'Denetim listesi boş',
    label: 'Madde',
    target: 'Bağlantı',
    targetHint: 'Öğretmenler Divit’in bu konuda bildiklerini de görür.',
    linksTo: 'Bağlantı: {{target}}',
    moveUp: 'Yukarı taşı: {{item}}',
    moveDown: 'Aşağı taşı: {{item}}',
  },
});
