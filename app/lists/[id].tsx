import { useLocalSearchParams } from 'expo-router';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { SetlistScreen } from '@/components/setlists/SetlistScreen';
import { findById } from '@/domain/arrays';
import { useSetlists } from '@/hooks/setlists/use-setlists';

export default function SavedListScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const setlist = findById(useSetlists().setlists, id);
  return setlist ? <SetlistScreen key={id} setlist={setlist} /> : <NotFoundScreen />;
}
