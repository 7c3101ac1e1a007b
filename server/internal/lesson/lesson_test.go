package lesson_test

import (
	"bytes"
	"context"
	"encoding/json"
	"math/rand/v2"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/lesson"
	"fermata/server/internal/music"
)

func ignoreProgress(float64) {}

// createPerformance returns a waltz with a random melody and uneven timing.
func createPerformance(barCount int) music.Performance {
	random := rand.New(rand.NewPCG(1, 2))
	performance := music.Performance{Title: new("Valse à trois 🎹"), Parts: music.PianoParts()}
	addNotes := func(beat, durationBeats float64, pitches ...int) {
		for _, pitch := range pitches {
			performance.Notes = append(performance.Notes, music.PerformanceNote{
				Pitch: pitch, OnsetSec: beat*0.55 + random.Float64()*0.03, DurationSec: durationBeats * 0.5,
				Velocity: 50 + random.IntN(40), PartID: music.PianoPartID,
			})
		}
	}
	scale := []int{67, 69, 71, 72, 74, 76, 78, 79}
	for bar := range barCount {
		downbeat, root := float64(3*bar), []int{43, 48, 50, 43}[bar%4]
		addNotes(downbeat, 3, root)
		addNotes(downbeat+1, 1, root+7, root+12, root+16)
		for _, beat := range []float64{0, 1, 1.5, 2} {
			addNotes(downbeat+beat, 0.5, scale[random.IntN(len(scale))])
		}
	}
	return performance
}

// createScore returns two repeated bars that use the optional fields of a note.
func createScore() music.Score {
	score := music.Score{
		Parts: music.PianoParts(),
		BarTable: []music.Bar{
			{DurationBeats: 2, TimeSig: "2/4", KeyFifths: -1, DisplayNumber: 1, RepeatStart: true},
			{StartBeat: 2, DurationBeats: 2, TimeSig: "2/4", KeyFifths: -1, DisplayNumber: 2, RepeatEnd: true},
		},
		TempoMap: []music.TempoChange{{BPM: 90}},
	}
	for index, pitch := range []int{65, 67, 69, 70} {
		note := music.Note{StartBeat: float64(index), DurationBeats: 1, Bar: index/2 + 1, PartID: music.PianoPartID, Voice: new(0)}
		bass, melody := note, note
		bass.Pitch, bass.Hand = pitch-24, music.LeftHand
		melody.Pitch, melody.Hand, melody.GraceNotes = pitch, music.RightHand, []music.GraceNote{{Pitch: pitch + 2}}
		score.Notes = append(score.Notes, bass, melody)
	}
	return score
}

func runProgram(t *testing.T, stdin []byte, name string, args ...string) []byte {
	command := exec.CommandContext(t.Context(), name, args...)
	command.Stdin, command.Stderr = bytes.NewReader(stdin), os.Stderr
	output, err := command.Output()
	require.NoError(t, err)
	return output
}

func TestServerAndPhoneBuildTheSameLesson(t *testing.T) {
	phoneScript := filepath.Join(t.TempDir(), "phone.js")
	runProgram(t, nil, "go", "tool", "esbuild", "testdata/buildOnPhone.js", "--bundle", "--platform=node", "--log-level=warning", "--outfile="+phoneScript)

	for name, source := range map[string]music.Source{"performance": createPerformance(6), "score": createScore()} {
		t.Run(name, func(t *testing.T) {
			sourceJSON, err := source.MarshalJSON()
			require.NoError(t, err)
			serverLesson, err := lesson.Build(t.Context(), source, ignoreProgress)
			require.NoError(t, err)
			serverJSON, err := json.Marshal(serverLesson)
			require.NoError(t, err)
			assert.JSONEq(t, string(runProgram(t, sourceJSON, "node", phoneScript)), string(serverJSON),
				"run `go generate ./...`, and check that package music has every field")
		})
	}
}

func TestProgressIncreasesToOne(t *testing.T) {
	var progressValues []float64
	_, err := lesson.Build(t.Context(), createScore(), func(progress float64) { progressValues = append(progressValues, progress) })
	require.NoError(t, err)
	assert.True(t, slices.IsSorted(progressValues))
	assert.InDelta(t, 1, slices.Max(progressValues), 1e-9)
}

func TestSourceWithoutNotesIsAnInputError(t *testing.T) {
	_, err := lesson.Build(t.Context(), music.Performance{Notes: []music.PerformanceNote{}}, ignoreProgress)
	assert.ErrorIs(t, err, music.ErrNoNotes)
}

func TestJavaScriptExceptionIsNotAnInputError(t *testing.T) {
	_, err := lesson.Build(t.Context(), json.RawMessage(`{}`), ignoreProgress)
	require.ErrorContains(t, err, "TypeError")
	_, isInputError := music.GetErrorCode(err)
	assert.False(t, isInputError)
}

func TestCancellationStopsTheBuild(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	_, err := lesson.Build(ctx, createPerformance(6), func(float64) { cancel() })
	assert.ErrorIs(t, err, context.Canceled)
}

func BenchmarkBuild3000Notes(b *testing.B) {
	performance := createPerformance(375)
	for b.Loop() {
		_, err := lesson.Build(b.Context(), performance, ignoreProgress)
		require.NoError(b, err)
	}
}
