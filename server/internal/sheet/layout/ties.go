package layout

import (
	"cmp"
	"math"
	"slices"

	"fermata/server/internal/sheet/symbol"
)

const (
	// maxTieRise is the vertical distance from a head's centre beyond which an arc is a slur.
	maxTieRise = 1.55
	// maxTieGap leaves room for dots and for the displaced heads of a chord.
	maxTieGap   = 3.2
	maxTieSlant = 0.7
	// brokenTieCost stands for the missing end of a tie that a system break cuts.
	brokenTieCost = 1.2
	noHead        = -1
)

// tie is a way to read an arc: the indexes of the heads that it joins.
type tie struct {
	arc, start, end int
	cost            float64
}

// markTies marks the heads of equal pitch that a level arc joins, best fit first, so that each of
// a chord's ties finds its own pair.
func markTies(page *symbol.Page) {
	page.Heads = slices.Clone(page.Heads)
	var ties []tie
	for i, a := range page.Arcs {
		isRepeated := slices.ContainsFunc(page.Arcs[:i], func(other symbol.Arc) bool {
			return math.Abs(other.Left-a.Left)+math.Abs(other.Right-a.Right) < 0.6 &&
				math.Abs(other.LeftY-a.LeftY) < 0.25 && other.Bulge*a.Bulge > 0
		})
		if !isRepeated && math.Abs(a.LeftY-a.RightY) < maxTieSlant {
			ties = append(ties, listTies(page, i)...)
		}
	}
	slices.SortStableFunc(ties, func(a, b tie) int { return cmp.Compare(a.cost, b.cost) })
	isRead, isStarted, isEnded := map[int]bool{}, map[int]bool{}, map[int]bool{}
	for _, t := range ties {
		if isRead[t.arc] || isStarted[t.start] || isEnded[t.end] {
			continue
		}
		isRead[t.arc] = true
		if t.start != noHead {
			isStarted[t.start], page.Heads[t.start].StartsTie = true, 1
			if t.end == noHead && t.cost > brokenTieCost+0.45 {
				page.Heads[t.start].StartsTie = 0.7 // It may be the start of a slur.
			}
		}
		if t.end != noHead {
			isEnded[t.end], page.Heads[t.end].EndsTie = true, 1
		}
	}
}

func listTies(page *symbol.Page, arcIndex int) []tie {
	a := page.Arcs[arcIndex]
	staff := page.Staves[symbol.FindNearestStaff(page.Staves, a.LeftY)]
	isAtStart, isAtEnd := true, a.Right > staff.Right-4
	for _, head := range page.Heads {
		if staff.GetDistance(head.Y) < 3 {
			isAtStart = isAtStart && head.X > a.Left+0.3
			isAtEnd = isAtEnd && (head.X < a.Right-0.5 || math.Abs(head.Y-a.RightY) > 2)
		}
	}
	var starts, ends []tie
	for i, head := range page.Heads {
		direction := math.Copysign(1, a.Bulge)
		if cost, fits := measureTieEnd(a.Left-head.X, (a.LeftY-head.Y)*direction); fits {
			starts = append(starts, tie{arcIndex, i, noHead, cost + brokenTieCost})
		}
		rise := (a.RightY - head.Y) * direction
		if isAtStart && rise > 1 {
			// The arc may be raised to clear a reminder accidental.
			rise = 1 + (rise-1)/2
		}
		if cost, fits := measureTieEnd(head.X-a.Right, rise); fits {
			ends = append(ends, tie{arcIndex, noHead, i, cost + brokenTieCost})
		}
	}
	var ties []tie
	for _, left := range starts {
		for _, right := range ends {
			first, second := page.Heads[left.start], page.Heads[right.end]
			if second.X > first.X+1 && math.Abs(second.Y-first.Y) < 0.25 {
				ties = append(ties, tie{arcIndex, left.start, right.end, left.cost + right.cost - 2*brokenTieCost})
			}
		}
	}
	if isAtEnd {
		ties = append(ties, starts...)
	}
	if isAtStart {
		ties = append(ties, ends...)
	}
	return ties
}

// measureTieEnd rates an arc's end by its horizontal gap from a head's centre, and by its rise from
// there in the direction of the arc's bulge.
func measureTieEnd(gap, rise float64) (cost float64, fits bool) {
	// A tie that ends beside its head is level with it, and one that ends over its head clears it.
	expectedRise := 0.35
	if gap < 0.5 {
		expectedRise = 0.7
	}
	return math.Abs(rise-expectedRise) + 0.2*math.Abs(gap-0.5), gap > -0.7 && gap < maxTieGap && rise > -0.35 && rise < maxTieRise
}
