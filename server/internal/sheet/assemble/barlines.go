package assemble

import (
	"math"
	"slices"

	"fermata/server/internal/sheet/layout"
	"fermata/server/internal/sheet/rhythm"
)

// joinSplitBars removes a bar line that was a stem in a scan: two short bars that add up to one are joined.
func joinSplitBars(bars []bar) (result []bar) {
	for _, b := range bars {
		last := len(result) - 1
		if !b.isFirstOfSystem {
			if joined, ok := joinBars(result[last], b); ok {
				result[last] = joined
				continue
			}
		}
		result = append(result, b)
	}
	return result
}

func joinBars(first, second bar) (joined bar, ok bool) {
	beats := second.meter.GetBeats()
	isBoundaryConfirmed := first.EndsSection || second.RepeatStart || second.StartsVolta || second.Meter.Count > 0 || len(second.Keys) > 0
	if isBoundaryConfirmed || !isDetected(second.Events) || addsUp(first.solution, beats) || addsUp(second.solution, beats) {
		return bar{}, false
	}
	joined = first
	joined.Events, joined.Marks = slices.Concat(first.Events, second.Events), slices.Concat(first.Marks, second.Marks)
	joined.Right, joined.RepeatEnd, joined.EndsSection = second.Right, second.RepeatEnd, second.EndsSection
	joined.solution = rhythm.SolveBar(joined.Events, rhythm.Constraints{Beats: beats})
	return joined, addsUp(joined.solution, beats) && joined.solution.Cost < first.solution.Cost+second.solution.Cost
}

// isInsideBeam reports whether a beam joins an event before index to one from index on.
func isInsideBeam(events []layout.Event, index int) bool {
	return slices.ContainsFunc(events[:index], func(before layout.Event) bool {
		return before.BeamGroup != 0 && slices.ContainsFunc(events[index:], func(after layout.Event) bool { return after.BeamGroup == before.BeamGroup })
	})
}

// isDetected reports whether events come from an image, and so can be wrong.
func isDetected(events []layout.Event) bool { return len(events) > 0 && events[0].Probability < 1 }

// splitMergedBars restores a bar line that a scan lost: a bar that adds up to two is divided.
func splitMergedBars(bars []bar) []bar {
	const lostBarLineCost = 5
	var result []bar
	for _, b := range bars {
		beats := b.meter.GetBeats()
		if b.solution.Cost < lostBarLineCost || !isDetected(b.Events) {
			result = append(result, b)
			continue
		}
		double := rhythm.SolveBar(b.Events, rhythm.Constraints{Beats: 2 * beats})
		cut := slices.IndexFunc(double.Timings, func(t rhythm.Timing) bool { return t.Onset > beats-rhythm.Epsilon })
		if math.Abs(double.Length-2*beats) > rhythm.Epsilon || cut < 0 || double.Cost+lostBarLineCost > b.solution.Cost ||
			isInsideBeam(b.Events, cut) {
			result = append(result, b)
			continue
		}
		first, second := b, b
		first.Events, first.RepeatEnd = b.Events[:cut], false
		second.Events, second.RepeatStart, second.StartsVolta, second.isFirstOfSystem, second.Marks = b.Events[cut:], false, false, false, nil
		for _, half := range []bar{first, second} {
			half.solution = rhythm.SolveBar(half.Events, rhythm.Constraints{Beats: beats})
			result = append(result, half)
		}
	}
	return result
}
