//go:build !linux

package subprocess

import "os/exec"

// Only Linux has a parent-death signal and can limit the memory of another process.

func isolateProcess(*exec.Cmd) {}

func limitMemory(int, uint64) error { return nil }
