package rhythm

import (
	"math"
	"slices"
)

// Costs are on the scale of negative log probabilities.
const (
	abandonedVoiceCost = 1.2
	newVoiceCost       = 1.2
	silentStaffCost    = 0.8
	stemChangeCost     = 0.05
	overlapCost        = 1.1
	brokenBeamCost     = 5
	brokenTupletCost   = 3
	hiddenRestCost     = 1.5
	spacingWeight      = 1.6
	pickupCost         = 0.3
	shortBarCost       = 3
	overflowCost       = 8
	valueChangeCost    = 2
	restOverlapCost    = 1.5
	// faultCost is the cost of one step from which a reading counts as incoherent.
	faultCost = brokenBeamCost - Epsilon
)

// expansion collects every way to extend the hypotheses by item.
type expansion struct {
	item       *item
	beats      float64
	results    []*hypothesis
	lowestCost float64
}

func (e *expansion) expandHypothesis(h *hypothesis) {
	if e.item.dropCost < pruneMargin {
		dropped := *h
		dropped.parent, dropped.timing, dropped.cost = h, Timing{}, h.cost+e.item.dropCost
		e.results = append(e.results, &dropped)
	}
	if len(h.voices) == 0 {
		e.tryOnset(h, 0, 0)
		return
	}
	if cost := getSharedOnsetCost(h, e.item); cost < pruneMargin {
		e.tryOnset(h, h.onset, cost)
	}
	// Events that are almost aligned rarely have different onsets.
	advanceCost := 4 * max(0, 1-(e.item.X-h.lastX)/1.1)
	onsets := make([]float64, 0, 8)
	tryLaterOnset := func(onset, cost float64) {
		if !slices.ContainsFunc(onsets, func(o float64) bool { return math.Abs(o-onset) < Epsilon }) {
			onsets = append(onsets, onset)
			e.tryOnset(h, onset, advanceCost+cost+getSpacingCost(h.pace, getPace(h, e.item, onset)))
		}
	}
	for _, v := range h.voices {
		if v.end > h.onset+Epsilon {
			tryLaterOnset(v.end, 0)
		}
	}
	// A voice may enter after a rest that is not printed or was not detected.
	for _, step := range [...]float64{1, 0.5, 0.25} {
		tryLaterOnset((math.Floor(h.onset/step+Epsilon)+1)*step, hiddenRestCost+0.1/step)
	}
	if third := e.item.durations[0].value * triplet; e.item.BeamGroup != 0 && e.item.indexInGroup == 0 {
		tryLaterOnset(h.onset+third, hiddenRestCost+0.5)
	}
	if onset := e.beats - e.item.runBeats; onset > h.onset+Epsilon {
		tryLaterOnset(onset, hiddenRestCost)
	}
}

// getPace relates the gap before next to the time that passes in it. Engravers give a column space
// in proportion to about the square root of its duration, so the pace is even along a bar.
// It is 0 where accidentals, which take space of their own, make the gap uninformative.
func getPace(h *hypothesis, next *item, onset float64) float64 {
	if len(h.voices) == 0 || next.isPadded {
		return 0
	}
	return max(next.X-h.lastX, 0.5) / math.Sqrt(onset-h.onset)
}

func getSpacingCost(previousPace, pace float64) float64 {
	const tolerance, maxDeviation = 0.12, 0.8
	if previousPace == 0 || pace == 0 {
		return 0
	}
	return spacingWeight * min(max(0, math.Abs(math.Log(pace/previousPace))-tolerance), maxDeviation)
}

// getSharedOnsetCost returns the cost of adding next to the current column. Engravers displace a
// voice sideways only to avoid another voice on its staff.
func getSharedOnsetCost(h *hypothesis, next *item) float64 {
	const alignedGap, maxColumnWidth = 0.45, 4.2
	if next.X-h.columnX > maxColumnWidth {
		return math.Inf(1)
	}
	gap := next.X - h.lastX
	cost := 3 * max(0, gap-alignedGap)
	for _, v := range h.voices {
		if math.Abs(v.start-h.onset) > Epsilon {
			continue
		}
		if next.BeamGroup != 0 && v.item.BeamGroup == next.BeamGroup && gap > alignedGap {
			return math.Inf(1)
		}
		if v.item.Staff == next.Staff && collides(v.item, next) {
			cost = min(cost, 0.2+2*max(0, next.X-v.item.X-1.8-0.8*float64(v.item.DotCount)))
		}
	}
	return cost
}

// collides reports whether two events could not be drawn in one column.
func collides(a, b *item) bool {
	if a.StemDirection == b.StemDirection && a.StemDirection != 0 && a.Values[0] == b.Values[0] {
		return false
	}
	if a.StemDirection < b.StemDirection {
		a, b = b, a
	}
	return a.bottom > b.top-0.8
}

