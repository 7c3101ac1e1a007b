package dewarp_test

import (
	"image"
	"math"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/sheet/dewarp"
)

const spacePixels = 12

// drawStaves draws two staves, 12 spaces apart and 60 long, with bar lines. mapPoint takes an image
// position to the page, both in spaces.
func drawStaves(widthSpaces int, mapPoint func(x, y float64) (float64, float64)) *image.Gray {
	gray := image.NewGray(image.Rect(0, 0, widthSpaces*spacePixels, 45*spacePixels))
	for i := range gray.Pix {
		x, y := mapPoint(float64(i%gray.Stride)/spacePixels, float64(i/gray.Stride)/spacePixels)
		distance := math.Inf(1)
		if x > 4.9 && x < 65.1 && y > 11.8 && y < 28.2 {
			distance = math.Abs(math.Remainder(x-5, 6))
			if y < 16.5 || y > 23.5 {
				distance = min(distance, math.Abs(math.Remainder(y, 1)))
			}
		}
		light := 120 + 100*float64(i%gray.Stride)/float64(gray.Stride)
		gray.Pix[i] = uint8(light * min(1, 0.1+distance*7))
	}
	return gray
}

func TestSkewedAndCurledStavesBecomeStraightWithUprightBarLines(t *testing.T) {
	pages := dewarp.StraightenPages(drawStaves(72, func(x, y float64) (float64, float64) {
		return x + 0.05*y - 1, y - 0.08*x + 0.8*math.Sin(x/14)
	}))

	require.Len(t, pages, 1)
	staves := pages[0].Staves
	require.Len(t, staves, 2)
	getInk := func(x, y float64) float32 {
		return pages[0].Ink.Sample(x*dewarp.PixelsPerSpace, y*dewarp.PixelsPerSpace)
	}
	assert.InDelta(t, 12, staves[1].Top-staves[0].Top, 0.3)
	barLineCount := 0
	for x := staves[0].Left + 2; x < staves[0].Right-2; x += 0.1 {
		assert.Greater(t, getInk(x, staves[1].GetBottom()), float32(0.3), "bottom line at x %.1f", x)
		if getInk(x, staves[0].Top+0.5) > 0.5 {
			barLineCount++
			assert.Greater(t, getInk(x, staves[1].Top+3.5), float32(0.1), "bar line at x %.1f", x)
		}
	}
	assert.Positive(t, barLineCount)
}

func TestStripedBackgroundDoesNotSetTheScale(t *testing.T) {
	gray := drawStaves(200, func(x, y float64) (float64, float64) { return x, y })
	for i := range gray.Pix {
		if i%gray.Stride > 75*spacePixels {
			gray.Pix[i] = uint8(90 + 30*math.Sin(float64(i/gray.Stride)/6))
		}
	}

	pages := dewarp.StraightenPages(gray)

	require.Len(t, pages, 1)
	assert.Len(t, pages[0].Staves, 2)
}

func TestOpenBookGivesTwoPages(t *testing.T) {
	pages := dewarp.StraightenPages(drawStaves(160, func(x, y float64) (float64, float64) { return math.Mod(x, 80), y }))

	assert.Len(t, pages, 2)
}

func TestTinyImagesHaveNoStaves(t *testing.T) {
	for _, size := range []int{1, 9, 30} {
		gray := image.NewGray(image.Rect(0, 0, size, size))
		_, err := rand.NewChaCha8([32]byte{}).Read(gray.Pix)
		require.NoError(t, err)

		assert.Empty(t, dewarp.StraightenPages(gray), "size %d", size)
	}
}

func TestNarrowGutterStillDividesAnOpenBook(t *testing.T) {
	twoStaves := drawStaves(144, func(x, y float64) (float64, float64) { return math.Mod(x, 70), y })
	fourStaves := &image.Gray{Pix: slices.Repeat(twoStaves.Pix, 2), Stride: twoStaves.Stride, Rect: twoStaves.Rect}
	fourStaves.Rect.Max.Y *= 2

	assert.Len(t, dewarp.StraightenPages(fourStaves), 2)
}

func TestLinesFarBelowAndWiderThanTheStavesAreBackground(t *testing.T) {
	twoStaves := drawStaves(130, func(x, y float64) (float64, float64) { return x - 30, y })
	edge := drawStaves(130, func(x, y float64) (float64, float64) { return 5 + math.Mod(x, 60), min(y-20, 20) })
	pixels := append(slices.Repeat(twoStaves.Pix, 3), edge.Pix...)

	pages := dewarp.StraightenPages(&image.Gray{Pix: pixels, Stride: edge.Stride, Rect: image.Rect(0, 0, edge.Stride, len(pixels)/edge.Stride)})

	require.Len(t, pages, 1)
	assert.Len(t, pages[0].Staves, 6)
}
