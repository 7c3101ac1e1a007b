import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { getAccountErrorMessage } from '../../constants/accountMessages';
import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../hooks/useStore';
import ConfirmDialog from '../ConfirmDialog';
import ListRow from '../ListRow';
import ListSection from '../ListSection';

export default function AccountSection() {
  const navigation = useNavigation();
  const { account, toasts } = useServices();
  const { email } = useStore(account.store);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  function handleSignOut() {
    account
      .signOut()
      .then(() => toasts.show('Signed out. Your songs stay on this device.'), toasts.showSaveError);
  }

  async function handleDelete() {
    setIsDeleting(true);
    try {
      await account.deleteAccount();
      toasts.show('Your account has been deleted.', { tone: 'success' });
    } catch (error) {
      toasts.show(getAccountErrorMessage(error), { tone: 'danger' });
    }
    setIsDeleting(false);
    setIsConfirming(false);
  }

  if (!email) {
    return (
      <ListSection title="Account">
        <ListRow
          icon={LogIn}
          title="Sign in"
          detail="Get your converted songs on another device"
          onPress={() => navigation.navigate('SignIn')}
        />
      </ListSection>
    );
  }

  return (
    <>
      <ListSection title="Account">
        <ListRow icon={UserRound} title="Signed in" detail={email} />
        <ListRow icon={LogOut} title="Sign out" onPress={handleSignOut} />
        <ListRow
          icon={UserRoundX}
          tone="danger"
          title="Delete account"
          detail="Your account and everything you have uploaded"
          onPress={() => setIsConfirming(true)}
        />
      </ListSection>
      <ConfirmDialog
        visible={isConfirming}
        title="Delete your account?"
        message="This removes your account and its recordings, PDFs and photos from our server. Songs and progress on this device stay. It can’t be undone, and it doesn’t cancel a subscription."
        confirmTitle="Delete"
        isBusy={isDeleting}
        onConfirm={handleDelete}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
