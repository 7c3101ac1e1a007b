// Package subprocess runs programs on untrusted input with time and memory limits.
package subprocess

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/exec"
	"runtime"
	"strings"
	"time"
)

const (
	maxStderrBytes   = 4096
	pipeCloseTimeout = time.Second
)

var (
	// ErrTimeout reports that the program ran longer than Command.Timeout.
	ErrTimeout = errors.New("timeout exceeded")
	// ErrOutputLimit reports that the program wrote more than Output's maxBytes.
	ErrOutputLimit = errors.New("output limit exceeded")
)

// ExitError reports that the program started and then failed, which includes
// exceeding Command.MaxMemoryBytes.
type ExitError struct {
	Program string
	// ExitCode is -1 if a signal terminated the program.
	ExitCode int
	// Stderr is the beginning of the program's standard error.
	Stderr string
}

func (e *ExitError) Error() string {
	return fmt.Sprintf("%s exited with code %d: %s", e.Program, e.ExitCode, e.Stderr)
}

// Command describes one run of a program. No shell is involved.
type Command struct {
	Program string
	Args    []string
	Stdin   io.Reader
	// Timeout is the wall-clock limit. It is required.
	Timeout time.Duration
	// MaxMemoryBytes limits heap and thread stacks (RLIMIT_DATA), on Linux only.
	// Zero means no limit.
	MaxMemoryBytes uint64
}

// Stream runs the program and passes its standard output to consume. If consume
// returns an error, the program is killed and that error is returned. Otherwise
// the error is ctx.Err(), ErrTimeout, an *ExitError, or a failure to start.
func (c Command) Stream(ctx context.Context, consume func(stdout io.Reader) error) error {
	// The parent-death signal is bound to the thread that starts the program.
	runtime.LockOSThread()
	defer runtime.UnlockOSThread()

	runCtx, cancel := context.WithTimeout(ctx, c.Timeout)
	defer cancel()

	stderr := &prefixWriter{maxBytes: maxStderrBytes}
	cmd := exec.CommandContext(runCtx, c.Program, c.Args...) //nolint:gosec // Callers pass constant program names.
	cmd.Stdin = c.Stdin
	cmd.Stderr = stderr
	cmd.Env = filterEnvironment(os.Environ())
	cmd.WaitDelay = pipeCloseTimeout
	isolateProcess(cmd)
	stdout, err := cmd.StdoutPipe()
	if err != nil {
		return fmt.Errorf("create stdout pipe of %s: %w", c.Program, err)
	}
	if err := cmd.Start(); err != nil {
		return fmt.Errorf("start %s: %w", c.Program, err)
	}

	consumeErr := limitMemory(cmd.Process.Pid, c.MaxMemoryBytes)
	if consumeErr == nil {
		consumeErr = consume(stdout)
	}
	if consumeErr == nil {
		_, consumeErr = io.Copy(io.Discard, stdout)
	}
	if consumeErr != nil {
		cancel()
	}
	waitErr := cmd.Wait()

	switch {
	case consumeErr == nil && waitErr == nil:
		return nil
	case ctx.Err() != nil:
		return ctx.Err()
	case errors.Is(runCtx.Err(), context.DeadlineExceeded):
		return fmt.Errorf("%s: %w (%s)", c.Program, ErrTimeout, c.Timeout)
	case consumeErr != nil:
		return consumeErr
	default:
		return &ExitError{c.Program, cmd.ProcessState.ExitCode(), strings.TrimSpace(stderr.buffer.String())}
	}
}

// Output runs the program and returns its standard output, up to maxBytes.
func (c Command) Output(ctx context.Context, maxBytes int64) ([]byte, error) {
	var output []byte
	err := c.Stream(ctx, func(stdout io.Reader) (err error) {
		output, err = io.ReadAll(io.LimitReader(stdout, maxBytes+1))
		if int64(len(output)) > maxBytes {
			return fmt.Errorf("%s: %w (%d bytes)", c.Program, ErrOutputLimit, maxBytes)
		}
		return err
	})
	if err != nil {
		return nil, err
	}
	return output, nil
}

// filterEnvironment withholds the server's secrets from the program.
func filterEnvironment(environment []string) []string {
	filtered := []string{}
	for _, entry := range environment {
		switch name, _, _ := strings.Cut(entry, "="); strings.ToUpper(name) {
		case "PATH", "HOME", "TMPDIR", "TEMP", "SYSTEMROOT", "LD_LIBRARY_PATH", "GOMAXPROCS":
			filtered = append(filtered, entry)
		}
	}
	return filtered
}

// prefixWriter stores the first maxBytes that it receives and discards the rest.
type prefixWriter struct {
	buffer   bytes.Buffer
	maxBytes int
}

func (w *prefixWriter) Write(data []byte) (int, error) {
	w.buffer.Write(data[:min(len(data), w.maxBytes-w.buffer.Len())])
	return len(data), nil
}
