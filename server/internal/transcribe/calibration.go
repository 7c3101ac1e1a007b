package transcribe

import (
	"math"
	"math/cmplx"
	"slices"
)

const (
	calibrationFrameStride = 4
	referencePercentile    = 0.95
	// A recording that is mostly silent still gets a reference near its notes.
	maxHeadroomDB = 15
	// About 200-1600 Hz, where partials are resolved and string stiffness has not yet sharpened them.
	firstTuningBin, endTuningBin = 25, 205
	minPeakToValleyRatio         = 30
	// Partials of a piano in tune lie this far above equal temperament on average.
	inharmonicityCents = 2
)

// calibration is what makes the network's input independent of tuning and loudness.
type calibration struct {
	// tuningCents is the distance from A440, within about 50 cents.
	tuningCents float64
	// referenceDB is the level of the recording's loud frames.
	referenceDB float32
}

func calibrate(samples []float32) calibration {
	analyzer, bank := new(analyzer), newFilterbank(0)
	var tuningSum complex128
	var peakLevels []float32
	for frame := 0; frame <= len(samples)/hopLength; frame += calibrationFrameStride {
		powers := &analyzer.computePowers(samples, frame)[longWindow]
		tuningSum += sumPeakDeviations(powers)
		levels := bank.computeLevels(powers)
		peakLevels = append(peakLevels, slices.Max(levels[:]))
	}
	slices.Sort(peakLevels)
	last := len(peakLevels) - 1
	return calibration{
		tuningCents: 100*cmplx.Phase(tuningSum)/(2*math.Pi) - inharmonicityCents,
		referenceDB: max(peakLevels[int(referencePercentile*float64(last))], peakLevels[last]-maxHeadroomDB),
	}
}

// sumPeakDeviations adds one phasor for each spectral peak. A semitone is a full turn.
func sumPeakDeviations(powers *[binCount]float64) (sum complex128) {
	for bin := firstTuningBin; bin < endTuningBin; bin++ {
		power := powers[bin]
		if power <= max(powers[bin-1], powers[bin+1], minPeakToValleyRatio*min(powers[bin-3], powers[bin+3])) {
			continue
		}
		below := math.Log((powers[bin-1] + minPower) / (power + minPower))
		above := math.Log((powers[bin+1] + minPower) / (power + minPower))
		if below+above == 0 {
			continue
		}
		position := float64(bin) + (below-above)/(2*(below+above))
		cents := 1200 * math.Log2(position*sampleRate/fftLength/440)
		sum += cmplx.Rect(math.Sqrt(power), 2*math.Pi*cents/100)
	}
	return sum
}
