package layout

import (
	"cmp"
	"math"
	"slices"

	"fermata/server/internal/sheet/symbol"
)

// distributeSymbols gives each staff its chords, rests and glyphs.
func distributeSymbols(page symbol.Page, staves []staffContent) {
	const maxRestDistance = 5
	events := buildChords(page)
	for _, glyph := range page.Glyphs {
		index := symbol.FindNearestStaff(page.Staves, glyph.Y)
		staff := &staves[index]
		if glyph.X < staff.Left || glyph.X > staff.Right+1 {
			continue
		}
		if !glyph.Kind.IsRest() {
			staff.glyphs = append(staff.glyphs, glyph)
		} else if staff.GetDistance(glyph.Y) < maxRestDistance {
			beats := 4 / float64(int(1)<<(glyph.Kind-symbol.RestWhole))
			events = append(events, &Event{
				X: glyph.X, Y: glyph.Y, Staff: index, Values: []Value{{beats, 1}}, Probability: glyph.Probability,
			})
		}
	}
	slices.SortStableFunc(events, func(a, b *Event) int { return cmp.Compare(a.X, b.X) })
	for _, event := range events {
		staves[event.Staff].events = append(staves[event.Staff].events, event)
	}
	for i := range staves {
		slices.SortStableFunc(staves[i].glyphs, func(a, b symbol.Glyph) int { return cmp.Compare(a.X, b.X) })
	}
}

// attachAccidental gives the accidental to the nearest notes of its pitch on its right.
func attachAccidental(accidental symbol.Glyph, events []*Event) {
	const maxGap = 5.5
	var nearest *Note
	lowestCost := math.Inf(1)
	for _, event := range events {
		for i, note := range event.Notes {
			gap, rise := note.X-accidental.X, math.Abs(note.Y-accidental.Y)
			if cost := event.X - accidental.X + 7*rise; gap > 0.4 && gap < maxGap && rise < 0.42 && cost < lowestCost {
				nearest, lowestCost = &event.Notes[i], cost
			}
		}
	}
	if nearest == nil {
		return
	}
	kind := accidental.Kind
	if kind == symbol.Flat && nearest.Accidental == symbol.Flat {
		kind = symbol.DoubleFlat
	}
	for _, event := range events {
		for i, note := range event.Notes {
			if note.X == nearest.X && note.Y == nearest.Y {
				event.Notes[i].Accidental = kind
			}
		}
	}
}

// attachDots counts the augmentation dots of each event of a bar.
func attachDots(dots []symbol.Glyph, events []*Event) {
	const maxCloseDotCost = 0.68
	owned := map[*Event][]symbol.Glyph{}
	for _, dot := range dots {
		nearest := 0
		costs := make([]float64, len(events))
		for i, event := range events {
			costs[i] = measureDot(dot, event, owned[event])
			if costs[i] < costs[nearest] {
				nearest = i
			}
		}
		if len(events) == 0 || (costs[nearest] > maxCloseDotCost && isStaccato(dot, events)) {
			continue
		}
		var owners []*Event
		for i, event := range events {
			// Two voices in one column may share a dot.
			isOtherVoice := event.StemDirection*events[nearest].StemDirection < 0
			if costs[i] < costs[nearest]+0.6 && (i == nearest || isOtherVoice) {
				owners = append(owners, event)
			}
		}
		for _, event := range owners {
			owned[event] = append(owned[event], dot)
			if len(owners) > 1 {
				event.DotDoubt = 0.45
			}
		}
	}
	for event, dots := range owned {
		countDots(event, dots)
	}
}

func isStaccato(dot symbol.Glyph, events []*Event) bool {
	for _, event := range events {
		for _, note := range event.Notes {
			if rise := math.Abs(note.Y - dot.Y); math.Abs(note.X-dot.X) < 0.35 && rise > 0.7 && rise < 1.8 {
				return true
			}
		}
	}
	return false
}

// measureDot returns how badly the dot fits the event, or +Inf. earlier is the event's dots so far.
func measureDot(dot symbol.Glyph, event *Event, earlier []symbol.Glyph) float64 {
	reach := 3.1
	if len(earlier) > 0 {
		reach = max(reach, earlier[len(earlier)-1].X-event.X+1.1)
	}
	gap := dot.X - event.X
	if gap < 0.6 || gap > reach+0.6 {
		return math.Inf(1)
	}
	cost := math.Inf(1)
	if len(event.Notes) == 0 && gap < 2.4 && dot.Y-event.Y > -1.7 && dot.Y-event.Y < 0.8 {
		cost = 0.4*gap + 0.5
	}
	for _, note := range event.Notes {
		// A dot lies in the note's space, or in the space above or below its line.
		drop := dot.Y - note.Y
		if gap = dot.X - note.X; gap > 0.6 && gap < reach && math.Abs(drop) < 0.78 {
			isBelow := drop > 0.25 && event.StemDirection >= 0
			cost = min(cost, 0.4*gap+0.3*math.Abs(drop)+boolToFloat(isBelow)*0.7)
		}
	}
	return cost
}

func boolToFloat(value bool) float64 {
	if value {
		return 1
	}
	return 0
}

// countDots sets the dot count to the length of the longest row of dots.
func countDots(event *Event, dots []symbol.Glyph) {
	const minProbability = 0.4
	probability := 0.0
	for _, first := range dots {
		count := 0
		for _, dot := range dots {
			if math.Abs(dot.Y-first.Y) < 0.25 && dot.X >= first.X && dot.X < first.X+1.2 && dot.Probability >= minProbability {
				count++
			}
		}
		event.DotCount = max(event.DotCount, min(count, 2))
		probability = max(probability, first.Probability)
	}
	if event.DotCount == 0 {
		event.DotDoubt = probability
		return
	}
	// A chord with fewer dots than heads may have borrowed a dot from the other voice.
	if 2*len(dots) <= len(event.Notes) {
		probability = min(probability, 0.7)
	}
	event.DotDoubt = min(0.45, max(event.DotDoubt, 1-probability))
}

// attachTupletNumber gives the digit to the event whose head or stem tip is nearest.
func attachTupletNumber(digit symbol.Glyph, events []*Event) {
	number := int(digit.Kind - symbol.Digit0)
	var nearest *Event
	lowestCost := 6.0
	for _, event := range events {
		if event.IsGrace {
			continue
		}
		rise := math.Abs(digit.Y - event.Y)
		if event.StemDirection != 0 {
			rise = min(rise, math.Abs(digit.Y-event.TipY))
		}
		if cost := math.Abs(digit.X-event.X) + 0.8*rise; cost < lowestCost {
			nearest, lowestCost = event, cost
		}
	}
	if nearest != nil && number > 1 && !nearest.IsTupletItalic {
		nearest.TupletNumber, nearest.IsTupletItalic = number, digit.IsItalic
	}
}
