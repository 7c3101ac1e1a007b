package layout_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/sheet/layout"
	"fermata/server/internal/sheet/symbol"
)

// newPage returns a treble staff whose top line is at y 0, with its bottom line at 4.
func newPage(glyphs ...symbol.Glyph) *symbol.Page {
	for i := range glyphs {
		glyphs[i].Probability = 1
	}
	return &symbol.Page{
		Staves: []symbol.Staff{{Right: 60, Space: 1}},
		Glyphs: append(glyphs, symbol.Glyph{Kind: symbol.ClefG, X: 2, Y: 2}),
	}
}

func addHead(page *symbol.Page, x, y float64) {
	page.Heads = append(page.Heads, symbol.Head{Kind: symbol.HeadBlack, X: x, Y: y, Width: 1.2, Probability: 1, OnLine: 0.5})
}

func addStem(page *symbol.Page, x, y float64, isUp bool) {
	line := symbol.Vertical{X: x - 0.6, Top: y, Bottom: y + 3.5}
	if isUp {
		line = symbol.Vertical{X: x + 0.6, Top: y - 3.5, Bottom: y}
	}
	page.Stems = append(page.Stems, symbol.Stem{Vertical: line, IsUp: isUp, BeamCounts: [5]float64{1}})
}

func addNote(page *symbol.Page, x, y float64) {
	addHead(page, x, y)
	addStem(page, x, y, true)
}

func readBars(t *testing.T, page *symbol.Page) []layout.Bar {
	t.Helper()
	systems := layout.ReadSystems(*page)
	require.Len(t, systems, 1)
	return systems[0].Bars
}

func TestDisplacedHeadOfASecondJoinsTheChord(t *testing.T) {
	page := newPage()
	addNote(page, 10, 3)
	addHead(page, 11.2, 2.5)

	events := readBars(t, page)[0].Events

	require.Len(t, events, 1)
	assert.Equal(t, []int{2, 3}, []int{events[0].Notes[0].Position, events[0].Notes[1].Position})
}

func TestHeadWithTwoStemsBelongsToBothVoices(t *testing.T) {
	page := newPage()
	addNote(page, 10, 2)
	addStem(page, 10, 2, false)

	assert.Len(t, readBars(t, page)[0].Events, 2)
}

func TestStaccatoDotIsNoAugmentationDot(t *testing.T) {
	page := newPage(symbol.Glyph{Kind: symbol.Dot, X: 12.2, Y: 3.5}, symbol.Glyph{Kind: symbol.Dot, X: 21.3, Y: 2.5})
	addNote(page, 10, 3.5)
	addNote(page, 12.2, 2.5)
	addNote(page, 20, 3)

	events := readBars(t, page)[0].Events

	assert.Equal(t, []int{0, 0, 1}, []int{events[0].DotCount, events[1].DotCount, events[2].DotCount})
}

func TestFirstNotesAccidentalIsNotPartOfTheKey(t *testing.T) {
	page := newPage(symbol.Glyph{Kind: symbol.Sharp, X: 5}, symbol.Glyph{Kind: symbol.Sharp, X: 7.4, Y: 1.5})
	addNote(page, 8.8, 1.5)

	bar := readBars(t, page)[0]

	assert.Equal(t, []int{1}, bar.Keys)
	assert.Equal(t, symbol.Sharp, bar.Events[0].Notes[0].Accidental)
}

func TestTwoDigitTimeSignatureIsRead(t *testing.T) {
	page := newPage(
		symbol.Glyph{Kind: symbol.Digit0 + 1, X: 5, Y: 1, Height: 2}, symbol.Glyph{Kind: symbol.Digit0 + 2, X: 6.4, Y: 1, Height: 2},
		symbol.Glyph{Kind: symbol.Digit0 + 8, X: 5.7, Y: 3, Height: 2})
	addNote(page, 10, 2)

	assert.Equal(t, layout.Meter{Count: 12, Unit: 8}, readBars(t, page)[0].Meter)
}

