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
		voteForSpaces(histogram, findValleys(profile))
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

// valley is a dark line across a profile.
type valley struct{ centre, width, paper float64 }

// voteForSpaces counts each run of about five evenly spaced lines. Longer runs, broad lines and dark
// ground are typical of wood grain, cloth and piano keys.
func voteForSpaces(histogram []float64, valleys []valley) {
	const maxLineCount, maxWidthShare = 7, 0.55
	for first := 0; first+4 < len(valleys); first++ {
		gap := (valleys[first+4].centre - valleys[first].centre) / 4
		last := first
		for last+1 < len(valleys) && math.Abs(valleys[last+1].centre-valleys[last].centre-gap) < 0.1*gap+0.4 {
			last++
		}
		if last < first+4 {
			continue
		}
		if middle := valleys[first+2]; last < first+maxLineCount && gap >= minSpacePixels && gap < maxSpacePixels {
			thinness := max(0.02, maxWidthShare-middle.width/gap)
			// Noise has short periods, so a vote grows with the spacing.
			histogram[getSpaceBin(gap)] += math.Sqrt(gap) * thinness * middle.paper
		}
		first = last
	}
}

// findValleys returns the minima that are distinctly darker than both their sides.
func findValleys(profile []float64) []valley {
	const minDrop, minDropRatio = 8, 0.12
	var valleys []valley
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
			valleys = append(valleys, locateValley(profile[:i+1], lowest, peak))
			peak, lowest = value, -1
		case i-lowest > maxSpacePixels:
			peak, lowest = value, -1
		}
	}
	return valleys
}

// locateValley measures the valley around lowest at half its depth below paper.
func locateValley(profile []float64, lowest int, paper float64) valley {
	level, first := (paper+profile[lowest])/2, lowest
	for first > 0 && profile[first-1] < level {
		first--
	}
	total, moment, end := 0.0, 0.0, first
	for ; end < len(profile) && profile[end] < level; end++ {
		total, moment = total+level-profile[end], moment+(level-profile[end])*float64(end)
	}
	return valley{moment / total, float64(end - first), paper}
}

func getMedian[T float32 | float64](values []T) T {
	sorted := slices.Clone(values)
	slices.Sort(sorted)
	return sorted[len(sorted)/2]
}
