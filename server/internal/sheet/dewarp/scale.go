package dewarp

import (
	"image"
	"math"
	"slices"
)

const (
	minSpacePixels = 3.5
	maxSpacePixels = 120
	// spaceBinRatio is the ratio between neighbouring bins of the histogram of staff spaces.
	spaceBinRatio = 1.02
)

// estimateSpace returns the commonest spacing of five evenly spaced thin dark lines, in pixels,
// along the columns of source, or along its rows if isSideways. support counts the evidence.
func estimateSpace(source *image.Gray, isSideways bool) (space, support float64) {
	const probeCount, probeWidth = 160, 4
	length, breadth, step, sideStep := source.Rect.Dy(), source.Rect.Dx(), source.Stride, 1
	if isSideways {
		length, breadth, step, sideStep = breadth, length, sideStep, step
	}
	histogram := make([]float64, getSpaceBin(maxSpacePixels)+1)
	profile := make([]float64, length)
	for start := 0; start+probeWidth <= breadth; start += max(probeWidth, breadth/probeCount) {
		for i := range profile {
			sum := 0
			for side := range probeWidth {
				sum += int(source.Pix[i*step+(start+side)*sideStep])
			}
			profile[i] = float64(sum) / probeWidth
		}
		valleys := findValleys(profile)
		for i := 4; i < len(valleys); i++ {
			gap := (valleys[i] - valleys[i-4]) / 4
			if gap >= minSpacePixels && gap < maxSpacePixels && isEvenlySpaced(valleys[i-4:i+1], gap) {
				// Noise and halftone screens have short periods, so a vote counts by the length it covers.
				histogram[getSpaceBin(gap)] += gap
			}
		}
	}
	const halfWindow = 3
	for centre := halfWindow; centre < len(histogram)-halfWindow; centre++ {
		total, moment := 0.0, 0.0
		for bin := centre - halfWindow; bin <= centre+halfWindow; bin++ {
			total, moment = total+histogram[bin], moment+histogram[bin]*(float64(bin)+0.5)
		}
		if total > support {
			space, support = math.Pow(spaceBinRatio, moment/total), total
		}
	}
	return space, support
}

func getSpaceBin(space float64) int { return int(math.Log(space) / math.Log(spaceBinRatio)) }

func isEvenlySpaced(positions []float64, gap float64) bool {
	for i := range positions[1:] {
		if math.Abs(positions[i+1]-positions[i]-gap) > 0.1*gap+0.4 {
			return false
		}
	}
	return true
}

// findValleys returns the centres of the minima that are distinctly darker than both their sides.
func findValleys(profile []float64) []float64 {
	const minDrop, minDropRatio = 8, 0.12
	var valleys []float64
	peak, lowest := 0.0, -1
	for i, value := range profile {
		threshold := max(minDrop, minDropRatio*peak)
		switch {
		case lowest < 0 && value < peak-threshold:
			lowest = i
		case lowest < 0:
			peak = max(peak, value)
		case value < profile[lowest]:
			lowest = i
		case value > profile[lowest]+max(threshold, (peak-profile[lowest])/2):
			valleys = append(valleys, locateValley(profile[:i+1], lowest, (peak+profile[lowest])/2))
			peak, lowest = value, -1
		case i-lowest > maxSpacePixels:
			peak, lowest = value, -1
		}
	}
	return valleys
}

// locateValley returns the centroid of the run below level that contains lowest.
func locateValley(profile []float64, lowest int, level float64) float64 {
	first := lowest
	for first > 0 && profile[first-1] < level {
		first--
	}
	total, moment := 0.0, 0.0
	for i := first; i < len(profile) && profile[i] < level; i++ {
		total, moment = total+level-profile[i], moment+(level-profile[i])*float64(i)
	}
	return moment / total
}

func getMedian[T float32 | float64](values []T) T {
	sorted := slices.Clone(values)
	slices.Sort(sorted)
	return sorted[len(sorted)/2]
}
