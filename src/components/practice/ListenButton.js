import { useFocusEffect } from '@react-navigation/native';
import Headphones from 'lucide-react-native/icons/headphones';
import Square from 'lucide-react-native/icons/square';
import { useCallback, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { playLesson } from '../../services/practice/playLesson';
import Chip from '../Chip';

/** Plays the arrangement. It stops when the arrangement changes, or the screen or the app is left. */
export default function ListenButton({ song, arrangement, style }) {
  const { appState, clock, sound } = useServices();
  const [playingArrangement, setPlayingArrangement] = useState(null);
  const isPlaying = playingArrangement === arrangement;

  useFocusEffect(
    useCallback(() => {
      if (!isPlaying) return undefined;
      const handleEnd = () => setPlayingArrangement(null);
      const stop = playLesson({ song, arrangement, onEnd: handleEnd }, { clock, sound });
      const unsubscribe = appState.subscribe((isActive) => isActive || handleEnd());
      return () => {
        unsubscribe();
        stop();
        handleEnd();
      };
    }, [appState, arrangement, clock, isPlaying, song, sound])
  );

  return (
    <Chip
      icon={isPlaying ? Square : Headphones}
      title={isPlaying ? 'Stop' : 'Listen'}
      onPress={() => setPlayingArrangement(isPlaying ? null : arrangement)}
      style={style}
    />
  );
}
