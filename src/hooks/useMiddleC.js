import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { MIDDLE_C } from '../domain/music/pitch';

/**
 * Runs the chosen input, expecting middle C, while the screen has focus. `onNoteOn` gets every
 * note-on, and must keep its identity.
 */
export function useMiddleC(onNoteOn) {
  const { inputs } = useServices();

  useFocusEffect(
    useCallback(() => {
      const release = inputs.acquire();
      const unsubscribe = inputs.subscribe((event) => event.type === 'noteOn' && onNoteOn(event));
      inputs.setExpectedNotes([{ pitch: MIDDLE_C, timeMs: null, isScored: true }]);
      return () => {
        inputs.setExpectedNotes([]);
        unsubscribe();
        release();
      };
    }, [inputs, onNoteOn])
  );
}
