package drawing_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/sheet/drawing"
)

const (
	styledGlyph = `<svg><defs><symbol id="glyph3-1"><path style="stroke:none;" d="M 0 0 L 2 0 L 2 1 Z M 0 0"/></symbol></defs>
		<g style="fill:rgb(0%,0%,0%);"><use xlink:href="#glyph3-1" x="10" y="20"/></g></svg>`
	attributeGlyph = `<svg><defs><g id="glyph-3-1"><path d="M 0 0 L 2 0 L 2 1 Z"/></g></defs>
		<g fill="rgb(0%, 0%, 0%)"><use xlink:href="#glyph-3-1" x="10" y="20"/></g></svg>`
	dashedStroke = `<svg><path style="fill:none;stroke-width:3;stroke:rgb(0%,0%,0%);stroke-dasharray:1,2;"
		d="M 0 0 C 1 1 2 1 3 0" transform="matrix(2,0,0,-2,5,0)"/></svg>`
	cyclicReference = `<svg><g id="a"><use href="#a"/><use href="#a"/></g></svg>`
)

func parseShapes(t *testing.T, svg string) []drawing.Shape {
	t.Helper()
	shapes, err := drawing.ParseSVG(strings.NewReader(svg))
	require.NoError(t, err)
	return shapes
}

func TestGlyphIsPlacedInBothCairoDialects(t *testing.T) {
	for _, svg := range []string{styledGlyph, attributeGlyph} {
		shapes := parseShapes(t, svg)

		require.Len(t, shapes, 1)
		assert.Equal(t, drawing.Box{Left: 10, Top: 20, Right: 12, Bottom: 21}, shapes[0].Outline.GetBounds())
		assert.NotEmpty(t, shapes[0].Font)
	}
}

func TestTransformAppliesToCurveAndStrokeWidth(t *testing.T) {
	shapes := parseShapes(t, dashedStroke)

	require.Len(t, shapes, 1)
	assert.Equal(t, drawing.Box{Left: 5, Top: -1.5, Right: 11}, shapes[0].Outline.GetBounds())
	assert.InDelta(t, 6, shapes[0].StrokeWidth, 1e-9)
	assert.True(t, shapes[0].IsDashed)
}

func TestWhiteAndFaintPaintIsIgnored(t *testing.T) {
	assert.Empty(t, parseShapes(t, `<svg><path fill="rgb(100%, 100%, 100%)" d="M 0 0 L 1 1"/>
		<path fill="rgb(0%, 0%, 0%)" fill-opacity="0.1" d="M 0 0 L 1 1"/></svg>`))
}

func TestCyclicReferenceIsRefused(t *testing.T) {
	_, err := drawing.ParseSVG(strings.NewReader(cyclicReference))

	assert.ErrorIs(t, err, drawing.ErrTooComplex)
}

func TestMalformedPathIsAnError(t *testing.T) {
	for _, data := range []string{"L 1 1", "M 1", "M 0 0 Q 1 1 2 2", "M NaN 0 L 1 1"} {
		_, err := drawing.ParseSVG(strings.NewReader(`<path d="` + data + `"/>`))

		assert.Error(t, err, data)
	}
}

func TestSpansFollowTheFillRule(t *testing.T) {
	nested := drawing.Outline{{{0, 0}, {3, 0}, {3, 3}, {0, 3}}, {{1, 1}, {2, 1}, {2, 2}, {1, 2}}}

	assert.Equal(t, []drawing.Span{{0, 3}}, nested.FindSpans(1.5, false))
	assert.Equal(t, []drawing.Span{{0, 1}, {2, 3}}, nested.FindSpans(1.5, true))
}

func FuzzParseSVG(f *testing.F) {
	for _, seed := range []string{styledGlyph, attributeGlyph, dashedStroke, cyclicReference, "</g><g"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, svg string) {
		shapes, err := drawing.ParseSVG(strings.NewReader(svg))
		if err != nil {
			assert.Empty(t, shapes)
		}
		for _, shape := range shapes {
			require.NotEmpty(t, shape.Outline)
			assert.Greater(t, len(shape.Outline[0]), 1)
		}
	})
}
