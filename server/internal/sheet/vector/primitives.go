package vector

import (
	"math"
	"slices"

	"fermata/server/internal/sheet/drawing"
	"fermata/server/internal/sheet/symbol"
)

const (
	minBeamThickness = 0.255
	maxBeamThickness = 0.8
	axisTolerance    = 0.03
)

// beam is the centre line of a beam, or of a whole or half rest, which has the same shape.
type beam struct {
	left, right drawing.Point
	thickness   float64
}

func (b beam) getY(x float64) float64 {
	return b.left.Y + (x-b.left.X)/(b.right.X-b.left.X)*(b.right.Y-b.left.Y)
}

// primitives are the shapes of a page sorted by geometry. figures is the remainder.
type primitives struct {
	verticals   []symbol.Vertical
	horizontals []symbol.Horizontal
	dashed      []symbol.Horizontal
	beams       []beam
	arcs        []symbol.Arc
	// slants are short, steep strokes, such as the tail of an eighth rest.
	slants  []beam
	figures []drawing.Shape
}

func (p *primitives) addShape(shape drawing.Shape) {
	if shape.StrokeWidth > 0 {
		for _, contour := range shape.Outline {
			p.addStroke(contour, shape.StrokeWidth, shape.IsDashed)
		}
		return
	}
	parts := splitComponents(shape.Outline)
	if shape.Font != "" && !isComposite(parts) {
		parts = []drawing.Outline{shape.Outline}
	}
	for _, part := range parts {
		shape.Outline = part
		// cairo drops the fill rule of a Type 3 glyph. In a simple glyph, an overlap is always a hole.
		shape.IsEvenOdd = shape.IsEvenOdd || (shape.Font != "" && len(part) <= 2 && len(splitComponents(part)) == 1)
		if !p.addFill(shape) {
			p.figures = append(p.figures, shape)
		}
	}
}

// splitComponents groups each contour with the larger one whose bounding box contains it.
func splitComponents(outline drawing.Outline) []drawing.Outline {
	const maxLookback = 8
	var parts []drawing.Outline
	var boxes []drawing.Box
	for _, contour := range outline {
		part := drawing.Outline{contour}
		box := part.GetBounds()
		for i := len(parts) - 1; i >= max(0, len(parts)-maxLookback); i-- {
			if len(contour) > 5 || len(parts[i][0]) > 5 {
				if contains(boxes[i], box) || contains(box, boxes[i]) {
					part = append(parts[i], part...)
					box = part.GetBounds()
					parts, boxes = slices.Delete(parts, i, i+1), slices.Delete(boxes, i, i+1)
				}
			}
		}
		parts, boxes = append(parts, part), append(boxes, box)
	}
	return parts
}

func contains(outer, inner drawing.Box) bool {
	return outer.Left <= inner.Left && outer.Right >= inner.Right &&
		outer.Top <= inner.Top && outer.Bottom >= inner.Bottom
}

// isComposite reports whether a glyph consists only of dots and bar lines, as a repeat sign does.
func isComposite(parts []drawing.Outline) bool {
	return !slices.ContainsFunc(parts, func(part drawing.Outline) bool {
		box := part.GetBounds()
		isDot := box.GetHeight() < 0.65 && math.Abs(box.GetWidth()-box.GetHeight()) < 0.1
		return !isDot && (box.GetWidth() > 0.65 || box.GetHeight() < 3.9)
	})
}

func (p *primitives) addStroke(contour drawing.Contour, width float64, isDashed bool) {
	first, last := contour[0], contour[len(contour)-1]
	if box := (drawing.Outline{contour}).GetBounds(); len(contour) > 2 && first == last {
		// A closed stroke outlines a fill, which may itself be too thin for the PDF to keep.
		if centre := box.GetCentre(); box.GetWidth() < 0.2 {
			p.addSegment(drawing.Point{X: centre.X, Y: box.Top}, drawing.Point{X: centre.X, Y: box.Bottom}, width, false)
		} else if box.GetHeight()+width < 0.3 {
			p.horizontals = append(p.horizontals, symbol.Horizontal{Left: box.Left, Right: box.Right, Y: centre.Y})
		}
		return
	}
	if len(contour) <= 5 {
		for i := range contour[1:] {
			p.addSegment(contour[i], contour[i+1], width, isDashed)
		}
		return
	}
	if first.X > last.X {
		first, last = last, first
	}
	if last.X-first.X > 0.6 && !isDashed {
		middle := contour[len(contour)/2]
		p.addArc(first, last, middle.Y-beam{left: first, right: last}.getY(middle.X))
	}
}

