package assemble

import (
	"fermata/server/internal/music"
	"fermata/server/internal/sheet/layout"
	"fermata/server/internal/sheet/symbol"
)

// pitch is a diatonic step above C0 and its alteration in semitones.
type pitch struct{ step, alter int }

func (p pitch) getLetter() int { return (p.step%7 + 7) % 7 }

func (p pitch) getMIDINumber() int {
	octave := (p.step - p.getLetter()) / 7
	return 12*(octave+1) + [7]int{0, 2, 4, 5, 7, 9, 11}[p.getLetter()] + p.alter
}

func (p pitch) getSpelling() *music.Spelling {
	return &music.Spelling{Step: string("CDEFGAB"[p.getLetter()]), Alter: p.alter}
}

func (p pitch) isOnKeyboard() bool {
	return p.getMIDINumber() >= music.MinPitch && p.getMIDINumber() <= music.MaxPitch
}

// staffState is what one staff carries from bar to bar.
type staffState struct {
	layout.Staff
	// initialStep is the clef in force before the staff's first one.
	initialStep int
	// alterations holds the accidentals of the current bar, by written step.
	alterations map[int]int
}

// enterSystem returns the states of system's staves, given those of the previous system.
func enterSystem(system *layout.System, previous []staffState) []staffState {
	states := make([]staffState, len(system.Staves))
	for i, staff := range system.Staves {
		state := staffState{Staff: staff, initialStep: layout.TrebleBottomStep}
		if i > 0 {
			state.initialStep = layout.BassBottomStep
		}
		state.Octaves = nil
		continuedShift := 0
		if len(previous) == len(states) {
			last := previous[i]
			state.initialStep = last.GetBottomStep(last.Right+1, last.initialStep)
			continuedShift = last.getOctaveShift(last.Right - 2.5)
		}
		for _, line := range staff.Octaves {
			if line.IsUnlabelled && line.Shift*continuedShift > 0 {
				line.Shift = continuedShift
			} else if line.IsUnlabelled {
				continue
			}
			state.Octaves = append(state.Octaves, line)
		}
		states[i] = state
	}
	return states
}

func (s *staffState) getOctaveShift(x float64) int {
	for _, line := range s.Octaves {
		if x >= line.Left && x <= line.Right {
			return line.Shift
		}
	}
	return 0
}

// readPitch applies the clef, key, accidentals and octave lines. Notes must be read in time order.
func (s *staffState) readPitch(note layout.Note, x float64, fifths int) pitch {
	step := s.GetBottomStep(x, s.initialStep) + note.Position + 7*s.getOctaveShift(x)
	if note.Accidental != symbol.None {
		s.alterations[step] = note.Accidental.GetAlteration()
	}
	alter, isAltered := s.alterations[step]
	if !isAltered {
		alter = layout.GetKeyAlteration(fifths, step)
	}
	return pitch{step, alter}
}

// getHand returns the hand of a staff. A lone staff, and the middle one of three, go by their clef.
func getHand(states []staffState, index int, x float64) music.Hand {
	isBass := states[index].GetBottomStep(x, states[index].initialStep) <= layout.BassBottomStep
	isFirst, isLast := index == 0, index == len(states)-1
	if (isFirst == isLast && isBass) || (isLast && !isFirst) {
		return music.LeftHand
	}
	return music.RightHand
}
