package vector

import (
	"cmp"
	"math"
	"slices"

	"fermata/server/internal/sheet/symbol"
)

const (
	maxStemWidth  = 0.3
	minStemLength = 1.2
	// beamReach is how far a beam may end short of its stem.
	beamReach = 0.22
)

// addStemsAndBarLines makes a stem of each vertical line that starts at a note head.
func addStemsAndBarLines(page *symbol.Page, verticals []symbol.Vertical) {
	for _, line := range joinVerticals(verticals, page.Heads) {
		upDistance, downDistance := measureRoots(line, page.Heads)
		isStem := min(upDistance, downDistance) < 0.65 && line.Width < maxStemWidth &&
			line.Bottom-line.Top > minStemLength
		if isStem && (min(upDistance, downDistance) < 0.4 || !spansStaves(line, page.Staves)) {
			page.Stems = append(page.Stems, symbol.Stem{Vertical: line, IsUp: upDistance < downDistance})
		} else {
			page.BarLines = append(page.BarLines, line)
		}
	}
}

// measureRoots returns the distances from the line's bottom to the nearest head on its left,
// and from its top to the nearest head on its right.
func measureRoots(line symbol.Vertical, heads []symbol.Head) (upDistance, downDistance float64) {
	upDistance, downDistance = math.Inf(1), math.Inf(1)
	for _, head := range heads {
		switch line.GetSide(head) {
		case -1:
			upDistance = min(upDistance, math.Abs(head.Y-line.Bottom))
		case 1:
			downDistance = min(downDistance, math.Abs(head.Y-line.Top))
		}
	}
	return upDistance, downDistance
}

func spansStaves(line symbol.Vertical, staves []symbol.Staff) bool {
	top := staves[symbol.FindNearestStaff(staves, line.Top)].Top
	bottom := staves[symbol.FindNearestStaff(staves, line.Bottom)].GetBottom()
	return math.Abs(line.Top-top) < 0.12 && math.Abs(line.Bottom-bottom) < 0.12
}

// joinVerticals merges the collinear pieces of a line. It keeps apart an up stem and a down stem
// that meet end to end.
func joinVerticals(pieces []symbol.Vertical, heads []symbol.Head) []symbol.Vertical {
	pieces = slices.Clone(pieces)
	slices.SortFunc(pieces, func(a, b symbol.Vertical) int { return cmp.Compare(a.X, b.X) })
	var lines []symbol.Vertical
	for start, end := 0, 0; start < len(pieces); start = end {
		for end < len(pieces) && pieces[end].X-pieces[start].X < 0.05 {
			end++
		}
		column := pieces[start:end]
		slices.SortFunc(column, func(a, b symbol.Vertical) int { return cmp.Compare(a.Top, b.Top) })
		lines = append(lines, column[0])
		for _, piece := range column[1:] {
			last := &lines[len(lines)-1]
			if piece.Top > last.Bottom+0.1 || areOpposedStems(*last, piece, heads) {
				lines = append(lines, piece)
			} else {
				last.Bottom, last.Width = max(last.Bottom, piece.Bottom), max(last.Width, piece.Width)
			}
		}
	}
	return lines
}

func areOpposedStems(upper, lower symbol.Vertical, heads []symbol.Head) bool {
	upDistance, _ := measureRoots(upper, heads)
	_, downDistance := measureRoots(lower, heads)
	return lower.Top-upper.Top > 2 && lower.Bottom-upper.Bottom > 2 && max(upDistance, downDistance) < 0.4
}

// addBeams counts the beams and flags of each stem and groups the stems. A beam-like
// rectangle that touches no stem is a whole or half rest.
func addBeams(page *symbol.Page, pieces []beam, figures []figure) {
	counts := make([]int, len(page.Stems))
	for index, b := range joinBeams(pieces) {
		stemIndexes := findBeamedStems(page.Stems, b)
		if len(stemIndexes) == 0 {
			addBlockRest(page, b)
		}
		for _, i := range stemIndexes {
			counts[i]++
			if len(stemIndexes) > 1 {
				setBeamGroup(page.Stems, i, index+1)
			}
		}
	}
	for i := range page.Stems {
		stem := &page.Stems[i]
		if counts[i] == 0 {
			counts[i] = countFlags(*stem, figures)
		}
		stem.BeamCounts[min(counts[i], symbol.MaxBeamCount)] = 1
	}
}

