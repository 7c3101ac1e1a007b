import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../hooks/useStore';
import ConfirmDialog from '../ConfirmDialog';
import ListRow from '../ListRow';
import ListSection from '../ListSection';

function describeDeletion(isSignedIn) {
  return [
    'This removes your songs, takes, course progress, streak, medals and settings from this device.',
    isSignedIn &&
      'It signs you out. Your account keeps its uploads until you choose Delete account.',
    'It can’t be undone, and it doesn’t cancel a subscription.',
  ]
    .filter(Boolean)
    .join(' ');
}

export default function DataSection() {
  const navigation = useNavigation();
  const { account, deleteLocalData } = useServices();
  const isSignedIn = useStore(account.store, (state) => Boolean(state.email));
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  function handleConfirm() {
    setIsDeleting(true);
    deleteLocalData();
  }

  return (
    <>
      <ListSection title="This app">
        <ListRow
          icon={Info}
          title="About Fermata"
          detail="Licences and credits"
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          icon={Trash2}
          tone="danger"
          title="Delete my data"
          detail="Songs, progress and settings on this device"
          onPress={() => setIsConfirming(true)}
        />
      </ListSection>
      <ConfirmDialog
        visible={isConfirming}
        title="Delete your data?"
        message={describeDeletion(isSignedIn)}
        confirmTitle="Delete data"
        isBusy={isDeleting}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
