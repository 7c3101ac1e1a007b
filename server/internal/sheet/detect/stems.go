package detect

import (
	"math"
	"slices"

	"fermata/server/internal/sheet/picture"
	"fermata/server/internal/sheet/symbol"
)

const (
	minTipProbability = 0.08
	minStemEvidence   = 0.4
	// tipInset is the distance from a stem's end to its labelled tip.
	tipInset = 0.3
)

// stemDraft is a stem and the tip that it was built from.
type stemDraft struct {
	symbol.Stem
	tip peak
}

// buildStems links each head to the tips of its stems. peaks is parallel to heads.
func buildStems(heads []symbol.Head, peaks []peak, output *maps, ink *picture.Plane) []symbol.Stem {
	tips := selectPeaks(output.peaks[tipChannel], minTipProbability, 0.45)
	var drafts []stemDraft
	draftIndexes := map[int]int{}
	var orphans []int
	for i, head := range heads {
		isLinked := head.Kind == symbol.HeadWhole
		up, down := peaks[i].getFlag(hasStemUpChannel), peaks[i].getFlag(hasStemDownChannel)
		for direction, flag := range [2]float64{down, up} {
			isShared := flag > 0.02 && touchesStem(head, direction == 1, output.masks[stemChannel])
			if head.Kind == symbol.HeadWhole || (flag < min(0.5, max(up, down)) && !isShared) {
				continue
			}
			tipIndex := findTip(head, direction == 1, tips, output.masks[stemChannel])
			if tipIndex < 0 {
				continue
			}
			if _, ok := draftIndexes[tipIndex]; !ok {
				draftIndexes[tipIndex] = len(drafts)
				drafts = append(drafts, newDraft(tips[tipIndex], direction == 1))
			}
			drafts[draftIndexes[tipIndex]].extendTo(head)
			isLinked = true
		}
		if !isLinked {
			orphans = append(orphans, i)
		}
	}
	groupByBeams(drafts, output.masks[beamChannel])
	var stems []symbol.Stem
	for _, draft := range drafts {
		if draft.BeamGroup == 0 && output.masks[beamChannel].getValue(draft.tip.x, draft.tip.y) < 0.3 && !draft.hasFlagInk(ink) {
			draft.BeamCounts[0] = 0.7 + draft.BeamCounts[0]
			for count := 1; count <= symbol.MaxBeamCount; count++ {
				draft.BeamCounts[count] *= 0.2
			}
		}
		stems = append(stems, draft.Stem)
	}
	for _, i := range orphans {
		head := heads[i]
		if head.Probability > 0.6 && !slices.ContainsFunc(stems, func(s symbol.Stem) bool { return s.GetSide(head) != 0 }) {
			stems = append(stems, assumeStem(head, peaks[i].getFlag(hasStemUpChannel) > peaks[i].getFlag(hasStemDownChannel)))
		}
	}
	return stems
}

// getSign returns 1 for an up stem, which is right of its head and whose head is below its tip.
func getSign(isUp bool) float64 {
	if isUp {
		return 1
	}
	return -1
}

// touchesStem reports whether the stem mask starts right at the head, in the given direction.
func touchesStem(head symbol.Head, isUp bool, stems mask) bool {
	side := getSign(isUp)
	x := head.X + side*head.Width/2
	return stems.measureLine(x, head.Y-side*0.3, x, head.Y-side*0.7) > 0.6
}

// findTip returns the index of the tip that the stem mask best joins to head, or -1.
func findTip(head symbol.Head, isUp bool, tips []peak, stems mask) int {
	const minLength, maxLength = 1.0, 16
	side := getSign(isUp)
	best, bestScore := -1, 0.0
	for i, tip := range tips {
		length := (head.Y - tip.y) * side
		offset := math.Abs(tip.x - head.X - side*head.Width/2)
		if length < minLength || length > maxLength || offset > 0.42+0.025*length {
			continue
		}
		direction := 0.5 + side*(tip.getFlag(isUpChannel)-0.5)
		rootX := (head.X + side*head.Width/2 + tip.x) / 2
		evidence := stems.measureLine(rootX, head.Y-side*0.3, tip.x, tip.y)
		score := evidence * direction * (0.3 + tip.probability) * math.Exp(-0.08*length-offset)
		if evidence > minStemEvidence && direction > 0.2 && score > bestScore {
			best, bestScore = i, score
		}
	}
	return best
}

func newDraft(tip peak, isUp bool) stemDraft {
	const smoothing = 0.004
	draft := stemDraft{tip: tip, Stem: symbol.Stem{
		Vertical: symbol.Vertical{X: tip.x, Top: tip.y - tipInset, Bottom: tip.y + tipInset}, IsUp: isUp,
	}}
	counts, _ := tip.getClasses(beamCountChannels, len(draft.BeamCounts))
	for i, probability := range counts {
		// Real print is harder than the training data, so the distribution is flattened.
		draft.BeamCounts[i] = math.Pow(probability, 0.6) + smoothing
	}
	return draft
}

// extendTo lengthens the stem to head, and moves it to the side of its outermost head.
func (d *stemDraft) extendTo(head symbol.Head) {
	if d.IsUp && head.Y > d.Bottom {
		d.Bottom, d.X = head.Y, head.X+head.Width/2
	} else if !d.IsUp && head.Y < d.Top {
		d.Top, d.X = head.Y, head.X-head.Width/2
	}
}

// hasFlagInk reports whether ink runs alongside the stem, as a flag does. A slur or an accent that
// touches the tip can pass for a flag, but it crosses few of these rows.
func (d *stemDraft) hasFlagInk(ink *picture.Plane) bool {
	const minInk = 0.15
	direction := getSign(d.IsUp)
	for depth := 0.6; depth < 1.5; depth += 0.2 {
		var darkest float32
		for dx := 0.3; dx < 1.3; dx += 0.1 {
			darkest = max(darkest, sampleInk(ink, d.tip.x+dx, d.tip.y+direction*depth))
		}
		if darkest < minInk {
			return false
		}
	}
	return true
}

// assumeStem stands in for a stem whose tip was not found, and leaves its value to the rhythm.
func assumeStem(head symbol.Head, isUp bool) symbol.Stem {
	const length = 3.3
	stem := symbol.Stem{IsUp: isUp, IsAssumed: true, BeamCounts: [...]float64{0.45, 0.3, 0.2, 0.05, 0}}
	stem.Vertical = symbol.Vertical{X: head.X - head.Width/2, Top: head.Y, Bottom: head.Y + length}
	if isUp {
		stem.Vertical = symbol.Vertical{X: head.X + head.Width/2, Top: head.Y - length, Bottom: head.Y}
	}
	return stem
}
