package vector_test

import (
	"math"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/sheet/assemble"
	"fermata/server/internal/sheet/drawing"
	"fermata/server/internal/sheet/layout"
	"fermata/server/internal/sheet/symbol"
	"fermata/server/internal/sheet/vector"
)

const spacePt = 5

func drawLine(x0, y0, x1, y1, width float64) drawing.Shape {
	return drawing.Shape{Outline: drawing.Outline{{{X: x0, Y: y0}, {X: x1, Y: y1}}}, StrokeWidth: width}
}

// drawNote returns a tilted ellipse, which is in no training font, and an up stem.
func drawNote(x, y float64) []drawing.Shape {
	var head drawing.Contour
	for angle := 0.0; angle < 2*math.Pi; angle += 0.2 {
		head = append(head, drawing.Point{X: x + 0.62*math.Cos(angle), Y: y + 0.47*math.Sin(angle) - 0.17*math.Cos(angle)})
	}
	return []drawing.Shape{{Outline: drawing.Outline{head}}, drawLine(x+0.58, y-0.1, x+0.58, y-3.5, 0.1)}
}

func drawArc(x0, y0, x1, y1 float64) drawing.Shape {
	var curve drawing.Contour
	for t := 0.0; t <= 1; t += 0.125 {
		curve = append(curve, drawing.Point{X: x0 + t*(x1-x0), Y: y0 + t*(y1-y0) + 2*t*(1-t)})
	}
	return drawing.Shape{Outline: drawing.Outline{curve}, StrokeWidth: 0.1}
}

// readPage adds lineCount staff lines from y 0 to shapes, which are in staff spaces.
func readPage(t *testing.T, lineCount int, shapes ...drawing.Shape) symbol.Page {
	t.Helper()
	for line := range lineCount {
		shapes = append(shapes, drawLine(0, float64(line), 20, float64(line), 0.1), drawLine(20, float64(line), 50, float64(line), 0.1))
	}
	for i := range shapes {
		shapes[i].Outline = shapes[i].Outline.Transform(drawing.NewScale(spacePt))
		shapes[i].StrokeWidth *= spacePt
	}
	page, _, err := vector.ReadPage(shapes)
	require.NoError(t, err)
	return page
}

func TestStaffDrawnBarByBarIsOneStaff(t *testing.T) {
	assert.Equal(t, []symbol.Staff{{Right: 50, Space: 1}}, readPage(t, 5).Staves)
}

func TestTablatureIsNoStaff(t *testing.T) {
	assert.Empty(t, readPage(t, 6).Staves)
}

func TestPartialBeamCountsForItsStemOnly(t *testing.T) {
	beams := []drawing.Shape{drawLine(10.58, -0.25, 14.58, -0.25, 0.5), drawLine(13.4, 0.5, 14.58, 0.5, 0.5)}

	stems := readPage(t, 5, slices.Concat(drawNote(10, 3), drawNote(14, 3), beams)...).Stems

	require.Len(t, stems, 2)
	assert.Equal(t, [][5]float64{{1: 1}, {2: 1}}, [][5]float64{stems[0].BeamCounts, stems[1].BeamCounts})
	assert.NotZero(t, stems[0].BeamGroup)
	assert.Equal(t, stems[0].BeamGroup, stems[1].BeamGroup)
}

func TestBlockIsAWholeRestBelowALineAndAHalfRestAboveOne(t *testing.T) {
	glyphs := readPage(t, 5, drawLine(10, 1.25, 11.2, 1.25, 0.5), drawLine(20, 1.75, 21.2, 1.75, 0.5)).Glyphs

	require.Len(t, glyphs, 2)
	assert.Equal(t, []symbol.Kind{symbol.RestWhole, symbol.RestHalf}, []symbol.Kind{glyphs[0].Kind, glyphs[1].Kind})
}

func TestCurvedStrokeIsAnArc(t *testing.T) {
	arcs := readPage(t, 5, drawArc(10, 3.5, 14, 3.5)).Arcs

	assert.Equal(t, []symbol.Arc{{Left: 10, LeftY: 3.5, Right: 14, RightY: 3.5, Bulge: 0.5}}, arcs)
}

func TestSharpDrawnFromFourStrokesIsRecognised(t *testing.T) {
	glyphs := readPage(t, 5,
		drawLine(9.78, 0.7, 9.78, 3.4, 0.12), drawLine(10.22, 0.6, 10.22, 3.3, 0.12),
		drawLine(9.5, 1.65, 10.5, 1.35, 0.32), drawLine(9.5, 2.65, 10.5, 2.35, 0.32)).Glyphs

	require.Len(t, glyphs, 1)
	assert.Equal(t, symbol.Sharp, glyphs[0].Kind)
}

// FuzzShapesToScore runs arbitrary geometry around a grand staff through every later stage.
func FuzzShapesToScore(f *testing.F) {
	const staves = `<path stroke="rgb(0%,0%,0%)" fill="none" stroke-width="0.5" d="M 0 0 L 200 0 M 0 5 L 200 5 M 0 10 L 200 10
		M 0 15 L 200 15 M 0 20 L 200 20 M 0 60 L 200 60 M 0 65 L 200 65 M 0 70 L 200 70 M 0 75 L 200 75 M 0 80 L 200 80
		M 0 0 L 0 80 M 100 0 L 100 80"/>`
	f.Add(`<path d="M 47 16 C 47 12 53 11 53 14 C 53 18 47 19 47 16 Z M 52.5 14 L 53 14 L 53 -3 L 52.5 -3 Z"/>`)
	f.Add(`<path d="M 30 5 L 36 5 L 36 7.5 L 30 7.5 Z M 60 8 C 65 2 75 2 80 8 C 75 3 65 3 60 8"/>`)
	f.Fuzz(func(t *testing.T, svg string) {
		shapes, err := drawing.ParseSVG(strings.NewReader(staves + svg))
		if err != nil {
			t.Skip()
		}
		page, _, err := vector.ReadPage(shapes)
		require.NoError(t, err)
		score := assemble.BuildScore(layout.ReadSystems(page)).Score
		for _, note := range score.Notes {
			assert.Positive(t, note.DurationBeats)
			assert.LessOrEqual(t, note.Bar, len(score.BarTable))
		}
	})
}

func TestStaffWhoseLinesAreDoubledIsOneStaff(t *testing.T) {
	var secondLines []drawing.Shape
	for line := range 5 {
		secondLines = append(secondLines, drawLine(0, float64(line)+0.1, 50, float64(line)+0.1, 0.1))
	}

	assert.Len(t, readPage(t, 5, secondLines...).Staves, 1)
}
