package vector

import (
	"math"

	"fermata/server/internal/sheet/drawing"
	"fermata/server/internal/sheet/symbol"
)

const (
	// maxTieRise is the vertical distance from a head's centre beyond which an arc is a slur.
	maxTieRise = 1.35
	// maxTieGap leaves room for dots and for the displaced heads of a chord.
	maxTieGap = 3.2
)

// addTies marks the heads that a level arc joins. An arc that a system break cuts marks one head.
func addTies(page *symbol.Page, arcs []arc) {
	for _, a := range arcs {
		slant := math.Abs(a.left.Y - a.right.Y)
		if slant > 0.8 {
			continue
		}
		start, end := findTiedHeads(page.Heads, a)
		if start >= 0 && slant < 0.6 {
			page.Heads[start].StartsTie, page.Heads[end].EndsTie = 1, 1
			continue
		}
		staff := page.Staves[symbol.FindNearestStaff(page.Staves, a.left.Y)]
		if start = findNearestHead(page.Heads, a.left, a.bulge, 1); start >= 0 && a.right.X > staff.Right-2.5 {
			page.Heads[start].StartsTie = 1
		}
		if end = findNearestHead(page.Heads, a.right, a.bulge, -1); end >= 0 && isAtSystemStart(page.Heads, staff, a) {
			page.Heads[end].EndsTie = 1
		}
	}
}

func isAtSystemStart(heads []symbol.Head, staff symbol.Staff, a arc) bool {
	for _, head := range heads {
		if head.X < a.left.X+0.3 && staff.GetDistance(head.Y) < 3 {
			return false
		}
	}
	return true
}

// measureTieEnd returns how badly a head fits an arc's end, or +Inf. direction is 1 at the left end.
func measureTieEnd(head symbol.Head, end drawing.Point, bulge, direction float64) float64 {
	gap := (end.X - head.X) * direction
	rise := (end.Y - head.Y) * math.Copysign(1, bulge)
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

func findNearestHead(heads []symbol.Head, end drawing.Point, bulge, direction float64) int {
	nearest, lowestCost := -1, math.Inf(1)
	for i, head := range heads {
		if cost := measureTieEnd(head, end, bulge, direction); cost < lowestCost {
			nearest, lowestCost = i, cost
		}
	}
	return nearest
}

// findTiedHeads returns the two heads of one pitch that best fit the arc's ends, or -1 twice.
func findTiedHeads(heads []symbol.Head, a arc) (start, end int) {
	start, end = -1, -1
	lowestCost := math.Inf(1)
	for i, first := range heads {
		startCost := measureTieEnd(first, a.left, a.bulge, 1)
		if startCost >= lowestCost {
			continue
		}
		for j, second := range heads {
			if second.X < first.X+1 || math.Abs(second.Y-first.Y) > 0.2 {
				continue
			}
			if cost := startCost + measureTieEnd(second, a.right, a.bulge, -1); cost < lowestCost {
				start, end, lowestCost = i, j, cost
			}
		}
	}
	return start, end
}
