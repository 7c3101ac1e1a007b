package dewarp

import (
	"cmp"
	"math"
	"slices"
)

const (
	minSeedScore = 0.15
	// minClearScore is the score of a section that needs no support from the rest of its track.
	minClearScore = 0.25
	// minSectionRatio is the share of a track's typical score below which a strip is skipped.
	minSectionRatio = 0.35
	maxSkippedCount = 7
	minSectionCount = 5
	maxTrackCount   = 400
)

// track is the sections of one staff, from the left.
type track []section

// traceStaves follows each staff from its clearest section in both directions.
func traceStaves(strips []strip) []track {
	var seeds []section
	for i := 1; i < len(strips); i += 3 {
		seeds = append(seeds, strips[i].findSeeds()...)
	}
	slices.SortFunc(seeds, func(a, b section) int { return cmp.Compare(b.score, a.score) })
	var candidates []track
	followedCount := 0
	for _, seed := range seeds {
		if followedCount == maxTrackCount {
			break
		}
		if slices.ContainsFunc(candidates, func(t track) bool { return t.passesNear(seed, 0.5) }) {
			continue
		}
		followedCount++
		seed = strips[int(seed.x/stripWidth)].findSection(seed, 1, 0.5)
		left, right := followStaff(strips, seed, -1), followStaff(strips, seed, 1)
		slices.Reverse(left)
		candidate := slices.Concat(left, track{seed}, right)
		if seed.score > minClearScore || (len(candidates) > 0 && candidate.isUnbroken(candidates[0])) {
			candidates = append(candidates, candidate)
		}
	}
	candidates = slices.DeleteFunc(candidates, func(t track) bool { return len(t) < minSectionCount || t.isInStripes(strips) })
	// A track that took a run of ledger lines for a staff line loses to the true one.
	slices.SortFunc(candidates, func(a, b track) int { return cmp.Compare(b.getTotalScore(), a.getTotalScore()) })
	var tracks []track
	for _, candidate := range candidates {
		if !candidate.isWeakBeside(candidates[0]) && !slices.ContainsFunc(tracks, candidate.overlaps) {
			tracks = append(tracks, candidate.smooth())
		}
	}
	return tracks
}

// isUnbroken reports whether t has few gaps and is about as long as reference. That tells a staff out
// of focus, which is faint, from a row of text or ledger lines.
func (t track) isUnbroken(reference track) bool {
	return 10*len(t) > 6*len(reference) && float64(len(t)*stripWidth) > 0.7*t.getWidth()
}

// isWeakBeside reports whether t is too faint to be a staff of the page whose clearest is best.
func (t track) isWeakBeside(best track) bool {
	minScoreRatio := 0.4
	if t.isUnbroken(best) {
		minScoreRatio = 0.25
	}
	return t.getTotalScore() < 0.1*best.getTotalScore() || t.getMeanScore() < minScoreRatio*best.getMeanScore()
}

// followStaff returns the sections after seed in the given direction, in the order found.
func followStaff(strips []strip, seed section, direction int) track {
	var sections track
	state, typicalScore, skippedCount := seed, seed.score, 0
	for i := int(seed.x/stripWidth) + direction; i >= 0 && i < len(strips) && skippedCount <= maxSkippedCount; i += direction {
		expected := state
		expected.y += state.slope * (strips[i].x - state.x)
		found := strips[i].findSection(expected, min(2+float64(skippedCount), 4.5), 0.25)
		if found.score < minSectionRatio*typicalScore {
			skippedCount++
			continue
		}
		sections = append(sections, found)
		slope := (found.y - state.y) / (found.x - state.x)
		state = section{
			x: found.x, y: found.y, space: state.space + 0.3*(found.space-state.space),
			slope: state.slope + 0.25*(slope-state.slope) + 0.15*(found.slope-state.slope),
		}
		typicalScore, skippedCount = max(minClearScore, typicalScore+0.15*(found.score-typicalScore)), 0
	}
	// An isolated section after a gap is text or a page edge.
	for n := len(sections); n > 1 && math.Abs(sections[n-1].x-sections[n-2].x) > 2.5*stripWidth; n-- {
		sections = sections[:n-1]
	}
	return sections
}

