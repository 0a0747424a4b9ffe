import { outcomeOf, type Match } from '@divit/domain/rosters/compareRoster';
import { contactLine } from '@divit/domain/rosters/rosterView';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { CheckRow } from '../../components/fields/CheckRow';
import { Notice } from '../../components/Notice';
import { pupilLabel, PupilLine } from '../../components/PupilLine';
import { SectionHead } from '../../components/SectionHead';
import { useStrings } from '../../lib/i18n/useStrings';
import type { DetailLine } from './previewLines';
import { importStrings } from './strings';
import type { ImportPlan } from './useImportPlan';

const OUTCOME_LOOKS = {
  added: { tone: 'success', icon: 'plus' },
  updated: { tone: 'info', icon: 'edit-2' },
  returning: { tone: 'info', icon: 'rotate-ccw' },
} as const;

/** The student as she will be once imported. */
function MatchLine({ match }: { match: Match }) {
  const t = useStrings(importStrings);
  const { listed, pupil, changes } = match;
  const outcome = outcomeOf(match);
  const renamed = pupil && changes.fullName && t('wasNamed', { name: pupil.fullName });
  return (
    <View style={styles.inset}>
      <PupilLine
        pupil={listed}
        hint={renamed || contactLine({ ...(pupil ?? listed), ...changes })}
        badge={outcome !== 'unchanged' && <Badge {...OUTCOME_LOOKS[outcome]} text={t(outcome)} />}
      />
    </View>
  );
}

export function PreviewDetail({ line, plan }: { line: DetailLine; plan: ImportPlan }) {
  const t = useStrings(importStrings);
  switch (line.type) {
    case 'problem': {
      const { row, text, message } = line.problem;
      const place = [t('row', { row }), text].filter(Boolean).join(' · ');
      return <Notice tone="warning" text={`${place}\n${message}`} />;
    }
    case 'missingHead':
      return <SectionHead title={t('missing')} hint={t('missingHint')} />;
    case 'listHead':
      return <SectionHead title={t('inList')} />;
    case 'missing':
      return (
        <View style={styles.inset}>
          <CheckRow
            label={pupilLabel(line.pupil)}
            value={plan.leavers[line.pupil.id] ?? false}
            onChange={(left) => plan.tickLeaver(line.pupil.id, left)}
          />
        </View>
      );
    case 'student':
      return <MatchLine match={line.match} />;
  }
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: 12 } });
