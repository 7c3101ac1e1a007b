import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';
import AppText from '../AppText';
import Button from '../Button';
import IconButton from '../IconButton';
import ProgressBar from '../ProgressBar';
import Screen from '../Screen';
import IllustrationCard from './IllustrationCard';

/**
 * The frame of an onboarding step: progress, a question, `children` and one action. A tall
 * screen also illustrates `phrase`.
 */
export default function QuestionStep({
  progress,
  phrase,
  title,
  message,
  actionTitle = 'Continue',
  onBack,
  onContinue,
  children,
}) {
  const isFocused = useIsFocused();
  const { isTall, isTablet } = useLayout();

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onBack]);

  return (
    <Screen
      isCentredOnTablet
      header={
        <View style={styles.header}>
          <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
          <ProgressBar progress={progress} label="Setting up" height={8} style={styles.fill} />
        </View>
      }
      footer={<Button title={actionTitle} onPress={onContinue} style={styles.fill} />}
    >
      {isTall && phrase && <IllustrationCard phrase={phrase} height={isTablet ? 110 : 140} />}
      <View style={styles.question}>
        <AppText variant="title" color="accentText" role="heading">
          {title}
        </AppText>
        <AppText color="textMuted">{message}</AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  question: { gap: spacing.sm, paddingVertical: spacing.sm },
});
