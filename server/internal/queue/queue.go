// Package queue dispatches conversions and status changes through Redis. It holds
// no record: the worker rebuilds lost tasks from MySQL.
package queue

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"fermata/server/internal/store"
)

const (
	taskTypeConvert = "convert"
	// The worker enforces CONVERSION_TIMEOUT; this only overrides asynq's default of 30 minutes.
	taskTimeout = 24 * time.Hour
)

// Queue is one deployment's task queue and status channel.
type Queue struct {
	redis     *redis.Client
	name      string
	client    *asynq.Client
	inspector *asynq.Inspector
}

// New returns the queue whose Redis keys contain keyPrefix.
func New(client *redis.Client, keyPrefix string) *Queue {
	return &Queue{
		redis:     client,
		name:      keyPrefix,
		client:    asynq.NewClientFromRedisClient(client),
		inspector: asynq.NewInspectorFromRedisClient(client),
	}
}

// Enqueue schedules the next attempt to convert file, unless it is already scheduled.
func (q *Queue) Enqueue(ctx context.Context, file store.File) error {
	task := asynq.NewTask(taskTypeConvert, []byte(file.ID))
	_, err := q.client.EnqueueContext(ctx, task, asynq.Queue(q.name), asynq.TaskID(formatTaskID(file)), asynq.Timeout(taskTimeout))
	if errors.Is(err, asynq.ErrTaskIDConflict) {
		return nil
	}
	return err
}

// Remove deletes the pending task of file, if there is one.
func (q *Queue) Remove(file store.File) error {
	err := q.inspector.DeleteTask(q.name, formatTaskID(file))
	if errors.Is(err, asynq.ErrTaskNotFound) || errors.Is(err, asynq.ErrQueueNotFound) {
		return nil
	}
	return err
}

// The task of a killed worker keeps its ID for minutes, so each attempt has its own.
func formatTaskID(file store.File) string {
	return fmt.Sprintf("%s:%d", file.ID, file.AttemptCount)
}