// isInStripes reports whether further lines run beside the five for most of their length, as in a
// tablature or a striped background.
func (t track) isInStripes(strips []strip) bool {
	oneSideCount, bothSidesCount := 0, 0
	for _, s := range t {
		strip := &strips[int(s.x/stripWidth)]
		ridges := strip.ridges[max(0, slices.Index(strip.slopes, s.slope))]
		above, below := scoreStaff(ridges, s.y-s.space, s.space), scoreStaff(ridges, s.y+s.space, s.space)
		if max(above, below) > 0.85*s.score {
			oneSideCount++
		}
		if min(above, below) > 0.85*s.score {
			bothSidesCount++
		}
	}
	// Repeated chords on ledger lines look like a sixth line, but not under the clef.
	return 20*oneSideCount > 19*len(t) || 2*bothSidesCount > len(t)
}

func (t track) getTotalScore() (total float64) {
	for _, s := range t {
		total += s.score
	}
	return total
}

func (t track) getMeanScore() float64 { return t.getTotalScore() / float64(len(t)) }

func (t track) getLeft() float64 { return t[0].x - stripWidth/2 }

func (t track) getRight() float64 { return t[len(t)-1].x + stripWidth/2 }

func (t track) getWidth() float64 { return t.getRight() - t.getLeft() }

// passesNear reports whether the track is within the given number of spaces of s.
func (t track) passesNear(s section, spaces float64) bool {
	return s.x > t.getLeft() && s.x < t.getRight() && math.Abs(t.interpolate(s.x).y-s.y) < spaces*s.space
}

func (t track) overlaps(other track) bool {
	return slices.ContainsFunc(t, func(s section) bool { return other.passesNear(s, 5) })
}

// interpolate returns the section at x. Beyond the ends, the staff continues straight.
func (t track) interpolate(x float64) section {
	index, _ := slices.BinarySearchFunc(t, x, func(s section, x float64) int { return cmp.Compare(s.x, x) })
	if index == 0 || index == len(t) {
		end := t[min(index, len(t)-1)]
		end.x, end.y = x, end.y+end.slope*(x-end.x)
		return end
	}
	a, b := t[index-1], t[index]
	share := (x - a.x) / (b.x - a.x)
	return section{x, a.y + share*(b.y-a.y), a.space + share*(b.space-a.space), a.slope, a.score}
}

// smooth replaces each section by a local linear fit, weighted by score.
func (t track) smooth() track {
	const positionSigma, spaceSigma = 1.5 * stripWidth, 5 * stripWidth
	result := slices.Clone(t)
	for i, s := range t {
		result[i].y, _ = t.fitLine(s.x, positionSigma, func(s section) float64 { return s.y })
		_, result[i].slope = t.fitLine(s.x, 2*positionSigma, func(s section) float64 { return s.y })
		result[i].space, _ = t.fitLine(s.x, spaceSigma, func(s section) float64 { return s.space })
	}
	return result
}

func (t track) fitLine(x, sigma float64, getValue func(section) float64) (value, slope float64) {
	var total, sumX, sumXX, sumV, sumXV float64
	for _, s := range t {
		dx := s.x - x
		weight := s.score * s.score * (math.Exp(-dx*dx/(2*sigma*sigma)) + 1e-6)
		total, sumX, sumXX = total+weight, sumX+weight*dx, sumXX+weight*dx*dx
		sumV, sumXV = sumV+weight*getValue(s), sumXV+weight*dx*getValue(s)
	}
	slope = (total*sumXV - sumX*sumV) / (total*sumXX - sumX*sumX)
	return (sumV - slope*sumX) / total, slope
}
