package transcribe

import "math"

// With this exponent, other sound of a sixth of the energy takes the confidence below 0.6.
const pianoShareExponent = 3

// estimateConfidence returns a value from 0 to 1: the F1 that the notes would have if the onset
// probabilities were exact, times a power of the piano's share of the sound. That share is read where
// notes start, so silence, applause and talk around the music do not count.
func (a activations) estimateConfidence(onsets []onset) float64 {
	var noteCount, expectedCorrectCount, expectedPlayedCount, interferenceSum float64
	for _, o := range onsets {
		expectedPlayedCount += o.probability
		if o.isLikely() {
			noteCount++
			expectedCorrectCount += o.probability
			interferenceSum += a.getInterference(o.frame)
		}
	}
	if noteCount == 0 {
		return 0
	}
	expectedF1 := 2 * expectedCorrectCount / (noteCount + expectedPlayedCount)
	return expectedF1 * math.Pow(1-interferenceSum/noteCount, pianoShareExponent)
}

func (a activations) getInterference(frame int) (mean float64) {
	for key := range keyCount {
		mean += a[frame][key][interferenceOutput].toFloat() / keyCount
	}
	return mean
}
