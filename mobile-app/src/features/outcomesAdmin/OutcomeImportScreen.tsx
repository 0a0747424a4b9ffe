import { sumOf } from '@divit/domain/lists';
import { courseKey } from '@divit/domain/outcomes/courses';
import type { ImportPreview } from '@divit/domain/outcomes/importing';
import { altersCourse, CHANGE_KINDS } from '@divit/domain/outcomes/revision';
import { Button } from '../../components/Button';
import { SummaryBand } from '../../components/Figures';
import { Row } from '../../components/Layout';
import { LongList } from '../../components/LongList';
import { Notice } from '../../components/Notice';
import { Scroller } from '../../components/Screen';
import { EmptyCard } from '../../components/States';
import { Words } from '../../components/Words';
import { useAction } from '../../hooks/useAction';
import type { PickedFile } from '../../lib/files/pickedFile';
import { goBack } from '../../lib/goBack';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { SharedContentScreen } from '../admin/SharedContentScreen';
import { ProblemsCard } from '../plans/ProblemsCard';
import { useFilePreview } from '../plans/useFilePreview';
import { CourseChangeCard } from './CourseChangeCard';
import { outcomesAdminStrings } from './strings';
import { useOutcomeWrites } from './useOutcomeWrites';

function Changes({ file, preview }: { file: PickedFile; preview: ImportPreview }) {
  const t = useStrings(outcomesAdminStrings);
  const { courses } = preview;
  const altered = courses.filter(altersCourse);
  const totals = CHANGE_KINDS.map((kind) => ({
    label: t(kind),
    value: sumOf(courses.map((change) => change[kind])),
  }));
  const figures = [{ label: t('courses'), value: courses.length }, ...totals];
  return (
    <LongList
      items={[...altered, ...courses.filter((change) => !altersCourse(change))]}
      keyOf={courseKey}
      row={(change) => <CourseChangeCard change={change} />}
      header={
        <>
          <SummaryBand figures={courses.length > 0 ? figures : []}>
            <Words type="strong" ink="onNavy">
              {file.name}
            </Words>
          </SummaryBand>
          <ProblemsCard list={preview} />
          {courses.length > 0 && (
            <Notice text={t(altered.length > 0 ? 'formatEffect' : 'nothingChanges')} />
          )}
        </>
      }
    />
  );
}

export function OutcomeImportScreen() {
  const t = useStrings(outcomesAdminStrings);
  const { toast } = useOverlays();
  const { importFile } = useOutcomeWrites();
  const { picked, pick, busy } = useFilePreview<ImportPreview>('/admin/outcomes/preview');
  const ready = picked?.preview.courses.some(altersCourse) ? picked.file : undefined;

  const importing = useAction(async (file: PickedFile) => {
    const { courses } = await importFile(file);
    toast({ text: t('imported', { count: courses.filter(altersCourse).length }) });
    goBack();
  });

  return (
    <SharedContentScreen
      title={t('importTitle')}
      subtitle={t('importSubtitle')}
      scroll={false}
      footer={
        <Row wrap>
          <Button
            grow
            look={ready ? 'secondary' : 'primary'}
            icon="file-plus"
            label={t(picked ? 'anotherFile' : 'chooseFile')}
            busy={busy}
            disabled={importing.busy}
            onPress={pick}
          />
          {ready && (
            <Button
              grow
              icon="upload"
              label={t('import')}
              busy={importing.busy}
              disabled={busy}
              onPress={() => importing.run(ready)}
            />
          )}
        </Row>
      }
    >
      {picked ? (
        <Changes {...picked} />
      ) : (
        <Scroller>
          <EmptyCard icon="file-text" title={t('formatTitle')} message={t('formatMessage')} />
          <Notice text={t('formatEffect')} />
        </Scroller>
      )}
    </SharedContentScreen>
  );
}