func (p *primitives) addSegment(a, b drawing.Point, width float64, isDashed bool) {
	if a.X > b.X {
		a, b = b, a
	}
	isLevel := math.Abs(a.Y-b.Y) < axisTolerance
	switch {
	case b.X-a.X < axisTolerance && !isLevel:
		p.verticals = append(p.verticals, symbol.Vertical{X: a.X, Top: min(a.Y, b.Y), Bottom: max(a.Y, b.Y), Width: width})
	case isLevel && isDashed:
		p.dashed = append(p.dashed, symbol.Horizontal{Left: a.X, Right: b.X, Y: a.Y})
	case width >= minBeamThickness && width <= maxBeamThickness && b.X-a.X > 0.5:
		p.beams = append(p.beams, beam{a, b, width})
	case math.Abs(a.Y-b.Y) > 2*(b.X-a.X) && b.X-a.X < 1.5:
		p.slants = append(p.slants, beam{a, b, width * math.Abs(a.Y-b.Y) / (b.X - a.X)})
	case isLevel:
		p.horizontals = append(p.horizontals, symbol.Horizontal{Left: a.X, Right: b.X, Y: a.Y})
	}
}

func (p *primitives) addArc(left, right drawing.Point, bulge float64) {
	if math.Abs(bulge) > 0.06 {
		p.arcs = append(p.arcs, symbol.Arc{Left: left.X, LeftY: left.Y, Right: right.X, RightY: right.Y, Bulge: bulge})
	}
}

// addFill records shape and returns true if it is a line, a beam or an arc.
func (p *primitives) addFill(shape drawing.Shape) bool {
	box := shape.Outline.GetBounds()
	width, height := box.GetWidth(), box.GetHeight()
	fractions := [...]float64{0.03, 0.12, 0.3, 0.5, 0.7, 0.88, 0.97}
	var centres [len(fractions)]drawing.Point
	var thicknesses [len(fractions)]float64
	for i, fraction := range fractions {
		x := box.Left + fraction*width
		spans := shape.Outline.FindSpans(x, shape.IsEvenOdd)
		if len(spans) != 1 {
			return width == 0 || height == 0
		}
		centres[i] = drawing.Point{X: x, Y: (spans[0].Top + spans[0].Bottom) / 2}
		thicknesses[i] = spans[0].Bottom - spans[0].Top
	}
	thinnest, thickest := slices.Min(thicknesses[1:6]), slices.Max(thicknesses[1:6])
	chord := beam{centres[1], centres[5], thickest}
	bulge := centres[3].Y - chord.getY(centres[3].X)
	isStraight := thickest-thinnest < 0.06 && math.Abs(bulge) < 0.03
	switch {
	case width < 0.8 && height > max(0.7, 3*width) && thinnest > 0.9*height:
		p.verticals = append(p.verticals, symbol.Vertical{X: box.GetCentre().X, Top: box.Top, Bottom: box.Bottom, Width: width})
	case isStraight && thickest < minBeamThickness && width > 1.5*height:
		if height < thickest+axisTolerance {
			p.horizontals = append(p.horizontals, symbol.Horizontal{Left: box.Left, Right: box.Right, Y: box.GetCentre().Y})
		}
	case isStraight && thickest <= maxBeamThickness && width > 0.45:
		left := drawing.Point{X: box.Left, Y: chord.getY(box.Left)}
		p.beams = append(p.beams, beam{left, drawing.Point{X: box.Right, Y: chord.getY(box.Right)}, thickest})
	case thickest < min(0.55, 0.33*width) && width > max(0.6, 1.2*height) && math.Abs(bulge) > 0.04:
		p.addArc(centres[0], centres[6], centres[3].Y-(centres[0].Y+centres[6].Y)/2)
	default:
		return false
	}
	return true
}
