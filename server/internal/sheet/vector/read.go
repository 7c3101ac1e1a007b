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
	if err := addComposedGlyphs(&page, &parts); err != nil {
		return page, 0, err
	}
	addBeams(&page, parts.beams, figures)
	page.Arcs = parts.arcs
	addHorizontals(&page, &parts, figures)
	return page, spacePt, nil
}

func addFigures(page *symbol.Page, figures []figure) {
	var blackWidths []float64
	for _, f := range figures {
		centre := f.GetCentre()
		glyph := symbol.Glyph{Kind: f.kind, X: centre.X, Y: centre.Y, Height: f.GetHeight()}
		switch {
		case f.kind.IsHead():
			head := symbol.Head{Kind: f.kind, X: centre.X, Y: centre.Y, Width: f.GetWidth(), Probability: 1, OnLine: 0.5}
			addHead(page, head)
			if f.kind == symbol.HeadBlack {
				blackWidths = append(blackWidths, f.GetWidth())
			}
		case f.kind == symbol.Flat || f.kind == symbol.DoubleFlat:
			// A flat's pitch is at the centre of its bowl.
			glyph.Y = f.Bottom - 0.25*f.GetHeight()
			addGlyph(page, glyph)
		case f.kind == symbol.ClefG || f.kind == symbol.ClefF:
			addGlyph(page, glyph)
			if y, ok := findEight(f); ok {
				addGlyph(page, symbol.Glyph{Kind: symbol.Digit0 + 8, X: centre.X, Y: y, Height: 1})
			}
		case f.kind.IsDigit():
			glyph.IsItalic = isItalic(f)
			addGlyph(page, glyph)
		case f.kind > symbol.Letter && !f.kind.IsFlag():
			addGlyph(page, glyph)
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

// isItalic compares the mean x of the outline's top and bottom thirds.
func isItalic(f figure) bool {
	var top, bottom, topCount, bottomCount float64
	for _, contour := range f.outline {
		for _, point := range contour {
			if depth := (point.Y - f.Top) / f.GetHeight(); depth < 1.0/3 {
				top, topCount = top+point.X, topCount+1
			} else if depth > 2.0/3 {
				bottom, bottomCount = bottom+point.X, bottomCount+1
			}
		}
	}
	minLean := 0.11
	if f.kind == symbol.Digit0+5 { // An upright 5 already leans to the right.
		minLean = 0.22
	}
	return top/topCount-bottom/bottomCount > minLean*f.GetHeight()
}

// findEight returns the y of the 8 in an octave clef, which shows as two small holes, one above the other.
func findEight(clef figure) (y float64, isFound bool) {
	var holes []drawing.Point
	for _, contour := range clef.outline {
		box := drawing.Outline{contour}.GetBounds()
		if centre := box.GetCentre(); box.GetHeight() < 0.55 && centre.X < clef.Right-0.2*clef.GetWidth() {
			holes = append(holes, centre)
		}
	}
	if len(holes) != 2 || math.Abs(holes[0].Y-holes[1].Y) > 0.7 {
		return 0, false
	}
	return (holes[0].Y + holes[1].Y) / 2, true
}

// addHead skips a head that is drawn twice, as one shared by two voices often is.
func addHead(page *symbol.Page, head symbol.Head) {
	if !slices.ContainsFunc(page.Heads, func(other symbol.Head) bool {
		return other.Kind == head.Kind && math.Abs(other.X-head.X) < 0.2 && math.Abs(other.Y-head.Y) < 0.2
	}) {
		page.Heads = append(page.Heads, head)
	}
}

func addGlyph(page *symbol.Page, glyph symbol.Glyph) {
	glyph.Probability = 1
	if !slices.ContainsFunc(page.Glyphs, func(other symbol.Glyph) bool {
		return other.Kind == glyph.Kind && math.Abs(other.X-glyph.X) < 0.15 && math.Abs(other.Y-glyph.Y) < 0.15
	}) {
		page.Glyphs = append(page.Glyphs, glyph)
	}
}
