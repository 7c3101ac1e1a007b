package detect

import (
	"cmp"
	"math"
	"slices"

	"fermata/server/internal/sheet/dewarp"
	"fermata/server/internal/sheet/picture"
	"fermata/server/internal/sheet/symbol"
)

const (
	cellSize         = 1.0 / cellsPerSpace
	minLineEvidence  = 0.4
	minJoinEvidence  = 0.35
	minLineLength    = 2.0
	minLedgerDensity = 0.22
)

// findBarLines returns the lines across each staff, and those that continue to the next staff.
func findBarLines(lines mask, staves []symbol.Staff) []symbol.Vertical {
	var result, previous []symbol.Vertical
	for _, staff := range staves {
		current := findStaffBarLines(lines, staff)
		for _, lower := range current {
			for _, upper := range previous {
				if math.Abs(upper.X-lower.X) < 1 && lines.measureLine(upper.X, upper.Bottom, lower.X, lower.Top) > minJoinEvidence {
					result = append(result, symbol.Vertical{X: (upper.X + lower.X) / 2, Top: upper.Bottom, Bottom: lower.Top})
				}
			}
		}
		result, previous = append(result, current...), current
	}
	return result
}

func findStaffBarLines(lines mask, staff symbol.Staff) []symbol.Vertical {
	var result []symbol.Vertical
	runStart := -1
	for column := range lines.Width {
		x, total := (float64(column)+0.5)*cellSize, 0.0
		for step := range 8 {
			total += lines.getValue(x, staff.Top+(float64(step)+0.5)/2)
		}
		if isLine := total/8 > minLineEvidence; isLine && runStart < 0 {
			runStart = column
		} else if !isLine && runStart >= 0 {
			result = append(result, symbol.Vertical{
				X: float64(runStart+column) / 2 * cellSize, Top: staff.Top, Bottom: staff.GetBottom(),
				Width: float64(column-runStart) * cellSize,
			})
			runStart = -1
		}
	}
	return result
}

// findHorizontals returns the long horizontal runs of a mask, bridging short gaps.
func findHorizontals(lines mask) []symbol.Horizontal {
	const maxGap = 1.2
	var result []symbol.Horizontal
	for row := range lines.Height {
		for column, value := range lines.GetRow(row) {
			if value < minLineEvidence {
				continue
			}
			x, y := (float64(column)+0.5)*cellSize, (float64(row)+0.5)*cellSize
			result = append(result, symbol.Horizontal{Left: x, Right: x, Y: y})
			// Merging repeats, because a new cell may bridge two runs.
			for last := len(result) - 1; ; last-- {
				run := result[last]
				index := slices.IndexFunc(result[:last], func(line symbol.Horizontal) bool {
					return math.Abs(line.Y-run.Y) < 0.8 && run.Right > line.Left-maxGap && run.Left < line.Right+maxGap
				})
				if index < 0 {
					break
				}
				result[last] = symbol.Horizontal{Left: min(run.Left, result[index].Left), Right: max(run.Right, result[index].Right), Y: result[index].Y}
				result = slices.Delete(result, index, index+1)
			}
		}
	}
	return slices.DeleteFunc(result, func(line symbol.Horizontal) bool { return line.Right-line.Left < minLineLength })
}

// fitLedgerStretch sets the stretch at which the heads outside the staves best fall on lines and
// spaces. Plate engravers often spaced ledger lines more widely than the staff.
func fitLedgerStretch(staves []symbol.Staff, heads []symbol.Head) {
	best, bestFit := 0.0, math.Inf(-1)
	for stretch := -0.04; stretch < 0.3; stretch += 0.02 {
		fit := -15 * math.Abs(stretch)
		for _, head := range heads {
			staff := staves[symbol.FindNearestStaff(staves, head.Y)]
			if staff.LedgerStretch = stretch; staff.GetDistance(head.Y) > 0.7 {
				fit += (2*head.OnLine - 1) * math.Cos(math.Pi*staff.GetPosition(head.Y))
			}
		}
		if fit > bestFit {
			best, bestFit = stretch, fit
		}
	}
	for i := range staves {
		staves[i].LedgerStretch = best
	}
}

// findLedgers probes the ink between each head and the staves near it, at each ledger line's height.
func findLedgers(ink *picture.Plane, staves []symbol.Staff, heads []symbol.Head) []symbol.Horizontal {
	var ledgers []symbol.Horizontal
	for _, head := range heads {
		for _, staff := range staves {
			distance, direction := staff.GetDistance(head.Y), cmp.Compare(staff.Top, head.Y)
			for line := 1; float64(line) < distance+0.3 && distance < 9; line++ {
				if y := staff.GetLedgerY(direction * line); hasLedger(ink, head.X, y, 0.15+0.05*float64(line)) {
					ledgers = append(ledgers, symbol.Horizontal{Left: head.X, Right: head.X, Y: y})
				}
			}
		}
	}
	return ledgers
}

func hasLedger(ink *picture.Plane, x, y, tolerance float64) bool {
	for dy := -tolerance; dy <= tolerance; dy += 0.08 {
		lightest := float32(1)
		for dx := -0.5; dx <= 0.5; dx += 0.125 {
			lightest = min(lightest, ink.Sample((x+dx)*dewarp.PixelsPerSpace, (y+dy)*dewarp.PixelsPerSpace))
		}
		if lightest > minLedgerDensity {
			return true
		}
	}
	return false
}
