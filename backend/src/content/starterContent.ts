import {
  CONTENT_KINDS,
  contentSchemas,
  type BilingualContent,
  type ContentKind,
} from '@divit/domain/content/sharedContent';
import { starterCalendar } from './calendar/index';
import { starterCriteriaSets } from './criteriaSets';
import { starterInspectionItems } from './inspectionItems';
import { starterId, type Starters } from './starters';
import { starterTemplates } from './templates/index';

const starters: { [Kind in ContentKind]: Starters<Kind> } = {
  calendar: starterCalendar,
  'criteria-sets': starterCriteriaSets,
  'inspection-items': starterInspectionItems,
  templates: starterTemplates,
};

/** The shared content that a new server starts with. */
export function starterContent(): BilingualContent {
  const itemsOf = (kind: ContentKind) =>
    Object.entries(starters[kind]).map(([key, item]) =>
      contentSchemas[kind].parse({ ...item, id: starterId(kind, key) }),
    );
  return Object.fromEntries(CONTENT_KINDS.map((kind) => [kind, itemsOf(kind)])) as BilingualContent;
}
