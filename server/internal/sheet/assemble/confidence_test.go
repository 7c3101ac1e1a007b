package assemble_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"fermata/server/internal/sheet/assemble"
	"fermata/server/internal/sheet/layout"
)

// newPianoSystems returns five systems of two staves, each with one bar that adds up.
func newPianoSystems() []layout.System {
	systems := make([]layout.System, 5)
	for i := range systems {
		systems[i] = newSystem(0, newDetectedBar(plainF, plainF))
		systems[i].Staves = append(systems[i].Staves, systems[i].Staves[0])
	}
	return systems
}

func TestClearScanHasFullConfidence(t *testing.T) {
	assert.InDelta(t, 1, assemble.BuildScore(newPianoSystems()).Confidence, 0)
}

func TestDoubtfulPitchesInOneOfFiveSystemsBringTheConfidenceUnderTheWarningLevel(t *testing.T) {
	offGridF := layout.Note{Position: 1, IsOffGrid: true}
	for name, damageSystem := range map[string]func(*layout.System){
		"misaligned staff": func(s *layout.System) { s.Staves[1].Misalignment = 0.5 },
		"lost staff":       func(s *layout.System) { s.Staves = s.Staves[:1] },
		"unread notes":     func(s *layout.System) { s.HasUnreadNotes = true },
		"unknown clef":     func(s *layout.System) { s.Staves[0].Clefs = nil },
		"off-grid heads":   func(s *layout.System) { s.Bars[0].Events[0].Notes = []layout.Note{offGridF, offGridF, offGridF} },
	} {
		t.Run(name, func(t *testing.T) {
			systems := newPianoSystems()
			damageSystem(&systems[0])

			result := assemble.BuildScore(systems)

			assert.Less(t, result.Confidence, 0.6)
			assert.Equal(t, []int{1}, result.LowConfidenceBars)
		})
	}
}

func TestUnannouncedKeyChangeMakesTheBarsBesideItDoubtful(t *testing.T) {
	systems := newPianoSystems()
	for i := 2; i < len(systems); i++ {
		systems[i].Bars[0].Keys = []int{2, 2}
	}

	assert.Equal(t, []int{2, 3}, assemble.BuildScore(systems).LowConfidenceBars)
}
