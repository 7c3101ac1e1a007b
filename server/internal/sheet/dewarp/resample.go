package dewarp

import (
	"math"
	"slices"

	"fermata/server/internal/sheet/picture"
	"fermata/server/internal/sheet/symbol"
)

// meshColumn is where one of the page's vertical lines crosses each staff.
type meshColumn []section

// resamplePage builds a mesh of the page's vertical lines, a space apart, and maps it to a grid.
func resamplePage(ink *picture.Plane, tracks []track) (page Page, ok bool) {
	field := fitSlantField(ink, tracks)
	mesh := buildMesh(tracks, field)
	if len(mesh) <= 2*sideMargin {
		return page, false
	}
	top := chooseMargin(ink, tracks[0], -1)
	for i, t := range tracks {
		if i > 0 {
			top += max(5, measureStaffPitch(mesh, tracks, i))
		}
		first := slices.IndexFunc(mesh, func(column meshColumn) bool { return column[i].x > t.getLeft() })
		end := slices.IndexFunc(mesh, func(column meshColumn) bool { return column[i].x > t.getRight() })
		if end < 0 {
			end = len(mesh)
		}
		page.Staves = append(page.Staves, symbol.Staff{Left: float64(first) - 0.5, Right: float64(end) - 0.5, Top: top, Space: 1})
	}
	width, height := (len(mesh)-1)*PixelsPerSpace, int((top+4+chooseMargin(ink, tracks[len(tracks)-1], 1))*PixelsPerSpace)
	if width*height > maxWorkingPixels {
		return page, false
	}
	page.Ink = picture.NewPlane(width, height)
	for y := range height {
		row := page.Ink.GetRow(y)
		v := (float64(y) + 0.5) / PixelsPerSpace
		leftX, leftY := mapPoint(mesh[0], page.Staves, field, v)
		for u, column := range mesh[1:] {
			rightX, rightY := mapPoint(column, page.Staves, field, v)
			for x := range PixelsPerSpace {
				share := (float64(x) + 0.5) / PixelsPerSpace
				sourceX, sourceY := leftX+share*(rightX-leftX), leftY+share*(rightY-leftY)
				if sourceX > 0 && sourceY > 0 && sourceX < float64(ink.Width) && sourceY < float64(ink.Height) {
					row[u*PixelsPerSpace+x] = ink.Sample(sourceX, sourceY)
				}
			}
			leftX, leftY = rightX, rightY
		}
	}
	return page, true
}

// chooseMargin returns the margin beyond the outermost staff t, above it for a direction of -1 and below
// it for 1. It is wide if print runs along most of the staff there.
func chooseMargin(ink *picture.Plane, t track, direction float64) float64 {
	const minInk, minInkedShare = 0.4, 0.5
	inkedCount := 0.0
	for _, s := range t {
		for distance := 2.0 + verticalMargin; distance < wideMargin-2; distance += 0.25 {
			y := s.y + direction*distance*s.space
			if y > 0 && y < float64(ink.Height) && max(ink.Sample(s.x-s.space/2, y), ink.Sample(s.x+s.space/2, y)) > minInk {
				inkedCount++
				break
			}
		}
	}
	if inkedCount > minInkedShare*float64(len(t)) {
		return wideMargin
	}
	return verticalMargin
}

// buildMesh steps along the clearest staff, and keeps the columns that are near any staff.
func buildMesh(tracks []track, field *slantField) []meshColumn {
	reference := 0
	for i, t := range tracks {
		if t.getTotalScore()*t[0].space > tracks[reference].getTotalScore()*tracks[reference][0].space {
			reference = i
		}
	}
	var mesh []meshColumn
	for x := -field.width / 2; x < 1.5*field.width; {
		column := make(meshColumn, len(tracks))
		column[reference] = tracks[reference].interpolate(x)
		for i := reference + 1; i < len(tracks); i++ {
			column[i] = crossTrack(tracks[i], column[i-1], field)
		}
		for i := reference - 1; i >= 0; i-- {
			column[i] = crossTrack(tracks[i], column[i+1], field)
		}
		for i, s := range column {
			if s.x > tracks[i].getLeft()-sideMargin*s.space && s.x < tracks[i].getRight()+sideMargin*s.space {
				mesh = append(mesh, column)
				break
			}
		}
		s := column[reference]
		x += max(s.space, workingSpace/2) / (1 + s.slope*s.slope)
	}
	return mesh
}

// crossTrack follows the page's vertical direction from start to t. The section's space is the
// staff space's extent in y along that direction.
func crossTrack(t track, start section, field *slantField) section {
	end := t.interpolate(start.x)
	for range 4 {
		slant := field.getSlant((start.x+end.x)/2, (start.y+end.y)/2)
		end = t.interpolate(start.x + max(-1, min(1, slant))*(end.y-start.y))
	}
	return end
}

// getRise returns the extent in y of one staff space along the page's vertical direction.
func getRise(s section, field *slantField) float64 {
	return s.space / max(0.5, 1-s.slope*field.getSlant(s.x, s.y))
}

// measureStaffPitch returns the distance, in spaces, from the staff before index to that staff.
func measureStaffPitch(mesh []meshColumn, tracks []track, index int) float64 {
	var all, shared []float64
	for _, column := range mesh {
		upper, lower := column[index-1], column[index]
		space := (upper.space + lower.space) / 2 / math.Hypot(1, lower.slope)
		pitch := math.Hypot(lower.x-upper.x, lower.y-upper.y) / space
		all = append(all, pitch)
		if tracks[index].passesNear(lower, 1) && tracks[index-1].passesNear(upper, 1) {
			shared = append(shared, pitch)
		}
	}
	if len(shared) > 0 {
		return getMedian(shared)
	}
	return getMedian(all)
}

// mapPoint returns the source position of height v, in spaces, on a mesh column. Near a staff it
// uses that staff's scale, and between two staves it blends theirs.
func mapPoint(column meshColumn, staves []symbol.Staff, field *slantField, v float64) (x, y float64) {
	project := func(index int) (x, y float64) {
		s := column[index]
		dy := (v - staves[index].Top - 2) * getRise(s, field)
		return s.x + dy*field.getSlant(s.x, s.y+dy/2), s.y + dy
	}
	below := slices.IndexFunc(staves, func(staff symbol.Staff) bool { return staff.GetBottom() > v })
	if below < 0 {
		return project(len(staves) - 1)
	}
	if x, y = project(below); below == 0 || v >= staves[below].Top {
		return x, y
	}
	upperX, upperY := project(below - 1)
	share := (staves[below].Top - v) / (staves[below].Top - staves[below-1].GetBottom())
	share *= share * (3 - 2*share)
	return x + share*(upperX-x), y + share*(upperY-y)
}
