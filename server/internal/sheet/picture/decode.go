// Package picture decodes image files to greyscale and resamples them.
package picture

import (
	"bufio"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	_ "image/jpeg" // Registers the format.
	_ "image/png"  // Registers the format.
	"io"

	_ "golang.org/x/image/webp" // Registers the format.

	"fermata/server/internal/music"
)

// MaxPixelCount is the limit on an image's width times its height.
const MaxPixelCount = 100_000_000

// CheckHeader reads only the image's header. It returns music.ErrUnreadable for
// an unknown format and music.ErrTooLong for more than MaxPixelCount pixels.
func CheckHeader(reader io.Reader) error {
	config, _, err := image.DecodeConfig(bufio.NewReader(reader))
	if err != nil {
		return fmt.Errorf("%w: %w", music.ErrUnreadable, err)
	}
	limit := int64(MaxPixelCount)
	if config.ColorModel == color.RGBA64Model || config.ColorModel == color.NRGBA64Model {
		limit /= 2 // 16-bit colour takes twice the memory.
	}
	if int64(config.Width)*int64(config.Height) > limit {
		return fmt.Errorf("%w: %d x %d pixels exceed %d", music.ErrTooLong, config.Width, config.Height, limit)
	}
	return nil
}

// Decode returns the image in grey, on white where it is transparent, and turned as its EXIF
// orientation says.
func Decode(file io.ReadSeeker) (*image.Gray, error) {
	rewind := func() error {
		_, err := file.Seek(0, io.SeekStart)
		return err
	}
	if err := errors.Join(CheckHeader(file), rewind()); err != nil {
		return nil, err
	}
	orientation := readOrientation(bufio.NewReader(file))
	if err := rewind(); err != nil {
		return nil, err
	}
	decoded, _, err := image.Decode(bufio.NewReader(file))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", music.ErrUnreadable, err)
	}
	return Orient(convertToGray(decoded), orientation), nil
}

func convertToGray(source image.Image) *image.Gray {
	switch source := source.(type) {
	case *image.Gray:
		return source
	case *image.YCbCr:
		return &image.Gray{Pix: source.Y, Stride: source.YStride, Rect: source.Rect}
	}
	bounds := source.Bounds()
	gray := image.NewGray(image.Rectangle{Max: bounds.Size()})
	row := image.NewRGBA(image.Rect(0, 0, bounds.Dx(), 1))
	for y := range bounds.Dy() {
		draw.Draw(row, row.Rect, image.NewUniform(color.White), image.Point{}, draw.Src)
		draw.Draw(row, row.Rect, source, bounds.Min.Add(image.Pt(0, y)), draw.Over)
		for x := range bounds.Dx() {
			pixel := row.Pix[4*x : 4*x+3]
			gray.Pix[y*gray.Stride+x] = uint8((77*int(pixel[0]) + 150*int(pixel[1]) + 29*int(pixel[2])) >> 8)
		}
	}
	return gray
}
