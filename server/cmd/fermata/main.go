// Command fermata runs the API, the conversion worker and the database migrations.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/go-sql-driver/mysql"
	"github.com/redis/go-redis/v9"

	"fermata/server/internal/config"
	"fermata/server/internal/store"
)

const usage = `Usage: fermata COMMAND

  serve                     Run the HTTP API.
  worker                    Convert uploaded files.
  migrate                   Create the database if it is missing, and update its schema.
  convert [-pages] FILE...  Convert local recordings, PDFs or images, and print one JSON
                            line for each. With -pages, the images form one song.

docs/deployment.md lists the environment variables.
`

type command func(ctx context.Context, args []string) error

var commands = map[string]command{
	"serve":            runServe,
	"worker":           runWorker,
	"migrate":          runMigrate,
	"convert":          runConvert,
	convertTaskCommand: runConvertTask,
}

func main() {
	if len(os.Args) < 2 || commands[os.Args[1]] == nil {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(2)
	}
	if err := runCommand(commands[os.Args[1]], os.Args[2:]); err != nil {
		fmt.Fprintf(os.Stderr, "fermata %s: %v\n", os.Args[1], err)
		os.Exit(1)
	}
}

func runCommand(run command, args []string) error {
	logConfig, err := config.Load[config.Log](os.Environ())
	if err != nil {
		return err
	}
	options := &slog.HandlerOptions{Level: logConfig.Level}
	if logConfig.Format == "text" {
		slog.SetDefault(slog.New(slog.NewTextHandler(os.Stderr, options)))
	} else {
		slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, options)))
	}
	redis.SetLogger(redisLogger{})
	if err := mysql.SetLogger(slog.NewLogLogger(slog.Default().Handler(), slog.LevelWarn)); err != nil {
		return err
	}

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	return run(ctx, args)
}

// redisLogger sends the messages of go-redis to slog.
type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, args ...any) {
	slog.WarnContext(ctx, fmt.Sprintf(format, args...))
}

func runMigrate(ctx context.Context, _ []string) error {
	configuration, err := config.Load[config.MySQL](os.Environ())
	if err != nil {
		return err
	}
	migrationCount, err := store.Migrate(ctx, configuration.DSN)
	if err != nil {
		return err
	}
	slog.Info("schema is up to date", "applied_migration_count", migrationCount)
	return nil
}
