package assemble_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"fermata/server/internal/music"
	"fermata/server/internal/sheet/assemble"
	"fermata/server/internal/sheet/layout"
	"fermata/server/internal/sheet/symbol"
)

var (
	plainF = layout.Note{Position: 1}
	sharpF = layout.Note{Position: 1, Accidental: symbol.Sharp}
)

// newBar returns a bar of quarter notes.
func newBar(notes ...layout.Note) layout.Bar {
	bar := layout.Bar{}
	for i, note := range notes {
		bar.Events = append(bar.Events, layout.Event{
			X: float64(5 + 4*i), StemDirection: 1, Probability: 1, Notes: []layout.Note{note},
			Values: []layout.Value{{Beats: 1, Probability: 1}},
		})
	}
	return bar
}

// newDetectedBar returns a bar of quarter notes as the image reader gives it.
func newDetectedBar(notes ...layout.Note) layout.Bar {
	bar := newBar(notes...)
	for i := range bar.Events {
		bar.Events[i].Probability = 0.99
	}
	return bar
}

// newSystem returns a treble staff in 2/4 whose key signature was read as fifths.
func newSystem(fifths int, bars ...layout.Bar) layout.System {
	bars[0].Meter, bars[0].Keys = layout.Meter{Count: 2, Unit: 4}, []int{fifths}
	staff := layout.Staff{Staff: symbol.Staff{Right: 100, Space: 1}, Clefs: []layout.Clef{{X: 2, BottomStep: layout.TrebleBottomStep}}}
	return layout.System{Staves: []layout.Staff{staff}, Bars: bars}
}

func buildScore(systems ...layout.System) music.Score { return assemble.BuildScore(systems).Score }

func listPitches(score music.Score) (pitches []int) {
	for _, note := range score.Notes {
		pitches = append(pitches, note.Pitch)
	}
	return pitches
}

func TestAccidentalLastsToTheBarLine(t *testing.T) {
	score := buildScore(newSystem(0, newBar(sharpF, plainF), newBar(plainF, plainF)))

	assert.Equal(t, []int{66, 66, 65, 65}, listPitches(score))
	assert.Equal(t, &music.Spelling{Step: "F", Alter: 1}, score.Notes[1].Spelling)
}

func TestTieCarriesItsAccidentalOverTheBarLineOnly(t *testing.T) {
	start, end := sharpF, plainF
	start.StartsTie, end.EndsTie = 1, 1

	score := buildScore(newSystem(0, newBar(plainF, start), newBar(end, plainF)))

	assert.Equal(t, []int{65, 66, 65}, listPitches(score))
	assert.InDelta(t, 2, score.Notes[1].DurationBeats, 0)
}

func TestOneMisreadKeySignatureIsOutvoted(t *testing.T) {
	score := buildScore(newSystem(1, newBar(plainF, plainF)), newSystem(0, newBar(plainF, plainF)), newSystem(1, newBar(plainF, plainF)))

	assert.Equal(t, []int{66, 66, 66, 66, 66, 66}, listPitches(score))
}

func TestAnnouncedKeyChangeIsKept(t *testing.T) {
	first := newSystem(1, newBar(plainF, plainF))
	first.HasNextKey = true

	assert.Equal(t, []int{66, 66, 65, 65}, listPitches(buildScore(first, newSystem(0, newBar(plainF, plainF)))))
}

func TestMeterIsInferredOnAPageWithoutTimeSignature(t *testing.T) {
	system := newSystem(0, newBar(plainF, plainF, plainF), newBar(plainF, plainF, plainF))
	system.Bars[0].Meter = layout.Meter{}

	assert.Equal(t, "3/4", buildScore(system).BarTable[1].TimeSig)
}

func TestErrorStaysInsideItsBarAndLowersTheConfidence(t *testing.T) {
	full := newBar(plainF, plainF)

	result := assemble.BuildScore([]layout.System{newSystem(0, full, newBar(plainF), full, full)})

	assert.InDelta(t, 4, result.Score.BarTable[2].StartBeat, 0)
	assert.Equal(t, []int{2}, result.LowConfidenceBars)
	assert.InDelta(t, 0.75, result.Confidence, 0)
}

func TestScannedBarOfDoubleLengthIsDivided(t *testing.T) {
	full, merged := newDetectedBar(plainF, plainF), newDetectedBar(plainF, sharpF, plainF, plainF)

	score := buildScore(newSystem(0, full, merged, full))

	assert.Len(t, score.BarTable, 4)
	assert.Equal(t, []int{65, 65, 65, 66, 65, 65, 65, 65}, listPitches(score))
}

func TestUnnumberedVoltasAreNumberedFromTheRepeatSign(t *testing.T) {
	first, second := newBar(plainF, plainF), newBar(plainF, plainF)
	first.StartsVolta, first.IsInVolta, first.RepeatEnd = true, true, true
	second.StartsVolta, second.IsInVolta = true, true

	bars := buildScore(newSystem(0, newBar(plainF, plainF), first, second)).BarTable

	assert.Equal(t, [][]int{nil, {1}, {2}}, [][]int{bars[0].Volta, bars[1].Volta, bars[2].Volta})
}

func TestUnlabelledDashedLineCountsOnlyAsAContinuation(t *testing.T) {
	labelled, unlabelled := newSystem(0, newBar(plainF, plainF)), newSystem(0, newBar(plainF, plainF))
	labelled.Staves[0].Octaves = []layout.OctaveLine{{Left: 7, Right: 100, Shift: 1}}
	unlabelled.Staves[0].Octaves = []layout.OctaveLine{{Right: 7, Shift: 1, IsUnlabelled: true}}

	assert.Equal(t, []int{65, 77, 77, 65, 65, 65}, listPitches(buildScore(labelled, unlabelled, unlabelled)))
}

func TestScannedBarThatAStemDividesIsJoined(t *testing.T) {
	full, half := newDetectedBar(plainF, plainF), newDetectedBar(plainF)
	otherHalf := newDetectedBar(sharpF)
	otherHalf.Events[0].X += 4

	assert.Len(t, buildScore(newSystem(0, full, half, otherHalf, full)).BarTable, 3)
}

func TestScannedBarIsNotDividedInsideABeam(t *testing.T) {
	full, long := newDetectedBar(plainF, plainF), newDetectedBar(plainF, plainF, plainF, plainF)
	long.Events[1].BeamGroup, long.Events[2].BeamGroup = 1, 1

	assert.Len(t, buildScore(newSystem(0, full, long, full)).BarTable, 3)
}
