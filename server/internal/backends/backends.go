// Package backends connects to the state that the API and the worker share.
package backends

import (
	"context"
	"errors"
	"fmt"

	"github.com/redis/go-redis/v9"

	"fermata/server/internal/blob"
	"fermata/server/internal/config"
	"fermata/server/internal/queue"
	"fermata/server/internal/store"
)

// Backends holds the connections to MySQL, Redis and the storage directory.
type Backends struct {
	Store *store.Store
	Redis *redis.Client
	Queue *queue.Queue
	Blobs *blob.Storage
}

// Open connects to every backend, and fails if one does not respond.
func Open(ctx context.Context, configuration config.Backends) (*Backends, error) {
	database, err := store.Open(ctx, configuration.MySQL)
	if err != nil {
		return nil, err
	}
	client, err := openRedis(ctx, configuration.RedisURL)
	if err != nil {
		return nil, errors.Join(err, database.Close())
	}
	blobs, err := blob.Open(configuration.StorageDirectory)
	if err != nil {
		return nil, errors.Join(err, database.Close(), client.Close())
	}
	return &Backends{Store: database, Redis: client, Queue: queue.New(client, configuration.RedisKeyPrefix), Blobs: blobs}, nil
}

// Ping checks that MySQL and Redis respond.
func (b *Backends) Ping(ctx context.Context) error {
	return errors.Join(b.Store.Ping(ctx), b.Redis.Ping(ctx).Err())
}

// Close closes every connection.
func (b *Backends) Close() error {
	return errors.Join(b.Store.Close(), b.Redis.Close(), b.Blobs.Close())
}

func openRedis(ctx context.Context, url string) (*redis.Client, error) {
	options, err := redis.ParseURL(url)
	if err != nil {
		// The parser's error can contain the URL's password.
		return nil, errors.New("REDIS_URL must have the format redis://[user:password@]host:port/database")
	}
	options.ContextTimeoutEnabled = true
	client := redis.NewClient(options)
	if err := client.Ping(ctx).Err(); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to Redis at %s (REDIS_URL): %w", options.Addr, err), client.Close())
	}
	return client, nil
}
