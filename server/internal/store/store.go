// Package store holds every MySQL query. MySQL is the record of all state, including jobs.
package store

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/go-sql-driver/mysql"
	gormmysql "gorm.io/driver/mysql"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"fermata/server/internal/config"
)

const (
	dialTimeout           = 5 * time.Second
	ioTimeout             = 30 * time.Second
	maxConnectionLifetime = 5 * time.Minute
)

// ErrNotFound reports that no row matches, or that it belongs to another account.
var ErrNotFound = gorm.ErrRecordNotFound

var forUpdate = clause.Locking{Strength: clause.LockingStrengthUpdate}

// Store is a connection pool with the server's queries.
type Store struct {
	db   *gorm.DB
	pool *sql.DB
}

// Open connects to the database that configuration.DSN names.
func Open(ctx context.Context, configuration config.MySQL) (*Store, error) {
	driverConfig, err := parseDSN(configuration.DSN)
	if err != nil {
		return nil, err
	}
	driverConfig.ReadTimeout, driverConfig.WriteTimeout = ioTimeout, ioTimeout
	pool, err := openPool(ctx, driverConfig)
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(configuration.MaxConnections)
	pool.SetMaxIdleConns(configuration.MaxConnections)
	pool.SetConnMaxLifetime(maxConnectionLifetime)

	// GORM's logger would print query parameters, such as email addresses. Callers log errors.
	db, err := gorm.Open(gormmysql.New(gormmysql.Config{Conn: pool}), &gorm.Config{
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("initialise GORM: %w", err), pool.Close())
	}
	return &Store{db: db, pool: pool}, nil
}

// Ping checks that MySQL responds.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.PingContext(ctx)
}

// Close closes the connection pool.
func (s *Store) Close() error {
	return s.pool.Close()
}

// runTransaction uses READ COMMITTED, which takes no gap locks, so that
// transactions on different rows cannot deadlock.
func (s *Store) runTransaction(ctx context.Context, run func(tx *gorm.DB) error) error {
	return s.db.WithContext(ctx).Transaction(run, &sql.TxOptions{Isolation: sql.LevelReadCommitted})
}

// requireRow returns ErrNotFound if the statement matched no row.
func requireRow(result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return ErrNotFound
	}
	return result.Error
}

func parseDSN(dsn string) (*mysql.Config, error) {
	driverConfig, err := mysql.ParseDSN(dsn)
	if err != nil {
		return nil, fmt.Errorf("parse MYSQL_DSN: %w", err)
	}
	if driverConfig.DBName == "" {
		return nil, errors.New("MYSQL_DSN must name a database")
	}
	driverConfig.Timeout = dialTimeout
	driverConfig.ParseTime, driverConfig.Loc = true, time.UTC
	// RowsAffected counts matched rows, not only changed ones.
	driverConfig.ClientFoundRows = true
	// The driver escapes parameters itself, which saves two round trips per query.
	driverConfig.InterpolateParams = true
	return driverConfig, nil
}

func openPool(ctx context.Context, driverConfig *mysql.Config) (*sql.DB, error) {
	connector, err := mysql.NewConnector(driverConfig)
	if err != nil {
		return nil, fmt.Errorf("parse MYSQL_DSN: %w", err)
	}
	pool := sql.OpenDB(connector)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to MySQL at %s (MYSQL_DSN): %w", driverConfig.Addr, err), pool.Close())
	}
	return pool, nil
}
