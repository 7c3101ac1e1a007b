package transcribe

// estimateF1 returns the F1 that the notes would have if the onset probabilities were exact.
func (a activations) estimateF1() float64 {
	var expectedCorrect, expectedPlayed, reported float64
	for _, o := range a.findOnsets(minCandidateProbability) {
		expectedPlayed += o.probability
		if o.probability >= minOnsetProbability {
			expectedCorrect += o.probability
			reported++
		}
	}
	return 2 * expectedCorrect / max(1, reported+expectedPlayed)
}

// estimateInterference returns the share of the sound that is not piano, where notes start.
// Silence, applause and talk around the music therefore do not count.
func (a activations) estimateInterference() float64 {
	onsets := a.findOnsets(minOnsetProbability)
	var sum float64
	for _, o := range onsets {
		for key := range keyCount {
			sum += a[o.frame][key][interferenceOutput].toFloat()
		}
	}
	return sum / float64(max(1, len(onsets))*keyCount)
}

// estimateConfidence returns a value from 0 to 1 that follows the onset F1 of the notes.
func (a activations) estimateConfidence() float64 {
	return a.estimateF1() * (1 - a.estimateInterference())
}
