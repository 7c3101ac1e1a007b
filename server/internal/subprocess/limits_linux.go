package subprocess

import (
	"errors"
	"fmt"
	"os/exec"
	"syscall"

	"golang.org/x/sys/unix"
)

// isolateProcess keeps terminal signals from the program and kills it if its parent dies.
func isolateProcess(cmd *exec.Cmd) {
	cmd.SysProcAttr = &syscall.SysProcAttr{Setpgid: true, Pdeathsig: syscall.SIGKILL}
}

func limitMemory(pid int, maxBytes uint64) error {
	if maxBytes == 0 {
		return nil
	}
	err := unix.Prlimit(pid, unix.RLIMIT_DATA, &unix.Rlimit{Cur: maxBytes, Max: maxBytes}, nil)
	// ESRCH: the process has exited. EPERM: it inherited a lower hard limit.
	if err != nil && !errors.Is(err, unix.ESRCH) && !errors.Is(err, unix.EPERM) {
		return fmt.Errorf("set RLIMIT_DATA of process %d to %d: %w", pid, maxBytes, err)
	}
	return nil
}
