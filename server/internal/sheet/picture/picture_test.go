package picture

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/music"
)

// encodeJPEG returns an image of 16 x 8 pixels with an EXIF orientation.
func encodeJPEG(t testing.TB, orientation byte) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, 16, 8)), nil))
	exif := slices.Concat([]byte("\xff\xe1\x00\x1eExif\x00\x00II*\x00\x08\x00\x00\x00\x01\x00"),
		[]byte{0x12, 0x01, 3, 0, 1, 0, 0, 0, orientation, 0, 0, 0})
	return slices.Insert(encoded.Bytes(), 2, exif...)
}

func TestEXIFOrientationIsApplied(t *testing.T) {
	gray, err := Decode(bytes.NewReader(encodeJPEG(t, 6)))

	require.NoError(t, err)
	assert.Equal(t, image.Pt(8, 16), gray.Rect.Size())
}

func TestEachOrientationMovesThePixels(t *testing.T) {
	source := &image.Gray{Pix: []byte("abcdef"), Stride: 3, Rect: image.Rect(0, 0, 3, 2)}
	for i, expected := range []string{"abcdef", "cbafed", "fedcba", "defabc", "adbecf", "daebfc", "fcebda", "cfbead"} {
		assert.Equal(t, expected, string(Orient(source, Orientation(i+1)).Pix), "orientation %d", i+1)
	}
}

func TestTransparentBackgroundBecomesWhite(t *testing.T) {
	source := image.NewNRGBA(image.Rect(0, 0, 2, 1))
	source.Set(1, 0, color.Black)
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, source))

	gray, err := Decode(bytes.NewReader(encoded.Bytes()))

	require.NoError(t, err)
	assert.Equal(t, []byte{255, 0}, gray.Pix)
}

func TestPixelLimitIsDecidedFromTheHeader(t *testing.T) {
	encoded := encodeJPEG(t, 1)
	size := encoded[bytes.Index(encoded, []byte{0xff, 0xc0})+5:]
	binary.BigEndian.PutUint32(size, 10_001<<16|10_000)

	assert.ErrorIs(t, CheckHeader(bytes.NewReader(encoded)), music.ErrTooLong)
}

func TestTruncatedImageIsUnreadable(t *testing.T) {
	encoded := encodeJPEG(t, 1)

	_, err := Decode(bytes.NewReader(encoded[:len(encoded)-8]))

	assert.ErrorIs(t, err, music.ErrUnreadable)
}

func TestReductionKeepsTheWeightOfAThinLine(t *testing.T) {
	source := image.NewGray(image.Rect(0, 0, 4, 16))
	copy(source.Pix[4*7:], []byte{255, 255, 255, 255})

	var total float32
	for _, value := range Resize(source, 0.25).Pixels {
		total += value
	}

	assert.InDelta(t, 0.25, total, 0.01)
}

func FuzzReadOrientation(f *testing.F) {
	f.Add(encodeJPEG(f, 8))
	f.Add([]byte("\xff\xd8\xff\xe1\x00\x10Exif\x00\x00MM\x00*\xff\xff\xff\xff"))
	f.Fuzz(func(t *testing.T, data []byte) {
		assert.InDelta(t, 4.5, float64(readOrientation(bytes.NewReader(data))), 3.5)
	})
}
