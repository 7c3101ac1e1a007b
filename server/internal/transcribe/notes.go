package transcribe

import (
	"cmp"
	"math"
	"slices"

	"fermata/server/internal/music"
)

const (
	// Peaks from minCandidateProbability count towards the confidence. Those from
	// minOnsetProbability are notes.
	minCandidateProbability = 0.08
	minOnsetProbability     = 0.35
	peakRadius              = 2
	minSoundingProbability  = 0.5
	minNoteFrameCount       = 3
	maxNoteFrameCount       = 400
)

// onset is a peak of one key's onset probability.
type onset struct {
	frame, key  int
	probability float64
}

// findOnsets returns the peaks that reach minProbability, ordered by frame.
func (a activations) findOnsets(minProbability float64) (onsets []onset) {
	for frame := range a {
		for key := range keyCount {
			if value := a[frame][key][onsetOutput].toFloat(); value >= minProbability && a.isPeak(frame, key) {
				onsets = append(onsets, onset{frame, key, value})
			}
		}
	}
	return onsets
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

// findReleaseFrame returns the frame, endFrame at most, at which the note stops sounding.
func (a activations) findReleaseFrame(o onset, endFrame int) int {
	frame := o.frame + minNoteFrameCount
	for frame < endFrame && a[frame][o.key][soundingOutput].toFloat() >= minSoundingProbability {
		frame++
	}
	return frame
}

// extractNotes returns the notes, ordered by onset. Each lasts while it sounds, pedal included.
func (a activations) extractNotes() []music.PerformanceNote {
	var notes []music.PerformanceNote
	nextOnsetFrames := slices.Repeat([]int{len(a)}, keyCount)
	for _, o := range slices.Backward(a.findOnsets(minOnsetProbability)) {
		releaseFrame := a.findReleaseFrame(o, min(nextOnsetFrames[o.key], o.frame+maxNoteFrameCount))
		nextOnsetFrames[o.key] = o.frame
		notes = append(notes, music.PerformanceNote{
			Pitch:       music.MinPitch + o.key,
			OnsetSec:    roundToMillisecond(a.getOnsetSec(o)),
			DurationSec: roundToMillisecond(float64(releaseFrame-o.frame) * frameSec),
			Velocity:    max(1, int(math.Round(127*a[o.frame][o.key][velocityOutput].toFloat()))),
			PartID:      music.PianoPartID,
		})
	}
	slices.SortFunc(notes, func(a, b music.PerformanceNote) int {
		return cmp.Or(cmp.Compare(a.OnsetSec, b.OnsetSec), cmp.Compare(a.Pitch, b.Pitch))
	})
	return notes
}

func roundToMillisecond(seconds float64) float64 {
	return math.Round(seconds*1000) / 1000
}
