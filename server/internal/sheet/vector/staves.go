package vector

import (
	"cmp"
	"math"
	"slices"

	"fermata/server/internal/sheet/drawing"
	"fermata/server/internal/sheet/symbol"
)

// Limits in points, since the staff space is not known yet.
const (
	maxLineThicknessPt = 3.0
	minStaffLengthPt   = 25.0
	minStaffSpacePt    = 1.5
	maxStaffSpacePt    = 40.0
)

// findStaves returns the five-line staves among shapes, from the top, in points.
func findStaves(shapes []drawing.Shape) []symbol.Staff {
	var pieces []symbol.Horizontal
	for _, shape := range shapes {
		for _, contour := range shape.Outline {
			box := drawing.Outline{contour}.GetBounds()
			if !shape.IsDashed && box.GetHeight() < min(maxLineThicknessPt, box.GetWidth()/6) &&
				(shape.StrokeWidth == 0 || box.GetHeight() < 0.1) &&
				shape.StrokeWidth < 1.6 && (box.GetHeight() < 1.6 || box.GetWidth() > 300) {
				pieces = append(pieces, symbol.Horizontal{Left: box.Left, Right: box.Right, Y: box.GetCentre().Y})
			}
		}
	}
	lines := slices.DeleteFunc(joinHorizontals(pieces, 0.2, 1), func(line symbol.Horizontal) bool {
		return line.Right-line.Left < minStaffLengthPt
	})
	var staves []symbol.Staff
	isUsed := make([]bool, len(lines))
	for first := range lines {
		if isUsed[first] {
			continue
		}
		indexes := findEvenLines(lines, first)
		if len(indexes) < 5 {
			continue
		}
		for _, index := range indexes {
			isUsed[index] = true
		}
		// Six or more lines are a tablature or a table.
		if top := lines[first]; len(indexes) == 5 {
			staves = append(staves, symbol.Staff{
				Left: top.Left, Right: top.Right, Top: top.Y, Space: (lines[indexes[4]].Y - top.Y) / 4,
			})
		}
	}
	return mergeDoubledStaves(removeStackedLedgers(staves))
}

// mergeDoubledStaves joins the two staves that result where each thick line is drawn as two thin ones.
func mergeDoubledStaves(staves []symbol.Staff) (merged []symbol.Staff) {
	for _, staff := range staves {
		index := slices.IndexFunc(merged, func(other symbol.Staff) bool {
			return math.Abs(other.Top-staff.Top) < staff.Space/2 && math.Abs(other.Left-staff.Left) < staff.Space
		})
		if index < 0 {
			merged = append(merged, staff)
		} else {
			merged[index].Top = (merged[index].Top + staff.Top) / 2
		}
	}
	return merged
}

// findEvenLines returns the indexes of the evenly spaced lines that start at first and share its ends.
func findEvenLines(lines []symbol.Horizontal, first int) []int {
	const endTolerancePt, maxLookahead = 4, 200
	indexes := []int{first}
	space := 0.0
	for index := first + 1; index < min(len(lines), first+maxLookahead); index++ {
		line, previous := lines[index], lines[indexes[len(indexes)-1]]
		gap := line.Y - previous.Y
		if gap < minStaffSpacePt || math.Abs(line.Left-previous.Left) > endTolerancePt ||
			math.Abs(line.Right-previous.Right) > endTolerancePt {
			continue
		}
		if space == 0 {
			space = gap
		}
		if gap > maxStaffSpacePt || gap > 1.12*space {
			break
		}
		if gap > 0.88*space {
			indexes = append(indexes, index)
		}
	}
	return indexes
}

// removeStackedLedgers drops staves too short to hold a bar, which are runs of ledger lines.
func removeStackedLedgers(staves []symbol.Staff) []symbol.Staff {
	return slices.DeleteFunc(staves, func(s symbol.Staff) bool { return s.Right-s.Left < 10*s.Space })
}

// joinHorizontals merges lines whose y differ by at most yTolerance and whose ends are at most
// maxGap apart. The result is sorted by y.
func joinHorizontals(pieces []symbol.Horizontal, yTolerance, maxGap float64) []symbol.Horizontal {
	pieces = slices.Clone(pieces)
	slices.SortFunc(pieces, func(a, b symbol.Horizontal) int { return cmp.Compare(a.Y, b.Y) })
	var lines []symbol.Horizontal
	for start, end := 0, 0; start < len(pieces); start = end {
		for end < len(pieces) && pieces[end].Y-pieces[start].Y <= yTolerance {
			end++
		}
		row := pieces[start:end]
		slices.SortFunc(row, func(a, b symbol.Horizontal) int { return cmp.Compare(a.Left, b.Left) })
		lines = append(lines, row[0])
		for _, piece := range row[1:] {
			if last := &lines[len(lines)-1]; piece.Left <= last.Right+maxGap {
				last.Right = max(last.Right, piece.Right)
			} else {
				lines = append(lines, piece)
			}
		}
	}
	return lines
}

// getMainSpace returns the staff space of the page's full-size staves.
func getMainSpace(staves []symbol.Staff) float64 {
	spaces := make([]float64, len(staves))
	for i, staff := range staves {
		spaces[i] = staff.Space
	}
	slices.Sort(spaces)
	return spaces[len(spaces)*2/3]
}
