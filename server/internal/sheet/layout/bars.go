package layout

import (
	"cmp"
	"math"
	"slices"

	"fermata/server/internal/sheet/symbol"
)

const (
	// minDoubleBarWidth separates double and repeat bar lines from single ones.
	minDoubleBarWidth = 0.55
	repeatDotReach    = 1.2
)

func mergeBarLines(lines []barLine, maxGap float64) []barLine {
	slices.SortFunc(lines, func(a, b barLine) int { return cmp.Compare(a.left, b.left) })
	var merged []barLine
	for _, line := range lines {
		if last := len(merged) - 1; last >= 0 && line.left-merged[last].right < maxGap {
			merged[last].right = max(merged[last].right, line.right)
		} else {
			merged = append(merged, line)
		}
	}
	return merged
}

// findSystemBarLines returns the boundaries of the bars, including both ends of the system. A line
// that only one staff has counts if it cuts through no chord on the others.
func findSystemBarLines(staves []staffContent) []barLine {
	left, right := staves[0].Left, staves[0].Right
	var lines []barLine
	for _, staff := range staves {
		left, right = min(left, staff.Left), max(right, staff.Right)
		for _, line := range staff.barLines {
			isBlocked := func(other staffContent) bool {
				return slices.ContainsFunc(other.events, func(e *Event) bool { return math.Abs(e.X-(line.left+line.right)/2) < 0.85 })
			}
			isLone := slices.ContainsFunc(staves, func(other staffContent) bool { return !slices.ContainsFunc(other.barLines, line.isAlignedWith) })
			if !isLone || !slices.ContainsFunc(staves, isBlocked) {
				lines = append(lines, line)
			}
		}
	}
	return mergeBarLines(append(lines, barLine{left, left}, barLine{right, right}), 1)
}

// buildSystem divides the staves into bars. firstIndex is the page's index of staves[0].
func buildSystem(staves []staffContent, firstIndex int) System {
	system := System{}
	for _, staff := range staves {
		system.Staves = append(system.Staves, Staff{Staff: staff.Staff, Clefs: readClefs(staff), Octaves: staff.octaves})
	}
	lines := findSystemBarLines(staves)
	// Signatures that precede a start repeat form a segment without events; they carry over.
	var carried Bar
	for i := range lines[1:] {
		bar := readBar(staves, system.Staves, lines[i], lines[i+1], i == 0)
		bar.Meter = cmp.Or(bar.Meter, carried.Meter)
		bar.RepeatStart = bar.RepeatStart || carried.RepeatStart
		if len(bar.Keys) == 0 {
			bar.Keys = carried.Keys
		}
		isInterior := i > 0 && i < len(lines)-2
		isBetweenSections := bar.EndsSection && lines[i].right-lines[i].left > minDoubleBarWidth
		hasSignature := len(bar.Keys) > 0 || bar.Meter.Count > 0
		if len(bar.Events) == 0 && (!isInterior || bar.Right-bar.Left < 6 || hasSignature || isBetweenSections) {
			carried = bar
			continue
		}
		carried = Bar{Keys: readTrailingKeys(staves, system.Staves, bar)}
		bar.Events = rebaseStaves(bar.Events, firstIndex, len(staves))
		system.Bars = append(system.Bars, bar)
	}
	system.NextMeter, system.HasNextKey = carried.Meter, len(carried.Keys) > 0
	return system
}

// readTrailingKeys reads a key signature after the bar's last event, where some engravers put it
// before a start repeat.
func readTrailingKeys(staves []staffContent, signs []Staff, bar Bar) (keys []int) {
	for i, staff := range staves {
		glyphs := slices.DeleteFunc(slices.Clone(staff.glyphs), func(g symbol.Glyph) bool {
			return len(bar.Events) == 0 || g.X < bar.Events[len(bar.Events)-1].X+1 || g.X > bar.Right || !g.Kind.IsAccidental()
		})
		if len(glyphs) == 0 {
			return nil
		}
		_, signature, fifths := takeKeySignature(glyphs, nil, signs[i], glyphs[0].X)
		if len(signature) == 0 {
			return nil
		}
		keys = append(keys, fifths)
	}
	return keys
}

