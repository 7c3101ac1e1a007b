// Package detect finds the notation symbols on a straightened page with a small
// U-Net, which training/sheet trains on synthetic pages.
package detect

import (
	"cmp"
	"context"
	"math"
	"slices"

	"fermata/server/internal/sheet/dewarp"
	"fermata/server/internal/sheet/symbol"
)

const (
	minHeadProbability       = 0.3
	minAccidentalProbability = 0.3
	minDotProbability        = 0.12
	minTieFlag               = 0.65
	minGlyphProbability      = 0.25

	headWidth, wholeHeadWidth, graceHeadWidth = 1.18, 1.7, 0.85

	// The coarse classes are the kinds from RestWhole to Digit9, then the tuplet digits from 2 to 7.
	plainGlyphCount, tupletDigitCount = int(symbol.Digit9-symbol.RestWhole) + 1, 6
)

// ReadPage returns the symbols of page.
func ReadPage(ctx context.Context, page dewarp.Page) (symbol.Page, error) {
	output, err := computeMaps(ctx, page.Ink)
	if err != nil {
		return symbol.Page{}, err
	}
	result := symbol.Page{Staves: slices.Clone(page.Staves)}
	thickBarLines := findThickBarLines(page.Ink, page.Staves)
	headPeaks := slices.DeleteFunc(selectPeaks(output.peaks[headChannel], minHeadProbability, 0.45), func(p peak) bool {
		return slices.ContainsFunc(thickBarLines, func(line symbol.Vertical) bool {
			return math.Abs(p.x-line.X) < line.Width/2+0.2 && p.y > line.Top-0.5 && p.y < line.Bottom+0.5
		})
	})
	for _, p := range headPeaks {
		result.Heads = append(result.Heads, newHead(p))
	}
	result.Stems = buildStems(result.Heads, headPeaks, output, page.Ink)
	result.Glyphs = slices.DeleteFunc(listGlyphs(output), func(glyph symbol.Glyph) bool { return isFingering(glyph, page.Ink) })
	result.Glyphs = append(result.Glyphs, findMissedDots(result, page.Ink)...)
	removeLedgerStaves(&result)
	recoverStaves(&result, page.Ink)
	alignStaves(&result, page.Ink)
	result.BarLines = append(findBarLines(output.masks[barLineChannel], page.Ink, result.Staves), thickBarLines...)
	fitLedgerStretch(result.Staves, result.Heads)
	result.Ledgers = findLedgers(page.Ink, result.Staves, result.Heads)
	result.Arcs = findArcs(output.masks[arcChannel])
	result.DashedLines = findHorizontals(output.masks[octaveLineChannel], page.Ink, maxDashGap)
	for _, line := range findHorizontals(output.masks[voltaLineChannel], page.Ink, 0.25) {
		result.Voltas = append(result.Voltas, symbol.Volta{Horizontal: line})
	}
	trimOverhangs(&result, page.Ink)
	refineStaffEnds(&result, page.Ink)
	for i, staff := range result.Staves {
		result.Staves[i].Misalignment = measureMisalignment(page.Ink, staff)
	}
	return result, nil
}

// selectPeaks keeps the probable peaks that have no stronger one within radius.
func selectPeaks(peaks []peak, minProbability, radius float64) []peak {
	const maxPeakCount = 8000
	slices.SortStableFunc(peaks, func(a, b peak) int { return cmp.Compare(b.probability, a.probability) })
	var kept []peak
	for _, p := range peaks[:min(len(peaks), maxPeakCount)] {
		if p.probability >= minProbability && !slices.ContainsFunc(kept, func(other peak) bool {
			return math.Abs(other.x-p.x) < radius && math.Abs(other.y-p.y) < radius
		}) {
			kept = append(kept, p)
		}
	}
	return kept
}

func newHead(p peak) symbol.Head {
	kinds, best := p.getClasses(headKindChannels, 3)
	head := symbol.Head{
		Kind: symbol.HeadBlack + symbol.Kind(best), X: p.x, Y: p.y, Width: headWidth,
		IsGrace: p.getFlag(isGraceChannel) > 0.5, Probability: p.probability,
		OtherFill: min(kinds[0], 1-kinds[0]), OnLine: p.getFlag(isOnLineChannel),
	}
	// Ties come from the traced arcs. A clear flag covers an arc too short or faint to trace.
	if flag := p.getFlag(startsTieChannel); flag > minTieFlag {
		head.StartsTie = flag
	}
	if flag := p.getFlag(endsTieChannel); flag > minTieFlag {
		head.EndsTie = flag
	}
	if head.IsGrace {
		head.Width = graceHeadWidth
	} else if head.Kind == symbol.HeadWhole {
		head.Width = wholeHeadWidth
	}
	return head
}

func listGlyphs(output *maps) []symbol.Glyph {
	var glyphs []symbol.Glyph
	for _, p := range selectPeaks(output.peaks[accidentalChannel], minAccidentalProbability, 0.55) {
		_, best := p.getClasses(accidentalKindChannels, 5)
		glyphs = append(glyphs, symbol.Glyph{Kind: symbol.Sharp + symbol.Kind(best), X: p.x, Y: p.y, Probability: p.probability})
	}
	for _, p := range selectPeaks(output.peaks[dotChannel], minDotProbability, 0.35) {
		glyphs = append(glyphs, symbol.Glyph{Kind: symbol.Dot, X: p.x, Y: p.y, Probability: p.probability})
	}
	for _, p := range selectPeaks(output.glyphPeaks, minGlyphProbability, 0.95) {
		_, best := p.getClasses(1, plainGlyphCount+tupletDigitCount)
		// Only its height tells a time signature's digit from a tuplet's.
		glyph := symbol.Glyph{Kind: symbol.RestWhole + symbol.Kind(best), X: p.x, Y: p.y, Height: 2, Probability: p.probability}
		if best >= plainGlyphCount {
			glyph.Kind, glyph.Height, glyph.IsItalic = symbol.Digit0+2+symbol.Kind(best-plainGlyphCount), 1.2, true
		}
		glyphs = append(glyphs, glyph)
	}
	return glyphs
}
