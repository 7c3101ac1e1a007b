// Package sheet recognises printed piano music in PDF files and images.
// docs/sheet-music.md describes the stages, which are its subpackages.
package sheet

import (
	"cmp"
	"context"
	"fmt"
	"os"
	"runtime"
	"sync"

	"golang.org/x/sync/errgroup"

	"fermata/server/internal/music"
	"fermata/server/internal/sheet/assemble"
	"fermata/server/internal/sheet/layout"
	"fermata/server/internal/sheet/poppler"
	"fermata/server/internal/sheet/symbol"
	"fermata/server/internal/sourcetype"
)

const (
	// MaxPageCount is the limit on the pages of one score.
	MaxPageCount = sourcetype.MaxPartCount
	// maxConcurrentPages bounds the memory of a conversion.
	maxConcurrentPages = 3
	// missingPageConfidence is below the 0.6 at which the app warns.
	missingPageConfidence = 0.5
)

// Result is a recognised score, with a confidence and the bars to check.
type Result = assemble.Result

type pageReader struct {
	// read decodes and reads one page. A photograph of an open book gives two.
	read func(ctx context.Context) ([]symbol.Page, error)
	// expectsMusic is true for an image, which the user chose. A PDF can have covers and pages of text.
	expectsMusic bool
}

// Recognize reads the files at paths as the pages of one score, in order. Each
// is a PDF, PNG, JPEG or WebP, whatever its name. onProgress, if not nil,
// receives values from 0 to 1. An error that the files cause wraps a
// music.InputError, and all limits are checked before any page is decoded.
func Recognize(ctx context.Context, paths []string, onProgress func(float64)) (Result, error) {
	readers, err := listPages(ctx, paths)
	if err != nil {
		return Result{}, err
	}
	readings, err := readPages(ctx, readers, onProgress)
	if err != nil {
		return Result{}, err
	}
	var systems []layout.System
	var firstPage symbol.Page
	isPageMissing := false
	for i, pages := range readings {
		previousCount := len(systems)
		for _, page := range pages {
			if len(systems) == 0 {
				firstPage = page
			}
			systems = append(systems, layout.ReadSystems(page)...)
		}
		isPageMissing = isPageMissing || (readers[i].expectsMusic && len(systems) == previousCount)
	}
	result := assemble.BuildScore(systems)
	if isPageMissing {
		result.Confidence = min(result.Confidence, missingPageConfidence)
	}
	if len(result.Score.Notes) == 0 {
		return Result{}, fmt.Errorf("%w: %d systems on %d pages", music.ErrNoNotes, len(systems), len(readers))
	}
	assemble.ApplyHeading(&result.Score, firstPage)
	return result, nil
}

// readPages runs the readers concurrently, and returns their results in order.
func readPages(ctx context.Context, readers []pageReader, onProgress func(float64)) ([][]symbol.Page, error) {
	readings := make([][]symbol.Page, len(readers))
	group, groupCtx := errgroup.WithContext(ctx)
	group.SetLimit(min(runtime.GOMAXPROCS(0), maxConcurrentPages))
	var mutex sync.Mutex
	readCount := 0
	for i, reader := range readers {
		group.Go(func() (err error) {
			if err = groupCtx.Err(); err == nil {
				readings[i], err = reader.read(groupCtx)
			}
			if err != nil {
				return fmt.Errorf("page %d: %w", i+1, err)
			}
			mutex.Lock()
			defer mutex.Unlock()
			if readCount++; onProgress != nil {
				onProgress(float64(readCount) / float64(len(readers)))
			}
			return nil
		})
	}
	err := group.Wait()
	return readings, cmp.Or(ctx.Err(), err)
}

func listPages(ctx context.Context, paths []string) ([]pageReader, error) {
	var readers []pageReader
	for _, path := range paths {
		sourceType, err := sourcetype.Detect([]string{path}, os.Open)
		if err != nil {
			return nil, err
		}
		if sourceType != sourcetype.PDF {
			if err := checkImage(path); err != nil {
				return nil, err
			}
			read := func(ctx context.Context) ([]symbol.Page, error) { return readImageFile(ctx, path) }
			readers = append(readers, pageReader{read: read, expectsMusic: true})
		} else {
			document, err := poppler.OpenDocument(ctx, path)
			if err != nil {
				return nil, err
			}
			for number := 1; number <= min(document.PageCount, MaxPageCount+1); number++ {
				read := func(ctx context.Context) ([]symbol.Page, error) { return readPDFPage(ctx, document, number) }
				readers = append(readers, pageReader{read: read})
			}
		}
		if len(readers) > MaxPageCount {
			return nil, fmt.Errorf("%w: more than %d pages", music.ErrTooLong, MaxPageCount)
		}
	}
	return readers, nil
}
