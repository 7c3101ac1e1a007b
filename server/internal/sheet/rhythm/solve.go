// Package rhythm assigns onsets and durations to the events of one bar. It is a
// beam search from left to right for the cheapest reading in which aligned
// events share an onset and every voice fills the meter.
package rhythm

import (
	"cmp"
	"math"
	"slices"

	"fermata/server/internal/sheet/layout"
)

// Epsilon is the tolerance within which two times, in beats, are equal.
const Epsilon = 1e-4

const (
	beamWidth = 120
	// pruneMargin drops a hypothesis that costs this much more than the best one.
	pruneMargin = 8.5
	// maxEventCount bounds the search; a longer "bar" is decoded greedily.
	maxEventCount = 200
)

// Timing is the decoded time of an event, in beats from the start of its bar.
// Duration is 0 for a grace note, a whole-bar rest and a rejected detection.
type Timing struct{ Onset, Duration float64 }

// Solution is the reading of a bar. Timings is parallel to the events.
type Solution struct {
	Timings []Timing
	// Length is the end of the last event.
	Length float64
	// Cost is about 0 for a plain reading, and grows with each irregularity.
	Cost float64
	// IsCoherent is true if the voices agree with each other, whatever the meter.
	IsCoherent bool
}

// Constraints describes the length that a bar should have.
type Constraints struct {
	// Beats is the meter's length, or 0 if it is unknown.
	Beats float64
	// IsCompound is true where eighth notes are beamed in threes, as in 6/8.
	IsCompound bool
	// MayBeShort is true for a pickup and for the bars beside a repeat or double bar line.
	MayBeShort bool
}

// hypothesis is a reading of the events so far. Hypotheses form a tree through parent.
type hypothesis struct {
	parent *hypothesis
	timing Timing
	// onset is the time of the current column, which began at columnX and reached lastX.
	onset, columnX, lastX float64
	// pace is the space per duration before the current column; see getSpacingCost.
	pace     float64
	voices   []voice
	length   float64
	cost     float64
	hasFault bool
}

// voice is the last event of a line of music, which a later event may continue at end.
type voice struct {
	item       *item
	start, end float64
	// ratio is the tuplet's factor on written durations, and 1 outside tuplets.
	ratio float64
	// openGroup is the beam group that must continue this voice, or 0.
	openGroup int
}

// SolveBar decodes events, which are sorted by X.
func SolveBar(events []layout.Event, constraints Constraints) Solution {
	items := prepareItems(events, constraints)
	width := beamWidth
	if len(items) > maxEventCount {
		width = 1
	}
	hypotheses := []*hypothesis{{}}
	for i := range items {
		search := expansion{item: &items[i], beats: constraints.Beats, lowestCost: math.Inf(1)}
		for _, h := range hypotheses {
			search.expandHypothesis(h)
		}
		hypotheses = pruneHypotheses(search.results, width)
	}
	for _, h := range hypotheses {
		finishHypothesis(h, constraints)
	}
	best := slices.MinFunc(hypotheses, compareCosts)
	solution := Solution{Timings: make([]Timing, len(events)), Length: best.length, Cost: best.cost}
	for i, h := len(items)-1, best; i >= 0; i, h = i-1, h.parent {
		solution.Timings[items[i].index] = h.timing
	}
	solution.IsCoherent = !best.hasFault && areStavesFilled(events, solution)
	return solution
}

func compareCosts(a, b *hypothesis) int { return cmp.Compare(a.cost, b.cost) }

// pruneHypotheses keeps the cheapest of the hypotheses that have the same state.
func pruneHypotheses(hypotheses []*hypothesis, width int) []*hypothesis {
	slices.SortStableFunc(hypotheses, compareCosts)
	isSeen := map[int64]bool{}
	var kept []*hypothesis
	for _, h := range hypotheses {
		if len(kept) == width || h.cost > hypotheses[0].cost+pruneMargin {
			break
		}
		key := int64(math.Round(h.onset / Epsilon))
		for _, v := range h.voices {
			key = key*1_000_003 + int64(math.Round((v.end+7*v.ratio)/Epsilon))*257 + int64(v.item.index)
		}
		if !isSeen[key] {
			isSeen[key] = true
			kept = append(kept, h)
		}
	}
	return kept
}

func finishHypothesis(h *hypothesis, constraints Constraints) {
	for _, v := range h.voices {
		if v.end < h.length-Epsilon {
			h.cost += 2 * abandonedVoiceCost
		}
	}
	if !isDyadic(h.length) {
		h.cost += brokenTupletCost
	}
	if h.length < constraints.Beats-Epsilon {
		if constraints.MayBeShort {
			h.cost += pickupCost
		} else {
			h.cost += shortBarCost
		}
	}
}

// areStavesFilled reports whether each staff that has events is busy for the whole bar.
// The staves count as one where a beam joins them, and on vector pages, whose gaps are intended.
// A staff may also be silent while both hands are written on the other.
func areStavesFilled(events []layout.Event, solution Solution) bool {
	groupStaves := map[int]int{}
	isOneStaff := !slices.ContainsFunc(events, func(event layout.Event) bool { return event.Probability < 1 })
	for _, event := range events {
		if staff, ok := groupStaves[event.BeamGroup]; ok && event.BeamGroup != 0 && staff != event.Staff {
			isOneStaff = true
		}
		groupStaves[event.BeamGroup] = event.Staff
	}
	filledUntil := map[int]float64{}
	for i, timing := range solution.Timings {
		staff := events[i].Staff
		if isOneStaff {
			staff = 0
		}
		if timing.Duration == 0 {
			continue
		}
		if !hasTwoBeamedVoices(events, solution, filledUntil[staff], timing.Onset) {
			return false
		}
		filledUntil[staff] = max(filledUntil[staff], timing.Onset+timing.Duration)
	}
	for _, end := range filledUntil {
		if !hasTwoBeamedVoices(events, solution, end, solution.Length) {
			return false
		}
	}
	return true
}

// hasTwoBeamedVoices reports whether beamed notes with up stems, and others with down stems, each fill the
// time from start to end. It is true if that interval is empty.
func hasTwoBeamedVoices(events []layout.Event, solution Solution, start, end float64) bool {
	filledUntil := map[int]float64{1: start, -1: start}
	for i, timing := range solution.Timings {
		if direction := events[i].StemDirection; events[i].BeamGroup != 0 && timing.Onset < filledUntil[direction]+Epsilon {
			filledUntil[direction] = max(filledUntil[direction], timing.Onset+timing.Duration)
		}
	}
	return min(filledUntil[1], filledUntil[-1]) > end-Epsilon
}

func isMultiple(value, unit float64) bool { return math.Abs(math.Remainder(value, unit)) < Epsilon }

// isDyadic reports whether plain note values can add up to beats.
func isDyadic(beats float64) bool { return isMultiple(beats, 1.0/32) }
