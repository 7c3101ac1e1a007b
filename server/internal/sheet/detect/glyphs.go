package detect

import (
	"math"
	"slices"

	"fermata/server/internal/sheet/picture"
	"fermata/server/internal/sheet/symbol"
)

// findMissedDots returns an improbable dot at each isolated spot of ink where a head's dot would be.
// The rhythm decides whether it counts.
func findMissedDots(page symbol.Page, ink *picture.Plane) (dots []symbol.Glyph) {
	const minGap, maxGap, probability = 1.0, 2.7, 0.3
	for _, head := range page.Heads {
		offsets := []float64{0}
		if head.OnLine > 0.5 {
			offsets = []float64{-0.5, 0.5}
		}
		for _, offset := range offsets {
			for x, y := head.X+minGap, head.Y+offset; x < head.X+maxGap; x += 0.1 {
				isNear := func(other symbol.Glyph) bool { return math.Hypot(other.X-x, other.Y-y) < 0.7 }
				if isSpot(ink, x, y) && !slices.ContainsFunc(page.Glyphs, isNear) && !slices.ContainsFunc(dots, isNear) {
					dots = append(dots, symbol.Glyph{Kind: symbol.Dot, X: x, Y: y, Probability: probability})
				}
			}
		}
	}
	return dots
}

// isSpot reports whether (x, y) is inked, with paper beside it and less ink above and below.
func isSpot(ink *picture.Plane, x, y float64) bool {
	const minInk, maxSideInk = 0.6, 0.2
	centre := min(sampleInk(ink, x-0.08, y), sampleInk(ink, x+0.08, y))
	if centre < minInk {
		return false
	}
	for _, side := range []float64{-1, 1} {
		beside := max(sampleInk(ink, x+0.42*side, y-0.18), sampleInk(ink, x+0.42*side, y), sampleInk(ink, x+0.42*side, y+0.18))
		if beside > maxSideInk || sampleInk(ink, x, y+0.75*side) > minInk {
			return false
		}
	}
	return true
}

// isFingering reports whether a detected accidental is a fingering digit beside its head. A sharp, flat
// or natural has an upright stroke that is longer than any such digit.
func isFingering(glyph symbol.Glyph, ink *picture.Plane) bool {
	const minStrokeLength, clearProbability, minDoubleSharpProbability = 1.5, 0.9, 0.6
	switch {
	case !glyph.Kind.IsAccidental() || glyph.Probability > clearProbability:
		return false
	case glyph.Kind == symbol.DoubleSharp:
		return glyph.Probability < minDoubleSharpProbability
	default:
		return measureStrokeLength(ink, glyph.X, glyph.Y) < minStrokeLength
	}
}

// measureStrokeLength returns the length of the longest vertical run of ink near (x, y).
func measureStrokeLength(ink *picture.Plane, x, y float64) (longest float64) {
	const step, halfWidth, halfHeight, minInk = 0.1, 0.5, 2.0, 0.15
	for dx := -halfWidth; dx <= halfWidth; dx += step {
		length := 0.0
		for dy := -halfHeight; dy <= halfHeight; dy += step {
			if length += step; sampleInk(ink, x+dx, y+dy) < minInk {
				length = 0
			}
			longest = max(longest, length)
		}
	}
	return longest
}
