// Package sourcetype classifies uploads by content, never by file name.
package sourcetype

import (
	"bytes"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"

	"fermata/server/internal/music"
)

// Type is the song's sourceType in the API.
type Type string

// The values of Type.
const (
	Audio Type = "audio"
	PDF   Type = "pdf"
	Image Type = "image"
)

// MaxPartCount is the maximum number of page images in one upload.
const MaxPartCount = 50

// PDF readers accept the header anywhere in the first 1024 bytes.
const headerBytes = 1024

// Detect classifies the parts of one upload, which it opens with open. Content
// that is neither an image nor a PDF is Audio, and the audio decoder validates it.
func Detect[Part any, File io.ReadCloser](parts []Part, open func(Part) (File, error)) (Type, error) {
	if len(parts) > MaxPartCount {
		return "", fmt.Errorf("%w: %d parts exceed the limit of %d", music.ErrTooLong, len(parts), MaxPartCount)
	}
	types := make([]Type, len(parts))
	for index, part := range parts {
		file, err := open(part)
		if err != nil {
			return "", fmt.Errorf("open part %d: %w", index, err)
		}
		header, err := io.ReadAll(io.LimitReader(file, headerBytes))
		_ = file.Close()
		if err != nil {
			return "", fmt.Errorf("read part %d: %w", index, err)
		}
		if len(header) == 0 {
			return "", fmt.Errorf("%w: part %d is empty", music.ErrUnreadable, index)
		}
		types[index] = classifyHeader(header)
	}
	if len(types) > 1 && slices.ContainsFunc(types, func(partType Type) bool { return partType != Image }) {
		return "", fmt.Errorf("%w: multiple parts must all be images, got %v", music.ErrUnreadable, types)
	}
	return types[0], nil
}

func classifyHeader(header []byte) Type {
	switch {
	case strings.HasPrefix(http.DetectContentType(header), "image/"):
		return Image
	case bytes.Contains(header, []byte("%PDF-")):
		return PDF
	default:
		return Audio
	}
}
