package transcribe

import (
	"cmp"
	"math"
	"slices"

	"fermata/server/internal/music"
)

const (
	minSoundingProbability = 0.5
	minNoteFrameCount      = 3
	maxNoteFrameCount      = 400
)

// findReleaseFrame returns the frame, endFrame at most, at which the note stops sounding.
func (a activations) findReleaseFrame(o onset, endFrame int) int {
	frame := o.frame + minNoteFrameCount
	for frame < endFrame && a[frame][o.key][soundingOutput].toFloat() >= minSoundingProbability {
		frame++
	}
	return frame
}

// extractNotes returns a note for each likely onset, in order. Each lasts while it sounds, pedal included.
func (a activations) extractNotes(onsets []onset) []music.PerformanceNote {
	var notes []music.PerformanceNote
	nextOnsetFrames := slices.Repeat([]int{len(a)}, keyCount)
	for _, o := range slices.Backward(onsets) {
		if !o.isLikely() {
			continue
		}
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
