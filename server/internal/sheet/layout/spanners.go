package layout

import (
	"cmp"
	"math"
	"regexp"
	"slices"

	"fermata/server/internal/sheet/symbol"
)

// addOctaveLines gives each staff the dashed lines that an 8 or 15 labels.
func addOctaveLines(page symbol.Page, staves []staffContent, groups []staffRange) {
	const maxDistance, minUnlabelledLength = 11, 3
	for _, line := range page.DashedLines {
		index := symbol.FindNearestStaff(page.Staves, line.Y)
		if below := slices.IndexFunc(page.Staves, func(s symbol.Staff) bool { return s.Top > line.Y }); below > 0 {
			// An 8va is likelier than an 8vb, above all between the staves of one system.
			bias := 3.0
			if slices.ContainsFunc(groups, func(g staffRange) bool { return g.first == below }) {
				bias = 2
			}
			if index = below; measureClearance(staves[below], line) > bias*measureClearance(staves[below-1], line) {
				index--
			}
		}
		staff := &staves[index]
		if distance := staff.GetDistance(line.Y); distance < 0.5 || distance > maxDistance {
			continue
		}
		octave := OctaveLine{Left: line.Left - 1, Right: line.Right + 0.6}
		labelX, shift := findOctaveLabel(page.Glyphs, line)
		if shift == 0 {
			startsSystem := len(staff.events) > 0 && line.Left < staff.events[0].X+1
			if !startsSystem || line.Right-line.Left < minUnlabelledLength {
				continue
			}
			labelX, shift, octave.IsUnlabelled = staff.Left, 1, true
		}
		octave.Left, octave.Shift = labelX-1.1, shift
		if line.Y > staff.Top {
			octave.Shift = -shift
		}
		staff.octaves = append(staff.octaves, octave)
	}
}

// measureClearance returns the distance from the line to the staff or to its nearest note or stem.
func measureClearance(staff staffContent, line symbol.Horizontal) float64 {
	clearance := staff.GetDistance(line.Y)
	for _, event := range staff.events {
		for _, note := range event.Notes {
			if note.X > line.Left-3 && note.X < line.Right+1 {
				clearance = min(clearance, math.Abs(note.Y-line.Y), math.Abs(cmp.Or(event.TipY, note.Y)-line.Y)+1)
			}
		}
	}
	return clearance
}

// findOctaveLabel returns the x of the 8 or 15 before the line and its octaves, or 0 octaves.
func findOctaveLabel(glyphs []symbol.Glyph, line symbol.Horizontal) (x float64, shift int) {
	// A line of this length confirms an improbable label.
	const minClearLength = 10
	near := slices.DeleteFunc(slices.Clone(glyphs), func(g symbol.Glyph) bool {
		return g.X < line.Left-5.5 || g.X > line.Left+1 || math.Abs(g.Y-line.Y) > 1.4
	})
	for _, glyph := range near {
		switch {
		case glyph.Kind == symbol.Octave && (glyph.Probability > 0.45 || line.Right-line.Left > minClearLength):
			return glyph.X - 0.6, 1
		case glyph.Kind == symbol.Digit0+8:
			return glyph.X, 1
		case glyph.Kind == symbol.Digit0+1 && slices.ContainsFunc(near, func(g symbol.Glyph) bool {
			return g.Kind == symbol.Digit0+5 && g.X > glyph.X && g.X < glyph.X+1.3
		}):
			return glyph.X, 2
		}
	}
	return 0, 0
}

// addVoltas marks the bars under each bracket that lies above one of the given staves.
func addVoltas(system *System, voltas []symbol.Volta, staves []symbol.Staff, staffIndexes ...int) {
	for _, volta := range voltas {
		below := slices.IndexFunc(staves, func(staff symbol.Staff) bool { return staff.Top > volta.Y })
		if !slices.Contains(staffIndexes, below) || staves[below].GetDistance(volta.Y) < 1.2 {
			continue
		}
		first := slices.IndexFunc(system.Bars, func(bar Bar) bool {
			return len(bar.Events) > 0 && volta.Left > bar.Left-2.5 && volta.Left < bar.Events[0].X+0.5
		})
		for i := first; i >= 0 && i < len(system.Bars); i++ {
			bar := &system.Bars[i]
			if i > first && volta.Right < (bar.Left+bar.Right)/2 {
				break
			}
			bar.StartsVolta, bar.IsInVolta, bar.Volta = i == first, true, volta.Passes
		}
	}
}

var markPatterns = []struct {
	mark    string
	pattern *regexp.Regexp
}{
	{"daCapo", regexp.MustCompile(`(?i)\bD\. ?C\.|\bda capo\b`)},
	{"dalSegno", regexp.MustCompile(`(?i)\bD\. ?S\.|\bdal segno\b`)},
	{"toCoda", regexp.MustCompile(`(?i)\bto coda\b`)},
	{"fine", regexp.MustCompile(`(?i)^fine\.?$`)},
}

// addMarks gives the bars their navigation signs and words.
func addMarks(system *System, page symbol.Page, group staffRange) {
	addMark := func(mark string, x, y float64) {
		index := symbol.FindNearestStaff(page.Staves, y)
		if index < group.first || index >= group.end || page.Staves[index].GetDistance(y) > 9 || len(system.Bars) == 0 {
			return
		}
		bar := &system.Bars[len(system.Bars)-1]
		if i := slices.IndexFunc(system.Bars, func(b Bar) bool { return x < b.Right }); i >= 0 {
			bar = &system.Bars[i]
		}
		if !slices.Contains(bar.Marks, mark) {
			bar.Marks = append(bar.Marks, mark)
		}
	}
	for _, glyph := range page.Glyphs {
		isOutside := page.Staves[symbol.FindNearestStaff(page.Staves, glyph.Y)].GetDistance(glyph.Y) > 1
		if mark, ok := map[symbol.Kind]string{symbol.Segno: "segno", symbol.Coda: "coda"}[glyph.Kind]; ok && isOutside {
			addMark(mark, glyph.X+2, glyph.Y)
		}
	}
	for _, text := range page.Texts {
		for _, candidate := range markPatterns {
			if candidate.pattern.MatchString(text.Content) {
				addMark(candidate.mark, max(text.Left, text.Right-4), (text.Top+text.Bottom)/2)
				break
			}
		}
	}
}
