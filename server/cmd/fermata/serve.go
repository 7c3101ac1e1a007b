package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"fermata/server/internal/api"
	"fermata/server/internal/backends"
	"fermata/server/internal/config"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 30 * time.Second
	writeTimeout      = 2 * time.Minute
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 32 << 10
)

func runServe(ctx context.Context, _ []string) error {
	configuration, err := config.Load[config.API](os.Environ())
	if err != nil {
		return err
	}
	connections, err := backends.Open(ctx, configuration.Backends)
	if err != nil {
		return err
	}
	defer connections.Close()

	gin.SetMode(gin.ReleaseMode)
	group, ctx := errgroup.WithContext(ctx)
	handler, err := api.NewHandler(ctx, api.Options{Config: configuration, Backends: connections, Logger: slog.Default(), Now: time.Now})
	if err != nil {
		return err
	}
	group.Go(func() error { return serveHTTP(ctx, "api", configuration.HTTPAddress, handler) })
	group.Go(func() error { return serveMetrics(ctx, configuration.MetricsAddress) })
	return group.Wait()
}

// serveMetrics serves Prometheus metrics, unless address is empty.
func serveMetrics(ctx context.Context, address string) error {
	if address == "" {
		return nil
	}
	return serveHTTP(ctx, "metrics", address, promhttp.Handler())
}

// serveHTTP serves until ctx is cancelled, and then waits for active requests.
func serveHTTP(ctx context.Context, name, address string, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("start %s server: %w", name, err)
	}
	slog.Info("listening", "server", name, "address", listener.Addr().String())
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}

	serveErr := make(chan error, 1)
	go func() { serveErr <- server.Serve(listener) }()
	select {
	case err := <-serveErr:
		return err
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); !errors.Is(err, context.DeadlineExceeded) {
		return err
	}
	slog.Warn("closing active connections", "server", name, "shutdown_timeout", shutdownTimeout)
	return server.Close()
}
