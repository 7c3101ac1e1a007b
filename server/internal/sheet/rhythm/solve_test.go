package rhythm_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"fermata/server/internal/sheet/layout"
	"fermata/server/internal/sheet/rhythm"
	"fermata/server/internal/sheet/symbol"
)

// newNote returns an almost certain stem-up note, as the raster reader would give it.
func newNote(staff int, x, beats float64) layout.Event {
	y := float64(12 * staff)
	return layout.Event{
		X: x, Y: y, Staff: staff, StemDirection: 1, Probability: 0.99,
		Notes: []layout.Note{{Head: symbol.Head{X: x, Y: y}}}, Values: []layout.Value{{Beats: beats, Probability: 1}},
	}
}

// newBeam returns count beamed notes on the upper staff, 3 spaces apart.
func newBeam(x float64, count int, beats float64) []layout.Event {
	events := make([]layout.Event, count)
	for i := range events {
		events[i] = newNote(0, x+3*float64(i), beats)
		events[i].BeamGroup = int(x) + 1
	}
	return events
}

func solveBar(beats float64, events ...layout.Event) (timings string, isCoherent bool) {
	solution := rhythm.SolveBar(events, rhythm.Constraints{Beats: beats})
	var parts []string
	for _, timing := range solution.Timings {
		parts = append(parts, fmt.Sprintf("%.3g+%.3g", timing.Onset, timing.Duration))
	}
	return strings.Join(parts, " "), solution.IsCoherent
}

func TestAlignedEventsShareAnOnset(t *testing.T) {
	timings, isCoherent := solveBar(3, newNote(0, 0, 1), newNote(1, 0.1, 2), newNote(0, 4, 2), newNote(1, 8, 1))

	assert.Equal(t, "0+1 0+2 1+2 2+1", timings)
	assert.True(t, isCoherent)
}

func TestDisplacedVoiceKeepsItsOnset(t *testing.T) {
	lower := newNote(0, 1.3, 2)
	lower.StemDirection = -1

	timings, _ := solveBar(2, newNote(0, 0, 1), lower, newNote(0, 5, 1))

	assert.Equal(t, "0+1 0+2 1+1", timings)
}

func TestUnmarkedTripletsFitTheMeter(t *testing.T) {
	timings, isCoherent := solveBar(2, append(newBeam(0, 3, 0.5), newBeam(9, 3, 0.5)...)...)

	assert.Equal(t, "0+0.333 0.333+0.333 0.667+0.333 1+0.333 1.33+0.333 1.67+0.333", timings)
	assert.True(t, isCoherent)
}

func TestTupletDigitLocatesTheTripletInALongerBeam(t *testing.T) {
	events := newBeam(0, 5, 0.5)
	events[3].TupletNumber, events[3].IsTupletItalic = 3, true

	timings, _ := solveBar(2, events...)

	assert.Equal(t, "0+0.5 0.5+0.5 1+0.333 1.33+0.333 1.67+0.333", timings)
}

func TestFingeringThreeMakesNoTriplet(t *testing.T) {
	events := newBeam(0, 3, 0.5)
	events[1].TupletNumber = 3

	timings, _ := solveBar(1.5, events...)

	assert.Equal(t, "0+0.5 0.5+0.5 1+0.5", timings)
}

func TestQuintupletTakesTheTimeOfFour(t *testing.T) {
	timings, _ := solveBar(1, newBeam(0, 5, 0.25)...)

	assert.Equal(t, "0+0.2 0.2+0.2 0.4+0.2 0.6+0.2 0.8+0.2", timings)
}

func TestMeterRestoresAFaintDot(t *testing.T) {
	first := newNote(0, 0, 1)
	first.DotDoubt = 0.2

	timings, _ := solveBar(2, first, newNote(0, 5, 0.5))

	assert.Equal(t, "0+1.5 1.5+0.5", timings)
}

func TestMeterCorrectsAnUncertainBeamCount(t *testing.T) {
	last := newNote(0, 8, 0.5)
	last.Values = []layout.Value{{Beats: 0.5, Probability: 0.7}, {Beats: 1, Probability: 0.3}}

	timings, _ := solveBar(3, newNote(0, 0, 1), newNote(0, 4, 1), last)

	assert.Equal(t, "0+1 1+1 2+1", timings)
}

func TestMissedNoteLeavesTheOthersInTimeAndTheBarIncoherent(t *testing.T) {
	timings, isCoherent := solveBar(3,
		newNote(0, 0, 1), newNote(1, 0, 1), newNote(1, 4, 1), newNote(0, 8, 1), newNote(1, 8, 1))

	assert.Equal(t, "0+1 0+1 1+1 2+1 2+1", timings)
	assert.False(t, isCoherent)
}

func TestGraceNoteAndWholeBarRestTakeNoTime(t *testing.T) {
	grace, rest := newNote(0, 0, 0.5), newNote(1, 6, 4)
	grace.IsGrace, rest.Notes, rest.StemDirection = true, nil, 0

	timings, _ := solveBar(2, grace, newNote(0, 2, 2), rest)

	assert.Equal(t, "0+0 0+2 0+0", timings)
}

func TestMiscountedBeamsDoNotReplaceAMarkedTriplet(t *testing.T) {
	events := newBeam(0, 3, 0.25)
	events[1].TupletNumber, events[1].IsTupletItalic = 3, true
	for i := 1; i < len(events); i++ {
		events[i].Values = []layout.Value{{Beats: 0.125, Probability: 0.75}, {Beats: 0.25, Probability: 0.25}}
	}

	timings, _ := solveBar(0.5, events...)

	assert.Equal(t, "0+0.167 0.167+0.167 0.333+0.167", timings)
}

func TestStaffMayBeSilentWhileTheOtherHasBothHands(t *testing.T) {
	upper, lower := newBeam(0, 4, 0.5), newBeam(0, 4, 0.5)
	events := []layout.Event{newNote(1, 0, 0.5)}
	for i := range upper {
		lower[i].StemDirection, lower[i].BeamGroup = -1, 2
		events = append(events, upper[i], lower[i])
	}

	_, isCoherent := solveBar(2, events...)

	assert.True(t, isCoherent)
}

func TestThreeBeamedEighthsSuggestATripletOnlyInSimpleTime(t *testing.T) {
	events := append(newBeam(0, 3, 0.5), newNote(0, 9, 2))

	solution := rhythm.SolveBar(events, rhythm.Constraints{Beats: 3, IsCompound: true})

	assert.Greater(t, solution.Cost, rhythm.SolveBar(events, rhythm.Constraints{Beats: 3}).Cost)
}