func TestDoubleBarWithDotsIsOneRepeatSign(t *testing.T) {
	page := newPage(symbol.Glyph{Kind: symbol.Dot, X: 29.4, Y: 1.5}, symbol.Glyph{Kind: symbol.Dot, X: 29.4, Y: 2.5})
	page.BarLines = []symbol.Vertical{{X: 30, Bottom: 4, Width: 0.1}, {X: 30.7, Bottom: 4, Width: 0.5}}
	addNote(page, 27.5, 2.5)
	addNote(page, 40, 2)

	bars := readBars(t, page)

	require.Len(t, bars, 2)
	assert.True(t, bars[0].RepeatEnd)
	assert.Zero(t, bars[0].Events[0].DotCount)
}

func TestLedgerLinesDecideTheStaffOfANoteBetweenTwo(t *testing.T) {
	page := newPage()
	page.Staves = append(page.Staves, symbol.Staff{Right: 60, Top: 9, Space: 1})
	page.BarLines = []symbol.Vertical{{Bottom: 13}}
	page.Ledgers = []symbol.Horizontal{{Left: 9, Right: 11, Y: 8}, {Left: 9, Right: 11, Y: 7}, {Left: 9, Right: 11, Y: 6}}
	addNote(page, 10, 6)

	note := readBars(t, page)[0].Events[0].Notes[0]

	assert.Equal(t, []int{1, 14}, []int{note.Staff, note.Position})
}

func TestArcIsATieOnlyBetweenEqualPitches(t *testing.T) {
	page := newPage()
	page.Arcs = []symbol.Arc{
		{Left: 10.7, LeftY: 3.5, Right: 14.3, RightY: 3.5, Bulge: 0.5}, {Left: 20.2, LeftY: 3.8, Right: 24.8, RightY: 3.3, Bulge: 0.5},
	}
	for i, y := range []float64{3, 3, 3, 2.5} {
		addNote(page, float64(10+5*i), y)
	}

	var evidence []float64
	for _, event := range readBars(t, page)[0].Events {
		evidence = append(evidence, event.Notes[0].StartsTie+event.Notes[0].EndsTie)
	}

	assert.Equal(t, []float64{1, 1, 0, 0}, evidence)
}

func TestOneSmallHeadDoesNotMakeABeamedNoteAGraceNote(t *testing.T) {
	page := newPage()
	for i := range 3 {
		addNote(page, float64(10+3*i), 2)
		page.Stems[i].BeamGroup = 1
	}
	page.Heads[1].IsGrace = true

	assert.False(t, readBars(t, page)[0].Events[1].IsGrace)
}

func TestMetronomeMarkIsNoNote(t *testing.T) {
	page := newPage()
	addNote(page, 8, -3)
	addNote(page, 10, 2)

	assert.Len(t, readBars(t, page)[0].Events, 1)
}

func TestNavigationWordsMarkTheirBar(t *testing.T) {
	page := newPage()
	page.BarLines = []symbol.Vertical{{X: 30, Bottom: 4}}
	page.Texts = []symbol.Text{
		{Content: "Fine", Left: 26, Right: 30, Top: -3, Bottom: -1}, {Content: "D.C. al Fine", Left: 48, Right: 60, Top: -3, Bottom: -1},
	}
	addNote(page, 10, 2)
	addNote(page, 40, 2)

	bars := readBars(t, page)

	assert.Equal(t, [][]string{{"fine"}, {"daCapo"}}, [][]string{bars[0].Marks, bars[1].Marks})
}

func TestStaffWithoutClefOrSignatureGivesNoKeyReading(t *testing.T) {
	page := newPage()
	page.Glyphs = nil
	addNote(page, 10, 2)

	assert.Empty(t, readBars(t, page)[0].Keys)
}

func TestFootnoteStaffIsNoSystem(t *testing.T) {
	page := newPage(symbol.Glyph{Kind: symbol.ClefG, X: 22, Y: 27})
	page.Staves = append(page.Staves, symbol.Staff{Right: 60, Top: 10, Space: 1}, symbol.Staff{Left: 20, Right: 40, Top: 25, Space: 1})
	page.BarLines = []symbol.Vertical{{Bottom: 14}}
	addNote(page, 10, 2)
	addNote(page, 30, 27)

	assert.Len(t, layout.ReadSystems(*page), 1)
}

func TestNotesFarFromAnyStaffAreReported(t *testing.T) {
	page := newPage()
	addNote(page, 10, 2)
	for i := range 6 {
		addNote(page, float64(10+4*i), -12)
	}

	assert.True(t, layout.ReadSystems(*page)[0].HasUnreadNotes)
}
