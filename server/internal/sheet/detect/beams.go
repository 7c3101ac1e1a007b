package detect

import (
	"cmp"
	"math"
	"slices"

	"fermata/server/internal/sheet/symbol"
)

// groupByBeams joins each stem to the next one whose tip the beam mask reaches.
func groupByBeams(drafts []stemDraft, beams mask) {
	const maxGap, maxSlope, minEvidence = 14, 0.7, 0.72
	slices.SortFunc(drafts, func(a, b stemDraft) int { return cmp.Compare(a.tip.x, b.tip.x) })
	for i := range drafts {
		left := &drafts[i]
		for j := i + 1; j < len(drafts) && drafts[j].tip.x-left.tip.x < maxGap; j++ {
			right := &drafts[j]
			gap := right.tip.x - left.tip.x
			if gap < 0.6 || math.Abs(right.tip.y-left.tip.y) > maxSlope*gap+0.3 ||
				beams.measureLine(left.tip.x, left.tip.y, right.tip.x, right.tip.y) < minEvidence {
				continue
			}
			left.BeamGroup = cmp.Or(left.BeamGroup, i+1)
			right.BeamGroup = left.BeamGroup
			break
		}
		if left.BeamGroup != 0 {
			left.weighBeamCounts(beams)
		}
	}
}

// weighBeamCounts combines the tip's estimate with the width of the beam mask beside the stem.
func (d *stemDraft) weighBeamCounts(beams mask) {
	const beamWidth, step, sigma = 0.5, 0.2, 0.55
	direction := getSign(d.IsUp)
	// On old plates, the inner stems of a group stop at the first beam that they meet.
	beyondY := d.tip.y - direction*0.8
	if min(beams.getValue(d.tip.x-0.5, beyondY), beams.getValue(d.tip.x+0.5, beyondY)) > 0.5 {
		for count := symbol.MaxBeamCount; count > 1; count-- {
			d.BeamCounts[count] += d.BeamCounts[count-1]
		}
	}
	measured := 0.0
	for _, dx := range []float64{-0.45, 0.45} {
		total := 0.0
		for depth := -1.3; depth < min(3.2, d.Bottom-d.Top-0.9); depth += step {
			total += beams.getValue(d.tip.x+dx, d.tip.y+direction*depth) * step / beamWidth
		}
		measured = max(measured, total)
	}
	for count := range d.BeamCounts {
		deviation := (float64(count) - measured) / sigma
		d.BeamCounts[count] *= 0.1 + math.Exp(-deviation*deviation/2)
	}
	d.BeamCounts[0] *= 0.2
}
