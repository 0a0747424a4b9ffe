import type { HeldSource } from '../papers/form';
import { isPrimaryGrade } from '../papers/schoolStage';
import { fillPlaceholders, placeholderValues, type PaperTopic } from './placeholders';
import { templatesFor, type TemplateKey } from './templates';

/** A note that administrators keep, with the teacher's details in it. Empty if they deleted it. */
export function templateText(source: HeldSource, key: TemplateKey, topic: PaperTopic): string {
  const primary = topic.grade !== undefined && isPrimaryGrade(topic.grade);
  const paragraphs = templatesFor(source.content.templates, key, primary).map(({ text }) => text);
  return fillPlaceholders(paragraphs.join('\n'), placeholderValues(source, topic));
}
