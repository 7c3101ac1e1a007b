// Package vector reads notation symbols from the shapes of a born-digital page.
// Lines, beams and arcs are recognised by geometry, and all other outlines by a
// classifier, so no font or character code needs to be known.
package vector

import (
	"math"
	"slices"

	"fermata/server/internal/sheet/drawing"
	"fermata/server/internal/sheet/symbol"
)

const (
	// maxShapeCount bounds the pairwise searches. A dense page has about 6,000 shapes.
	maxShapeCount = 40_000
	maxGraceScale = 0.87
)

// ReadPage returns the symbols among shapes and the number of points in a staff
// space. The page has no staves if the shapes have none.
func ReadPage(shapes []drawing.Shape) (page symbol.Page, spacePt float64, err error) {
	if len(shapes) > maxShapeCount {
		return page, 0, drawing.ErrTooComplex
	}
	staves := findStaves(shapes)
	if len(staves) == 0 {
		return page, 0, nil
	}
	spacePt = getMainSpace(staves)
	for _, s := range staves {
		page.Staves = append(page.Staves, symbol.Staff{
			Left: s.Left / spacePt, Right: s.Right / spacePt, Top: s.Top / spacePt, Space: s.Space / spacePt,
		})
	}
	var parts primitives
	for _, shape := range shapes {
		shape.Outline = shape.Outline.Transform(drawing.NewScale(1 / spacePt))
		shape.StrokeWidth /= spacePt
		parts.addShape(shape)
	}
	figures, err := classifyFigures(parts.figures)
	if err != nil {
		return page, 0, err
	}
	addFigures(&page, figures)
	addStemsAndBarLines(&page, parts.verticals)
	addBeams(&page, parts.beams, figures)
	addTies(&page, parts.arcs)
	addHorizontals(&page, &parts, figures)
	return page, spacePt, nil
}

func addFigures(page *symbol.Page, figures []figure) {
	var blackWidths []float64
	for _, f := range figures {
		centre := f.GetCentre()
		switch {
		case f.kind.IsHead():
			head := symbol.Head{Kind: f.kind, X: centre.X, Y: centre.Y, Width: f.GetWidth(), Probability: 1, OnLine: 0.5}
			addHead(page, head)
			if f.kind == symbol.HeadBlack {
				blackWidths = append(blackWidths, f.GetWidth())
			}
		case f.kind == symbol.Flat || f.kind == symbol.DoubleFlat:
			// A flat's pitch is at the centre of its bowl.
			addGlyph(page, f.kind, centre.X, f.Bottom-0.25*f.GetHeight(), f.GetHeight())
		case f.kind > symbol.Letter && !f.kind.IsFlag():
			addGlyph(page, f.kind, centre.X, centre.Y, f.GetHeight())
		}
	}
	if len(blackWidths) == 0 {
		return
	}
	slices.Sort(blackWidths)
	fullWidth := blackWidths[len(blackWidths)*3/4]
	for i, head := range page.Heads {
		staff := page.Staves[symbol.FindNearestStaff(page.Staves, head.Y)]
		page.Heads[i].IsGrace = head.Width < maxGraceScale*fullWidth*min(staff.Space, 1)
	}
}

// addHead skips a head that is drawn twice, as one shared by two voices often is.
func addHead(page *symbol.Page, head symbol.Head) {
	if !slices.ContainsFunc(page.Heads, func(other symbol.Head) bool {
		return other.Kind == head.Kind && math.Abs(other.X-head.X) < 0.2 && math.Abs(other.Y-head.Y) < 0.2
	}) {
		page.Heads = append(page.Heads, head)
	}
}

func addGlyph(page *symbol.Page, kind symbol.Kind, x, y, height float64) {
	if !slices.ContainsFunc(page.Glyphs, func(other symbol.Glyph) bool {
		return other.Kind == kind && math.Abs(other.X-x) < 0.15 && math.Abs(other.Y-y) < 0.15
	}) {
		page.Glyphs = append(page.Glyphs, symbol.Glyph{Kind: kind, X: x, Y: y, Height: height, Probability: 1})
	}
}
