package layout

import (
	"math"
	"slices"

	"fermata/server/internal/sheet/symbol"
)

const middleCStep = 4 * 7

// The order of sharps and of flats, in diatonic steps above C.
var signatureSteps = map[symbol.Kind][7]int{
	symbol.Sharp: {3, 0, 4, 1, 5, 2, 6},
	symbol.Flat:  {6, 2, 5, 1, 4, 0, 3},
}

// GetKeyAlteration returns the semitones by which the key of fifths alters a diatonic step.
func GetKeyAlteration(fifths, step int) int {
	sharps, flats := signatureSteps[symbol.Sharp], signatureSteps[symbol.Flat]
	switch letter := (step%7 + 7) % 7; {
	case fifths > 0 && slices.Contains(sharps[:fifths], letter):
		return 1
	case fifths < 0 && slices.Contains(flats[:-fifths], letter):
		return -1
	default:
		return 0
	}
}

func readClefs(staff staffContent) []Clef {
	const minChangeProbability = 0.5
	var clefs []Clef
	for _, glyph := range staff.glyphs {
		isImprobableChange := glyph.Probability < minChangeProbability && glyph.X > staff.Left+symbol.MaxOpeningClefOffset
		if !glyph.Kind.IsClef() || staff.GetDistance(glyph.Y) > 0.3 || isImprobableChange {
			continue
		}
		clef := Clef{X: glyph.X, BottomStep: TrebleBottomStep}
		switch glyph.Kind {
		case symbol.ClefF:
			clef.BottomStep = BassBottomStep
		case symbol.ClefC:
			clef.BottomStep = middleCStep - 2*int(math.Round(staff.GetPosition(glyph.Y)/2))
		}
		clef.BottomStep += 7 * getClefOctave(glyph, staff.glyphs)
		clefs = append(clefs, clef)
	}
	return clefs
}

// getClefOctave returns 1 if an 8 tops the clef, -1 if one hangs from it, and otherwise 0.
func getClefOctave(clef symbol.Glyph, glyphs []symbol.Glyph) int {
	for _, glyph := range glyphs {
		// A bar number may also stand above a clef, but in a larger size.
		if offset := clef.Y - glyph.Y; glyph.Kind == symbol.Digit0+8 && glyph.Height < 1.15 &&
			math.Abs(glyph.X-clef.X) < 0.8 && math.Abs(math.Abs(offset)-clef.Height/2) < 0.8 {
			return int(math.Copysign(1, offset))
		}
	}
	return 0
}

// GetBottomStep returns the pitch of the bottom line at x, or initial before the first clef.
func (s Staff) GetBottomStep(x float64, initial int) int {
	for _, clef := range s.Clefs {
		if clef.X < x {
			initial = clef.BottomStep
		}
	}
	return initial
}

// HasOpeningClef reports whether a clef was read at the staff's start. Without one, the key signature
// says nothing about the key: a lead sheet omits both, and a photograph can cut off all or part of them.
func (s Staff) HasOpeningClef() bool {
	return len(s.Clefs) > 0 && s.Clefs[0].X < s.Left+symbol.MaxOpeningClefOffset
}

// takeKeySignature removes the run of accidentals that opens a bar and belongs to no note.
func takeKeySignature(glyphs []symbol.Glyph, events []*Event, staff Staff, left float64) (rest, signature []symbol.Glyph, fifths int) {
	const maxFirstGap, maxGap = 4.2, 2.6
	limit := math.Inf(1)
	if len(events) > 0 {
		limit = events[0].X
	}
	previousX, reach := left, maxFirstGap
	counts := map[symbol.Kind]int{}
	for _, glyph := range glyphs {
		isInRun := glyph.X < limit && glyph.X-previousX < reach && staff.GetDistance(glyph.Y) < 1.3
		if glyph.Kind.IsClef() && glyph.X < limit && glyph.X-previousX < 7 {
			previousX, reach = glyph.X, maxFirstGap
		}
		if isInRun && glyph.Kind.IsAccidental() && !precedesOwnNote(glyph, events, previousX) {
			count, isValid := continueSignature(glyph, staff, counts[glyph.Kind])
			if isValid {
				counts[glyph.Kind], previousX, reach, signature = count, glyph.X, maxGap, append(signature, glyph)
				continue
			}
		}
		rest = append(rest, glyph)
	}
	if counts[symbol.Sharp] > counts[symbol.Flat] {
		return rest, signature, counts[symbol.Sharp]
	}
	return rest, signature, -counts[symbol.Flat]
}

// continueSignature returns the length of a signature of count accidentals once glyph is added.
// One accidental may be missing, since a scan can lose it.
func continueSignature(glyph symbol.Glyph, staff Staff, count int) (newCount int, isValid bool) {
	steps, isKnown := signatureSteps[glyph.Kind]
	if !isKnown {
		return 0, glyph.Kind == symbol.Natural
	}
	step := float64(staff.GetBottomStep(glyph.X, TrebleBottomStep)) + staff.GetPosition(glyph.Y)
	for index := count; index < min(count+2, len(steps)); index++ {
		if math.Abs(math.Remainder(step-float64(steps[index]), 7)) < 0.85 {
			return index + 1, true
		}
	}
	return count, false
}

// precedesOwnNote reports whether the accidental is that of a note in the bar's first column. The
// more notes that has, the further left their accidentals may be stacked.
func precedesOwnNote(accidental symbol.Glyph, events []*Event, previousX float64) bool {
	noteCount, isLevel := 0, false
	for _, event := range events {
		if event.X > events[0].X+1.5 {
			break
		}
		for _, note := range event.Notes {
			noteCount++
			isLevel = isLevel || math.Abs(note.Y-accidental.Y) < 0.3
		}
	}
	reach := min(1.2+0.8*float64(noteCount), 3.2)
	if noteCount == 1 && accidental.X-previousX < 1.5 {
		reach = 1.85
	}
	return isLevel && events[0].X-accidental.X < reach
}

type meterReading struct {
	Meter
	probability float64
}

// takeMeter removes the time signature that precedes the bar's events.
func takeMeter(glyphs []symbol.Glyph, events []*Event, staff symbol.Staff) (rest []symbol.Glyph, reading meterReading) {
	var digits Meter
	probability := 1.0
	for _, glyph := range glyphs {
		position := staff.GetPosition(glyph.Y)
		isSignature := (len(events) == 0 || glyph.X < events[0].X) && glyph.Height > 1.3*staff.Space
		isDigit := isSignature && glyph.Kind.IsDigit()
		switch value := int(glyph.Kind - symbol.Digit0); {
		case isSignature && glyph.Kind == symbol.TimeCommon && math.Abs(position-4) < 1.2:
			reading = meterReading{Meter{4, 4}, glyph.Probability}
		case isSignature && glyph.Kind == symbol.TimeCut && math.Abs(position-4) < 1.2:
			reading = meterReading{Meter{2, 2}, glyph.Probability}
		case isDigit && math.Abs(position-6) < 1.2 && digits.Count < 10:
			digits.Count, probability = digits.Count*10+value, probability*glyph.Probability
		case isDigit && math.Abs(position-2) < 1.2 && digits.Unit < 10:
			digits.Unit, probability = digits.Unit*10+value, probability*glyph.Probability
		default:
			rest = append(rest, glyph)
		}
	}
	if digits.Count >= 1 && digits.Count <= 24 && slices.Contains([]int{1, 2, 4, 8, 16, 32}, digits.Unit) {
		reading = meterReading{digits, probability}
	}
	return rest, reading
}
