package dewarp

import (
	"math"

	"fermata/server/internal/sheet/picture"
)

const (
	stripWidth = 2 * workingSpace
	slopeStep  = 0.035
	// slopeRadius is the number of slopes tried on each side of the page's.
	slopeRadius = 4
	// ridgeOffset is the distance from a staff line at which there is paper.
	ridgeOffset = 4
)

// strip is a narrow column of the page. ridges[i][y] is the strength of a thin line that crosses
// its centre at y with slopes[i].
type strip struct {
	x      float64
	slopes []float64
	ridges [][]float32
}

// section is a staff's crossing of one strip; y is its middle line.
type section struct{ x, y, space, slope, score float64 }

func buildStrips(ink *picture.Plane) []strip {
	pageSlope := estimateSlope(ink)
	strips := make([]strip, ink.Width/stripWidth)
	for i := range strips {
		columns := copyColumns(ink, i*stripWidth)
		s := strip{x: (float64(i) + 0.5) * stripWidth}
		for step := -slopeRadius; step <= slopeRadius; step++ {
			slope := pageSlope + float64(step)*slopeStep
			s.slopes, s.ridges = append(s.slopes, slope), append(s.ridges, measureRidges(columns, slope))
		}
		strips[i] = s
	}
	return strips
}

// estimateSlope returns the slope, up to about 27 degrees, at which thin lines are strongest.
func estimateSlope(ink *picture.Plane) float64 {
	const stepCount = 15
	var energies [2*stepCount + 1]float32
	for left := 0; left+stripWidth <= ink.Width; left += 5 * stripWidth {
		columns := copyColumns(ink, left)
		for i := range energies {
			for _, ridge := range measureRidges(columns, float64(i-stepCount)*slopeStep) {
				energies[i] += ridge * ridge * ridge * ridge
			}
		}
	}
	best := stepCount
	for i, energy := range energies {
		if energy > energies[best] {
			best = i
		}
	}
	return float64(best-stepCount) * slopeStep
}

// copyColumns returns the strip that starts at left as contiguous columns, each the mean of two.
func copyColumns(ink *picture.Plane, left int) *picture.Plane {
	columns := picture.NewPlane(ink.Height, stripWidth/2)
	for y := range ink.Height {
		row := ink.GetRow(y)[left:]
		for i := range columns.Height {
			columns.Pixels[i*ink.Height+y] = (row[2*i] + row[2*i+1]) / 2
		}
	}
	return columns
}

// measureRidges averages along slope and compares each row with its neighbours. The square root
// keeps a faint line from being outweighed by a beam.
func measureRidges(columns *picture.Plane, slope float64) []float32 {
	profile := make([]float32, columns.Width)
	for i := range columns.Height {
		shift := int(math.Round(slope * float64(2*i+1-columns.Height)))
		column := columns.GetRow(i)
		for y := max(0, -shift); y < min(len(column), len(column)-shift); y++ {
			profile[y] += column[y+shift]
		}
	}
	ridges := make([]float32, len(profile))
	for y := ridgeOffset; y < len(profile)-ridgeOffset; y++ {
		if ridge := profile[y] - (profile[y-ridgeOffset]+profile[y+ridgeOffset])/2; ridge > 0 {
			ridges[y] = float32(math.Sqrt(float64(ridge) / float64(columns.Height)))
		}
	}
	return ridges
}

// scoreStaff rates five lines, space apart around y: the mean strength of the lines, with most
// weight on the weakest, less that of the gaps.
func scoreStaff(ridges []float32, y, space float64) float64 {
	top := y - 2*space
	if top < 0 || y+2*space >= float64(len(ridges)) {
		return 0
	}
	var sum, gaps float32
	weakest := float32(1)
	for line := range 5 {
		ridge := ridges[int(top+float64(line)*space)]
		if sum += ridge; ridge < weakest {
			weakest = ridge
		}
		if line < 4 {
			gaps += ridges[int(top+(float64(line)+0.5)*space)]
		}
	}
	return float64(0.6*sum/5 + 0.4*weakest - 0.5*gaps/4)
}

// findSection returns the best section near expected, within the given offsets of its y and space.
func (s *strip) findSection(expected section, yRadius, spaceRadius float64) section {
	const yStep, spaceStep = 0.5, 0.125
	best := expected
	best.x, best.score = s.x, 0
	bestMerit := 0.0
	for i, slope := range s.slopes {
		if math.Abs(slope-expected.slope) > 1.6*slopeStep {
			continue
		}
		for dy := -yRadius; dy <= yRadius; dy += yStep {
			for ds := -spaceRadius; ds <= spaceRadius; ds += spaceStep {
				score := scoreStaff(s.ridges[i], expected.y+dy, expected.space+ds)
				if merit := score * (1 - 0.004*dy*dy - 0.02*ds*ds); merit > bestMerit {
					best, bestMerit = section{s.x, expected.y + dy, expected.space + ds, slope, score}, merit
				}
			}
		}
	}
	return best
}

// findSeeds returns the best section in each stretch of the strip that has a clear one.
func (s *strip) findSeeds() []section {
	const stretch, minLine = 3 * workingSpace, 0.15
	var seeds []section
	for top := 0; top < len(s.ridges[0]); top += stretch {
		best := section{}
		for i, ridges := range s.ridges {
			for y := top; y < min(top+stretch, len(ridges)); y++ {
				for space := 0.68 * workingSpace; ridges[y] > minLine && space < 1.5*workingSpace; space += 0.5 {
					if score := scoreStaff(ridges, float64(y)+0.5, space); score > best.score {
						best = section{s.x, float64(y) + 0.5, space, s.slopes[i], score}
					}
				}
			}
		}
		if best.score > minSeedScore {
			seeds = append(seeds, best)
		}
	}
	return seeds
}
