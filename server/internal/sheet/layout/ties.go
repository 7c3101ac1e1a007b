package layout

import (
	"math"
	"slices"

	"fermata/server/internal/sheet/symbol"
)

const (
	// maxTieRise is the vertical distance from a head's centre beyond which an arc is a slur.
	maxTieRise = 1.35
	// maxTieGap leaves room for dots and for the displaced heads of a chord.
	maxTieGap = 3.2
)

// markTies marks the heads that a level arc joins. An arc that a system break cuts marks one head.
func markTies(page *symbol.Page) {
	page.Heads = slices.Clone(page.Heads)
	for _, a := range page.Arcs {
		slant := math.Abs(a.LeftY - a.RightY)
		if slant > 0.8 {
			continue
		}
		start, end := findTiedHeads(page.Heads, a)
		if start >= 0 && slant < 0.6 {
			page.Heads[start].StartsTie, page.Heads[end].EndsTie = 1, 1
			continue
		}
		staff := page.Staves[symbol.FindNearestStaff(page.Staves, a.LeftY)]
		if start = findNearestHead(page.Heads, a, 1); start >= 0 && a.Right > staff.Right-2.5 {
			page.Heads[start].StartsTie = 1
		}
		if !isAtSystemStart(page.Heads, staff, a) {
			continue
		}
		if end = findNearestHead(page.Heads, a, -1); end < 0 {
			// The arc may be raised to clear a reminder accidental.
			a.RightY -= math.Copysign(0.8, a.Bulge)
			end = findNearestHead(page.Heads, a, -1)
		}
		if end >= 0 {
			page.Heads[end].EndsTie = 1
		}
	}
}

func isAtSystemStart(heads []symbol.Head, staff symbol.Staff, a symbol.Arc) bool {
	for _, head := range heads {
		if head.X < a.Left+0.3 && staff.GetDistance(head.Y) < 3 {
			return false
		}
	}
	return true
}

// measureTieEnd returns how badly a head fits an arc's end, or +Inf. direction is 1 at the left end.
func measureTieEnd(head symbol.Head, a symbol.Arc, direction float64) float64 {
	gap, rise := a.Left-head.X, a.LeftY-head.Y
	if direction < 0 {
		gap, rise = head.X-a.Right, a.RightY-head.Y
	}
	rise *= math.Copysign(1, a.Bulge)
	if gap < -0.7 || gap > maxTieGap || rise < -0.35 || rise > maxTieRise {
		return math.Inf(1)
	}
	// A tie that ends beside its head is level with it, and one that ends over its head clears it.
	expectedRise := 0.35
	if gap < 0.5 {
		expectedRise = 0.7
	}
	return math.Abs(rise-expectedRise) + 0.2*math.Abs(gap-0.5)
}

func findNearestHead(heads []symbol.Head, a symbol.Arc, direction float64) int {
	nearest, lowestCost := -1, math.Inf(1)
	for i, head := range heads {
		if cost := measureTieEnd(head, a, direction); cost < lowestCost {
			nearest, lowestCost = i, cost
		}
	}
	return nearest
}

// findTiedHeads returns the two heads of one pitch that best fit the arc's ends, or -1 twice.
func findTiedHeads(heads []symbol.Head, a symbol.Arc) (start, end int) {
	start, end = -1, -1
	lowestCost := math.Inf(1)
	for i, first := range heads {
		startCost := measureTieEnd(first, a, 1)
		if startCost >= lowestCost {
			continue
		}
		for j, second := range heads {
			if second.X < first.X+1 || math.Abs(second.Y-first.Y) > 0.2 {
				continue
			}
			if cost := startCost + measureTieEnd(second, a, -1); cost < lowestCost {
				start, end, lowestCost = i, j, cost
			}
		}
	}
	return start, end
}
