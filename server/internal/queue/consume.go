package queue

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
)

const taskCheckInterval = 100 * time.Millisecond

// Consume calls handle for each task, on up to concurrency goroutines. When ctx
// is cancelled it waits for the running calls and returns.
func (q *Queue) Consume(ctx context.Context, concurrency int, logger *slog.Logger, handle func(fileID string)) error {
	server := asynq.NewServerFromRedisClient(q.redis, asynq.Config{
		Concurrency:       concurrency,
		Queues:            map[string]int{q.name: 1},
		TaskCheckInterval: taskCheckInterval,
		Logger:            asynqLogger{logger},
		LogLevel:          asynq.WarnLevel,
	})
	// A task always succeeds, because MySQL decides whether to retry.
	err := server.Start(asynq.HandlerFunc(func(_ context.Context, task *asynq.Task) error {
		handle(string(task.Payload()))
		return nil
	}))
	if err != nil {
		return fmt.Errorf("start asynq server: %w", err)
	}
	<-ctx.Done()
	server.Shutdown()
	return nil
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
