import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { createKeyMonitor } from '../services/practice/createKeyMonitor';

/** Sounds the player's keys while the screen is focused. `pitches` are loaded ahead, in order. */
export function useKeyMonitor(pitches) {
  const { inputs, sound } = useServices();
  const [keyMonitor] = useState(() => createKeyMonitor({ inputs, sound }));

  useFocusEffect(keyMonitor.connect);
  useFocusEffect(useCallback(() => sound.preparePitches(pitches), [pitches, sound]));

  return keyMonitor;
}
