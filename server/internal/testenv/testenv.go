// Package testenv runs the API and workers for tests, on the MySQL and Redis that
// MYSQL_DSN and REDIS_URL name. Each test has its own database and key prefix.
package testenv

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"os"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/api"
	"fermata/server/internal/backends"
	"fermata/server/internal/config"
	"fermata/server/internal/store"
	"fermata/server/internal/worker"
)

func init() {
	gin.SetMode(gin.TestMode)
}

// Env is a migrated deployment with a running API and no worker.
type Env struct {
	*backends.Backends
	MySQL *Database
	// KeySpace is the deployment's part of Redis.
	KeySpace *KeySpace
	Inbox    *Inbox
	// Variables configures another process for this deployment.
	Variables []string
	URL       string

	t           *testing.T
	clockOffset atomic.Int64
}

// New starts a deployment for a parallel test. Each variable has the format "NAME=value".
func New(t *testing.T, variables ...string) *Env {
	t.Helper()
	t.Parallel()
	data, database, keySpace := startProxiedSandbox(t)
	env := &Env{t: t, MySQL: database, KeySpace: keySpace, Inbox: StartInbox(t)}
	env.Variables = slices.Concat(data.GetVariables(), []string{
		"MYSQL_MAX_CONNECTIONS=4",
		"STORAGE_DIRECTORY=" + t.TempDir(),
		"SMTP_ADDRESS=" + env.Inbox.GetAddress(),
		"WORKER_LEASE_DURATION=2s",
	}, variables)

	configuration, err := config.Load[config.API](env.Variables)
	require.NoError(t, err)
	_, err = store.Migrate(t.Context(), configuration.Backends.MySQL.DSN)
	require.NoError(t, err)
	env.Backends, err = backends.Open(t.Context(), configuration.Backends)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, env.Close()) })

	handler, err := api.NewHandler(t.Context(), api.Options{
		Config:   configuration,
		Backends: env.Backends,
		Logger:   createLogger(t),
		Now:      func() time.Time { return time.Now().Add(time.Duration(env.clockOffset.Load())) },
	})
	require.NoError(t, err)
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	env.URL = server.URL
	return env
}

// AdvanceClock moves the API's clock forward.
func (e *Env) AdvanceClock(duration time.Duration) {
	e.clockOffset.Add(int64(duration))
}

// StartWorker runs a worker in this process, until stop is called or the test ends.
func (e *Env) StartWorker(convert worker.ConvertFunc) (stop func()) {
	configuration, err := config.Load[config.Worker](e.Variables)
	require.NoError(e.t, err)
	conversionWorker := worker.Worker{Backends: e.Backends, Config: configuration, Logger: createLogger(e.t), Convert: convert}

	ctx, cancel := context.WithCancel(context.Background())
	runErr := make(chan error)
	go func() { runErr <- conversionWorker.Run(ctx) }()
	stop = sync.OnceFunc(func() {
		cancel()
		require.NoError(e.t, <-runErr)
	})
	e.t.Cleanup(stop)
	return stop
}

// ListBlobs returns the file IDs in the storage directory.
func (e *Env) ListBlobs() []string {
	fileIDs, err := e.Blobs.ListFileIDs(time.Time{}, time.Now().Add(time.Minute))
	require.NoError(e.t, err)
	return fileIDs
}

// WaitUntil polls condition on the test's goroutine, and fails the test after a minute.
func WaitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(time.Minute); !condition(); time.Sleep(20 * time.Millisecond) {
		require.True(t, time.Now().Before(deadline), "timeout while waiting until %s", description)
	}
}

// createLogger writes to stderr, because a WebSocket's handler can outlive its test.
func createLogger(t *testing.T) *slog.Logger {
	return slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})).With("test", t.Name())
}
