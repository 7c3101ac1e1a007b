package testenv

import (
	"context"
	"crypto/rand"
	"database/sql"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/go-sql-driver/mysql"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/config"
)

// Database is a test's MySQL database. The server reaches it through Proxy.
type Database struct {
	*Proxy
	t    *testing.T
	pool *sql.DB
	name string
	dsn  string
}

// KeySpace is a test's Redis key prefix. The server reaches it through Proxy.
type KeySpace struct {
	*Proxy
	t      *testing.T
	client *redis.Client
	prefix string
	url    string
}

func loadAddresses(t *testing.T) config.Backends {
	configuration, err := config.Load[config.Worker](os.Environ())
	require.NoError(t, err)
	return configuration.Backends
}

func createUniqueName() string {
	return "fermata_test_" + strings.ToLower(rand.Text())
}

// createDatabase only names the database, which store.Migrate creates.
func createDatabase(t *testing.T) *Database {
	driverConfig, err := mysql.ParseDSN(loadAddresses(t).MySQL.DSN)
	require.NoError(t, err)
	driverConfig.DBName = ""
	pool, err := sql.Open("mysql", driverConfig.FormatDSN())
	require.NoError(t, err)
	require.NoError(t, pool.PingContext(t.Context()), "start MySQL at %s, or set MYSQL_DSN", driverConfig.Addr)

	name := createUniqueName()
	t.Cleanup(func() {
		_, err := pool.ExecContext(context.Background(), "DROP DATABASE IF EXISTS "+name)
		require.NoError(t, err)
		require.NoError(t, pool.Close())
	})
	proxy := startProxy(t, driverConfig.Net, driverConfig.Addr)
	driverConfig.Net, driverConfig.Addr, driverConfig.DBName = "tcp", proxy.address, name
	return &Database{Proxy: proxy, t: t, pool: pool, name: name, dsn: driverConfig.FormatDSN()}
}

// CountRows returns the number of rows in table.
func (d *Database) CountRows(table string) (rowCount int) {
	d.ScanValue("COUNT(*)", table, &rowCount)
	return rowCount
}

// ScanValue stores the value of expression for the first row of table in target.
func (d *Database) ScanValue(expression, table string, target any) {
	query := "SELECT " + expression + " FROM " + d.name + "." + table
	require.NoError(d.t, d.pool.QueryRowContext(d.t.Context(), query).Scan(target))
}

// UpdateRows applies an SQL assignment to every row of table.
func (d *Database) UpdateRows(table, assignment string) {
	_, err := d.pool.ExecContext(d.t.Context(), "UPDATE "+d.name+"."+table+" SET "+assignment)
	require.NoError(d.t, err)
}

func createKeySpace(t *testing.T) *KeySpace {
	redisURL := loadAddresses(t).RedisURL
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	keySpace := &KeySpace{t: t, client: redis.NewClient(options), prefix: createUniqueName()}
	require.NoError(t, keySpace.client.Ping(t.Context()).Err(), "start Redis at %s, or set REDIS_URL", options.Addr)
	t.Cleanup(func() {
		keySpace.Flush()
		require.NoError(t, keySpace.client.Close())
	})

	keySpace.Proxy = startProxy(t, options.Network, options.Addr)
	proxyURL, err := url.Parse(redisURL)
	require.NoError(t, err)
	proxyURL.Host = keySpace.address
	keySpace.url = proxyURL.String()
	return keySpace
}

// CountTasks returns the number of asynq tasks in any state.
func (k *KeySpace) CountTasks() int {
	return len(k.listKeys("asynq:{" + k.prefix + "}:t:*"))
}

// Flush deletes the test's keys, as FLUSHALL would, and leaves all other keys.
func (k *KeySpace) Flush() {
	ctx := context.Background()
	if keys := k.listKeys("*" + k.prefix + "*"); len(keys) > 0 {
		require.NoError(k.t, k.client.Del(ctx, keys...).Err())
	}
	require.NoError(k.t, k.client.SRem(ctx, "asynq:queues", k.prefix).Err())
}

func (k *KeySpace) listKeys(pattern string) []string {
	keys, err := k.client.Keys(context.Background(), pattern).Result()
	require.NoError(k.t, err)
	return keys
}
