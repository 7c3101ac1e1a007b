import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';

/** Asks before a destructive action. */
export default function ConfirmDialog({
  visible,
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  isBusy,
  onConfirm,
  onCancel,
}) {
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            title={cancelTitle}
            variant="secondary"
            onPress={onCancel}
            style={styles.action}
          />
          <Button
            title={confirmTitle}
            variant="danger"
            isBusy={isBusy}
            onPress={onConfirm}
            style={styles.action}
          />
        </>
      }
    >
      <AppText color="textMuted">{message}</AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1 },
});
