package worker

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"slices"
	"sync"

	"fermata/server/internal/music"
	"fermata/server/internal/subprocess"
)

// childMessage is one line of a conversion process's standard output.
type childMessage struct {
	Progress    *float64          `json:"progress,omitempty"`
	Conversion  *music.Conversion `json:"conversion,omitempty"`
	ErrorCode   music.InputError  `json:"errorCode,omitempty"`
	ErrorDetail string            `json:"errorDetail,omitempty"`
}

// IsolateConversions returns a ConvertFunc that runs command, with the paths as
// further arguments, for each file. That process calls RunChildConversion. So a
// panic on any goroutine, an endless loop or a memory leak affects one file only.
func IsolateConversions(command subprocess.Command) ConvertFunc {
	return func(ctx context.Context, paths []string, onProgress func(float64)) (music.Conversion, error) {
		child := command
		child.Args = slices.Concat(command.Args, paths)
		var result childMessage
		err := child.Stream(ctx, func(stdout io.Reader) (err error) {
			result, err = readChildResult(stdout, onProgress)
			return err
		})
		switch {
		case errors.Is(err, subprocess.ErrTimeout):
			return music.Conversion{}, fmt.Errorf("%w: %w", music.ErrTooLong, err)
		case err != nil:
			return music.Conversion{}, err
		case result.Conversion != nil:
			return *result.Conversion, nil
		case result.ErrorCode != "":
			return music.Conversion{}, fmt.Errorf("%w (%s)", result.ErrorCode, result.ErrorDetail)
		default:
			return music.Conversion{}, errors.New("conversion process exited without a result")
		}
	}
}

// readChildResult returns the first message that is not progress, or a zero message at EOF.
func readChildResult(stdout io.Reader, onProgress func(float64)) (childMessage, error) {
	decoder := json.NewDecoder(stdout)
	for {
		var message childMessage
		if err := decoder.Decode(&message); err != nil && !errors.Is(err, io.EOF) {
			return message, fmt.Errorf("decode output of conversion process: %w", err)
		}
		if message.Progress == nil {
			return message, nil
		}
		onProgress(*message.Progress)
	}
}

// RunChildConversion is the body of the process that IsolateConversions starts.
// It returns an error unless it wrote a conversion or an input error to stdout.
func RunChildConversion(ctx context.Context, convert ConvertFunc, paths []string, stdout io.Writer) error {
	var mutex sync.Mutex
	writeMessage := func(message childMessage) error {
		mutex.Lock()
		defer mutex.Unlock()
		return json.NewEncoder(stdout).Encode(message)
	}

	conversion, err := convert(ctx, paths, func(progress float64) {
		_ = writeMessage(childMessage{Progress: &progress}) // The final write reports a broken pipe.
	})
	if errorCode, ok := music.GetErrorCode(err); ok {
		return writeMessage(childMessage{ErrorCode: music.InputError(errorCode), ErrorDetail: err.Error()})
	}
	if err != nil {
		return err
	}
	return writeMessage(childMessage{Conversion: &conversion})
}
