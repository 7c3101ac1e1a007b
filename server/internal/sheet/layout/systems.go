package layout

import (
	"math"
	"slices"

	"fermata/server/internal/sheet/symbol"
)

// barLine is a single, double or repeat bar line.
type barLine struct{ left, right float64 }

// staffContent collects the symbols that belong to one staff of the page.
type staffContent struct {
	symbol.Staff
	barLines []barLine
	events   []*Event
	// glyphs is sorted by X.
	glyphs  []symbol.Glyph
	octaves []OctaveLine
}

// ReadSystems returns the systems of page from the top.
func ReadSystems(page symbol.Page) []System {
	if len(page.Staves) == 0 {
		return nil
	}
	staves := make([]staffContent, len(page.Staves))
	for i, staff := range page.Staves {
		staves[i] = staffContent{Staff: staff, barLines: findBarLines(page.BarLines, staff)}
	}
	markTies(&page)
	distributeSymbols(page, staves)
	groups := groupStaves(page, staves)
	addOctaveLines(page, staves, groups)
	var systems []System
	for _, group := range removeAuxiliaryStaves(page, groups, staves) {
		first, end := selectPiano(page, staves, group)
		system := buildSystem(staves[first:end], first)
		addVoltas(&system, page.Voltas, page.Staves, group.first, first)
		addMarks(&system, page, group)
		system.HasUnreadNotes = hasUnreadNotes(page, group)
		if len(system.Bars) > 0 {
			systems = append(systems, system)
		}
	}
	return systems
}

// findBarLines returns the lines that cross the whole staff, from the left, with close ones merged.
func findBarLines(verticals []symbol.Vertical, staff symbol.Staff) []barLine {
	const maxDoubleBarGap = 1.3
	var lines []barLine
	for _, v := range verticals {
		if v.Top < staff.Top+0.4 && v.Bottom > staff.GetBottom()-0.4 && v.X > staff.Left-0.5 && v.X < staff.Right+1 {
			lines = append(lines, barLine{v.X - v.Width/2, v.X + v.Width/2})
		}
	}
	return mergeBarLines(lines, maxDoubleBarGap)
}

// staffRange is the staves from first up to, but excluding, end.
type staffRange struct{ first, end int }

func groupStaves(page symbol.Page, staves []staffContent) []staffRange {
	const maxPairOffset = 8
	groups := []staffRange{{0, 1}}
	hasBassStaff := slices.ContainsFunc(staves, func(s staffContent) bool { return getFirstClef(s) == symbol.ClefF })
	for i := 1; i < len(staves); i++ {
		group := &groups[len(groups)-1]
		isLone := group.end-group.first == 1
		upper, lower := staves[i-1], staves[i]
		// A page's edge or a frame can join two systems, and a photograph can lose the line that
		// joins two staves. The bar lines settle both.
		isJoined := countJoins(page, i, math.Inf(-1)) > min(1, countJoins(page, i, lower.Right-3))
		isPair := isLone && (getFirstClef(lower) == symbol.ClefF || len(lower.barLines) > 3 && getFirstClef(upper) == symbol.ClefG && hasBassStaff)
		isPair = isPair && math.Abs(upper.Left-lower.Left) < maxPairOffset
		if share := measureSharedBarLines(upper, lower); (isJoined && share > 0.4) || (isPair && share > 0.7) {
			group.end++
		} else {
			groups = append(groups, staffRange{i, i + 1})
		}
	}
	return groups
}

// removeAuxiliaryStaves drops the unjoined staves of a page of piano systems that are no part of the piece:
// a footnote or an ossia, which is short and inset, and background texture, which has no clef.
func removeAuxiliaryStaves(page symbol.Page, groups []staffRange, staves []staffContent) []staffRange {
	const minInset, minWidthRatio = 4, 0.8
	left, right := math.Inf(1), math.Inf(-1)
	for _, group := range groups {
		if staff := staves[group.first]; group.end-group.first > 1 {
			left, right = min(left, staff.Left), max(right, staff.Right)
		}
	}
	return slices.DeleteFunc(slices.Clone(groups), func(group staffRange) bool {
		staff := staves[group.first]
		isInset := staff.Left > left+minInset && staff.Right-staff.Left < minWidthRatio*(right-left)
		if group.end-group.first > 1 {
			return isInset && countJoins(page, group.first+1, math.Inf(-1)) == 0
		}
		return left < right && (isInset || len(readClefs(staff)) == 0)
	})
}

// countJoins counts the lines right of minX that join the staff at index to the one above it.
func countJoins(page symbol.Page, index int, minX float64) int {
	upper, lower := page.Staves[index-1], page.Staves[index]
	count := 0
	for _, v := range page.BarLines {
		if v.Top < upper.GetBottom()+0.5 && v.Bottom > lower.Top-0.5 &&
			v.X > max(minX, lower.Left-1.5) && v.X < lower.Right+1 {
			count++
		}
	}
	return count
}

// measureSharedBarLines returns the share of the inner bar lines that two staves have in common,
// or 1 if either has none.
func measureSharedBarLines(upper, lower staffContent) float64 {
	listInner := func(staff staffContent) []barLine {
		return slices.DeleteFunc(slices.Clone(staff.barLines), func(line barLine) bool {
			return line.left < staff.Left+3 || line.right > staff.Right-3
		})
	}
	upperLines, lowerLines := listInner(upper), listInner(lower)
	sharedCount := 0
	for _, line := range upperLines {
		if slices.ContainsFunc(lowerLines, line.isAlignedWith) {
			sharedCount++
		}
	}
	if min(len(upperLines), len(lowerLines)) == 0 {
		return 1
	}
	return float64(2*sharedCount) / float64(len(upperLines)+len(lowerLines))
}

func (b barLine) isAlignedWith(other barLine) bool {
	const tolerance = 1.0
	return other.left < b.right+tolerance && other.right > b.left-tolerance
}

func getFirstClef(staff staffContent) symbol.Kind {
	for _, glyph := range staff.glyphs {
		if glyph.Kind.IsClef() {
			return glyph.Kind
		}
	}
	return symbol.None
}

// selectPiano returns the lowest two or three staves that bar lines join, or else the lowest two.
func selectPiano(page symbol.Page, staves []staffContent, group staffRange) (first, end int) {
	isJoined := func(index int) bool {
		interiorCount := countJoins(page, index, staves[index].Left+3)
		return interiorCount > 0 && 2*interiorCount >= len(staves[index].barLines)-1
	}
	for end = group.end; end-group.first >= 2; end-- {
		if !isJoined(end - 1) {
			continue
		}
		if end-group.first == 3 && isJoined(end-2) && staves[end-3].Space > 0.9*staves[end-1].Space {
			return end - 3, end
		}
		return end - 2, end
	}
	return max(group.first, group.end-2), group.end
}
