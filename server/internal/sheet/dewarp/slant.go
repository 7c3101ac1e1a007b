package dewarp

import (
	"math"

	"gonum.org/v1/gonum/mat"

	"fermata/server/internal/sheet/picture"
)

const slantTermCount = 9

// slantField gives dx/dy of the page's vertical direction, which perspective and curl make vary.
// It is a polynomial in coordinates scaled to the image.
type slantField struct {
	width, height float64
	base          float64
	coefficients  [slantTermCount]float64
}

func (f *slantField) getTerms(x, y float64) [slantTermCount]float64 {
	u, v := 2*x/f.width-1, 2*y/f.height-1
	return [...]float64{1, u, v, u * v, u * u, v * v, u * u * u, u * u * v, u * v * v}
}

func (f *slantField) getSlant(x, y float64) float64 {
	slant := f.base
	for i, term := range f.getTerms(x, y) {
		slant += term * f.coefficients[i]
	}
	return slant
}

// fitSlantField measures the stems and bar lines along every staff, and fits the field robustly.
func fitSlantField(ink *picture.Plane, tracks []track) *slantField {
	const sampleStep, passCount, ridgePenalty = 10 * workingSpace, 5, 0.01
	type sample struct{ x, y, slant float64 }
	var samples []sample
	var slants []float64
	for _, t := range tracks {
		for x := t.getLeft() + sampleStep/2; x < t.getRight(); x += sampleStep {
			s := t.interpolate(x)
			slant := measureSlant(ink, s, sampleStep)
			samples, slants = append(samples, sample{x, s.y, slant}), append(slants, slant)
		}
	}
	field := &slantField{width: float64(ink.Width), height: float64(ink.Height), base: getMedian(slants)}
	for pass := range passCount {
		normal, target := mat.NewSymDense(slantTermCount, nil), mat.NewVecDense(slantTermCount, nil)
		for i := range slantTermCount {
			normal.SetSym(i, i, ridgePenalty*float64(1+2*i))
		}
		for _, s := range samples {
			residual := (s.slant - field.getSlant(s.x, s.y)) / (0.08 / float64(1+pass))
			weight := 1 / (1 + residual*residual)
			terms := field.getTerms(s.x, s.y)
			row := mat.NewVecDense(slantTermCount, terms[:])
			normal.SymRankOne(normal, weight*weight, row)
			target.AddScaledVec(target, weight*weight*(s.slant-field.base), row)
		}
		var solution mat.VecDense
		if solution.SolveVec(normal, target) != nil {
			break
		}
		copy(field.coefficients[:], solution.RawVector().Data)
	}
	return field
}

// measureSlant returns the dx/dy at which thin upright lines around the section are sharpest.
func measureSlant(ink *picture.Plane, s section, width int) float64 {
	const stepCount, step, rowCount, offset = 20, 0.0125, 24, 3
	const margin = int(stepCount*step*4*workingSpace) + 2
	// Rows follow the staff, and columns are perpendicular to it.
	rows := picture.NewPlane(width+2*margin, rowCount)
	getDepth := func(row int) float64 { return (float64(row)/(rowCount-1) - 0.5) * 8 * workingSpace }
	for y := range rowCount {
		for x := range rows.Width {
			dx, dy := float64(x-rows.Width/2), getDepth(y)
			rows.Pixels[y*rows.Width+x] = ink.Sample(s.x+dx-s.slope*dy, s.y+dy+s.slope*dx)
		}
	}
	best, bestEnergy := 0.0, float32(0)
	profile := make([]float32, width)
	for i := -stepCount; i <= stepCount; i++ {
		clear(profile)
		for y := range rowCount {
			shift := float64(margin) + float64(i)*step*getDepth(y)
			row, fraction := rows.GetRow(y)[int(shift):], float32(shift-math.Floor(shift))
			for x := range profile {
				profile[x] += row[x] + fraction*(row[x+1]-row[x])
			}
		}
		var energy float32
		for x := offset; x < width-offset; x++ {
			if ridge := profile[x] - (profile[x-offset]+profile[x+offset])/2; ridge > 0 {
				energy += ridge * ridge * ridge
			}
		}
		if energy > bestEnergy {
			best, bestEnergy = float64(i)*step, energy
		}
	}
	return (best - s.slope) / (1 + best*s.slope)
}
