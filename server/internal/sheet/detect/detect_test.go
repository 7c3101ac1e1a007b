package detect

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/sheet/dewarp"
	"fermata/server/internal/sheet/picture"
	"fermata/server/internal/sheet/symbol"
)

// drawPage draws a staff from top with one stem-up quarter note on its fourth line at x 10.
func drawPage(widthSpaces, heightSpaces int, top float64) dewarp.Page {
	ink := picture.NewPlane(widthSpaces*dewarp.PixelsPerSpace, heightSpaces*dewarp.PixelsPerSpace)
	for i := range ink.Pixels {
		x := (float64(i%ink.Width)+0.5)/dewarp.PixelsPerSpace - 10
		y := (float64(i/ink.Width)+0.5)/dewarp.PixelsPerSpace - top - 3
		if math.Hypot(x/0.62, (y+0.27*x)/0.48) < 1 || (math.Abs(x-0.55) < 0.06 && y < 0 && y > -3.5) {
			ink.Pixels[i] = 1
		} else if y > -3.5 && y < 1.5 && math.Abs(math.Remainder(y, 1)) < 0.1 {
			ink.Pixels[i] = 0.6
		}
	}
	return dewarp.Page{Ink: ink, Staves: []symbol.Staff{{Right: float64(widthSpaces), Top: top, Space: 1}}}
}

func TestNoteIsFoundOnceWhereTwoBandsMeet(t *testing.T) {
	const heightSpaces = 210
	for _, top := range []float64{102.4, 102.6} {
		page, err := ReadPage(t.Context(), drawPage(30, heightSpaces, top))

		require.NoError(t, err)
		require.Len(t, page.Heads, 1)
		assert.InDelta(t, top+3, page.Heads[0].Y, 0.1)
		require.Len(t, page.Stems, 1)
		assert.True(t, page.Stems[0].IsUp)
		assert.Greater(t, page.Stems[0].BeamCounts[0], 0.5)
	}
}

func TestStaffThatTheTracerMissedIsRecoveredFromItsClef(t *testing.T) {
	page := symbol.Page{
		Staves: []symbol.Staff{{Right: 30, Top: 2, Space: 1}},
		Glyphs: []symbol.Glyph{{Kind: symbol.ClefF, X: 2, Y: 15.7, Probability: 0.9}},
	}

	recoverStaves(&page, drawPage(30, 24, 14).Ink)

	require.Len(t, page.Staves, 2)
	assert.InDelta(t, 14, page.Staves[1].Top, 0.1)
}

func TestLedgerLinesTracedAsAStaffAreDropped(t *testing.T) {
	staff := symbol.Staff{Right: 90, Top: 10, Space: 1}
	page := symbol.Page{Staves: []symbol.Staff{{Left: 60, Right: 85, Top: 5, Space: 1}, staff}}

	removeLedgerStaves(&page)

	assert.Equal(t, []symbol.Staff{staff}, page.Staves)
}

func TestLedgerStretchIsFittedFromTheHeads(t *testing.T) {
	staves := []symbol.Staff{{Top: 10, Space: 1}}
	var heads []symbol.Head
	for i := range 40 {
		halfSpaces := 2 + i%6
		heads = append(heads, symbol.Head{Y: 10 - 0.6*float64(halfSpaces), OnLine: float64(1 - halfSpaces%2)})
	}

	fitLedgerStretch(staves, heads)

	assert.InDelta(t, 0.2, staves[0].LedgerStretch, 0.03)
}

// fillRectangle takes its edges in spaces.
func fillRectangle(ink *picture.Plane, left, top, right, bottom float64) {
	for y := int(top * dewarp.PixelsPerSpace); y < int(bottom*dewarp.PixelsPerSpace); y++ {
		for x := int(left * dewarp.PixelsPerSpace); x < int(right*dewarp.PixelsPerSpace); x++ {
			ink.GetRow(y)[x] = 1
		}
	}
}

func TestStaffTracedOneLineTooLowIsMisaligned(t *testing.T) {
	page := drawPage(60, 20, 8)
	shifted := page.Staves[0]
	shifted.Top++

	assert.Zero(t, measureMisalignment(page.Ink, page.Staves[0]))
	assert.InDelta(t, 1, measureMisalignment(page.Ink, shifted), 0)
}

func TestSolidBandThroughTwoStavesIsABarLine(t *testing.T) {
	page := drawPage(30, 24, 14)
	fillRectangle(page.Ink, 20, 2, 21, 18)

	lines := findThickBarLines(page.Ink, []symbol.Staff{{Right: 30, Top: 2, Space: 1}, page.Staves[0]})

	require.Len(t, lines, 1)
	assert.InDelta(t, 20.5, lines[0].X, 0.1)
}

func TestSpotBesideAHeadIsAnImprobableDot(t *testing.T) {
	ink := drawPage(30, 20, 8).Ink
	fillRectangle(ink, 12, 10.3, 12.4, 10.7)

	dots := findMissedDots(symbol.Page{Heads: []symbol.Head{{X: 10, Y: 11, OnLine: 1}}}, ink)

	require.Len(t, dots, 1)
	assert.Less(t, dots[0].Probability, 0.5)
}

func TestAccidentalWithoutALongStrokeIsAFingering(t *testing.T) {
	ink := picture.NewPlane(200, 100)
	fillRectangle(ink, 5, 4.4, 5.2, 5.6)
	fillRectangle(ink, 15, 3.6, 15.2, 6.4)

	assert.True(t, isFingering(symbol.Glyph{Kind: symbol.Sharp, X: 5, Y: 5, Probability: 0.6}, ink))
	assert.False(t, isFingering(symbol.Glyph{Kind: symbol.Sharp, X: 15, Y: 5, Probability: 0.6}, ink))
}

func TestStaffTracedIntoTheBackgroundEndsAtTheMargin(t *testing.T) {
	ink := picture.NewPlane(900, 200)
	for line := range 5 {
		fillRectangle(ink, 30, float64(8+line)-0.1, 90, float64(8+line)+0.1)
	}
	staff := symbol.Staff{Left: 30, Right: 90, Top: 8, Space: 1}
	page := symbol.Page{Staves: []symbol.Staff{staff, staff, staff}}
	page.Staves[0].Left = 2

	trimOverhangs(&page, ink)

	assert.Equal(t, staff, page.Staves[0])
}
