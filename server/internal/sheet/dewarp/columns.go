package dewarp

import (
	"cmp"
	"math"
	"slices"
)

// findColumns groups the tracks by page, from the left. A track can cross the gutter of an open book
// to a staff of the facing page, so a gap that all tracks share divides them.
func findColumns(tracks []track) [][]track {
	const minRowCount = 4
	var pieces []track
	for _, t := range tracks {
		pieces = append(pieces, t.splitAtGaps()...)
	}
	if columns := groupColumns(pieces); len(columns) > 0 && len(columns[0]) >= minRowCount && countColumns(pieces) > countColumns(tracks) {
		return columns
	}
	return groupColumns(tracks)
}

// splitAtGaps divides t where it has no section for six spaces, and drops the short pieces.
func (t track) splitAtGaps() (pieces []track) {
	const minGap = 3.5 * stripWidth
	start := 0
	for end := 1; end <= len(t); end++ {
		if end < len(t) && t[end].x-t[end-1].x < minGap {
			continue
		}
		if end-start >= minSectionCount {
			pieces = append(pieces, t[start:end])
		}
		start = end
	}
	return pieces
}

func countColumns(tracks []track) int { return len(groupOverlapping(tracks)) }

// groupColumns drops the slivers of a facing page, and sorts each column from the top.
func groupColumns(tracks []track) (columns [][]track) {
	groups := groupOverlapping(tracks)
	widths := make([]float64, len(groups))
	for i := range groups {
		groups[i] = removeBackground(joinRows(groups[i]))
		for _, row := range groups[i] {
			widths[i] = max(widths[i], row.getWidth())
		}
	}
	for i, group := range groups {
		if widths[i] > 0.6*slices.Max(widths) {
			columns = append(columns, group)
		}
	}
	return columns
}

// removeBackground drops the rows beyond a wide gap that overhang the staves, such as the edge of a
// music stand. They would distort the page's mesh.
func removeBackground(rows []track) []track {
	const minRowCount, minGap, minOverhang = 6, 28 * workingSpace, 16 * workingSpace
	if len(rows) < minRowCount {
		return rows
	}
	var lefts, rights []float64
	for _, row := range rows {
		lefts, rights = append(lefts, row.getLeft()), append(rights, row.getRight())
	}
	x := (getMedian(lefts) + getMedian(rights)) / 2
	isBackground := func(row, inner track) bool {
		overhang := max(getMedian(lefts)-row.getLeft(), row.getRight()-getMedian(rights))
		return math.Abs(row.interpolate(x).y-inner.interpolate(x).y) > minGap && overhang > minOverhang
	}
	first, last := len(rows)/2, len(rows)/2
	for first > 0 && !isBackground(rows[first-1], rows[first]) {
		first--
	}
	for last+1 < len(rows) && !isBackground(rows[last+1], rows[last]) {
		last++
	}

	return rows[first : last+1]
}

// groupOverlapping groups the tracks that overlap horizontally, from the left.
func groupOverlapping(tracks []track) (groups [][]track) {
	right := math.Inf(-1)
	for _, t := range slices.SortedFunc(slices.Values(tracks), func(a, b track) int { return cmp.Compare(a.getLeft(), b.getLeft()) }) {
		if t.getLeft() > right-min(4*stripWidth, t.getWidth()/2) {
			groups = append(groups, nil)
		}
		last := len(groups) - 1
		groups[last], right = append(groups[last], t), max(right, t.getRight())
	}
	return groups
}

// joinRows sorts the tracks from the top and joins those that a gap divides, as before a coda.
func joinRows(tracks []track) []track {
	var rows []track
	for _, t := range tracks {
		index := slices.IndexFunc(rows, func(row track) bool {
			x := (row.getRight() + t.getLeft()) / 2
			return row.getRight() <= t.getLeft() && math.Abs(row.interpolate(x).y-t.interpolate(x).y) < 3*workingSpace
		})
		if index < 0 {
			rows = append(rows, t)
		} else {
			rows[index] = slices.Concat(rows[index], t)
		}
	}
	x := (rows[0].getLeft() + rows[0].getRight()) / 2
	slices.SortFunc(rows, func(a, b track) int { return cmp.Compare(a.interpolate(x).y, b.interpolate(x).y) })
	return rows
}
