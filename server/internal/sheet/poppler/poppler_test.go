package poppler

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/music"
	"fermata/server/internal/sheet/symbol"
)

const wordBoxes = `<html><body><doc><page>
	<word xMin="10" yMin="0" xMax="30" yMax="10">Rock</word>
	<word xMin="33" yMin="0" xMax="40" yMax="10">&amp;</word>
	<word xMin="90" yMin="0" xMax="99" yMax="10">Fine</word>
	<word xMin="0" yMin="50" xMax="5" yMax="60">` + "\x01\uE050" + `</word></page></doc></body></html>`

func TestAdjacentWordsFormAPhraseAndMusicGlyphsAreDropped(t *testing.T) {
	texts, err := parseTexts([]byte(wordBoxes))

	require.NoError(t, err)
	assert.Equal(t, []symbol.Text{
		{Content: "Rock &", Left: 10, Right: 40, Bottom: 10}, {Content: "Fine", Left: 90, Right: 99, Bottom: 10},
	}, texts)
}

func TestPGMKeepsPixelsThatAreWhitespaceBytes(t *testing.T) {
	gray, err := parsePGM([]byte("P5\n2 1\n255\n\n "))

	require.NoError(t, err)
	assert.Equal(t, []byte("\n "), gray.Pix)
}

func TestTruncatedPGMIsUnreadable(t *testing.T) {
	_, err := parsePGM([]byte("P5\n2 2\n255\nabc"))

	assert.ErrorIs(t, err, music.ErrUnreadable)
}

func FuzzParsers(f *testing.F) {
	f.Add([]byte(wordBoxes))
	f.Add([]byte("P5\n2 1\n255\nab"))
	f.Fuzz(func(t *testing.T, data []byte) {
		if gray, err := parsePGM(data); err == nil {
			assert.GreaterOrEqual(t, len(gray.Pix), gray.Rect.Dx()*gray.Rect.Dy())
		}
		if _, err := parseTexts(data); err != nil {
			assert.ErrorIs(t, err, music.ErrUnreadable)
		}
	})
}

func TestMetronomeGlyphBecomesAUnicodeNote(t *testing.T) {
	texts, err := parseTexts([]byte("<html><body><doc><page><word>\uECA5</word></page></doc></body></html>"))

	require.NoError(t, err)
	assert.Equal(t, []symbol.Text{{Content: "♩"}}, texts)
}
