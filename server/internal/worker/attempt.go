package worker

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"sync/atomic"
	"time"

	"fermata/server/internal/music"
	"fermata/server/internal/store"
)

const (
	maxAttempts       = 3
	heartbeatInterval = 250 * time.Millisecond
	recordTimeout     = 5 * time.Second
)

// The outcomes of an attempt, apart from the error codes.
const (
	outcomeReady       = "ready"
	outcomeCrashed     = "crashed"
	outcomeInterrupted = "interrupted"
)

// processFile makes one attempt. Whatever it fails to record, reconcileQueue retries.
func (w *Worker) processFile(ctx context.Context, fileID string) {
	logger := w.Logger.With("file_id", fileID)
	lease, err := w.Store.AcquireLease(ctx, fileID, w.Config.LeaseDuration)
	if err != nil {
		if !errors.Is(err, store.ErrNotFound) && ctx.Err() == nil {
			logger.Error("lease was not acquired", "error", err)
		}
		return
	}

	startTime := time.Now()
	conversion, convertErr := w.convertLeasedFile(ctx, lease)
	outcome, err := w.recordOutcome(ctx, lease, conversion, convertErr)
	if err != nil && !errors.Is(err, store.ErrNotFound) {
		logger.Error("outcome was not recorded", "error", err)
	}
	duration := time.Since(startTime)
	conversionDuration.WithLabelValues(lease.File.SourceType, outcome).Observe(duration.Seconds())

	logAttempt := logger.Info
	if outcome == outcomeCrashed {
		logAttempt = logger.Error
	}
	logAttempt("attempt ended", "attempt", lease.File.AttemptCount, "outcome", outcome, "duration", duration, "error", convertErr)
}

// convertLeasedFile returns context.Canceled if the worker stops or the lease is lost.
func (w *Worker) convertLeasedFile(ctx context.Context, lease store.Lease) (music.Conversion, error) {
	if lease.File.AttemptCount > maxAttempts {
		return music.Conversion{}, fmt.Errorf("%w: %d attempts ended without an outcome", music.ErrUnreadable, maxAttempts)
	}

	ctx, cancel := context.WithCancel(ctx)
	var progressPercent atomic.Int64
	var heartbeat sync.WaitGroup
	defer heartbeat.Wait()
	defer cancel()
	heartbeat.Go(func() {
		w.renewLeaseUntilLost(ctx, lease, &progressPercent)
		cancel()
	})

	paths := w.Blobs.GetPartPaths(lease.File.ID, lease.File.PartCount)
	return w.Convert(ctx, paths, func(progress float64) {
		progressPercent.Store(min(max(int64(progress*100), 0), 100))
	})
}

// renewLeaseUntilLost continues through MySQL outages: if no other worker took
// the file meanwhile, the lease is still valid afterwards.
func (w *Worker) renewLeaseUntilLost(ctx context.Context, lease store.Lease, progressPercent *atomic.Int64) {
	ticker := time.NewTicker(heartbeatInterval)
	defer ticker.Stop()
	for publishedPercent := int64(0); ; {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
		percent := progressPercent.Load()
		err := w.Store.RenewLease(ctx, lease, float64(percent)/100)
		switch {
		case errors.Is(err, store.ErrNotFound) || ctx.Err() != nil:
			return
		case err != nil:
			w.Logger.Warn("lease was not renewed", "file_id", lease.File.ID, "error", err)
		case percent != publishedPercent:
			publishedPercent = percent
			w.publishChange(ctx, lease)
		}
	}
}

func (w *Worker) recordOutcome(ctx context.Context, lease store.Lease, conversion music.Conversion, convertErr error) (outcome string, err error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), recordTimeout)
	defer cancel()
	defer w.publishChange(ctx, lease)

	attemptCount := lease.File.AttemptCount
	errorCode, isInputError := music.GetErrorCode(convertErr)
	switch {
	case convertErr == nil:
		documents, err := encodeDocuments(lease.File.ID, conversion)
		if err != nil {
			return outcomeCrashed, err
		}
		return outcomeReady, w.Store.CompleteFile(ctx, lease, conversion.Confidence, documents)
	case errors.Is(convertErr, context.Canceled):
		return outcomeInterrupted, w.Store.ReleaseLease(ctx, lease, attemptCount-1)
	case isInputError:
		return errorCode, w.Store.FailFile(ctx, lease, errorCode)
	case attemptCount < maxAttempts:
		return outcomeCrashed, w.Store.ReleaseLease(ctx, lease, attemptCount)
	default:
		return outcomeCrashed, w.Store.FailFile(ctx, lease, string(music.ErrUnreadable))
	}
}

func (w *Worker) publishChange(ctx context.Context, lease store.Lease) {
	// A slow Redis must not delay the next renewal of the lease.
	publishCtx, cancel := context.WithTimeout(ctx, heartbeatInterval)
	defer cancel()
	if err := w.Queue.PublishChange(publishCtx, lease.File.ID); err != nil && ctx.Err() == nil {
		w.Logger.Warn("change was not published", "file_id", lease.File.ID, "error", err)
	}
}
