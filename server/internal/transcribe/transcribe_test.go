package transcribe

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/music"
)

const (
	noteIntervalSec = 0.5
	noteDurationSec = 0.3
)

// melodyPitches are keys for which the app bundles a sample.
var melodyPitches = []int{48, 60, 63, 57, 72, 66}

func runFFmpeg(t *testing.T, fileName string, args ...string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), fileName)
	output, err := exec.CommandContext(t.Context(), "ffmpeg", slices.Concat([]string{"-v", "error"}, args, []string{path})...).CombinedOutput()
	require.NoError(t, err, string(output))
	return path
}

// writeMelody plays melodyPitches from noteIntervalSec on, then applies the ffmpeg filter.
func writeMelody(t *testing.T, fileName, filter string) string {
	t.Helper()
	var args []string
	var graph, labels strings.Builder
	for index, pitch := range melodyPitches {
		args = append(args, "-i", fmt.Sprintf("../../../assets/piano/%d.wav", pitch))
		fmt.Fprintf(&graph, "[%d]afade=out:st=%v:d=0.08,atrim=0:%v[note%[1]d];", index, noteDurationSec, noteIntervalSec)
		fmt.Fprintf(&labels, "[note%d]", index)
	}
	fmt.Fprintf(&graph, "%sconcat=n=%d:v=0:a=1,adelay=%v,%s", &labels, len(melodyPitches), noteIntervalSec*1000, filter)
	return runFFmpeg(t, fileName, append(args, "-filter_complex", graph.String())...)
}

func writeFile(t *testing.T, fileName string, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), fileName)
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

func readFile(t *testing.T, path string) []byte {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return content
}

func getPitches(result Result) (pitches []int) {
	for _, note := range result.Performance.Notes {
		pitches = append(pitches, note.Pitch)
	}
	return pitches
}

func TestFileFindsOnsetsAndDurations(t *testing.T) {
	result, err := File(t.Context(), writeMelody(t, "melody.wav", "anull"), ignoreProgress)

	require.NoError(t, err)
	require.Equal(t, melodyPitches, getPitches(result))
	for index, note := range result.Performance.Notes {
		assert.InDelta(t, float64(index+1)*noteIntervalSec, note.OnsetSec, 0.015)
		assert.InDelta(t, noteDurationSec, note.DurationSec, 0.1)
	}
}

func TestFileGivesLouderNotesHigherVelocities(t *testing.T) {
	path := writeMelody(t, "melody.wav", "volume=0.2:enable='gt(t,1.95)'")

	result, err := File(t.Context(), path, ignoreProgress)

	require.NoError(t, err)
	require.Equal(t, melodyPitches, getPitches(result))
	assert.Greater(t, result.Performance.Notes[1].Velocity, result.Performance.Notes[4].Velocity+10)
}

func TestFileHearsTheSameNotesInAnyEncoding(t *testing.T) {
	for fileName, filter := range map[string]string{
		"stereo.mp3":         "aresample=44100,pan=stereo|c0=c0|c1=c0",
		"stereo.m4a":         "aresample=48000,pan=stereo|c0=c0|c1=c0",
		"stream.aac":         "anull",
		"right channel.aiff": "pan=stereo|c1=c0",
		"surround.flac":      "aresample=96000,pan=5.1|FC=c0",
		"vorbis.ogg":         "anull",
		"voice note.opus":    "anull",
		"telephone.wav":      "aresample=8000",
		"quiet.wav":          "volume=-40dB",
		"44 cents flat.wav":  "asetrate=21497",
		"44 cents sharp.wav": "asetrate=22618",
	} {
		t.Run(fileName, func(t *testing.T) {
			t.Parallel()
			// Stored uploads have no extension.
			path := writeFile(t, "upload", readFile(t, writeMelody(t, fileName, filter)))

			result, err := File(t.Context(), path, ignoreProgress)

			require.NoError(t, err)
			assert.Equal(t, melodyPitches, getPitches(result))
			assert.Greater(t, result.Confidence, 0.6)
		})
	}
}

func TestFileHasLowConfidenceInLoudNoise(t *testing.T) {
	path := writeMelody(t, "noisy.wav", "anull[piano];anoisesrc=c=pink:a=0.5:seed=1[noise];[piano][noise]amix=duration=first")

	result, err := File(t.Context(), path, ignoreProgress)

	require.NoError(t, err)
	assert.Less(t, result.Confidence, 0.6)
}

func TestFileHasLowConfidenceInABandMix(t *testing.T) {
	const bass = "(mod(65.4*t,1)-0.5)*exp(-4*mod(t,0.5))"
	const snareDrum = "(random(0)-0.5)*exp(-25*mod(t+0.25,0.5))"
	path := writeMelody(t, "band.wav", "anull[piano];aevalsrc='"+bass+"+"+snareDrum+"'[band];[piano][band]amix=duration=first")

	result, err := File(t.Context(), path, ignoreProgress)

	require.NoError(t, err)
	assert.Less(t, result.Confidence, 0.6)
}

func TestFileReportsIncreasingProgressUpToOne(t *testing.T) {
	var progress []float64

	_, err := File(t.Context(), writeMelody(t, "melody.wav", "apad=whole_dur=9"), func(value float64) {
		progress = append(progress, value)
	})

	require.NoError(t, err)
	require.Len(t, progress, 2)
	assert.IsIncreasing(t, progress)
	assert.InDelta(t, 1, progress[1], 0)
}

func TestFileFindsNoNotesWithoutAPiano(t *testing.T) {
	for name, source := range map[string]string{
		"silence": "anullsrc=d=2",
		"10 ms":   "anullsrc=d=0.01",
		"noise":   "anoisesrc=d=4:c=pink:seed=1",
		"a voice": "aevalsrc='mod(170*t+9*sin(7*t),1)*max(0,sin(19*t))/2':d=4,bandpass=700",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := File(t.Context(), runFFmpeg(t, "sound.wav", "-f", "lavfi", "-i", source), ignoreProgress)

			assert.ErrorIs(t, err, music.ErrNoNotes)
		})
	}
}
