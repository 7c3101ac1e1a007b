import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmDialog from '../ConfirmDialog';

/** While `isEnabled`, asks before the user leaves the screen. */
export default function DiscardDraftGuard({ isEnabled }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  function handleConfirm() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      visible={blockedAction !== null}
      title="Leave without importing?"
      message="The title and pages that you have added here won’t be kept."
      confirmTitle="Leave"
      cancelTitle="Stay"
      onConfirm={handleConfirm}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
