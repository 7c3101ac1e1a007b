// Package dewarp finds the staves in a scan or photograph and resamples the page
// so that they are level, straight and of one size, with upright stems.
package dewarp

import (
	"cmp"
	"image"
	"slices"

	"fermata/server/internal/sheet/picture"
	"fermata/server/internal/sheet/symbol"
)

const (
	// PixelsPerSpace is the scale of a Page, at which the network was trained.
	PixelsPerSpace = 10
	// workingSpace is the staff space, in pixels, at which staves are traced.
	workingSpace = 14
	// maxWorkingPixels is about five pages. More means that the lines found are a texture.
	maxWorkingPixels = 24_000_000
	// Margins around the staves, in spaces.
	sideMargin, verticalMargin = 4, 9
	// wideMargin has room for a staff that was not traced.
	wideMargin = 19
)

// Page is the ink of a straightened page, from 0 to 1. Staves are in spaces, sorted from the top.
type Page struct {
	Ink    *picture.Plane
	Staves []symbol.Staff
}

// RotateHalfTurn turns the page in place.
func (p Page) RotateHalfTurn() {
	width, height := float64(p.Ink.Width)/PixelsPerSpace, float64(p.Ink.Height)/PixelsPerSpace
	slices.Reverse(p.Ink.Pixels)
	slices.Reverse(p.Staves)
	for i, s := range p.Staves {
		p.Staves[i] = symbol.Staff{Left: width - s.Right, Right: width - s.Left, Top: height - s.GetBottom(), Space: s.Space}
	}
}

// StraightenPages returns the pages in source from the left: none without staves, and two for an
// open book. It turns a sideways image clockwise, which may leave it upside down.
func StraightenPages(source *image.Gray) []Page {
	space, support := estimateSpace(source, false)
	if sidewaysSpace, sidewaysSupport := estimateSpace(source, true); sidewaysSupport > 1.5*support {
		source, space = picture.Orient(source, picture.RotateClockwise), sidewaysSpace
	}
	factor := workingSpace / space
	if space == 0 || float64(source.Rect.Dx()*source.Rect.Dy())*factor*factor > maxWorkingPixels {
		return nil
	}
	ink := picture.Resize(source, factor)
	invertIfDark(ink)
	extractInk(ink)
	var pages []Page
	for _, tracks := range findColumns(traceStaves(buildStrips(ink))) {
		if page, ok := resamplePage(ink, tracks); ok {
			pages = append(pages, page)
		}
	}
	return pages
}

// invertIfDark handles a dark-mode screenshot. Print is the minority around it, so most of the
// high-contrast cells of such an image are nearer their darkest pixel than their brightest.
func invertIfDark(plane *picture.Plane) {
	const cell, minContrast = 3 * workingSpace, 0.25
	means, highs, lows := poolPlane(plane, cell, getMean), poolPlane(plane, cell, getMax), poolPlane(plane, cell, getMin)
	balance := 0
	for i, mean := range means.Pixels {
		if high, low := highs.Pixels[i], lows.Pixels[i]; high-low > minContrast {
			balance += cmp.Compare(mean, (high+low)/2)
		}
	}
	for i := 0; balance < 0 && i < len(plane.Pixels); i++ {
		plane.Pixels[i] = 1 - plane.Pixels[i]
	}
}
