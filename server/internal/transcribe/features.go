package transcribe

import (
	"math"
	"slices"

	"fermata/server/internal/nn"
)

// The features equal those of compute_features in training/audio/transcriber.py.
const (
	framesPerStep     = 2
	contextFrameCount = 3
	dynamicRangeDB    = 80
	bandChannelCount  = windowCount + len(rises)
	harmonicLength    = bandsPerSemitone * bandChannelCount
	// paddingBandCount covers the largest of bandOffsets.
	paddingBandCount = 120
)

// rises are differences in level between two frames, relative to the step's first frame.
var rises = [...]struct{ window, earlier, later int }{
	{longWindow, -1, 1}, {longWindow, -3, 3}, {shortWindow, -1, 0}, {shortWindow, 0, 1},
}

var bandOffsets = getBandOffsets(1./3, 1./2, 2./3, 0.944, 1, 1.059, 3./2, 2, 3, 4, 5, 6, 7, 8, 9, 10)

func getBandOffsets(frequencyRatios ...float64) (offsets []int) {
	for _, ratio := range frequencyRatios {
		offsets = append(offsets, int(math.Round(12*bandsPerSemitone*math.Log2(ratio))))
	}
	return offsets
}

// scaledFrame holds band levels relative to the reference, from -2 (the floor) to about 2.
type scaledFrame [windowCount][bandCount]float32

// frameReader computes the frames of one recording. It is not safe for concurrent use.
type frameReader struct {
	samples     []float32
	referenceDB float32
	analyzer    analyzer
	bank        *filterbank
	frames      []scaledFrame
}

func newFrameReader(samples []float32, c calibration) *frameReader {
	return &frameReader{samples: samples, referenceDB: c.referenceDB, bank: newFilterbank(c.tuningCents)}
}

// readFrames returns the frames from firstFrame to endFrame, valid until the next call.
// Frames outside the recording are at the floor.
func (r *frameReader) readFrames(firstFrame, endFrame int) []scaledFrame {
	r.frames = slices.Grow(r.frames[:0], endFrame-firstFrame)
	frames := r.frames[:endFrame-firstFrame]
	for index := range frames {
		frame := firstFrame + index
		isInside := frame >= 0 && frame < len(r.samples)/hopLength
		powers := r.analyzer.computePowers(r.samples, frame)
		for window := range windowCount {
			for band, level := range r.bank.computeLevels(&powers[window]) {
				relativeDB := float32(-dynamicRangeDB)
				if isInside {
					relativeDB = max(level-r.referenceDB, relativeDB)
				}
				frames[index][window][band] = relativeDB/20 + 2
			}
		}
	}
	return frames
}

// computeStepFeatures writes one row of features: for each key, the channels of the bands at its
// partials. The step starts at frames[contextFrameCount].
func computeStepFeatures(features *nn.Tensor, frames []scaledFrame) {
	var channels [(bandCount + 2*paddingBandCount) * bandChannelCount]float32
	for band := range bandCount {
		values := channels[(paddingBandCount+band)*bandChannelCount:]
		for window := range windowCount {
			values[window] = frames[contextFrameCount][window][band]
		}
		for index, rise := range rises {
			earlier, later := &frames[contextFrameCount+rise.earlier], &frames[contextFrameCount+rise.later]
			values[windowCount+index] = 3 * max(0, later[rise.window][band]-earlier[rise.window][band])
		}
	}
	features.Resize(1, keyCount, len(bandOffsets)*harmonicLength)
	for key := range keyCount {
		for index, offset := range bandOffsets {
			band := paddingBandCount + key*bandsPerSemitone + offset
			copy(features.Cell(0, key)[index*harmonicLength:][:harmonicLength], channels[band*bandChannelCount:])
		}
	}
}
