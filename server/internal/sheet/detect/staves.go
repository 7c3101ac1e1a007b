package detect

import (
	"cmp"
	"math"
	"slices"

	"fermata/server/internal/sheet/picture"
	"fermata/server/internal/sheet/symbol"
)

func isClearClef(glyph symbol.Glyph) bool { return glyph.Kind.IsClef() && glyph.Probability > 0.5 }

// removeLedgerStaves drops a run of ledger lines that was traced as a staff: it has no clef, and it
// adjoins a longer staff.
func removeLedgerStaves(page *symbol.Page) {
	const maxGap = 3.5
	page.Staves = slices.DeleteFunc(slices.Clone(page.Staves), func(staff symbol.Staff) bool {
		hasClef := slices.ContainsFunc(page.Glyphs, func(g symbol.Glyph) bool { return isClearClef(g) && staff.GetDistance(g.Y) == 0 })
		return !hasClef && slices.ContainsFunc(page.Staves, func(other symbol.Staff) bool {
			return math.Abs(other.Top-staff.Top) < 4+maxGap && other.Right-other.Left > staff.Right-staff.Left
		})
	})
}

// recoverStaves adds a staff at each clef that has none, as where chords or glare hid the lines
// from the tracer. The staves around it have already straightened that part of the page.
func recoverStaves(page *symbol.Page, ink *picture.Plane) {
	const minDistance, minContrast = 4, 0.04
	for _, clef := range page.Glyphs {
		staff := page.Staves[symbol.FindNearestStaff(page.Staves, clef.Y)]
		if !isClearClef(clef) || staff.GetDistance(clef.Y) < minDistance {
			continue
		}
		bestContrast := float32(minContrast)
		for top := clef.Y - 2.4; top < clef.Y-1.3; top += 0.05 {
			var contrast, count float32
			for x := staff.Left; x < staff.Right; x += 0.5 {
				contrast, count = contrast+measureLineContrast(ink, x, top), count+1
			}
			if contrast/count > bestContrast {
				staff.Top, bestContrast = top, contrast/count
			}
		}
		if bestContrast > minContrast {
			page.Staves = append(page.Staves, staff)
		}
	}
	slices.SortFunc(page.Staves, func(a, b symbol.Staff) int { return cmp.Compare(a.Top, b.Top) })
}

// alignStaves moves a staff by one line where the tracer took a run of beams or ledger lines for
// its outer line. The lines around the opening clef are clear of both.
func alignStaves(page *symbol.Page, ink *picture.Plane) {
	const clefDepth, maxError = 1.85, 0.45
	for _, clef := range page.Glyphs {
		staff := &page.Staves[symbol.FindNearestStaff(page.Staves, clef.Y)]
		offset := clef.Y - clefDepth - staff.Top
		if !isClearClef(clef) || math.Abs(clef.X-staff.Left-2) > 4 || math.Abs(math.Abs(offset)-1) > maxError {
			continue
		}
		top := staff.Top + math.Copysign(1, offset)
		var gain float32
		for x := clef.X - 2; x < clef.X+4; x += 0.2 {
			gain += measureLineContrast(ink, x, top) - measureLineContrast(ink, x, staff.Top)
		}
		if gain > 0 {
			staff.Top = top
		}
	}
}

// measureLineContrast returns by how much five lines from top are darker than their spaces, at x.
func measureLineContrast(ink *picture.Plane, x, top float64) (contrast float32) {
	for y := top; y < top+4.5; y++ {
		contrast += sampleInk(ink, x, y) - (sampleInk(ink, x, y-0.5)+sampleInk(ink, x, y+0.5))/2
	}
	return contrast / 5
}

// measureMisalignment returns the share of the staff's stretches in which five lines fit clearly better
// above or below it than on it, as where the tracer slipped by a line on creased paper.
func measureMisalignment(ink *picture.Plane, staff symbol.Staff) float64 {
	const stretchLength, minGain = 6, 1.15
	misalignedCount, stretchCount := 0.0, 0.0
	for left := staff.Left + 1; left+stretchLength < staff.Right; left += stretchLength {
		onStaff := max(0.01, measureWeakestLine(ink, left, left+stretchLength, staff.Top))
		for _, offset := range []float64{-2, -1, -0.5, -0.33, 0.33, 0.5, 1, 2} {
			if measureWeakestLine(ink, left, left+stretchLength, staff.Top+offset) > minGain*onStaff {
				misalignedCount++
				break
			}
		}
		stretchCount++
	}
	return misalignedCount / max(1, stretchCount)
}

