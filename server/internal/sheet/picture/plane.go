package picture

import (
	"image"
	"math"
)

// Plane is a single-channel image. Pixel (x, y) covers the unit square from that point.
type Plane struct {
	Width, Height int
	Pixels        []float32
}

// NewPlane returns a plane of zeros.
func NewPlane(width, height int) *Plane {
	return &Plane{width, height, make([]float32, width*height)}
}

// GetRow returns row y without copying.
func (p *Plane) GetRow(y int) []float32 { return p.Pixels[y*p.Width : (y+1)*p.Width] }

// Sample interpolates bilinearly. Outside the plane it repeats the edge.
func (p *Plane) Sample(x, y float64) float32 {
	x, y = clampCoordinate(x-0.5, p.Width), clampCoordinate(y-0.5, p.Height)
	left, top := int(x), int(y)
	right, bottom := min(left+1, p.Width-1), min(top+1, p.Height-1)
	fx, fy := float32(x-float64(left)), float32(y-float64(top))
	upper, lower := p.Pixels[top*p.Width:], p.Pixels[bottom*p.Width:]
	above := upper[left] + fx*(upper[right]-upper[left])
	return above + fy*(lower[left]+fx*(lower[right]-lower[left])-above)
}

// clampCoordinate also maps NaN to 0.
func clampCoordinate(value float64, size int) float64 {
	if value > float64(size-1) {
		return float64(size - 1)
	} else if value > 0 {
		return value
	}
	return 0
}

// tap is the run of source pixels, and their weights, that makes one output pixel.
type tap struct {
	first   int
	weights []float32
}

// Resize scales source by factor, with antialiasing, to values from 0 to 1.
func Resize(source *image.Gray, factor float64) *Plane {
	columns, rows := computeTaps(source.Rect.Dx(), factor), computeTaps(source.Rect.Dy(), factor)
	result := NewPlane(len(columns), len(rows))
	blended := make([]float32, source.Rect.Dx())
	for y, row := range rows {
		clear(blended)
		for i, weight := range row.weights {
			for x, value := range source.Pix[(row.first+i)*source.Stride:][:len(blended)] {
				blended[x] += weight * float32(value)
			}
		}
		for x, column := range columns {
			var sum float32
			for i, weight := range column.weights {
				sum += weight * blended[column.first+i]
			}
			result.Pixels[y*result.Width+x] = sum / 255
		}
	}
	return result
}

func computeTaps(size int, factor float64) []tap {
	radius := max(1, 1/factor)
	taps := make([]tap, max(1, int(float64(size)*factor)))
	for i := range taps {
		centre := min((float64(i)+0.5)/factor, float64(size)-0.5) - 0.5
		first := max(0, int(math.Ceil(centre-radius)))
		var weights []float32
		var total float32
		for j := first; j < size && float64(j) < centre+radius; j++ {
			weight := float32(1 - math.Abs(float64(j)-centre)/radius)
			weights, total = append(weights, weight), total+weight
		}
		for j := range weights {
			weights[j] /= total
		}
		taps[i] = tap{first, weights}
	}
	return taps
}
