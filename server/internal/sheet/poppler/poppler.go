// Package poppler reads PDF files through poppler's programs, each run with a
// timeout and a memory limit. A failure that the file causes wraps music.ErrUnreadable.
package poppler

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"io"
	"path/filepath"
	"regexp"
	"strconv"
	"strings"
	"time"

	"fermata/server/internal/music"
	"fermata/server/internal/sheet/drawing"
	"fermata/server/internal/subprocess"
)

const (
	timeout        = 30 * time.Second
	maxMemoryBytes = 400 << 20
	maxSVGBytes    = 24 << 20
	maxReportBytes = 8 << 20
)

var pageCountPattern = regexp.MustCompile(`(?m)^Pages:\s+(\d{1,9})$`)

// Document is a PDF file. Page numbers start at 1.
type Document struct {
	path      string
	PageCount int
}

// OpenDocument counts the pages of the PDF at path without interpreting them.
func OpenDocument(ctx context.Context, path string) (*Document, error) {
	// An absolute path cannot be mistaken for an option.
	absolutePath, err := filepath.Abs(path)
	if err != nil {
		return nil, err
	}
	report, err := runProgram(ctx, maxReportBytes, "pdfinfo", absolutePath)
	if err != nil {
		return nil, err
	}
	// The metadata comes first and could imitate the line, so the last match counts.
	matches := pageCountPattern.FindAllSubmatch(report, -1)
	if len(matches) == 0 {
		return nil, fmt.Errorf("%w: pdfinfo reported no page count", music.ErrUnreadable)
	}
	pageCount, err := strconv.Atoi(string(matches[len(matches)-1][1]))
	return &Document{absolutePath, pageCount}, err
}

// ReadShapes returns the vector content of a page, in points.
func (d *Document) ReadShapes(ctx context.Context, page int) ([]drawing.Shape, error) {
	svg, err := runProgram(ctx, maxSVGBytes, "pdftocairo", d.listArguments(page, "-svg", d.path, "-")...)
	if errors.Is(err, subprocess.ErrOutputLimit) {
		return nil, drawing.ErrTooComplex
	} else if err != nil {
		return nil, err
	}
	shapes, err := drawing.ParseSVG(bytes.NewReader(svg))
	if err != nil && !errors.Is(err, drawing.ErrTooComplex) {
		return nil, fmt.Errorf("%w: page %d: %w", music.ErrUnreadable, page, err)
	}
	return shapes, err
}

// HasLargeImage reports whether a page holds an image big enough to be a scan of it.
func (d *Document) HasLargeImage(ctx context.Context, page int) (bool, error) {
	const minScanPixels = 400_000
	report, err := runProgram(ctx, maxReportBytes, "pdfimages", d.listArguments(page, "-list", d.path)...)
	for line := range strings.Lines(string(report)) {
		var pageNumber, imageNumber, width, height int
		var kind string
		if _, err := fmt.Sscan(line, &pageNumber, &imageNumber, &kind, &width, &height); err == nil && width*height >= minScanPixels {
			return true, nil
		}
	}
	return false, err
}

// RenderPage rasterises a page so that its longer side has sidePixels pixels.
func (d *Document) RenderPage(ctx context.Context, page, sidePixels int) (*image.Gray, error) {
	arguments := d.listArguments(page, "-gray", "-cropbox", "-scale-to", strconv.Itoa(sidePixels), d.path)
	output, err := runProgram(ctx, int64((sidePixels+1)*(sidePixels+2)), "pdftoppm", arguments...)
	if err != nil {
		return nil, err
	}
	return parsePGM(output)
}

func parsePGM(data []byte) (*image.Gray, error) {
	var width, height int
	reader := bytes.NewReader(data)
	_, err := fmt.Fscanf(reader, "P5\n%d %d\n255\n", &width, &height)
	if err == nil && (width < 1 || height < 1 || reader.Len()/width != height) {
		err = io.ErrUnexpectedEOF
	}
	if err != nil {
		return nil, fmt.Errorf("%w: parse the output of pdftoppm: %w", music.ErrUnreadable, err)
	}
	return &image.Gray{Pix: data[len(data)-reader.Len():], Stride: width, Rect: image.Rect(0, 0, width, height)}, nil
}

func (d *Document) listArguments(page int, arguments ...string) []string {
	return append([]string{"-f", strconv.Itoa(page), "-l", strconv.Itoa(page)}, arguments...)
}

func runProgram(ctx context.Context, maxBytes int64, program string, arguments ...string) ([]byte, error) {
	command := subprocess.Command{Program: program, Args: arguments, Timeout: timeout, MaxMemoryBytes: maxMemoryBytes}
	output, err := command.Output(ctx, maxBytes)
	if _, isExit := errors.AsType[*subprocess.ExitError](err); isExit || errors.Is(err, subprocess.ErrOutputLimit) {
		return nil, fmt.Errorf("%w: %w", music.ErrUnreadable, err)
	}
	return output, err
}
