package queue

import (
	"context"
	"sync"
)

// PublishChange tells every API process that the row of fileID changed.
func (q *Queue) PublishChange(ctx context.Context, fileID string) error {
	return q.redis.Publish(ctx, q.formatChannelName(), fileID).Err()
}

// Changes distributes one Redis subscription to a process's WebSockets.
// Delivery is best effort, so subscribers also poll.
type Changes struct {
	mutex       sync.Mutex
	subscribers map[string]map[chan struct{}]struct{}
}

// WatchChanges receives changes until ctx is cancelled, reconnecting as necessary.
func (q *Queue) WatchChanges(ctx context.Context) *Changes {
	changes := &Changes{subscribers: map[string]map[chan struct{}]struct{}{}}
	subscription := q.redis.Subscribe(ctx, q.formatChannelName())
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	go func() {
		for message := range subscription.Channel() {
			changes.notifySubscribers(message.Payload)
		}
	}()
	return changes
}

// Subscribe returns a channel that is ready after one or more changes of fileID.
func (c *Changes) Subscribe(fileID string) (changed <-chan struct{}, unsubscribe func()) {
	channel := make(chan struct{}, 1)
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.subscribers[fileID] == nil {
		c.subscribers[fileID] = map[chan struct{}]struct{}{}
	}
	c.subscribers[fileID][channel] = struct{}{}

	return channel, func() {
		c.mutex.Lock()
		defer c.mutex.Unlock()
		delete(c.subscribers[fileID], channel)
		if len(c.subscribers[fileID]) == 0 {
			delete(c.subscribers, fileID)
		}
	}
}

func (c *Changes) notifySubscribers(fileID string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	for channel := range c.subscribers[fileID] {
		select {
		case channel <- struct{}{}:
		default: // A notification is already pending.
		}
	}
}

func (q *Queue) formatChannelName() string {
	return q.name + ":changes"
}
