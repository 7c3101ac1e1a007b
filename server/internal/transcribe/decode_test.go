package transcribe

import (
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/music"
)

func writeSilence(t *testing.T, durationSec int) string {
	t.Helper()
	return runFFmpeg(t, "silence.flac", "-f", "lavfi", "-i", fmt.Sprintf("anullsrc=r=16000:cl=mono:d=%d", durationSec))
}

func TestDecodeAudioAcceptsTenMinutes(t *testing.T) {
	samples, err := decodeAudio(t.Context(), writeSilence(t, 600))

	require.NoError(t, err)
	assert.Equal(t, 600*sampleRate, len(samples))
}

func TestDecodeAudioRefusesMoreThanTenMinutes(t *testing.T) {
	_, err := decodeAudio(t.Context(), writeSilence(t, 602))

	assert.ErrorIs(t, err, music.ErrTooLong)
}

func TestDecodeAudioRefusesBrokenFilesAndOtherFormats(t *testing.T) {
	melodyPath := writeMelody(t, "melody.wav", "anull")
	for name, content := range map[string][]byte{
		"empty":    {},
		"text":     []byte("not audio"),
		"playlist": fmt.Appendf(nil, "ffconcat version 1.0\nfile '%s'\n", melodyPath),
		"Sun AU":   readFile(t, runFFmpeg(t, "melody.au", "-i", melodyPath)),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := decodeAudio(t.Context(), writeFile(t, "upload.mp3", content))

			assert.ErrorIs(t, err, music.ErrUnreadable)
		})
	}
}

func TestDecodeAudioRefusesTruncatedFiles(t *testing.T) {
	for _, extension := range []string{"wav", "aiff", "flac", "m4a", "mp3", "ogg", "opus"} {
		t.Run(extension, func(t *testing.T) {
			t.Parallel()
			content := readFile(t, writeMelody(t, "melody."+extension, "aloop=3:80000"))

			_, err := decodeAudio(t.Context(), writeFile(t, "upload", content[:len(content)/2]))

			assert.ErrorIs(t, err, music.ErrUnreadable)
		})
	}
}

func TestDecodeAudioRefusesATruncatedM4AWhoseIndexComesFirst(t *testing.T) {
	content := readFile(t, runFFmpeg(t, "melody.m4a", "-i", writeMelody(t, "melody.wav", "anull"), "-movflags", "faststart"))

	_, err := decodeAudio(t.Context(), writeFile(t, "upload", content[:len(content)/2]))

	assert.ErrorIs(t, err, music.ErrUnreadable)
}

func TestDecodeAudioSkipsDamagedFrames(t *testing.T) {
	content := readFile(t, writeMelody(t, "melody.mp3", "anull"))
	copy(content[len(content)/2:], slices.Repeat([]byte{0x55}, 300))

	samples, err := decodeAudio(t.Context(), writeFile(t, "upload", content))

	require.NoError(t, err)
	assert.InDelta(t, 3.5, float64(len(samples))/sampleRate, 0.3)
}

func TestDecodeAudioReadsAWAVWhoseRecorderLeftNoLength(t *testing.T) {
	path := runFFmpeg(t, "stream.wav", "-i", writeMelody(t, "melody.wav", "anull"), "-seekable", "0")

	samples, err := decodeAudio(t.Context(), path)

	require.NoError(t, err)
	assert.InDelta(t, 3.5, float64(len(samples))/sampleRate, 0.01)
}

func TestDecodeAudioReportsAMissingFile(t *testing.T) {
	_, err := decodeAudio(t.Context(), filepath.Join(t.TempDir(), "missing.wav"))

	assert.ErrorIs(t, err, os.ErrNotExist)
}
