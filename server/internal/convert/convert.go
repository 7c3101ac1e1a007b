// Package convert turns a recording, a PDF or page images into a lesson.
package convert

import (
	"context"
	"errors"
	"fmt"
	"os"

	"fermata/server/internal/lesson"
	"fermata/server/internal/music"
	"fermata/server/internal/sheet"
	"fermata/server/internal/sourcetype"
	"fermata/server/internal/subprocess"
	"fermata/server/internal/transcribe"
)

// recognitionShare is the share of the progress that precedes arranging.
const recognitionShare = 0.75

// Files converts one recording, one PDF, or images in page order, and reports
// progress from 0 to 1. An error that the input causes wraps a music.InputError.
func Files(ctx context.Context, paths []string, onProgress func(float64)) (music.Conversion, error) {
	conversion, err := recognizeSource(ctx, paths, func(progress float64) { onProgress(progress * recognitionShare) })
	if errors.Is(err, subprocess.ErrTimeout) {
		err = fmt.Errorf("%w: %w", music.ErrTooLong, err)
	}
	if err != nil {
		return music.Conversion{}, err
	}
	conversion.Lesson, err = lesson.Build(ctx, conversion.Source, func(progress float64) {
		onProgress(recognitionShare + progress*(1-recognitionShare))
	})
	return conversion, err
}

// recognizeSource returns a Conversion without its Lesson.
func recognizeSource(ctx context.Context, paths []string, onProgress func(float64)) (music.Conversion, error) {
	sourceType, err := sourcetype.Detect(paths, os.Open)
	if err != nil {
		return music.Conversion{}, err
	}
	if sourceType == sourcetype.Audio {
		result, err := transcribe.File(ctx, paths[0], onProgress)
		if err != nil {
			return music.Conversion{}, err
		}
		return createConversion(result.Performance, result.Confidence, nil)
	}
	result, err := sheet.Recognize(ctx, paths, onProgress)
	if err != nil {
		return music.Conversion{}, err
	}
	return createConversion(result.Score, result.Confidence, result.LowConfidenceBars)
}

func createConversion(source music.Source, confidence float64, lowConfidenceBars []int) (music.Conversion, error) {
	sourceJSON, err := source.MarshalJSON()
	if err != nil {
		return music.Conversion{}, fmt.Errorf("encode source: %w", err)
	}
	// The copy encodes as [], never as null.
	return music.Conversion{Source: sourceJSON, Confidence: confidence, LowConfidenceBars: append([]int{}, lowConfidenceBars...)}, nil
}