// tryOnset adds the readings in which the item starts at onset.
func (e *expansion) tryOnset(h *hypothesis, onset, cost float64) {
	next := e.item
	voices := make([]voice, 0, len(h.voices))
	for _, v := range h.voices {
		switch {
		case v.end > onset-Epsilon:
			voices = append(voices, v)
		case v.openGroup != 0:
			cost += brokenBeamCost
		case v.ratio != 1 && !isDyadic(v.end):
			cost += brokenTupletCost / 2.0
		case v.item.startsTie:
			cost += 2 * abandonedVoiceCost
		default:
			cost += abandonedVoiceCost
		}
	}
	if h.cost+cost > e.lowestCost+pruneMargin {
		return
	}
	isStaffActive, isContinued := false, false
	for _, v := range voices {
		if v.item.Staff == next.Staff {
			isStaffActive = true
			if v.end > onset+Epsilon && next.StemDirection != 0 && v.item.StemDirection == next.StemDirection {
				cost += overlapCost
			}
			// A rest beside a single held note more often means that the note's flag was missed.
			if v.end > onset+Epsilon && len(next.Notes) == 0 && v.item.Probability < 1 && v.item.Values[0].Beats <= 1 {
				cost += restOverlapCost
			}
		}
	}
	for i, v := range voices {
		if stepCost, ok := getContinuationCost(v, next); ok && v.end < onset+Epsilon {
			e.tryDurations(h, slices.Delete(slices.Clone(voices), i, i+1), &voices[i], onset, cost+stepCost)
			isContinued = isContinued || stepCost == 0
		}
	}
	if isContinued {
		return
	}
	if next.indexInGroup > 0 {
		cost += brokenBeamCost
	}
	if onset > 0 {
		cost += newVoiceCost
		if !isStaffActive {
			cost += silentStaffCost
		}
	} else if isStaffActive {
		cost += stemChangeCost
	}
	e.tryDurations(h, voices, nil, onset, cost)
}

func getContinuationCost(v voice, next *item) (cost float64, isPossible bool) {
	switch {
	case v.openGroup != 0 && len(next.Notes) > 0:
		return 0, next.BeamGroup == v.openGroup
	case next.indexInGroup > 0:
		return 0, false
	case v.item.Staff != next.Staff:
		return newVoiceCost + 0.2, true
	case v.item.StemDirection != next.StemDirection:
		return stemChangeCost, true
	default:
		return 0, true
	}
}

// tryDurations adds a hypothesis for each duration of the item. previous is the voice that it continues.
func (e *expansion) tryDurations(h *hypothesis, others []voice, previous *voice, onset, cost float64) {
	next := e.item
	openGroup := 0
	if next.hasSuccessor {
		openGroup = next.BeamGroup
	} else if previous != nil && len(next.Notes) == 0 {
		openGroup = previous.openGroup
	}
	for _, tuplet := range listRatios(next, previous, onset) {
		for _, written := range next.durations {
			duration := written.value * tuplet.value
			result := hypothesis{
				parent: h, timing: Timing{onset, duration}, onset: onset, columnX: h.columnX, pace: h.pace, lastX: next.X,
				length: max(h.length, onset+duration), cost: h.cost + cost + tuplet.cost + written.cost,
				hasFault: h.hasFault || cost >= faultCost,
			}
			if changesValue(previous, next, written.value) {
				result.cost += valueChangeCost
			}
			if e.beats > 0 && onset+duration > e.beats+Epsilon {
				result.cost += getOverflowCost(h.length > e.beats+Epsilon)
			}
			if result.cost > e.lowestCost+pruneMargin {
				continue
			}
			if onset > h.onset+Epsilon || len(h.voices) == 0 {
				result.columnX, result.pace = next.X, getPace(h, next, onset)
			}
			result.voices = append(slices.Clip(others), voice{next, onset, onset + duration, tuplet.value, openGroup})
			e.lowestCost = min(e.lowestCost, result.cost)
			kept := result
			e.results = append(e.results, &kept)
		}
	}
}

// changesValue reports whether a detected note would differ in value from the one before it on its
// beam, where no dot explains that. Beams that run together are often miscounted at single stems.
func changesValue(previous *voice, next *item, value float64) bool {
	return previous != nil && previous.openGroup != 0 && next.Probability < 1 && len(next.Notes) > 0 &&
		next.DotCount+previous.item.DotCount == 0 && math.Abs(previous.end-previous.start-value*previous.ratio) > Epsilon
}

func getOverflowCost(hasOverflowed bool) float64 {
	if hasOverflowed {
		return 0.15
	}
	return overflowCost
}
