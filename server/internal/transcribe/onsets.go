package transcribe

import (
	"math"
	"slices"
)

const (
	minPeakProbability  = 0.15
	minOnsetProbability = 0.4
	peakRadius          = 2
	// A note's own attack does not reach this far before its onset.
	attackFrameCount = 5
)

// On real pianos the network overrates some kinds of onset. These amounts are subtracted from
// their logits. `npm run bench -- transcription` measures their effect.
const (
	basePenalty = 0.7
	// For a key that already sounds, which the thump of another key disturbs.
	restrikePenalty = 1.6
	// For a key at a partial of a simultaneous note, plus an amount for each unit (0-1) by which
	// that note's velocity is higher.
	partialPenalty         = 0.6
	partialVelocityPenalty = 6.0
)

var partialIntervals = []int{12, 19, 24, 28, 31, 34, 36}

// onset is a peak of one key's onset output.
type onset struct {
	frame, key int
	// probability is the chance that the key was really struck.
	probability float64
}

func (o onset) isLikely() bool {
	return o.probability >= minOnsetProbability
}

// findOnsets returns the peaks, unlikely ones included, ordered by frame.
func (a activations) findOnsets() (onsets []onset) {
	for frame := range a {
		for key := range keyCount {
			if value := a[frame][key][onsetOutput].toFloat(); value >= minPeakProbability && a.isPeak(frame, key) {
				odds := value / max(1-value, 0.5/math.MaxUint8) * math.Exp(-a.getPenalty(frame, key))
				onsets = append(onsets, onset{frame, key, odds / (1 + odds)})
			}
		}
	}
	return onsets
}

func (a activations) getPenalty(frame, key int) float64 {
	penalty := basePenalty
	if frame >= attackFrameCount {
		penalty += restrikePenalty * a[frame-attackFrameCount][key][soundingOutput].toFloat()
	}
	velocity := a[frame][key][velocityOutput].toFloat()
	partialPenalties := []float64{0}
	for _, interval := range partialIntervals {
		if key < interval {
			break
		}
		if fundamental := a[frame][key-interval]; fundamental[onsetOutput].toFloat() > 0.5 {
			excess := max(0, fundamental[velocityOutput].toFloat()-velocity)
			partialPenalties = append(partialPenalties, partialPenalty+partialVelocityPenalty*excess)
		}
	}
	return penalty + slices.Max(partialPenalties)
}

// isPeak reports whether no nearby frame has a higher onset probability. The first of equals wins.
func (a activations) isPeak(frame, key int) bool {
	value := a[frame][key][onsetOutput]
	for other := max(0, frame-peakRadius); other < min(len(a), frame+peakRadius+1); other++ {
		if otherValue := a[other][key][onsetOutput]; otherValue > value || otherValue == value && other < frame {
			return false
		}
	}
	return true
}

// getOnsetSec returns the centroid of the peak, which is finer than a frame.
func (a activations) getOnsetSec(o onset) float64 {
	var weightedSum, totalWeight float64
	for frame := max(0, o.frame-peakRadius); frame < min(len(a), o.frame+peakRadius+1); frame++ {
		weight := a[frame][o.key][onsetOutput].toFloat()
		weightedSum += weight * float64(frame)
		totalWeight += weight
	}
	return weightedSum / totalWeight * frameSec
}
