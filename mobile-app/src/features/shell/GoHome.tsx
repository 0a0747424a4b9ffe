import { useSelector } from '@legendapp/state/react';
import { Redirect } from 'expo-router';
import { useSession } from '../../providers/session';

export function GoHome() {
  const session = useSession();
  return <Redirect href={useSelector(() => (session.desk.get() ? '/classes' : '/welcome'))} />;
}
