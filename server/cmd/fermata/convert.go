package main

import (
	"context"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"fermata/server/internal/convert"
	"fermata/server/internal/music"
)

// convertLine is one line of the output of `fermata convert`.
type convertLine struct {
	FilePath     string              `json:"filePath"`
	Song         *convertedSong      `json:"song,omitempty"`
	Arrangements []music.Arrangement `json:"arrangements,omitempty"`
	ErrorCode    string              `json:"errorCode,omitempty"`
}

type convertedSong struct {
	music.Song
	Confidence        float64 `json:"confidence"`
	LowConfidenceBars []int   `json:"lowConfidenceBars"`
}

func runConvert(ctx context.Context, args []string) error {
	flags := flag.NewFlagSet("convert", flag.ExitOnError)
	arePages := flags.Bool("pages", false, "treat the images as the pages of one song, in order")
	if err := flags.Parse(args); err != nil {
		return err
	}
	if flags.NArg() == 0 {
		return errors.New("expected at least one FILE")
	}
	pathsPerSong := 1
	if *arePages {
		pathsPerSong = flags.NArg()
	}

	for paths := range slices.Chunk(flags.Args(), pathsPerSong) {
		line, err := convertSong(ctx, paths)
		if err != nil {
			return fmt.Errorf("%s: %w", paths[0], err)
		}
		if err := json.NewEncoder(os.Stdout).Encode(line); err != nil {
			return err
		}
	}
	return nil
}

// convertSong reports an input error in the line, and returns any other error.
func convertSong(ctx context.Context, paths []string) (convertLine, error) {
	line := convertLine{FilePath: paths[0]}
	conversion, err := convert.Files(ctx, paths, func(float64) {})
	if errors.Is(err, os.ErrNotExist) {
		err = fmt.Errorf("%w: %w", music.ErrUnreadable, err)
	}
	if errorCode, ok := music.GetErrorCode(err); ok {
		fmt.Fprintf(os.Stderr, "%s: %v\n", paths[0], err)
		line.ErrorCode = errorCode
		return line, nil
	}
	if err != nil {
		return line, err
	}
	if conversion.Song.Title == nil {
		conversion.Song.Title = new(strings.TrimSuffix(filepath.Base(paths[0]), filepath.Ext(paths[0])))
	}
	line.Song = &convertedSong{conversion.Song, conversion.Confidence, conversion.LowConfidenceBars}
	line.Arrangements = conversion.Arrangements
	return line, nil
}
