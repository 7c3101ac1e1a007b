package sheet_test

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"image/png"
	"math"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/music"
	"fermata/server/internal/sheet"
	"fermata/server/internal/sheet/picture"
	"fermata/server/internal/sheet/poppler"
)

func renderPage(t *testing.T, path string, page int) *image.Gray {
	t.Helper()
	document, err := poppler.OpenDocument(t.Context(), path)
	require.NoError(t, err)
	gray, err := document.RenderPage(t.Context(), page, 1600)
	require.NoError(t, err)
	return gray
}

func writePNG(t *testing.T, gray *image.Gray) string {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, gray))
	return writeFile(t, encoded.Bytes())
}

// simulatePhoto skews and curls the page, and adds a shadow and noise.
func simulatePhoto(page *image.Gray) *image.Gray {
	source, random := picture.Resize(page, 1), rand.New(rand.NewPCG(1, 2))
	photo := image.NewGray(image.Rect(0, 0, source.Width+100, source.Height+200))
	for y := range photo.Rect.Dy() {
		for x := range photo.Rect.Dx() {
			u, v := float64(x), float64(y)
			value := float64(source.Sample(u-80+0.06*v, v-40-0.06*u-14*math.Sin(u/350)))
			light := 150 + 60*math.Tanh((u-700+0.3*v)/60)
			photo.Pix[y*photo.Stride+x] = uint8(light*(0.2+0.8*value) + 6*random.Float64())
		}
	}
	return photo
}

func TestCleanImageGivesTheNotes(t *testing.T) {
	result := recognizeFiles(t, writePNG(t, renderPage(t, studyPath, 1)))

	assert.Equal(t, studyBars, formatBars(result.Score))
	assert.Equal(t, [][]int{{1}, {2}}, [][]int{result.Score.BarTable[4].Volta, result.Score.BarTable[5].Volta})
}

func TestSkewedCurledAndShadedPhotoGivesTheNotes(t *testing.T) {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, simulatePhoto(renderPage(t, studyPath, 1)), nil))

	assert.Equal(t, studyBars, formatBars(recognizeFiles(t, writeFile(t, encoded.Bytes())).Score))
}

func TestTurnedImageWithoutEXIFGivesTheNotes(t *testing.T) {
	page := renderPage(t, studyPath, 1)
	for _, orientation := range []picture.Orientation{picture.RotateHalfTurn, picture.RotateClockwise} {
		assert.Equal(t, studyBars, formatBars(recognizeFiles(t, writePNG(t, picture.Orient(page, orientation))).Score))
	}
}

func TestDarkModeScreenshotGivesTheNotes(t *testing.T) {
	page := renderPage(t, studyPath, 1)
	for i, value := range page.Pix {
		page.Pix[i] = 255 - value
	}

	assert.Equal(t, studyBars, formatBars(recognizeFiles(t, writePNG(t, page)).Score))
}

func TestNoiseHasNoNotes(t *testing.T) {
	noise := image.NewGray(image.Rect(0, 0, 200, 200))
	_, err := rand.NewChaCha8([32]byte{}).Read(noise.Pix)
	require.NoError(t, err)

	_, err = sheet.Recognize(t.Context(), []string{writePNG(t, noise)}, nil)

	assert.ErrorIs(t, err, music.ErrNoNotes)
}

func TestImageOnlyPDFGivesTheNotes(t *testing.T) {
	page := renderPage(t, studyPath, 1)
	content := fmt.Sprintf("300 0 0 187.5 0 0 cm BI /W %d /H %d /CS /G /BPC 8 /F /AHx ID %x> EI", page.Rect.Dx(), page.Rect.Dy(), page.Pix)

	assert.Equal(t, studyBars, formatBars(recognizeFiles(t, writeFile(t, buildPDF(1, content))).Score))
}

func TestSeveralImagesFormOneScoreInOrder(t *testing.T) {
	const path = "testdata/song.pdf"

	result := recognizeFiles(t, writePNG(t, renderPage(t, path, 1)), writePNG(t, renderPage(t, path, 2)))

	assert.Equal(t, formatBars(recognizeFiles(t, path).Score), formatBars(result.Score))
}

func TestImageWithoutMusicAmongThePagesLowersTheConfidence(t *testing.T) {
	result := recognizeFiles(t, writePNG(t, renderPage(t, studyPath, 1)), "testdata/blank.webp")

	assert.Less(t, result.Confidence, 0.6)
}

func TestImageWhoseCommentHoldsAPDFHeaderIsReadAsAnImage(t *testing.T) {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, renderPage(t, studyPath, 1), nil))
	commented := slices.Insert(encoded.Bytes(), 2, []byte("\xff\xfe\x00\x0a%PDF-1.4")...)

	assert.Equal(t, studyBars, formatBars(recognizeFiles(t, writeFile(t, commented)).Score))
}
