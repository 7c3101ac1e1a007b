package assemble

import (
	"cmp"
	"math"
	"slices"

	"fermata/server/internal/music"
	"fermata/server/internal/sheet/layout"
	"fermata/server/internal/sheet/rhythm"
	"fermata/server/internal/sheet/symbol"
)

// minTieProbability applies to the product of the evidence at a tie's two ends.
const minTieProbability = 0.35

// openTie is a note that a later one may continue.
type openTie struct {
	noteIndex, barIndex int
	pitch               pitch
	probability         float64
	// end is where the written note ends, in beats from the start of the piece.
	end float64
}

type noteBuilder struct {
	notes  []music.Note
	staves []staffState
	ties   []openTie
	// graceNotes holds, by staff, the grace notes that await their main note.
	graceNotes map[int][]music.GraceNote
}

func buildNotes(bars []bar) []music.Note {
	builder := noteBuilder{notes: []music.Note{}, graceNotes: map[int][]music.GraceNote{}}
	for i := range bars {
		if bars[i].isFirstOfSystem {
			builder.staves = enterSystem(bars[i].system, builder.staves)
		}
		builder.addBar(&bars[i], i)
	}
	for i := range builder.notes {
		note := &builder.notes[i]
		note.StartBeat, note.DurationBeats = roundBeats(note.StartBeat), roundBeats(note.DurationBeats)
	}
	// Of two voices in unison, the longer note is kept.
	slices.SortStableFunc(builder.notes, func(a, b music.Note) int {
		return cmp.Or(cmp.Compare(a.StartBeat, b.StartBeat), a.Pitch-b.Pitch, cmp.Compare(b.DurationBeats, a.DurationBeats))
	})
	return slices.CompactFunc(builder.notes, func(a, b music.Note) bool {
		return a.StartBeat == b.StartBeat && a.Pitch == b.Pitch
	})
}

func (n *noteBuilder) addBar(b *bar, barIndex int) {
	for i := range n.staves {
		n.staves[i].alterations = map[int]int{}
	}
	n.ties = slices.DeleteFunc(n.ties, func(tie openTie) bool { return tie.barIndex < barIndex-1 })
	for i, event := range b.Events {
		timing := b.solution.Timings[i]
		// Whatever overflows the bar is cut off at its end.
		timing.Duration = min(timing.Duration, b.duration-timing.Onset)
		for _, note := range event.Notes {
			p := n.staves[note.Staff].readPitch(note, event.X, b.fifths)
			switch {
			case !p.isOnKeyboard():
			case event.IsGrace:
				grace := music.GraceNote{Pitch: p.getMIDINumber(), Spelling: p.getSpelling()}
				n.graceNotes[note.Staff] = append(n.graceNotes[note.Staff], grace)
			case timing.Duration > rhythm.Epsilon:
				n.addNote(b, barIndex, event, note, p, timing)
			}
		}
	}
}

func (n *noteBuilder) addNote(b *bar, barIndex int, event layout.Event, note layout.Note, p pitch, timing rhythm.Timing) {
	start := b.start + timing.Onset
	end := start + timing.Duration
	noteIndex := len(n.notes)
	if b.isFirstOfSystem && timing.Onset == 0 {
		// The stub of a tie after a system break is easily lost, so a clear start is enough.
		note.EndsTie = max(note.EndsTie, minTieProbability+0.05)
	}
	if tieIndex := n.findTie(note, p, start); tieIndex >= 0 {
		tie := n.ties[tieIndex]
		noteIndex, p = tie.noteIndex, tie.pitch
		n.notes[noteIndex].DurationBeats = end - n.notes[noteIndex].StartBeat
		n.ties = slices.Delete(n.ties, tieIndex, tieIndex+1)
	} else {
		n.notes = append(n.notes, music.Note{
			Pitch: p.getMIDINumber(), StartBeat: start, DurationBeats: timing.Duration, Bar: barIndex + 1,
			Hand: getHand(n.staves, note.Staff, event.X), Spelling: p.getSpelling(),
			Voice: new(getVoice(b, event)), GraceNotes: n.graceNotes[note.Staff], PartID: music.PianoPartID,
		})
		delete(n.graceNotes, note.Staff)
	}
	if note.StartsTie > 0 {
		n.ties = append(n.ties, openTie{noteIndex, barIndex, p, note.StartsTie, end})
	}
}

// findTie returns the index of the open tie that ends at note, or -1. A tie carries its
// accidental over the bar line, so only the step must match.
func (n *noteBuilder) findTie(note layout.Note, p pitch, start float64) int {
	return slices.IndexFunc(n.ties, func(tie openTie) bool {
		return tie.pitch.step == p.step && (note.Accidental == symbol.None || tie.pitch == p) &&
			math.Abs(tie.end-start) < rhythm.Epsilon && tie.probability*note.EndsTie > minTieProbability
	})
}

// getVoice returns 2 for a stem-down event on a staff where two voices overlap in this bar, and otherwise 1.
func getVoice(b *bar, event layout.Event) int {
	busyUntil := 0.0
	for i, other := range b.Events {
		timing := b.solution.Timings[i]
		if other.Staff != event.Staff || timing.Duration == 0 {
			continue
		}
		if event.StemDirection < 0 && timing.Onset < busyUntil-rhythm.Epsilon {
			return 2
		}
		busyUntil = max(busyUntil, timing.Onset+timing.Duration)
	}
	return 1
}
