package subprocess_test

import (
	"context"
	"errors"
	"io"
	"os/exec"
	"runtime"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/subprocess"
)

func createShellCommand(script string) subprocess.Command {
	return subprocess.Command{Program: "sh", Args: []string{"-c", script}, Timeout: time.Minute}
}

func TestOutputReturnsStdout(t *testing.T) {
	output, err := createShellCommand("printf notes").Output(t.Context(), 5)
	require.NoError(t, err)
	assert.Equal(t, "notes", string(output))
}

func TestOutputKillsProgramPastMaxBytes(t *testing.T) {
	_, err := createShellCommand("exec yes").Output(t.Context(), 1000)
	assert.ErrorIs(t, err, subprocess.ErrOutputLimit)
}

func TestFailureReportsExitCodeAndStderr(t *testing.T) {
	_, err := createShellCommand("echo invalid header >&2; exit 3").Output(t.Context(), 10)
	assert.Equal(t, &subprocess.ExitError{Program: "sh", ExitCode: 3, Stderr: "invalid header"}, err)
}

func TestTimeoutKillsProgram(t *testing.T) {
	command := createShellCommand("exec sleep 600")
	command.Timeout = 50 * time.Millisecond
	_, err := command.Output(t.Context(), 10)
	assert.ErrorIs(t, err, subprocess.ErrTimeout)
}

func TestCancellationIsNotReportedAsFailure(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	err := createShellCommand("exec sleep 600").Stream(ctx, func(io.Reader) error {
		cancel()
		return nil
	})
	assert.ErrorIs(t, err, context.Canceled)
}

func TestConsumerErrorKillsProgram(t *testing.T) {
	expected := errors.New("sample limit exceeded")
	err := createShellCommand("exec sleep 600").Stream(t.Context(), func(io.Reader) error { return expected })
	assert.ErrorIs(t, err, expected)
}

func TestMissingProgramIsNotAnExitError(t *testing.T) {
	_, err := subprocess.Command{Program: "fermata-missing", Timeout: time.Minute}.Output(t.Context(), 10)
	assert.ErrorIs(t, err, exec.ErrNotFound)
}

func TestProgramDoesNotInheritSecrets(t *testing.T) {
	t.Setenv("SIGNING_KEY", "secret")
	output, err := createShellCommand(`printf "$SIGNING_KEY"`).Output(t.Context(), 10)
	require.NoError(t, err)
	assert.Empty(t, output)
}

func TestMemoryLimitFailsLargeAllocation(t *testing.T) {
	if runtime.GOOS != "linux" {
		t.Skip("MaxMemoryBytes is enforced on Linux only")
	}
	command := createShellCommand("sleep 0.5; exec dd if=/dev/zero of=/dev/null bs=128M count=1")
	command.MaxMemoryBytes = 32 << 20
	_, err := command.Output(t.Context(), 10)
	var exitError *subprocess.ExitError
	assert.ErrorAs(t, err, &exitError)
}
