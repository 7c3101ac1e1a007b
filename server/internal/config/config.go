// Package config reads and validates the environment variables that docs/deployment.md lists.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/caarlos0/env/v11"
)

const (
	minSigningKeyBytes         = 32
	minSigningKeyDistinctBytes = 10
)

// Log configures the logger of every command.
type Log struct {
	Level  slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	Format string     `env:"LOG_FORMAT" envDefault:"json"`
}

// MySQL configures the database connection.
type MySQL struct {
	DSN            string `env:"MYSQL_DSN" envDefault:"root@tcp(127.0.0.1:3306)/fermata"`
	MaxConnections int    `env:"MYSQL_MAX_CONNECTIONS" envDefault:"20"`
}

// Backends configures the state that the API and the worker share.
type Backends struct {
	MySQL            MySQL
	RedisURL         string `env:"REDIS_URL" envDefault:"redis://127.0.0.1:6379/0"`
	RedisKeyPrefix   string `env:"REDIS_KEY_PREFIX" envDefault:"fermata"`
	StorageDirectory string `env:"STORAGE_DIRECTORY" envDefault:"storage"`
}

// The values of SMTP.Security.
const (
	SecurityStartTLS = "starttls"
	SecurityTLS      = "tls"
	SecurityNone     = "none"
)

// SMTP configures the delivery of sign-in codes.
type SMTP struct {
	Address  string `env:"SMTP_ADDRESS,notEmpty"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// API configures the serve command.
type API struct {
	Backends              Backends
	SMTP                  SMTP
	HTTPAddress           string   `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress        string   `env:"METRICS_ADDRESS"`
	SigningKey            string   `env:"SIGNING_KEY,notEmpty"`
	TrustedProxies        []string `env:"TRUSTED_PROXIES"`
	CORSOrigins           []string `env:"CORS_ORIGINS"`
	ClientRequestsPerHour int      `env:"CLIENT_REQUESTS_PER_HOUR" envDefault:"60"`
	EmailCodesPerHour     int      `env:"EMAIL_CODES_PER_HOUR" envDefault:"5"`
	AccountMaxFiles       int64    `env:"ACCOUNT_MAX_FILES" envDefault:"500"`
	AccountMaxMegabytes   int64    `env:"ACCOUNT_MAX_MEGABYTES" envDefault:"1024"`
}

// Worker configures the worker command.
type Worker struct {
	Backends                  Backends
	MetricsAddress            string        `env:"WORKER_METRICS_ADDRESS"`
	Concurrency               int           `env:"WORKER_CONCURRENCY" envDefault:"2"`
	LeaseDuration             time.Duration `env:"WORKER_LEASE_DURATION" envDefault:"15s"`
	ConversionTimeout         time.Duration `env:"CONVERSION_TIMEOUT" envDefault:"10m"`
	ConversionMemoryMegabytes uint64        `env:"CONVERSION_MEMORY_MEGABYTES" envDefault:"2048"`
}

// Load reads a configuration from environment, which has the format of os.Environ.
func Load[T interface{ validate() error }](environment []string) (T, error) {
	configuration, err := env.ParseAsWithOptions[T](env.Options{Environment: env.ToMap(environment)})
	if err == nil {
		err = configuration.validate()
	}
	if err != nil {
		return configuration, fmt.Errorf("invalid configuration: %w", err)
	}
	return configuration, nil
}

func (c Log) validate() error {
	return requireOneOf("LOG_FORMAT", c.Format, "json", "text")
}

func (c MySQL) validate() error {
	return requirePositive("MYSQL_MAX_CONNECTIONS", c.MaxConnections)
}

func (c API) validate() error {
	return errors.Join(
		c.Backends.MySQL.validate(),
		requireOneOf("SMTP_SECURITY", c.SMTP.Security, SecurityStartTLS, SecurityTLS, SecurityNone),
		validateSigningKey(c.SigningKey),
		requirePositive("CLIENT_REQUESTS_PER_HOUR", c.ClientRequestsPerHour),
		requirePositive("EMAIL_CODES_PER_HOUR", c.EmailCodesPerHour),
		requirePositive("ACCOUNT_MAX_FILES", c.AccountMaxFiles),
		requirePositive("ACCOUNT_MAX_MEGABYTES", c.AccountMaxMegabytes),
	)
}

func (c Worker) validate() error {
	if c.LeaseDuration < time.Second {
		return fmt.Errorf("WORKER_LEASE_DURATION must be at least 1s, got %s", c.LeaseDuration)
	}
	return errors.Join(
		c.Backends.MySQL.validate(),
		requirePositive("WORKER_CONCURRENCY", c.Concurrency),
		requirePositive("CONVERSION_TIMEOUT", c.ConversionTimeout),
	)
}

func validateSigningKey(key string) error {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(key))))
	if len(key) < minSigningKeyBytes || len(distinctBytes) < minSigningKeyDistinctBytes {
		return fmt.Errorf("SIGNING_KEY must have at least %d random characters; generate one with `openssl rand -hex 32`", minSigningKeyBytes)
	}
	return nil
}

func requirePositive[T ~int | ~int64](name string, value T) error {
	if value <= 0 {
		return fmt.Errorf("%s must be positive, got %v", name, value)
	}
	return nil
}

func requireOneOf(name, value string, allowedValues ...string) error {
	if !slices.Contains(allowedValues, value) {
		return fmt.Errorf("%s must be one of %q, got %q", name, allowedValues, value)
	}
	return nil
}
