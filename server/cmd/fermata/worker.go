package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/exec"
	"runtime/debug"

	"golang.org/x/sync/errgroup"

	"fermata/server/internal/backends"
	"fermata/server/internal/config"
	"fermata/server/internal/convert"
	"fermata/server/internal/subprocess"
	"fermata/server/internal/worker"
)

// convertTaskCommand is internal: the worker runs it once for each conversion.
const convertTaskCommand = "convert-task"

// conversionHeapTargetBytes makes the garbage collector run well before CONVERSION_MEMORY_MEGABYTES is reached.
const conversionHeapTargetBytes = 640 << 20

var requiredPrograms = []string{"ffmpeg", "pdftocairo"}

func runWorker(ctx context.Context, _ []string) error {
	configuration, err := config.Load[config.Worker](os.Environ())
	if err != nil {
		return err
	}
	// Without this check, every upload would fail as unreadable.
	for _, program := range requiredPrograms {
		if _, err := exec.LookPath(program); err != nil {
			return fmt.Errorf("the worker needs ffmpeg and poppler: %w", err)
		}
	}
	executable, err := os.Executable()
	if err != nil {
		return fmt.Errorf("locate own executable: %w", err)
	}
	connections, err := backends.Open(ctx, configuration.Backends)
	if err != nil {
		return err
	}
	defer connections.Close()

	conversionWorker := worker.Worker{
		Backends: connections,
		Config:   configuration,
		Logger:   slog.Default(),
		Convert: worker.IsolateConversions(subprocess.Command{
			Program:        executable,
			Args:           []string{convertTaskCommand},
			Timeout:        configuration.ConversionTimeout,
			MaxMemoryBytes: configuration.ConversionMemoryMegabytes << 20,
		}),
	}
	slog.Info("waiting for files", "concurrency", configuration.Concurrency)
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return conversionWorker.Run(ctx) })
	group.Go(func() error { return serveMetrics(ctx, configuration.MetricsAddress) })
	return group.Wait()
}

func runConvertTask(ctx context.Context, paths []string) error {
	debug.SetMemoryLimit(conversionHeapTargetBytes)
	return worker.RunChildConversion(ctx, convert.Files, paths, os.Stdout)
}
