package layout

import (
	"cmp"
	"math"
	"slices"

	"fermata/server/internal/sheet/symbol"
)

const minValueProbability = 0.003

// buildChords joins the heads to their stems. Event.Staff and Note.Staff index page.Staves.
func buildChords(page symbol.Page) []*Event {
	notes := make([]*Note, len(page.Heads))
	for i, head := range page.Heads {
		notes[i] = locateHead(page, head)
	}
	notes = slices.DeleteFunc(notes, func(note *Note) bool { return note == nil })
	members := make([][]*Note, len(page.Stems))
	isAttached := map[*Note]bool{}
	for i, stem := range page.Stems {
		members[i] = findMainNotes(stem, notes)
	}
	releaseForeignNotes(page.Stems, members)
	for _, chord := range members {
		for _, note := range chord {
			isAttached[note] = true
		}
	}
	var events []*Event
	for i, stem := range page.Stems {
		if len(members[i]) == 0 {
			continue
		}
		event := newStemmedEvent(stem, members[i][0])
		for _, note := range members[i] {
			event.Notes = append(event.Notes, *note)
		}
		// The upper or lower note of a second is displaced to the stem's other side.
		for _, note := range notes {
			if !isAttached[note] && slices.ContainsFunc(members[i], func(main *Note) bool {
				shift := (note.X - main.X) * float64(event.StemDirection)
				return note.Kind != symbol.HeadWhole && shift > 0.5 && shift < main.Width+0.55 && math.Abs(main.Y-note.Y) < 1.2 &&
					math.Abs(float64(main.Position-note.Position)) <= 1
			}) {
				event.Notes = append(event.Notes, *note)
				isAttached[note] = true
			}
		}
		events = append(events, splitByFill(event, stem)...)
	}
	for _, note := range notes {
		if !isAttached[note] && note.Kind == symbol.HeadWhole {
			events = addWholeNote(events, *note)
		}
	}
	unifyGraceGroups(events)
	return events
}

// findMainNotes returns the notes on the usual side of the stem, starting at its root.
func findMainNotes(stem symbol.Stem, notes []*Note) []*Note {
	const minTipClearance = 1.2
	var main []*Note
	for _, note := range notes {
		side := stem.GetSide(note.Head)
		if (stem.IsUp && side < 0 && note.Y > stem.Top+minTipClearance) ||
			(!stem.IsUp && side > 0 && note.Y < stem.Bottom-minTipClearance) {
			main = append(main, note)
		}
	}
	slices.SortFunc(main, func(a, b *Note) int { return cmp.Compare(a.Y, b.Y) })
	if stem.IsUp {
		slices.Reverse(main)
	}
	return main
}

// releaseForeignNotes resolves heads that touch two stems. Two voices share a head only if it is
// the root of both stems; otherwise it belongs to the stem whose root it is.
func releaseForeignNotes(stems []symbol.Stem, members [][]*Note) {
	rootStems := map[*Note]int{}
	for i, chord := range members {
		if len(chord) > 0 {
			rootStems[chord[0]] = i
		}
	}
	for i, chord := range members {
		if len(chord) < 2 {
			continue
		}
		root := chord[0]
		members[i] = slices.DeleteFunc(chord, func(note *Note) bool {
			owner, isRoot := rootStems[note]
			isDifferent := note.Kind != root.Kind || math.Abs(note.X-root.X) > 0.25
			return note != root && isRoot && stems[owner].IsUp != stems[i].IsUp && isDifferent
		})
	}
}

func newStemmedEvent(stem symbol.Stem, root *Note) *Event {
	event := &Event{
		X: root.X, Y: root.Y, Staff: root.Staff, StemDirection: -1, TipY: stem.Bottom,
		BeamGroup: stem.BeamGroup, IsGrace: root.IsGrace, Probability: root.Probability,
	}
	if stem.IsUp {
		event.StemDirection, event.TipY = 1, stem.Top
	}
	hollow := root.OtherFill
	if root.Kind == symbol.HeadHalf {
		hollow = 1 - hollow
	}
	values := []Value{{2, stem.BeamCounts[0] * hollow}, {1, stem.BeamCounts[0] * (1 - hollow)}}
	// A hollow head has a flag only where two voices share it.
	flagPrior := 1 - 0.98*hollow
	if stem.BeamGroup != 0 {
		flagPrior = 1
	}
	for count := 1; count <= symbol.MaxBeamCount; count++ {
		values = append(values, Value{1 / float64(int(1)<<count), flagPrior * stem.BeamCounts[count]})
	}
	slices.SortStableFunc(values, func(a, b Value) int { return cmp.Compare(b.Probability, a.Probability) })
	limit := minValueProbability * values[0].Probability
	event.Values = slices.DeleteFunc(values, func(v Value) bool { return v.Probability < limit })
	return event
}

// splitByFill separates the hollow and black heads of one stem, which then have different lengths.
func splitByFill(event *Event, stem symbol.Stem) []*Event {
	root := event.Notes[0]
	isOther := func(note Note) bool { return note.Kind != root.Kind && max(note.OtherFill, root.OtherFill) < 0.01 }
	index := slices.IndexFunc(event.Notes, isOther)
	if index < 0 || event.Values[0].Beats < 1 {
		return []*Event{event}
	}
	other := newStemmedEvent(stem, &event.Notes[index])
	other.X, other.StemDirection = event.X, -event.StemDirection
	other.Notes = slices.DeleteFunc(slices.Clone(event.Notes), func(note Note) bool { return !isOther(note) })
	event.Notes = slices.DeleteFunc(event.Notes, isOther)
	return []*Event{event, other}
}

// addWholeNote adds note to the stemless chord in its column, or starts one.
func addWholeNote(events []*Event, note Note) []*Event {
	for _, event := range events {
		if event.StemDirection == 0 && event.Staff == note.Staff && math.Abs(event.X-note.X) < 1.25*note.Width {
			event.Notes = append(event.Notes, note)
			// In a second, the main column is on the side where a stem would put it.
			if (note.X > event.X) == (note.Position >= 4) {
				event.X = note.X
			}
			return events
		}
	}
	return append(events, &Event{
		X: note.X, Y: note.Y, Staff: note.Staff, Notes: []Note{note}, IsGrace: note.IsGrace,
		Values: []Value{{4, 1}}, Probability: note.Probability,
	})
}
