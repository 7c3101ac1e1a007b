package assemble_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"fermata/server/internal/music"
	"fermata/server/internal/sheet/assemble"
	"fermata/server/internal/sheet/symbol"
)

// readHeading applies texts that stand above a staff from x 0 to 100, whose top is at y 20.
func readHeading(texts ...symbol.Text) music.Score {
	score := buildScore(newSystem(0, newBar(plainF, plainF)))
	assemble.ApplyHeading(&score, symbol.Page{Staves: []symbol.Staff{{Right: 100, Top: 20, Space: 1}}, Texts: texts})
	return score
}

func TestTempoTextGivesQuarterNotesAMinute(t *testing.T) {
	for content, expectedBPM := range map[string]float64{
		"Poco andante.": 80, "= 96": 96, "Allegro (\U0001D15E = 84)": 168, "♩ . = 60": 90, "♪ = c. 120": 60,
	} {
		score := readHeading(symbol.Text{Content: content, Left: 5, Right: 18, Top: 15, Bottom: 17})

		assert.InDelta(t, expectedBPM, score.TempoMap[0].BPM, 0, content)
	}
}

func TestComposerIsNotTheArranger(t *testing.T) {
	score := readHeading(
		symbol.Text{Content: "Arranged by Ferruccio Busoni", Left: 80, Right: 100, Top: 5, Bottom: 7},
		symbol.Text{Content: "Composer: J. S. Bach", Left: 80, Right: 100, Top: 8, Bottom: 10})

	assert.Equal(t, new("J. S. Bach"), score.Composer)
}

func TestTitleMayBeInLowerCase(t *testing.T) {
	assert.Equal(t, new("little waltz"), readHeading(symbol.Text{Content: "little waltz", Left: 40, Right: 60, Top: 2, Bottom: 6}).Title)
}
