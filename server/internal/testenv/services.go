package testenv

import (
	"database/sql"
	"net/url"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/testenv/sandbox"
	"fermata/server/migrations"
)

// Database is a test's MySQL database. The server reaches it through Proxy.
type Database struct {
	*Proxy
	t       *testing.T
	sandbox *sandbox.Sandbox
}

// KeySpace is a test's Redis key prefix. The server reaches it through Proxy.
type KeySpace struct {
	*Proxy
	t       *testing.T
	sandbox *sandbox.Sandbox
}

// startProxiedSandbox creates a sandbox whose addresses are those of new proxies.
func startProxiedSandbox(t *testing.T) (*sandbox.Sandbox, *Database, *KeySpace) {
	data, err := sandbox.Create(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, data.Delete()) })

	database := &Database{startProxy(t, data.MySQLConfig.Net, data.MySQLConfig.Addr), t, data}
	data.MySQLConfig.Net, data.MySQLConfig.Addr = "tcp", database.address

	keySpace := &KeySpace{startProxy(t, "tcp", data.Redis.Options().Addr), t, data}
	redisURL, err := url.Parse(data.RedisURL)
	require.NoError(t, err)
	redisURL.Host = keySpace.address
	data.RedisURL = redisURL.String()
	return data, database, keySpace
}

// CountRows returns the number of rows in table.
func (d *Database) CountRows(table string) (rowCount int) {
	d.ScanValue("COUNT(*)", table, &rowCount)
	return rowCount
}

// ScanValue stores the value of expression for the first row of table in target.
func (d *Database) ScanValue(expression, table string, target any) {
	query := "SELECT " + expression + " FROM " + d.sandbox.Name + "." + table
	require.NoError(d.t, d.sandbox.MySQL.QueryRowContext(d.t.Context(), query).Scan(target))
}

// UpdateRows applies an SQL assignment to every row of table.
func (d *Database) UpdateRows(table, assignment string) {
	_, err := d.sandbox.MySQL.ExecContext(d.t.Context(), "UPDATE "+d.sandbox.Name+"."+table+" SET "+assignment)
	require.NoError(d.t, err)
}

// RestoreRows runs insertStatements on the schema of schemaVersion, then applies the later migrations.
func (d *Database) RestoreRows(schemaVersion int64, insertStatements string) {
	driverConfig := d.sandbox.MySQLConfig.Clone()
	driverConfig.MultiStatements, driverConfig.ParseTime = true, true
	pool, err := sql.Open("mysql", driverConfig.FormatDSN())
	require.NoError(d.t, err)
	defer pool.Close()
	provider, err := goose.NewProvider(goose.DialectMySQL, pool, migrations.Files)
	require.NoError(d.t, err)

	_, err = provider.DownTo(d.t.Context(), schemaVersion)
	require.NoError(d.t, err)
	_, err = pool.ExecContext(d.t.Context(), insertStatements)
	require.NoError(d.t, err)
	_, err = provider.Up(d.t.Context())
	require.NoError(d.t, err)
}

// CountTasks returns the number of asynq tasks in any state.
func (k *KeySpace) CountTasks() int {
	keys, err := k.sandbox.Redis.Keys(k.t.Context(), "asynq:{"+k.sandbox.Name+"}:t:*").Result()
	require.NoError(k.t, err)
	return len(keys)
}

// Flush has the effect of FLUSHALL, for this test only.
func (k *KeySpace) Flush() {
	require.NoError(k.t, k.sandbox.FlushKeys(k.t.Context()))
}
