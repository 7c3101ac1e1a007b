import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { connectSession } from '../services/practice/connectSession';
import { openPractice } from '../services/practice/openPractice';

/**
 * Runs a practice session for the life of the screen, and leads to the result when its take ends. If the
 * screen closes first, the take is still saved.
 */
export function usePracticeSession({ song, arrangement, rememberedOptions, request }) {
  const services = useServices();
  const navigation = useNavigation();
  const [practice] = useState(() =>
    openPractice({ song, arrangement, rememberedOptions, request }, services)
  );
  const { session } = practice;

  useEffect(() => {
    const unsubscribe = practice.onResult((result) =>
      result ? navigation.replace('TakeResult', result) : navigation.goBack()
    );
    return () => {
      unsubscribe();
      if (session.store.getState().hasScoredNotes) session.endTake();
    };
  }, [navigation, practice, session]);

  useFocusEffect(
    useCallback(() => {
      const disconnect = connectSession(session, services);
      return () => {
        session.pause();
        disconnect();
      };
    }, [services, session])
  );

  return practice;
}