// rebaseStaves converts staff indexes from the page's to the system's.
func rebaseStaves(events []Event, firstIndex, staffCount int) []Event {
	for i := range events {
		event := &events[i]
		event.Staff -= firstIndex
		event.Notes = slices.DeleteFunc(event.Notes, func(note Note) bool {
			return note.Staff < firstIndex || note.Staff >= firstIndex+staffCount
		})
		for j := range event.Notes {
			event.Notes[j].Staff -= firstIndex
		}
	}
	return events
}

func readBar(staves []staffContent, signs []Staff, start, end barLine, isFirst bool) Bar {
	bar := Bar{Left: start.right, Right: end.left, EndsSection: end.right-end.left > minDoubleBarWidth}
	var events []*Event
	var glyphs, keyGlyphs []symbol.Glyph
	var meters []meterReading
	for i, staff := range staves {
		own := slices.DeleteFunc(slices.Clone(staff.glyphs), func(g symbol.Glyph) bool {
			return g.X < bar.Left || g.X > bar.Right
		})
		ownEvents := slices.DeleteFunc(slices.Clone(staff.events), func(e *Event) bool {
			return e.X < bar.Left || e.X > bar.Right
		})
		own = removeClefDots(own)
		var hasDots bool
		if start.right-start.left > minDoubleBarWidth {
			own, hasDots = takeRepeatDots(own, staff.Staff, bar.Left)
			bar.RepeatStart = bar.RepeatStart || hasDots
		}
		if bar.EndsSection {
			own, hasDots = takeRepeatDots(own, staff.Staff, bar.Right)
			bar.RepeatEnd = bar.RepeatEnd || hasDots
		}
		own, signature, fifths := takeKeySignature(own, ownEvents, signs[i], bar.Left)
		if keyGlyphs = append(keyGlyphs, signature...); (isFirst && signs[i].HasOpeningClef()) || (!isFirst && len(signature) > 0) {
			bar.Keys = append(bar.Keys, fifths)
		}
		var meter meterReading
		own, meter = takeMeter(own, ownEvents, staff.Staff)
		meters, events, glyphs = append(meters, meter), append(events, ownEvents...), append(glyphs, own...)
	}
	bar.Meter = slices.MaxFunc(meters, func(a, b meterReading) int { return cmp.Compare(a.probability, b.probability) }).Meter
	// Inside a system, a key change that only one staff shows is a stray accidental.
	if !isFirst && len(bar.Keys) < len(staves) {
		bar.Keys, glyphs = nil, append(glyphs, keyGlyphs...)
	}
	attachGlyphs(glyphs, events)
	for _, event := range events {
		bar.Events = append(bar.Events, *event)
	}
	slices.SortStableFunc(bar.Events, func(a, b Event) int { return cmp.Compare(a.X, b.X) })
	return bar
}

func attachGlyphs(glyphs []symbol.Glyph, events []*Event) {
	var dots []symbol.Glyph
	for _, glyph := range glyphs {
		switch {
		case glyph.Kind.IsAccidental():
			attachAccidental(glyph, events)
		case glyph.Kind == symbol.Dot:
			dots = append(dots, glyph)
		case glyph.Kind.IsDigit():
			attachTupletNumber(glyph, events)
		}
	}
	attachDots(dots, events)
}

// removeClefDots drops the dots of a bass clef, which some engravers draw separately.
func removeClefDots(glyphs []symbol.Glyph) []symbol.Glyph {
	return slices.DeleteFunc(slices.Clone(glyphs), func(dot symbol.Glyph) bool {
		return dot.Kind == symbol.Dot && slices.ContainsFunc(glyphs, func(clef symbol.Glyph) bool {
			return clef.Kind == symbol.ClefF && dot.X > clef.X && dot.X < clef.X+2 && math.Abs(dot.Y-clef.Y) < 1.6
		})
	})
}

// takeRepeatDots removes the dots in the two middle spaces beside x, if both are there.
func takeRepeatDots(glyphs []symbol.Glyph, staff symbol.Staff, x float64) (rest []symbol.Glyph, isFound bool) {
	rest = slices.DeleteFunc(slices.Clone(glyphs), func(g symbol.Glyph) bool {
		offset := math.Abs(staff.GetPosition(g.Y) - 4)
		return g.Kind == symbol.Dot && math.Abs(g.X-x) < repeatDotReach && math.Abs(offset-1) < 0.6
	})
	if len(glyphs)-len(rest) < 2 {
		return glyphs, false
	}
	return rest, true
}
