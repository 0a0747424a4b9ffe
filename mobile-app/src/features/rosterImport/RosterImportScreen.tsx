import type { ListedClass } from '@divit/domain/rosters/rosterPreview';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { GoneScreen } from '../../components/GoneScreen';
import { useConfirmLeaving } from '../../hooks/useLeaveGuard';
import { useRecords } from '../../hooks/useRecords';
import { goBack } from '../../lib/goBack';
import { PreviewStep } from './PreviewStep';
import { SourceStep, type ListSource } from './SourceStep';

export function RosterImportScreen() {
  const { classId } = useLocalSearchParams<{ classId?: string }>();
  const into = useRecords((records) => records.get('classes', classId ?? ''));
  const [source, setSource] = useState<ListSource>({ way: classId ? 'paste' : 'file', text: '' });
  const [lists, setLists] = useState<ListedClass[]>();

  // Back leads from the preview to the pasted text, so that she can mend a row and look again.
  const navigation = useNavigation();
  const confirmLeaving = useConfirmLeaving();
  const imported = useRef(false);
  usePreventRemove(!!lists || source.text !== '', async ({ data }) => {
    if (lists && !imported.current) setLists(undefined);
    else if (imported.current || (await confirmLeaving())) navigation.dispatch(data.action);
  });

  function finish(classIds: string[]) {
    imported.current = true;
    if (into || classIds.length > 1) goBack();
    else router.replace(`/class/${classIds[0]}`);
  }

  if (classId && !into) return <GoneScreen />;
  if (lists) return <PreviewStep lists={lists} into={into} onImported={finish} />;
  return <SourceStep into={into} source={source} onChange={setSource} onRead={setLists} />;
}
