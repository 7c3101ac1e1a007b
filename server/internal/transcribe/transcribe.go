// Package transcribe converts a piano recording to notes. docs/transcription.md describes it.
package transcribe

import (
	"context"
	"fmt"

	"fermata/server/internal/music"
)

const (
	minNoteCount = 3
	// Notes that fall below both limits are stray detections in speech or noise.
	minConfidence  = 0.25
	minNotesPerSec = 0.5
)

// Result is a transcription.
type Result struct {
	Performance music.Performance
	// Confidence is in the range 0-1. Clean solo piano exceeds 0.6.
	Confidence float64
}

// File transcribes the audio file at path, whatever its extension. It calls onProgress with
// increasing values up to 1, from one goroutine at a time. An error that the file causes wraps
// music.ErrUnreadable, music.ErrTooLong or music.ErrNoNotes.
func File(ctx context.Context, path string, onProgress func(float64)) (Result, error) {
	network, err := loadNetwork()
	if err != nil {
		return Result{}, err
	}
	samples, err := decodeAudio(ctx, path)
	if err != nil {
		return Result{}, err
	}
	activations, err := network.computeActivations(ctx, samples, calibrate(samples), onProgress)
	if err != nil {
		return Result{}, err
	}
	onsets := activations.findOnsets()
	notes, confidence := activations.extractNotes(onsets), activations.estimateConfidence(onsets)
	isSparse := float64(len(notes)) < minNotesPerSec*float64(len(samples))/sampleRate
	if len(notes) < minNoteCount || isSparse && confidence < minConfidence {
		return Result{}, fmt.Errorf("%w: found %d notes with confidence %.2f", music.ErrNoNotes, len(notes), confidence)
	}
	return Result{music.Performance{Parts: music.PianoParts(), Notes: notes}, confidence}, nil
}
