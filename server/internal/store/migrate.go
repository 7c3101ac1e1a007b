package store

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/go-sql-driver/mysql"
	"github.com/pressly/goose/v3"

	"fermata/server/migrations"
)

const errorNumberUnknownDatabase = 1049

// Migrate creates the database that dsn names if it is missing, applies the
// pending migrations, and returns their count.
func Migrate(ctx context.Context, dsn string) (int, error) {
	driverConfig, err := parseDSN(dsn)
	if err != nil {
		return 0, err
	}
	pool, err := openPool(ctx, driverConfig)
	if errors.Is(err, &mysql.MySQLError{Number: errorNumberUnknownDatabase}) {
		if err := createDatabase(ctx, driverConfig); err != nil {
			return 0, err
		}
		pool, err = openPool(ctx, driverConfig)
	}
	if err != nil {
		return 0, err
	}
	defer pool.Close()

	provider, err := goose.NewProvider(goose.DialectMySQL, pool, migrations.Files)
	if err != nil {
		return 0, fmt.Errorf("load migrations: %w", err)
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("apply migrations: %w", err)
	}
	return len(results), nil
}

// GetCreationTime returns when the database was first migrated.
func (s *Store) GetCreationTime(ctx context.Context) (time.Time, error) {
	var unixSeconds int64
	err := s.db.WithContext(ctx).Table(goose.DefaultTablename).Select("UNIX_TIMESTAMP(MIN(tstamp))").Scan(&unixSeconds).Error
	return time.Unix(unixSeconds, 0), err
}

func createDatabase(ctx context.Context, driverConfig *mysql.Config) error {
	serverConfig := driverConfig.Clone()
	serverConfig.DBName = ""
	pool, err := openPool(ctx, serverConfig)
	if err != nil {
		return err
	}
	defer pool.Close()

	identifier := "`" + strings.ReplaceAll(driverConfig.DBName, "`", "``") + "`"
	if _, err := pool.ExecContext(ctx, "CREATE DATABASE IF NOT EXISTS "+identifier); err != nil {
		return fmt.Errorf("create database %s: %w", identifier, err)
	}
	return nil
}
