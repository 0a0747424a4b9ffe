import { GoneScreen } from '../../components/GoneScreen';
import { useOwnProfile } from '../../hooks/useRecords';
import { PlainStack } from '../shell/PlainStack';

/** Only hides the screens. The server is what refuses a teacher. */
export function AdminFrame() {
  return useOwnProfile().isAdmin ? <PlainStack /> : <GoneScreen />;
}