// setBeamGroup moves the stem at index, and the group that it is already in, to group.
func setBeamGroup(stems []symbol.Stem, index, group int) {
	previous := stems[index].BeamGroup
	for i := range stems {
		if i == index || (previous != 0 && stems[i].BeamGroup == previous) {
			stems[i].BeamGroup = group
		}
	}
}

// joinBeams merges collinear pieces, from which font-based engravers build their beams.
func joinBeams(pieces []beam) []beam {
	slices.SortFunc(pieces, func(a, b beam) int { return cmp.Compare(a.left.X, b.left.X) })
	var beams []beam
	for _, piece := range pieces {
		index := slices.IndexFunc(beams, func(b beam) bool {
			return piece.left.X < b.right.X+0.05 && math.Abs(b.getY(piece.left.X)-piece.left.Y) < 0.15 &&
				math.Abs(b.getY(piece.right.X)-piece.right.Y) < 0.25
		})
		if index < 0 {
			beams = append(beams, piece)
		} else if piece.right.X > beams[index].right.X {
			beams[index].right = piece.right
		}
	}
	return beams
}

func findBeamedStems(stems []symbol.Stem, b beam) []int {
	var indexes []int
	touchesEnd := false
	for i, stem := range stems {
		if stem.X < b.left.X-beamReach || stem.X > b.right.X+beamReach {
			continue
		}
		depth := b.getY(stem.X) - stem.Top
		if !stem.IsUp {
			depth = stem.Bottom - b.getY(stem.X)
		}
		// The innermost of five beams is 3.5 spaces from the tip, and clear of the head. Where stems
		// point both ways, a secondary beam may lie beyond a stem's tip.
		if depth > -0.45 && depth < min(3.6, stem.Bottom-stem.Top-0.6) {
			indexes = append(indexes, i)
			touchesEnd = touchesEnd || min(stem.X-b.left.X, b.right.X-stem.X) < 0.3
		}
	}
	// A tremolo's stroke is centred on its stem.
	if len(indexes) == 1 && !touchesEnd && b.right.X-b.left.X < 2 {
		return nil
	}
	return indexes
}

func addBlockRest(page *symbol.Page, b beam) {
	width := b.right.X - b.left.X
	if width < 0.8 || width > 2 || b.thickness < 0.33 || math.Abs(b.left.Y-b.right.Y) > axisTolerance {
		return
	}
	// A whole rest hangs below a line, and a half rest sits on one.
	staff := page.Staves[symbol.FindNearestStaff(page.Staves, b.left.Y)]
	lines := (b.left.Y - staff.Top) / staff.Space
	kind := symbol.RestHalf
	if lines-math.Floor(lines) < 0.5 {
		kind = symbol.RestWhole
	}
	addGlyph(page, symbol.Glyph{Kind: kind, X: (b.left.X + b.right.X) / 2, Y: b.left.Y, Height: b.thickness})
}

// countFlags adds up the flags at the stem's tip, since some engravers stack single flags.
func countFlags(stem symbol.Stem, figures []figure) int {
	count := 0
	var overhangs []float64
	for _, f := range figures {
		overhang := stem.Top - f.Top
		if !stem.IsUp {
			overhang = f.Bottom - stem.Bottom
		}
		if math.Abs(f.Left-stem.X) > 0.2 || overhang > 2 || overhang < -2.4 {
			continue
		}
		// The position identifies a flag that the classifier did not.
		isUnknownFlag := f.kind <= symbol.Letter && math.Abs(overhang) < 0.5 && f.GetHeight() > 1.5 && f.GetWidth() < 1.6
		// LilyPond draws a chord's flag once for each note.
		isRepeated := slices.ContainsFunc(overhangs, func(other float64) bool { return math.Abs(other-overhang) < 0.2 })
		if (f.kind.IsFlag() || isUnknownFlag) && !isRepeated {
			overhangs = append(overhangs, overhang)
			count += int(f.chooseKind(symbol.Kind.IsFlag)-symbol.Flag8) + 1
		}
	}
	return count
}
