// Package api implements the HTTP interface that openapi.yaml specifies.
package api

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/go-redis/redis_rate/v10"

	"fermata/server/internal/auth"
	"fermata/server/internal/backends"
	"fermata/server/internal/config"
	"fermata/server/internal/mail"
	"fermata/server/internal/openapi"
	"fermata/server/internal/queue"
)

const (
	// multipartMemoryBytes is the part of an upload that is buffered in memory.
	// The rest goes to a temporary file.
	multipartMemoryBytes = 64 << 10
	// redisTimeout bounds the delay that an unreachable Redis adds to a request.
	redisTimeout     = 2 * time.Second
	readinessTimeout = 2 * time.Second
)

// Options holds the dependencies of the API.
type Options struct {
	Config   config.API
	Backends *backends.Backends
	Logger   *slog.Logger
	Now      func() time.Time
}

// handlers implements openapi.ServerInterface.
type handlers struct {
	*backends.Backends
	config   config.API
	logger   *slog.Logger
	auth     *auth.Service
	limiter  *redis_rate.Limiter
	changes  *queue.Changes
	schemas  openapi3.Schemas
	shutdown <-chan struct{}
}

// NewHandler returns the API. Cancelling ctx closes its WebSockets.
func NewHandler(ctx context.Context, options Options) (http.Handler, error) {
	sender, err := mail.NewSender(options.Config.SMTP)
	if err != nil {
		return nil, err
	}
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	router, err := createRouter(options)
	if err != nil {
		return nil, err
	}
	openapi.RegisterHandlersWithOptions(router, &handlers{
		Backends: options.Backends,
		config:   options.Config,
		logger:   options.Logger,
		auth:     auth.NewService(options.Backends.Store, sender, options.Config.SigningKey, options.Now),
		limiter:  redis_rate.NewLimiter(options.Backends.Redis),
		changes:  options.Backends.Queue.WatchChanges(ctx),
		schemas:  spec.Components.Schemas,
		shutdown: ctx.Done(),
	}, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithError(c, newRequestError(err.Error())) },
	})
	return router, nil
}

func createRouter(options Options) (*gin.Engine, error) {
	router := gin.New()
	router.MaxMultipartMemory = multipartMemoryBytes
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(options.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(observeRequests(options.Logger), recoverPanics(), setSecurityHeaders)
	router.NoRoute(func(c *gin.Context) { abortWithError(c, errUnknownRoute) })

	if len(options.Config.CORSOrigins) > 0 {
		corsConfig := cors.DefaultConfig()
		corsConfig.AllowOrigins = options.Config.CORSOrigins
		corsConfig.AddAllowHeaders("Authorization", "Idempotency-Key")
		corsConfig.AddExposeHeaders("Retry-After")
		if err := corsConfig.Validate(); err != nil {
			return nil, fmt.Errorf("parse CORS_ORIGINS: %w", err)
		}
		applyCORS := cors.New(corsConfig)
		router.Use(func(c *gin.Context) {
			// React Native sends an Origin with WebSockets, to which CORS does not apply.
			if !c.IsWebsocket() {
				applyCORS(c)
			}
		})
	}
	return router, nil
}

func (h *handlers) CheckLiveness(c *gin.Context) {
	c.Status(http.StatusNoContent)
}

func (h *handlers) CheckReadiness(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
	defer cancel()
	if err := h.Ping(ctx); err != nil {
		abortWithError(c, fmt.Errorf("%w: %w", errUnavailable, err))
		return
	}
	c.Status(http.StatusNoContent)
}
