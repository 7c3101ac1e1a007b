package detect

import (
	"math"
	"slices"

	"fermata/server/internal/sheet/symbol"
)

const (
	minArcEvidence = 0.25
	minArcCells    = 4
	// maxArcGapCells bridges a stem or bar line that crosses the arc.
	maxArcGapCells = 4
	// slopeCells is the distance over which a ridge's slope is measured.
	slopeCells = 3
)

// ridge is the crest of a curve in a mask, from the left, in cells.
type ridge []struct{ x, y float64 }

func (r ridge) getSlope(first, last int) float64 {
	a, b := r[max(0, first)], r[min(len(r)-1, last)]
	return (b.y - a.y) / max(1, b.x-a.x)
}

// findArcs traces the curves of the arc mask column by column.
func findArcs(arcs mask) []symbol.Arc {
	var active, finished []ridge
	for x := range arcs.Width {
		crests := findCrests(arcs, x)
		for i, r := range active {
			last := r[len(r)-1]
			gap := float64(x) - last.x
			expected := last.y + gap*r.getSlope(len(r)-1-slopeCells, len(r)-1)
			index := slices.IndexFunc(crests, func(y float64) bool { return math.Abs(y-expected) < 1.2+0.15*gap })
			if index >= 0 {
				active[i] = append(r, ridge{{float64(x), crests[index]}}...)
				crests = slices.Delete(crests, index, index+1)
			} else if gap > maxArcGapCells {
				finished, active[i] = append(finished, r), nil
			}
		}
		active = slices.DeleteFunc(active, func(r ridge) bool { return r == nil })
		for _, y := range crests {
			active = append(active, ridge{{float64(x), y}})
		}
	}
	var result []symbol.Arc
	for _, r := range append(finished, active...) {
		for _, part := range splitAtCusps(r) {
			if len(part) >= minArcCells {
				result = append(result, newArc(part))
			}
		}
	}
	return result
}

// findCrests returns the y of each local maximum in a column of the mask.
func findCrests(arcs mask, x int) []float64 {
	var crests []float64
	for y := 1; y < arcs.Height-1; y++ {
		above, value, below := arcs.Pixels[(y-1)*arcs.Width+x], arcs.Pixels[y*arcs.Width+x], arcs.Pixels[(y+1)*arcs.Width+x]
		if value > minArcEvidence && value > above && value >= below {
			crests = append(crests, float64(y)+float64((below-above)/(above+value+below)))
		}
	}
	return crests
}

// splitAtCusps separates consecutive ties that touch: there the ridge turns sharply, against the
// bend of the part before it.
func splitAtCusps(r ridge) []ridge {
	const minTurn = 0.6
	getTurn := func(i int) float64 { return r.getSlope(i, i+slopeCells) - r.getSlope(i-slopeCells, i) }
	for i := 2 * slopeCells; i < len(r)-2*slopeCells; i++ {
		turn := getTurn(i)
		if math.Abs(turn) > max(minTurn, math.Abs(getTurn(i+1))) && turn*newArc(r[:i]).Bulge > 0 {
			return append([]ridge{r[:i]}, splitAtCusps(r[i:])...)
		}
	}
	return []ridge{r}
}

func newArc(r ridge) symbol.Arc {
	first, last := r[0], r[len(r)-1]
	bulge := 0.0
	for _, point := range r {
		bulge += point.y - first.y - (point.x-first.x)*r.getSlope(0, len(r))
	}
	// The mean height of a parabola is two thirds of its peak.
	return symbol.Arc{
		Left: first.x * cellSize, Right: (last.x + 1) * cellSize, LeftY: (first.y + 0.5) * cellSize,
		RightY: (last.y + 0.5) * cellSize, Bulge: 1.5 * bulge / float64(len(r)) * cellSize,
	}
}
