package assemble

import (
	"math"

	"fermata/server/internal/sheet/layout"
	"fermata/server/internal/sheet/rhythm"
)

// solveSections decodes each run of bars that share a time signature.
func solveSections(bars []bar) {
	for start, end := 0, 0; start < len(bars); start = end {
		for end = start + 1; end < len(bars) && bars[end].Meter.Count == 0; {
			end++
		}
		solveSection(bars[start:end])
	}
}

// resolveTimes sets each bar's start and length, and marks those that do not add up.
func resolveTimes(bars []bar) {
	start := 0.0
	for i := range bars {
		b := &bars[i]
		b.start, b.duration = start, b.meter.GetBeats()
		length := b.solution.Length
		if length == 0 {
			b.hasDoubtfulRhythm = len(b.Events) == 0
		} else if !addsUp(b.solution, b.duration) {
			isPartial := length < b.duration && (b.isBesideBoundary || completesNeighbour(bars, i))
			b.hasDoubtfulRhythm = !isPartial || !b.solution.IsCoherent
			// Any other bar keeps the meter's length, so that an error stays inside it.
			if isPartial && (b.solution.IsCoherent || i == 0) || b.solution.IsCoherent && hasTwoStaves(b) {
				b.duration = length
			}
		}
		b.hasDoubtfulRhythm = b.hasDoubtfulRhythm || isUnclear(b)
		start += b.duration
	}
}

// isUnclear reports whether a bar adds up only by chance: its notes are improbable, or the cost of
// its solution is high.
func isUnclear(b *bar) bool {
	const minMeanProbability, clearProbability, maxCost, maxCostPerEvent = 0.75, 0.92, 8, 1
	total := 0.0
	for _, event := range b.Events {
		total += event.Probability
	}
	mean := total / float64(len(b.Events))
	return mean < minMeanProbability || (b.solution.Cost > maxCost &&
		(mean < clearProbability || b.solution.Cost > maxCostPerEvent*float64(len(b.Events))))
}

func addsUp(solution rhythm.Solution, beats float64) bool {
	return solution.IsCoherent && math.Abs(solution.Length-beats) < rhythm.Epsilon
}

// completesNeighbour reports whether the bar at index is one part of a bar that a bar line divides.
func completesNeighbour(bars []bar, index int) bool {
	b := bars[index]
	for _, other := range []int{index - 1, index + 1} {
		if other >= 0 && other < len(bars) && addsUp(bars[other].solution, b.meter.GetBeats()-b.solution.Length) {
			return true
		}
	}
	return false
}

// hasTwoStaves reports whether two staves have timed events, and so confirm each other.
func hasTwoStaves(b *bar) bool {
	staves := map[int]bool{}
	for i, event := range b.Events {
		if b.solution.Timings[i].Duration > 0 {
			staves[event.Staff] = true
		}
	}
	return len(staves) > 1
}

// solveSection uses the printed meter, unless it is missing or another one fits far more bars.
func solveSection(bars []bar) {
	meter := bars[0].Meter
	fitCount := 0
	if meter.Count != 0 {
		fitCount = solveBars(bars, meter)
	}
	if meter.Count != 0 && (2*fitCount >= len(bars) || len(bars) < 3) {
		return
	}
	for _, candidate := range listCandidateMeters(bars) {
		if count := solveBars(bars, candidate); meter.Count == 0 || count > fitCount+1 {
			meter, fitCount = candidate, count
		}
	}
	solveBars(bars, meter)
}

// solveBars returns the number of bars that add up to meter.
func solveBars(bars []bar, meter layout.Meter) int {
	fitCount := 0
	for i := range bars {
		b := &bars[i]
		if b.meter != meter {
			b.meter = meter
			b.solution = rhythm.SolveBar(b.Events, rhythm.Constraints{
				Beats: meter.GetBeats(), IsCompound: meter.IsCompound(), MayBeShort: b.isBesideBoundary,
			})
		}
		if addsUp(b.solution, meter.GetBeats()) {
			fitCount++
		}
	}
	return fitCount
}

// listCandidateMeters returns the meter of the commonest bar length. If the beams group notes in
// threes, it also returns the meter that reads them as unmarked triplets.
func listCandidateMeters(bars []bar) []layout.Meter {
	votes := map[int]int{}
	sixteenths, threesSurplus := 16, 0
	for _, b := range bars {
		length := int(math.Round(4 * rhythm.SolveBar(b.Events, rhythm.Constraints{}).Length))
		if length >= 2 && length <= 32 {
			if votes[length]++; votes[length] > votes[sixteenths] {
				sixteenths = length
			}
		}
		threesSurplus += countGroupsOfThree(b.Events)
	}
	isCompound := sixteenths%6 == 0 && (threesSurplus > 0 || sixteenths%4 != 0)
	switch {
	case isCompound && sixteenths%12 == 0 && sixteenths > 12:
		return []layout.Meter{{Count: sixteenths / 2, Unit: 8}, {Count: sixteenths / 6, Unit: 4}}
	case sixteenths%2 != 0:
		return []layout.Meter{{Count: sixteenths, Unit: 16}}
	case isCompound || sixteenths%4 != 0:
		return []layout.Meter{{Count: sixteenths / 2, Unit: 8}}
	default:
		return []layout.Meter{{Count: sixteenths / 4, Unit: 4}}
	}
}

// countGroupsOfThree returns the number of beam groups three eighths long, less those of other lengths.
func countGroupsOfThree(events []layout.Event) int {
	lengths := map[int]float64{}
	for _, event := range events {
		if event.BeamGroup != 0 && !event.IsGrace {
			lengths[event.BeamGroup] += event.Values[0].Beats * (1 + 0.5*float64(event.DotCount))
		}
	}
	surplus := -len(lengths)
	for _, length := range lengths {
		if length == 1.5 {
			surplus += 2
		}
	}
	return surplus
}
