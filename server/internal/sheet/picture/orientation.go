package picture

import (
	"bytes"
	"encoding/binary"
	"image"
	"io"
)

// Orientation is an EXIF orientation: the transform that makes the stored image upright.
type Orientation int

// The orientations that involve no mirroring.
const (
	Upright         Orientation = 1
	RotateHalfTurn  Orientation = 3
	RotateClockwise Orientation = 6
)

// readOrientation returns the orientation in a JPEG's EXIF segment, or Upright if there is none.
func readOrientation(reader io.Reader) Orientation {
	const startOfImage, exifMarker, startOfScan = 0xFFD8, 0xFFE1, 0xFFDA
	var signature uint16
	if binary.Read(reader, binary.BigEndian, &signature) != nil || signature != startOfImage {
		return Upright
	}
	for {
		var header struct{ Marker, Length uint16 }
		if binary.Read(reader, binary.BigEndian, &header) != nil || header.Marker == startOfScan || header.Length < 2 {
			return Upright
		}
		segment := make([]byte, header.Length-2)
		if _, err := io.ReadFull(reader, segment); err != nil {
			return Upright
		}
		if tiff, isExif := bytes.CutPrefix(segment, []byte("Exif\x00\x00")); isExif && header.Marker == exifMarker {
			return findOrientationTag(tiff)
		}
	}
}

func findOrientationTag(tiff []byte) Orientation {
	const headerBytes, entryBytes, orientationTag = 8, 12, 0x0112
	if len(tiff) < headerBytes {
		return Upright
	}
	var order binary.ByteOrder = binary.BigEndian
	if tiff[0] == 'I' {
		order = binary.LittleEndian
	}
	offset := int64(order.Uint32(tiff[4:]))
	if offset+2 > int64(len(tiff)) {
		return Upright
	}
	entries := tiff[offset+2:]
	for count := order.Uint16(tiff[offset:]); count > 0 && len(entries) >= entryBytes; count-- {
		if value := order.Uint16(entries[8:]); order.Uint16(entries) == orientationTag && value >= 1 && value <= 8 {
			return Orientation(value)
		}
		entries = entries[entryBytes:]
	}
	return Upright
}

// Orient applies orientation, which is from 1 to 8.
func Orient(source *image.Gray, orientation Orientation) *image.Gray {
	if orientation == Upright {
		return source
	}
	width, height := source.Rect.Dx(), source.Rect.Dy()
	origin, stepX, stepY := 0, 1, source.Stride
	if orientation == 2 || orientation == 3 || orientation >= 7 {
		origin, stepX = width-1, -1
	}
	if orientation == 3 || orientation == 4 || orientation == 6 || orientation == 7 {
		origin, stepY = origin+(height-1)*source.Stride, -stepY
	}
	if orientation >= 5 {
		width, height, stepX, stepY = height, width, stepY, stepX
	}
	result := image.NewGray(image.Rect(0, 0, width, height))
	for y := range height {
		for x := range width {
			result.Pix[y*width+x] = source.Pix[origin+x*stepX+y*stepY]
		}
	}
	return result
}