// measureWeakestLine returns the mean contrast, from left to right, of the faintest of five lines from top.
func measureWeakestLine(ink *picture.Plane, left, right, top float64) float32 {
	const step = 0.5
	weakest := float32(1)
	for y := top; y < top+4.5; y++ {
		var total float32
		for x := left; x < right; x += step {
			total += max(0, sampleInk(ink, x, y)-max(sampleInk(ink, x, y-0.4), sampleInk(ink, x, y+0.4)))
		}
		weakest = min(weakest, total*step/float32(right-left))
	}
	return weakest
}

// touchesStaffLines tells a bar line from the page's edge, which has no staff lines beside it.
func touchesStaffLines(ink *picture.Plane, staff symbol.Staff, x float64) bool {
	const sampleCount, minContrast = 10, 0.04
	return slices.ContainsFunc([]float64{-1, 1}, func(direction float64) bool {
		contrasts := make([]float32, sampleCount)
		for i := range contrasts {
			contrasts[i] = measureLineContrast(ink, x+direction*(0.5+0.2*float64(i)), staff.Top)
		}
		slices.Sort(contrasts)
		return contrasts[sampleCount/2] > minContrast
	})
}

// trimOverhangs shortens a staff that was traced past the page's margin into the background.
func trimOverhangs(page *symbol.Page, ink *picture.Plane) {
	const minOverhang, maxContrastRatio = 6, 0.4
	var lefts, rights []float64
	for _, staff := range page.Staves {
		lefts, rights = append(lefts, staff.Left), append(rights, staff.Right)
	}
	slices.Sort(lefts)
	slices.Sort(rights)
	left, right := lefts[(len(lefts)-1)/2], rights[len(rights)/2]
	for i := range page.Staves {
		staff := &page.Staves[i]
		maxContrast := maxContrastRatio * measureWeakestLine(ink, left, right, staff.Top)
		if staff.Left < left-minOverhang && measureWeakestLine(ink, staff.Left, left, staff.Top) < maxContrast {
			staff.Left = left
		}
		if staff.Right > right+minOverhang && measureWeakestLine(ink, right, staff.Right, staff.Top) < maxContrast {
			staff.Right = right
		}
	}
}

// refineStaffEnds moves the traced ends, which are coarse and stop where lines fade, to the
// outermost symbols on the staff.
func refineStaffEnds(page *symbol.Page, ink *picture.Plane) {
	const clefOffset, reach, maxHeadGap = 2.2, 3, 8
	heads := slices.SortedFunc(slices.Values(page.Heads), func(a, b symbol.Head) int { return cmp.Compare(a.X, b.X) })
	for i := range page.Staves {
		staff := &page.Staves[i]
		for _, glyph := range page.Glyphs {
			if glyph.Kind.IsClef() && staff.GetDistance(glyph.Y) == 0 && glyph.X < staff.Left+clefOffset+reach {
				staff.Left = glyph.X - clefOffset
			}
		}
		for _, head := range heads {
			// The texture of a table beside the page can pass for heads.
			if staff.GetDistance(head.Y) < 1 && head.Probability > 0.7 && head.X+1.5 > staff.Right &&
				(head.X < staff.Right+maxHeadGap || touchesStaffLines(ink, *staff, head.X)) {
				staff.Right = max(staff.Right, head.X+1.5)
			}
		}
		lastX := staff.Right - reach
		for _, glyph := range page.Glyphs {
			if staff.GetDistance(glyph.Y) < 1 && glyph.X < staff.Right {
				lastX = max(lastX, glyph.X)
			}
		}
		for _, line := range page.BarLines {
			if line.Top <= staff.Top && line.Bottom >= staff.GetBottom() && line.X > lastX {
				staff.Right = line.X
			}
		}
	}
}
