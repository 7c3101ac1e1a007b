import { useMemo } from 'react';
import { createNotation } from '../../domain/notation/model/createNotation';

export function useNotation({ barTable, tempoMap, keySig }, { notes }) {
  return useMemo(
    () => createNotation({ barTable, tempoMap, keySig }, notes),
    [barTable, tempoMap, keySig, notes]
  );
}
