// Package drawing parses the SVG that pdftocairo writes into flattened shapes.
package drawing

import (
	"cmp"
	"math"
	"slices"
)

// Point is a position with y pointing down.
type Point struct{ X, Y float64 }

// Contour is a polyline. A fill closes it.
type Contour []Point

// Box is an axis-aligned rectangle.
type Box struct{ Left, Top, Right, Bottom float64 }

// GetWidth returns the horizontal extent.
func (b Box) GetWidth() float64 { return b.Right - b.Left }

// GetHeight returns the vertical extent.
func (b Box) GetHeight() float64 { return b.Bottom - b.Top }

// GetCentre returns the midpoint.
func (b Box) GetCentre() Point { return Point{(b.Left + b.Right) / 2, (b.Top + b.Bottom) / 2} }

// Outline is the contours of a shape.
type Outline []Contour

// GetBounds returns the bounding box.
func (o Outline) GetBounds() Box {
	box := Box{math.Inf(1), math.Inf(1), math.Inf(-1), math.Inf(-1)}
	for _, contour := range o {
		for _, p := range contour {
			box = Box{min(box.Left, p.X), min(box.Top, p.Y), max(box.Right, p.X), max(box.Bottom, p.Y)}
		}
	}
	return box
}

// Transform returns a copy of the outline mapped by m.
func (o Outline) Transform(m Matrix) Outline {
	result := make(Outline, len(o))
	for i, contour := range o {
		result[i] = make(Contour, len(contour))
		for j, point := range contour {
			result[i][j] = m.Apply(point)
		}
	}
	return result
}

// Span is a filled interval of a vertical line.
type Span struct{ Top, Bottom float64 }

// FindSpans returns the filled intervals of the vertical line at x, from the top.
func (o Outline) FindSpans(x float64, isEvenOdd bool) []Span {
	type crossing struct {
		y       float64
		winding int
	}
	crossings := make([]crossing, 0, 16)
	for _, contour := range o {
		a := contour[len(contour)-1]
		for _, b := range contour {
			if (a.X <= x) != (b.X <= x) {
				y := a.Y + (x-a.X)/(b.X-a.X)*(b.Y-a.Y)
				crossings = append(crossings, crossing{y, cmp.Compare(a.X, b.X)})
			}
			a = b
		}
	}
	slices.SortFunc(crossings, func(a, b crossing) int { return cmp.Compare(a.y, b.y) })
	var spans []Span
	winding := 0
	for _, c := range crossings {
		if winding == 0 {
			spans = append(spans, Span{Top: c.y})
		}
		spans[len(spans)-1].Bottom = c.y
		if winding += c.winding; isEvenOdd {
			winding &= 1
		}
	}
	return spans
}

// Matrix is an affine map, in the order of SVG's matrix().
type Matrix [6]float64

// NewScale returns the map that multiplies both coordinates by factor.
func NewScale(factor float64) Matrix { return Matrix{factor, 0, 0, factor, 0, 0} }

// Apply maps p.
func (m Matrix) Apply(p Point) Point {
	return Point{m[0]*p.X + m[2]*p.Y + m[4], m[1]*p.X + m[3]*p.Y + m[5]}
}

// Multiply returns the map that applies inner, then m.
func (m Matrix) Multiply(inner Matrix) Matrix {
	origin := m.Apply(Point{inner[4], inner[5]})
	return Matrix{
		m[0]*inner[0] + m[2]*inner[1], m[1]*inner[0] + m[3]*inner[1],
		m[0]*inner[2] + m[2]*inner[3], m[1]*inner[2] + m[3]*inner[3],
		origin.X, origin.Y,
	}
}

// GetScale returns the geometric mean of the map's scale factors.
func (m Matrix) GetScale() float64 { return math.Sqrt(math.Abs(m[0]*m[3] - m[1]*m[2])) }
