package layout

import (
	"math"
	"slices"

	"fermata/server/internal/sheet/symbol"
)

// locateHead finds the head's staff and position. It returns nil for a head that no ledger line
// ties to a staff, such as that of a metronome mark.
func locateHead(page symbol.Page, head symbol.Head) *Note {
	const maxDistance, maxCost, maxSnapCost = 9, 6, 1.3
	var best *Note
	lowestCost := float64(maxCost)
	for index, staff := range page.Staves {
		distance := staff.GetDistance(head.Y)
		if distance > maxDistance || head.X < staff.Left || head.X > staff.Right {
			continue
		}
		position, cost := snapPosition(staff, head)
		isOffGrid := cost > maxSnapCost
		expected, found := countLedgers(page.Ledgers, staff, head, position)
		cost += 0.25*distance + 1.5*float64(expected-found)
		// A scan may lose one ledger line, but a vector page does not.
		if found == 0 && (expected >= 2 || (expected == 1 && head.Probability == 1)) {
			cost += maxCost
		}
		if cost < lowestCost {
			best, lowestCost = &Note{Head: head, Staff: index, Position: position, IsOffGrid: isOffGrid}, cost
		}
	}
	return best
}

// hasUnreadNotes reports whether several clear notes lie far from any staff, and nearest to one of group.
func hasUnreadNotes(page symbol.Page, group staffRange) bool {
	const minDistance, minProbability, minNoteCount = 6, 0.7, 6
	noteCount := 0
	for _, head := range page.Heads {
		index := symbol.FindNearestStaff(page.Staves, head.Y)
		staff := page.Staves[index]
		if index >= group.first && index < group.end && staff.GetDistance(head.Y) > minDistance &&
			head.Probability > minProbability && head.X > staff.Left && head.X < staff.Right &&
			slices.ContainsFunc(page.Stems, func(stem symbol.Stem) bool { return !stem.IsAssumed && stem.GetSide(head) != 0 }) &&
			locateHead(page, head) == nil {
			noteCount++
		}
	}
	return noteCount >= minNoteCount
}

// snapPosition rounds the head to a line or space, and returns the cost of the mismatch. Ledger
// lines are often unevenly spaced, so further from the staff, OnLine counts for more.
func snapPosition(staff symbol.Staff, head symbol.Head) (position int, cost float64) {
	exact := staff.GetPosition(head.Y)
	distance := staff.GetDistance(head.Y)
	sigma := 0.22 + 0.07*distance
	cost = math.Inf(1)
	for _, candidate := range []int{int(math.Floor(exact)), int(math.Floor(exact)) + 1} {
		parity := head.OnLine
		if candidate%2 != 0 {
			parity = 1 - parity
		}
		deviation := (exact - float64(candidate)) / sigma
		if c := deviation*deviation/2 - math.Log(max(parity, 0.02)); c < cost {
			position, cost = candidate, c
		}
	}
	return position, min(cost, 2)
}

// countLedgers returns how many ledger lines a head at position needs, and how many are there.
func countLedgers(ledgers []symbol.Horizontal, staff symbol.Staff, head symbol.Head, position int) (expected, found int) {
	expected, direction := max(0, -position/2), -1
	if position > 8 {
		expected, direction = (position-8)/2, 1
	}
	for line := 1; line <= expected; line++ {
		y := staff.GetLedgerY(direction * line)
		if slices.ContainsFunc(ledgers, func(ledger symbol.Horizontal) bool {
			return math.Abs(ledger.Y-y) < 0.22+0.05*float64(line) && ledger.Left < head.X+0.7 && ledger.Right > head.X-0.7
		}) {
			found++
		}
	}
	return expected, found
}
