package transcribe

import (
	"bufio"
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"math"
	"os"
	"path/filepath"
	"strconv"
	"time"

	"fermata/server/internal/music"
	"fermata/server/internal/subprocess"
)

const (
	// Lossy encoders pad a recording, so one of exactly 10 minutes decodes slightly longer.
	maxDurationSec = 10*60 + 1
	decodeTimeout  = 2 * time.Minute
	maxDecodeBytes = 512 << 20
	// Playlists and other formats that open further files are absent from this list.
	acceptedFormats = "aac,aiff,flac,mov,mp3,ogg,wav"
	bytesPerSample  = 4
)

// decodeAudio returns the file's first audio stream as mono samples at sampleRate.
func decodeAudio(ctx context.Context, path string) ([]float32, error) {
	absolutePath, err := filepath.Abs(path)
	if err != nil {
		return nil, fmt.Errorf("resolve %q: %w", path, err)
	}
	file, err := os.Open(absolutePath)
	if err != nil {
		return nil, fmt.Errorf("open audio: %w", err)
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil {
		return nil, fmt.Errorf("read the size of the audio: %w", err)
	}

	command := subprocess.Command{
		Program: "ffmpeg",
		Args: []string{
			"-nostdin", "-v", "error", "-threads", "1", "-filter_threads", "1",
			"-protocol_whitelist", "file", "-format_whitelist", acceptedFormats,
			"-i", "file:" + absolutePath,
			"-map", "0:a:0", "-ac", "1", "-ar", strconv.Itoa(sampleRate), "-f", "f32le", "-",
		},
		Timeout:        decodeTimeout,
		MaxMemoryBytes: maxDecodeBytes,
	}
	var samples []float32
	err = command.Stream(ctx, func(stdout io.Reader) (err error) {
		samples, err = readSamples(stdout)
		return err
	})
	if exitError, hasFailed := errors.AsType[*subprocess.ExitError](err); hasFailed {
		return nil, fmt.Errorf("%w: %w", music.ErrUnreadable, exitError)
	}
	if err != nil {
		return nil, err
	}
	if isTruncated(io.NewSectionReader(file, 0, info.Size()), float64(len(samples))/sampleRate) {
		return nil, fmt.Errorf("%w: file of %d bytes ends before its declared length", music.ErrUnreadable, info.Size())
	}
	return samples, nil
}

func readSamples(source io.Reader) ([]float32, error) {
	// The operating system maps only the pages that are written, so a short file costs little.
	samples := make([]float32, 0, maxDurationSec*sampleRate)
	reader := bufio.NewReaderSize(source, 1<<16)
	var encoded [bytesPerSample]byte
	for {
		if _, err := io.ReadFull(reader, encoded[:]); errors.Is(err, io.EOF) {
			return samples, nil
		} else if err != nil {
			return nil, fmt.Errorf("read decoded audio: %w", err)
		}
		if len(samples) == cap(samples) {
			return nil, fmt.Errorf("%w: audio is longer than %d s", music.ErrTooLong, maxDurationSec)
		}
		sample := math.Float32frombits(binary.LittleEndian.Uint32(encoded[:]))
		if math.IsNaN(float64(sample)) || math.IsInf(float64(sample), 0) {
			return nil, fmt.Errorf("%w: sample %d is %v", music.ErrUnreadable, len(samples), sample)
		}
		samples = append(samples, sample)
	}
}
