import { expect, test } from 'vitest';
import { paperSource } from '../../../test/support/paperSource';
import { fillPlaceholders, placeholderFault, placeholderValues } from './placeholders';
import { NO_CONTENT } from './sharedContent';
import { templatePreview } from './templatePreview';
import { templateText } from './templateText';

const source = paperSource();

test('what Divit does not know becomes a dotted line, never a guess', () => {
  const subjects = ['Fizik', 'Kimya'].map((subject) => ({ subject, grade: 9 }));
  const values = placeholderValues(paperSource({ profile: { subjects } }));
  expect(fillPlaceholders('{{teacherName}} {{ today }} {{subject}}', values)).toMatch(
    /^Işıl Kurgu 04\.03\.2026 \.{20,}$/,
  );
});

test('an unknown placeholder is named', () => {
  expect(placeholderFault('{{schoolName}} {a}')).toBeUndefined();
  expect(placeholderFault('{{okul}} {{constructor}} {{known}}')('en')).toContain(
    'Unknown placeholder: {{okul}}, {{constructor}}, {{known}}. You can use: schoolName',
  );
});

test('the plan’s closing note names the course, and is empty once deleted', () => {
  const topic = { subject: 'Fizik', grade: 9, year: '2026-2027' };
  expect(templateText(source, 'planNote', topic)).toContain(
    'Fizik dersi (9. Sınıf) öğretim programı, 2026-2027',
  );
  expect(templateText({ ...source, content: NO_CONTENT }, 'planNote', topic)).toBe('');
});

test('every template’s preview shows the unsaved wording, filled in', () => {
  const { templates } = source.content;
  for (const template of templates) {
    const paper = templatePreview(source, templates, { ...template, text: 'Yeni: {{schoolName}}' });
    expect(JSON.stringify(paper), template.title).toContain('Yeni: Bilim Ortaokulu');
  }
});
