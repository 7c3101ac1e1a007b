// Package worker converts uploaded files. A lease in MySQL gives each file to one
// worker at a time; Redis only tells workers which file to try.
package worker

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"golang.org/x/sync/errgroup"

	"fermata/server/internal/backends"
	"fermata/server/internal/config"
	"fermata/server/internal/music"
)

const (
	// reconcilesPerLease sets how soon an expired lease or a lost task is noticed.
	reconcilesPerLease = 3
	reconcileBatchSize = 200
	cleanupInterval    = time.Hour
)

// ConvertFunc converts the parts of one upload and reports progress from 0 to 1.
type ConvertFunc func(ctx context.Context, paths []string, onProgress func(float64)) (music.Conversion, error)

// Worker holds the dependencies of Run.
type Worker struct {
	*backends.Backends
	Config  config.Worker
	Logger  *slog.Logger
	Convert ConvertFunc
}

// Run converts files until ctx is cancelled, and then releases the files in progress.
func (w *Worker) Run(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		return w.Queue.Consume(ctx, w.Config.Concurrency, w.Logger, func(fileID string) { w.processFile(ctx, fileID) })
	})
	group.Go(func() error {
		w.runPeriodically(ctx, "reconcile queue", w.Config.LeaseDuration/reconcilesPerLease, w.reconcileQueue)
		return nil
	})
	group.Go(func() error {
		w.runPeriodically(ctx, "delete garbage", cleanupInterval, w.deleteGarbage)
		return nil
	})
	return group.Wait()
}

// reconcileQueue enqueues the files that wait for a worker, which recovers from a
// killed worker, a failed attempt, and a Redis that lost or refused a task.
func (w *Worker) reconcileQueue(ctx context.Context) error {
	files, err := w.Store.ListUnleasedFiles(ctx, reconcileBatchSize)
	if err != nil {
		return err
	}
	oldestWaitingAge.Set(0)
	if len(files) > 0 {
		oldestWaitingAge.Set(time.Since(files[0].CreatedAt).Seconds())
	}
	for _, file := range files {
		if err := w.Queue.Enqueue(ctx, file); err != nil {
			return err
		}
	}
	return nil
}

func (w *Worker) runPeriodically(ctx context.Context, name string, interval time.Duration, run func(context.Context) error) {
	for {
		if err := run(ctx); err != nil && !errors.Is(err, context.Canceled) {
			w.Logger.Error("periodic task failed", "task", name, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(interval):
		}
	}
}
