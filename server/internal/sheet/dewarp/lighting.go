package dewarp

import (
	"fermata/server/internal/sheet/picture"
)

// extractInk converts brightness to ink in place: 0 on paper and 1 on the darkest nearby print,
// whatever the shadows and glare.
func extractInk(plane *picture.Plane) {
	const paperCell, paperRadius, inkCell, inkRadius = 4, 5, 2 * workingSpace, 2
	const minPaper, minContrast = 0.04, 0.3
	// A morphological closing removes the print and keeps the edges of shadows.
	paper := filterPlane(filterPlane(poolPlane(plane, paperCell, getMean), paperRadius, getMax), paperRadius, getMin)
	paper = filterPlane(paper, 1, getMean)
	for y := range plane.Height {
		row := plane.GetRow(y)
		for x, value := range row {
			row[x] = 1 - value/max(minPaper, paper.Sample((float64(x)+0.5)/paperCell, (float64(y)+0.5)/paperCell))
		}
	}
	// The closing overestimates noisy paper, which leaves a uniform haze.
	haze := max(0, getMedian(poolPlane(plane, paperCell, func(values []float32) float32 { return values[0] }).Pixels))
	contrast := filterPlane(poolPlane(poolPlane(plane, 2, getMean), inkCell/2, getMax), inkRadius, getMax)
	contrast = filterPlane(contrast, 1, getMean)
	for y := range plane.Height {
		row := plane.GetRow(y)
		for x, value := range row {
			if row[x] = 0; value > haze {
				level := contrast.Sample((float64(x)+0.5)/inkCell, (float64(y)+0.5)/inkCell)
				row[x] = min(1, (value-haze)/max(minContrast, level-haze))
			}
		}
	}
}

// poolPlane reduces each square of size pixels to one.
func poolPlane(source *picture.Plane, size int, reduce func([]float32) float32) *picture.Plane {
	result := picture.NewPlane((source.Width+size-1)/size, (source.Height+size-1)/size)
	values := make([]float32, 0, size)
	for y := range result.Height {
		for x := range result.Width {
			values = values[:0]
			for row := y * size; row < min((y+1)*size, source.Height); row++ {
				values = append(values, reduce(source.GetRow(row)[x*size:min((x+1)*size, source.Width)]))
			}
			result.Pixels[y*result.Width+x] = reduce(values)
		}
	}
	return result
}

// filterPlane applies reduce over a square window, as two transposing passes.
func filterPlane(source *picture.Plane, radius int, reduce func([]float32) float32) *picture.Plane {
	for range 2 {
		result := picture.NewPlane(source.Height, source.Width)
		for y := range source.Height {
			row := source.GetRow(y)
			for x := range row {
				result.Pixels[x*result.Width+y] = reduce(row[max(0, x-radius):min(len(row), x+radius+1)])
			}
		}
		source = result
	}
	return source
}

func getMean(values []float32) (mean float32) {
	for _, value := range values {
		mean += value
	}
	return mean / float32(len(values))
}

func getMax(values []float32) float32 {
	highest := values[0]
	for _, value := range values {
		if value > highest {
			highest = value
		}
	}
	return highest
}

func getMin(values []float32) float32 {
	lowest := values[0]
	for _, value := range values {
		if value < lowest {
			lowest = value
		}
	}
	return lowest
}
