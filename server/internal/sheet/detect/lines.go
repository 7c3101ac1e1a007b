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
	minLineEvidence  = 0.3
	minSeedEvidence  = 0.3
	maxDashGap       = 1.0
	minJoinEvidence  = 0.2
	minLineLength    = 2.0
	minLedgerDensity = 0.16
)

// findBarLines returns the lines across each staff, and those that continue to the next staff.
func findBarLines(lines mask, ink *picture.Plane, staves []symbol.Staff) []symbol.Vertical {
	var result, previous []symbol.Vertical
	for _, staff := range staves {
		current := slices.DeleteFunc(findStaffBarLines(lines, staff), func(line symbol.Vertical) bool {
			return min(line.X-staff.Left, staff.Right-line.X) < 4 && !touchesStaffLines(ink, staff, line.X)
		})
		for _, lower := range current {
			for _, upper := range previous {
				if math.Abs(upper.X-lower.X) < 1 && isJoined(lines, ink, upper, lower) {
					result = append(result, symbol.Vertical{X: (upper.X + lower.X) / 2, Top: upper.Bottom, Bottom: lower.Top})
				}
			}
		}
		result, previous = append(result, current...), current
	}
	return result
}

// findThickBarLines returns the solid bands that run through two staves, as in a repeat sign. The network
// takes a heavily inked one for a column of heads.
func findThickBarLines(ink *picture.Plane, staves []symbol.Staff) (result []symbol.Vertical) {
	const step, minWidth, maxWidth, minInk = 0.1, 0.45, 1.5, 0.6
	for i := 1; i < len(staves); i++ {
		top, bottom := staves[i-1].Top, staves[i].GetBottom()
		width := 0.0
		for x := staves[i].Left + 3; x < staves[i].Right+1; x += step {
			y := top + 0.25
			for y < bottom && sampleInk(ink, x, y) > minInk {
				y += 0.5
			}
			if y >= bottom {
				width += step
				continue
			}
			if width > minWidth && width < maxWidth && touchesStaffLines(ink, staves[i], x) {
				result = append(result, symbol.Vertical{X: x - (width+step)/2, Top: top, Bottom: bottom, Width: width})
			}
			width = 0
		}
	}
	return result
}

// isJoined needs ink as well as the mask, because the network tends to continue a line across a narrow gap.
func isJoined(lines mask, ink *picture.Plane, upper, lower symbol.Vertical) bool {
	const sampleCount, minInk, minInkedShare = 30, 0.12, 0.8
	inkedCount := 0.0
	for i := 0.5; i < sampleCount; i++ {
		x, y := upper.X+(lower.X-upper.X)*i/sampleCount, upper.Bottom+(lower.Top-upper.Bottom)*i/sampleCount
		if slices.ContainsFunc([]float64{0, -0.12, 0.12, -0.25, 0.25}, func(dx float64) bool { return sampleInk(ink, x+dx, y) > minInk }) {
			inkedCount++
		}
	}
	return inkedCount > minInkedShare*sampleCount && lines.measureLine(upper.X, upper.Bottom, lower.X, lower.Top) > minJoinEvidence
}

// sampleInk takes its position in spaces.
func sampleInk(ink *picture.Plane, x, y float64) float32 {
	return ink.Sample(x*dewarp.PixelsPerSpace, y*dewarp.PixelsPerSpace)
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

// findHorizontals returns the lines that a mask marks. The network is surest near their labels,
// so each run of the mask is followed through the ink, across gaps of up to maxGap.
func findHorizontals(lines mask, ink *picture.Plane, maxGap float64) []symbol.Horizontal {
	const minSeedCells = 5
	var result []symbol.Horizontal
	for row := range lines.Height {
		runLength := 0
		for column, value := range lines.GetRow(row) {
			if runLength++; value < minSeedEvidence {
				runLength = 0
			}
			x, y := (float64(column)+0.5)*cellSize, (float64(row)+0.5)*cellSize
			if runLength < minSeedCells || slices.ContainsFunc(result, func(line symbol.Horizontal) bool {
				return math.Abs(line.Y-y) < 0.9 && x > line.Left-1 && x < line.Right+1
			}) {
				continue
			}
			left, leftY := followLine(ink, x, y, -1, maxGap)
			right, rightY := followLine(ink, x, y, 1, maxGap)
			// The flat middle of a long slur also excites the mask.
			if right-left > minLineLength && max(math.Abs(leftY-y), math.Abs(rightY-y)) < 0.7 {
				result = append(result, symbol.Horizontal{Left: left, Right: right, Y: y})
			}
		}
	}
	return result
}

// followLine returns the point at which the thin line near (x, y) ends in the given direction.
func followLine(ink *picture.Plane, x, y, direction, maxGap float64) (endX, endY float64) {
	const step, clearance, minRidge = 0.1, 0.4, 0.1
	end, radius := x, 0.4
	for ; math.Abs(x-end) < maxGap+radius && x > 0 && x*dewarp.PixelsPerSpace < float64(ink.Width); x += direction * step {
		bestY, bestRidge := y, float32(minRidge)
		for dy := -radius; dy <= radius; dy += step {
			if ridge := sampleInk(ink, x, y+dy) - max(sampleInk(ink, x, y+dy-clearance), sampleInk(ink, x, y+dy+clearance)); ridge > bestRidge {
				bestY, bestRidge = y+dy, ridge
			}
		}
		if bestRidge > minRidge {
			end, y, radius = x, y+(bestY-y)*radius, step
		}
	}
	return end, y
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
				if y := staff.GetLedgerY(direction * line); hasLedger(ink, head, y, 0.15+0.05*float64(line)) {
					ledgers = append(ledgers, symbol.Horizontal{Left: head.X, Right: head.X, Y: y})
				}
			}
		}
	}
	return ledgers
}

// hasLedger reports whether ink runs across the head's width near y. Through the head itself, it
// must also stick out on one side.
func hasLedger(ink *picture.Plane, head symbol.Head, y, tolerance float64) bool {
	isInked := func(dx, y float64) bool {
		return sampleInk(ink, head.X+dx, y) > minLedgerDensity
	}
	for row := y - tolerance; row <= y+tolerance; row += 0.08 {
		isLine := math.Abs(row-head.Y) > 0.45 || isInked(-head.Width/2-0.2, row) || isInked(head.Width/2+0.2, row)
		for dx := -0.5; dx <= 0.5; dx += 0.125 {
			isLine = isLine && isInked(dx, row)
		}
		if isLine {
			return true
		}
	}
	return false
}
