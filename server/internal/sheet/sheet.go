// Package sheet recognises printed piano music in PDF files and images.
// docs/sheet-music.md describes the stages, which are its subpackages.
package sheet

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"strings"

	"fermata/server/internal/music"
	"fermata/server/internal/sheet/assemble"
	"fermata/server/internal/sheet/layout"
	"fermata/server/internal/sheet/poppler"
	"fermata/server/internal/sheet/symbol"
)

// MaxPageCount is the limit on the pages of one score.
const MaxPageCount = 50

// Result is a recognised score, with a confidence and the bars to check.
type Result = assemble.Result

// pageReader decodes and reads one page. A photograph of an open book gives two.
type pageReader func(ctx context.Context) ([]symbol.Page, error)

// Recognize reads the files at paths as the pages of one score, in order. Each
// is a PDF, PNG, JPEG or WebP, whatever its name. onProgress, if not nil,
// receives values from 0 to 1. An error that the files cause wraps a
// music.InputError, and all limits are checked before any page is decoded.
func Recognize(ctx context.Context, paths []string, onProgress func(float64)) (Result, error) {
	readers, err := listPages(ctx, paths)
	if err != nil {
		return Result{}, err
	}
	var systems []layout.System
	var firstPage symbol.Page
	for i, readPage := range readers {
		pages, err := readPage(ctx)
		if err = errors.Join(err, ctx.Err()); err != nil {
			return Result{}, fmt.Errorf("page %d: %w", i+1, err)
		}
		for _, page := range pages {
			if len(systems) == 0 {
				firstPage = page
			}
			systems = append(systems, layout.ReadSystems(page)...)
		}
		if onProgress != nil {
			onProgress(float64(i+1) / float64(len(readers)))
		}
	}
	result := assemble.BuildScore(systems)
	if len(result.Score.Notes) == 0 {
		return Result{}, fmt.Errorf("%w: %d systems on %d pages", music.ErrNoNotes, len(systems), len(readers))
	}
	assemble.ApplyHeading(&result.Score, firstPage)
	return result, nil
}

func listPages(ctx context.Context, paths []string) ([]pageReader, error) {
	var readers []pageReader
	for _, path := range paths {
		isPDF, err := hasPDFHeader(path)
		if err != nil {
			return nil, err
		}
		if !isPDF {
			if err := checkImage(path); err != nil {
				return nil, err
			}
			readers = append(readers, func(ctx context.Context) ([]symbol.Page, error) { return readImageFile(ctx, path) })
		} else {
			document, err := poppler.OpenDocument(ctx, path)
			if err != nil {
				return nil, err
			}
			for number := 1; number <= min(document.PageCount, MaxPageCount+1); number++ {
				readers = append(readers, func(ctx context.Context) ([]symbol.Page, error) { return readPDFPage(ctx, document, number) })
			}
		}
		if len(readers) > MaxPageCount {
			return nil, fmt.Errorf("%w: more than %d pages", music.ErrTooLong, MaxPageCount)
		}
	}
	return readers, nil
}

// hasPDFHeader searches the first kilobyte, as PDF viewers do.
func hasPDFHeader(path string) (bool, error) {
	file, err := os.Open(path)
	if err != nil {
		return false, err
	}
	defer file.Close()
	prefix, err := io.ReadAll(io.LimitReader(file, 1024))
	return strings.Contains(string(prefix), "%PDF-"), err
}
