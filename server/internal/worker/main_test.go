package worker_test

import (
	"context"
	"fmt"
	"log"
	"log/slog"
	"os"
	"testing"
	"time"

	"fermata/server/internal/backends"
	"fermata/server/internal/config"
	"fermata/server/internal/music"
	"fermata/server/internal/subprocess"
	"fermata/server/internal/testenv"
	"fermata/server/internal/worker"
)

// The test binary is also the child processes of these tests.
const (
	conversionCommand   = "run-conversion"
	pausedWorkerCommand = "run-paused-worker"
)

func TestMain(m *testing.M) {
	var err error
	switch append(os.Args, "")[1] {
	case conversionCommand:
		err = worker.RunChildConversion(context.Background(), convertByContent, os.Args[2:], os.Stdout)
	case pausedWorkerCommand:
		err = runPausedWorker(context.Background())
	default:
		os.Exit(m.Run())
	}
	if err != nil {
		log.Fatal(err)
	}
}

func createIsolatedConverter(timeout time.Duration) worker.ConvertFunc {
	return worker.IsolateConversions(subprocess.Command{Program: os.Args[0], Args: []string{conversionCommand}, Timeout: timeout})
}

// convertByContent behaves as the content of the uploaded file names.
func convertByContent(ctx context.Context, paths []string, onProgress func(float64)) (music.Conversion, error) {
	content, err := os.ReadFile(paths[0])
	if err != nil {
		return music.Conversion{}, err
	}
	switch string(content) {
	case "recording":
		return testenv.ConvertToMiddleC(ctx, paths, onProgress)
	case "panic":
		go func() { panic("index out of range") }()
	case "infinite loop":
		onProgress(0.5)
	default:
		return music.Conversion{}, fmt.Errorf("%w: detail", music.InputError(content))
	}
	time.Sleep(time.Hour)
	return music.Conversion{}, nil
}

func runPausedWorker(ctx context.Context) error {
	configuration, err := config.Load[config.Worker](os.Environ())
	if err != nil {
		return err
	}
	connections, err := backends.Open(ctx, configuration.Backends)
	if err != nil {
		return err
	}
	pausedWorker := worker.Worker{Backends: connections, Config: configuration, Logger: slog.Default(), Convert: testenv.NewPausedConverter().Convert}
	return pausedWorker.Run(ctx)
}
