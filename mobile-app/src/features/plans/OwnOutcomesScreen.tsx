import { readOwnOutcomes, type OwnReading } from '@divit/domain/outcomes/reading/readOutcomes';
import type { Course } from '@divit/domain/validation/fields';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, GlyphButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/fields/TextField';
import { GoneScreen } from '../../components/GoneScreen';
import { Row } from '../../components/Layout';
import { LongList } from '../../components/LongList';
import { GlyphTile } from '../../components/MenuCard';
import { Screen } from '../../components/Screen';
import { SectionHead } from '../../components/SectionHead';
import { Words } from '../../components/Words';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { goBack } from '../../lib/goBack';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { courseLabel } from './courseLabel';
import { useLinkedCourse } from './courseRoutes';
import { UnplacedOutcomeCard } from './OutcomeCard';
import { outcomeEntryStrings } from './outcomeStrings';
import { ProblemsCard } from './ProblemsCard';
import { useFilePreview } from './useFilePreview';
import { usePlanEdits } from './usePlanEdits';

function OwnOutcomesForm({ course }: { course: Course }) {
  const [t, common] = [useStrings(outcomeEntryStrings), useStrings(commonStrings)];
  const language = useLanguage();
  const { changeOwn } = usePlanEdits(course);
  const upload = useFilePreview<OwnReading>('/outcomes/preview', {
    subject: course.subject,
    grade: String(course.grade),
  });
  const [typed, setTyped] = useState('');
  const pasted = useDeferredValue(typed);
  const pasteReading = useMemo(
    () => (pasted.trim() ? readOwnOutcomes(pasted, course, language) : undefined),
    [pasted, course, language],
  );
  const reading = upload.picked?.preview ?? pasteReading;
  const outcomes = reading?.outcomes ?? [];

  const liftGuard = useLeaveGuard(reading !== undefined);
  const saving = useAction(async () => {
    await changeOwn(() => outcomes, t('ownSaved'));
    liftGuard();
    goBack();
  });

  const source = upload.picked ? (
    <Card>
      <Row gap={12}>
        <GlyphTile icon="file-text" />
        <Words type="strong" grow>
          {upload.picked.file.name}
        </Words>
        <GlyphButton
          icon="x"
          label={common('removeNamed', { name: upload.picked.file.name })}
          onPress={upload.clear}
        />
      </Row>
    </Card>
  ) : (
    <>
      <TextField
        label={t('paste')}
        hint={t('pasteHint')}
        placeholder={t('pasteExample')}
        lines={6}
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
        style={styles.paste}
      />
      <Button
        look="secondary"
        icon="upload"
        label={t('chooseFile')}
        busy={upload.busy}
        onPress={upload.pick}
      />
    </>
  );

  return (
    <Screen
      title={t('ownTitle')}
      subtitle={courseLabel(course, language)}
      offlineText={t('offline')}
      scroll={false}
      footer={
        <Button
          icon="check"
          label={t('use')}
          disabled={outcomes.length === 0 || typed !== pasted}
          busy={saving.busy}
          onPress={saving.run}
        />
      }
    >
      <LongList
        items={[...outcomes.entries()]}
        keyOf={([at]) => String(at)}
        row={([, outcome]) => <UnplacedOutcomeCard outcome={outcome} />}
        header={
          <>
            {source}
            {reading && <ProblemsCard list={reading} />}
            {outcomes.length > 0 && (
              <SectionHead title={t('found', { count: outcomes.length })} hint={t('replaces')} />
            )}
          </>
        }
      />
    </Screen>
  );
}

/** She pastes or picks her own outcomes for a course, and sees how they were read before using them. */
export function OwnOutcomesScreen() {
  const course = useLinkedCourse();
  return course ? <OwnOutcomesForm course={course} /> : <GoneScreen />;
}

// A long paste scrolls inside its box, so that the preview stays within reach.
const styles = StyleSheet.create({ paste: { maxHeight: 220 } });
