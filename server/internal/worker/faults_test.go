package worker_test

import (
	"net/http"
	"os"
	"os/exec"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/store"
	"fermata/server/internal/testenv"
)

// pausedConversion is a file that a worker in this process has half converted.
type pausedConversion struct {
	*testenv.PausedConverter
	env        *testenv.Env
	client     *testenv.Client
	fileID     string
	stopWorker func()
}

func startPausedConversion(t *testing.T, variables ...string) pausedConversion {
	env, converter := testenv.New(t, variables...), testenv.NewPausedConverter()
	stopWorker, client := env.StartWorker(converter.Convert), env.NewGuest()
	fileID := client.UploadFile("recording")
	client.WaitForProgress(fileID)
	return pausedConversion{converter, env, client, fileID, stopWorker}
}

func TestFileSurvivesKilledWorker(t *testing.T) {
	env := testenv.New(t)
	process := exec.CommandContext(t.Context(), os.Args[0], pausedWorkerCommand)
	process.Env = env.Variables
	require.NoError(t, process.Start())
	client := env.NewGuest()
	fileID := client.UploadFile("recording")
	client.WaitForProgress(fileID)

	require.NoError(t, process.Process.Kill())
	require.Error(t, process.Wait())

	env.StartWorker(testenv.ConvertToMiddleC)
	assert.Equal(t, readyStatus, client.WaitForOutcome(fileID))
}

func TestFileThatKilledThreeWorkersFails(t *testing.T) {
	env := testenv.New(t)
	client := env.NewGuest()
	fileID := client.UploadFile("recording")
	for range 3 {
		_, err := env.Store.AcquireLease(t.Context(), fileID, 0)
		require.NoError(t, err)
	}
	env.StartWorker(testenv.ConvertToMiddleC)
	assert.Equal(t, createFailedStatus("unreadable"), client.WaitForOutcome(fileID))
}

func TestGracefulShutdownReleasesFileWithoutCountingAnAttempt(t *testing.T) {
	paused := startPausedConversion(t, "WORKER_LEASE_DURATION=1h")
	paused.stopWorker()

	var attemptCount int
	paused.env.MySQL.ScanValue("attempt_count", "files", &attemptCount)
	assert.Zero(t, attemptCount)
	paused.env.StartWorker(testenv.ConvertToMiddleC)
	assert.Equal(t, readyStatus, paused.client.WaitForOutcome(paused.fileID))
}

func TestWorkerWithExpiredLeaseCannotOverwriteItsSuccessor(t *testing.T) {
	env := testenv.New(t)
	fileID := env.NewGuest().UploadFile("recording")
	expiredLease, err := env.Store.AcquireLease(t.Context(), fileID, 0)
	require.NoError(t, err)
	_, err = env.Store.AcquireLease(t.Context(), fileID, time.Minute)
	require.NoError(t, err)
	assert.ErrorIs(t, env.Store.FailFile(t.Context(), expiredLease, "unreadable"), store.ErrNotFound)
}

func TestPendingFileSurvivesRedisFlush(t *testing.T) {
	paused := startPausedConversion(t, "WORKER_CONCURRENCY=1")
	pendingFileID := paused.client.UploadFile("second recording")
	paused.env.KeySpace.Flush()
	paused.Resume()
	assert.Equal(t, readyStatus, paused.client.WaitForOutcome(paused.fileID))
	assert.Equal(t, readyStatus, paused.client.WaitForOutcome(pendingFileID))
}

func TestUploadDuringRedisOutageIsConvertedAfterwards(t *testing.T) {
	env := testenv.New(t)
	env.StartWorker(testenv.ConvertToMiddleC)
	client := env.NewGuest()
	env.KeySpace.StartOutage()
	fileID := client.UploadFile("recording")
	env.KeySpace.EndOutage()
	assert.Equal(t, readyStatus, client.WaitForOutcome(fileID))
}

func TestConversionThatEndsDuringMySQLOutageIsRepeated(t *testing.T) {
	paused := startPausedConversion(t)
	paused.env.MySQL.StartOutage()
	paused.Resume()
	testenv.WaitUntil(t, "the attempt ends", func() bool { return paused.env.KeySpace.CountTasks() == 0 })
	paused.env.MySQL.EndOutage()
	assert.Equal(t, readyStatus, paused.client.WaitForOutcome(paused.fileID))
}

func TestDeletionCancelsRunningConversion(t *testing.T) {
	paused := startPausedConversion(t)
	paused.client.Send(http.MethodDelete, "/files/"+paused.fileID, nil).Expect(http.StatusNoContent)
	<-paused.Cancelled
	testenv.WaitUntil(t, "the task ends", func() bool { return paused.env.KeySpace.CountTasks() == 0 })
	assert.Zero(t, paused.env.MySQL.CountRows("files"))
	assert.Zero(t, paused.env.MySQL.CountRows("documents"))
	assert.Empty(t, paused.env.ListBlobs())
}
