package transcribe

// estimateConfidence returns a value from 0 to 1: the F1 that the notes would have if the onset
// probabilities were exact, times the share of the sound that is piano. That share is read where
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
	return 2 * expectedCorrectCount / (noteCount + expectedPlayedCount) * (1 - interferenceSum/noteCount)
}

func (a activations) getInterference(frame int) (mean float64) {
	for key := range keyCount {
		mean += a[frame][key][interferenceOutput].toFloat() / keyCount
	}
	return mean
}
