import { z } from 'zod';
import { idField } from '../validation/fields';

/** A socket watches one topic at a time. A payload that names none ends the watch. */
export const TOPIC_WATCH = 'topic:watch';
/** Carries no text: each reader fetches what she may see. */
export const TOPIC_CHANGED = 'topic:changed';

export const topicNewsSchema = z.object({ topicId: idField });
export type TopicNews = z.output<typeof topicNewsSchema>;
