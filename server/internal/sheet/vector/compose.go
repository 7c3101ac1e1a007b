package vector

import (
	"slices"

	"fermata/server/internal/sheet/drawing"
	"fermata/server/internal/sheet/symbol"
)

// addComposedGlyphs recognises accidentals and rests that are drawn from separate strokes and fills,
// as abcm2ps draws them. Each has a short upright line that is no stem.
func addComposedGlyphs(page *symbol.Page, parts *primitives) error {
	const minHeight, maxHeight, maxPieceWidth = 1.5, 3.6, 1.5
	var composites, pieces []drawing.Shape
	for _, v := range page.BarLines {
		if height := v.Bottom - v.Top; height > minHeight && height < maxHeight && v.Width < maxStemWidth {
			left, right := drawing.Point{X: v.X - v.Width/2, Y: (v.Top + v.Bottom) / 2}, drawing.Point{X: v.X + v.Width/2, Y: (v.Top + v.Bottom) / 2}
			composites = absorbPiece(composites, beam{left, right, height}.getShape(), true)
		}
	}
	for _, slant := range parts.slants {
		composites = absorbPiece(composites, slant.getShape(), true)
	}
	for _, b := range parts.beams {
		pieces = append(pieces, b.getShape())
	}
	for _, piece := range append(pieces, parts.figures...) {
		if piece.Font == "" && piece.Outline.GetBounds().GetWidth() < maxPieceWidth {
			composites = absorbPiece(composites, piece, false)
		}
	}
	figures, err := classifyFigures(slices.DeleteFunc(composites, func(s drawing.Shape) bool { return len(s.Outline) < 2 }))
	for i, f := range figures {
		figures[i].kind = f.chooseKind(func(k symbol.Kind) bool { return k == symbol.None || k.IsAccidental() || k.IsRest() })
	}
	addFigures(page, figures)
	return err
}

// getShape returns the beam's parallelogram.
func (b beam) getShape() drawing.Shape {
	half := b.thickness / 2
	return drawing.Shape{Outline: drawing.Outline{{
		{X: b.left.X, Y: b.left.Y - half}, {X: b.right.X, Y: b.right.Y - half},
		{X: b.right.X, Y: b.right.Y + half}, {X: b.left.X, Y: b.left.Y + half},
	}}}
}

// absorbPiece merges piece with the composites that it overlaps. A seed may start a new one.
func absorbPiece(composites []drawing.Shape, piece drawing.Shape, isSeed bool) []drawing.Shape {
	box := piece.Outline.GetBounds()
	merged := slices.Clone(piece.Outline)
	composites = slices.DeleteFunc(composites, func(composite drawing.Shape) bool {
		other := composite.Outline.GetBounds()
		const tolerance = 0.04
		overlaps := max(box.Left-other.Right, other.Left-box.Right, box.Top-other.Bottom, other.Top-box.Bottom) < tolerance
		if overlaps {
			merged = append(merged, composite.Outline...)
		}
		return overlaps
	})
	if isSeed || len(merged) > len(piece.Outline) {
		composites = append(composites, drawing.Shape{Outline: merged})
	}
	return composites
}
