import { render, screen } from '@testing-library/react-native';
import { layOutScore } from '../../../dev/testing/layOutScore';
import { PaletteProvider } from '../../contexts/PaletteContext';
import { listHeads } from '../../domain/notation/layout/findNote';
import ScoreLine from '../notation/ScoreLine';
import HeldNotesStaff from './HeldNotesStaff';

test.each([[[]], [[48, 60, 64, 67]], [[21, 108]], [[60, 61, 62, 63]]])(
  'pitches %j each get a note head',
  async (pitches) => {
    render(<HeldNotesStaff pitches={pitches} />, { wrapper: PaletteProvider });
    await layOutScore('held-notes-staff', 280, 240);
    const heads = listHeads(screen.UNSAFE_getByType(ScoreLine.type).props.line);
    expect(heads.map((head) => head.noteId).sort((a, b) => a - b)).toEqual(pitches);
  }
);
