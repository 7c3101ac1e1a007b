import Crown from 'lucide-react-native/icons/crown';
import { useServices } from '../../contexts/ServicesContext';
import { canImportSong, FREE_SONG_LIMIT } from '../../domain/progress/entitlement';
import { useRequireSubscription } from '../../hooks/useRequireSubscription';
import { useStore } from '../../hooks/useStore';
import Banner from '../Banner';

/** Tells a free user at the limit so before they choose or photograph anything. */
export default function FreeLimitNotice() {
  const services = useServices();
  const songs = useStore(services.songs.store, (state) => state.songs);
  const entitlement = useStore(services.entitlement.store);
  const requireSubscription = useRequireSubscription();
  if (canImportSong(songs, entitlement)) return null;

  return (
    <Banner
      icon={Crown}
      title={`All ${FREE_SONG_LIMIT} free songs are in use`}
      message="To add another, delete one or get Fermata Plus."
      action={{ label: 'See Plus', onPress: () => requireSubscription('import') }}
    />
  );
}
