package worker_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/music"
	"fermata/server/internal/openapi"
	"fermata/server/internal/testenv"
	"fermata/server/internal/worker"
)

var readyStatus = openapi.FileStatus{Status: openapi.ConversionStatusReady, Confidence: new(0.54)}

func createFailedStatus(errorCode string) openapi.FileStatus {
	return openapi.FileStatus{Status: openapi.ConversionStatusFailed, ErrorCode: &errorCode}
}

// failFirstCall returns a converter that returns err once and then succeeds.
func failFirstCall(err error) worker.ConvertFunc {
	var callCount atomic.Int64
	return func(ctx context.Context, paths []string, onProgress func(float64)) (music.Conversion, error) {
		if callCount.Add(1) == 1 {
			return music.Conversion{}, err
		}
		return testenv.ConvertToMiddleC(ctx, paths, onProgress)
	}
}

func TestInputErrorsBecomeErrorCodes(t *testing.T) {
	env := testenv.New(t)
	env.StartWorker(createIsolatedConverter(time.Minute))
	client := env.NewGuest()
	for _, errorCode := range []string{"unreadable", "too_long", "no_notes"} {
		assert.Equal(t, createFailedStatus(errorCode), client.WaitForOutcome(client.UploadFile(errorCode)))
	}
}

func TestPanicFailsOnlyThatFile(t *testing.T) {
	env := testenv.New(t)
	env.StartWorker(createIsolatedConverter(time.Minute))
	client := env.NewGuest()
	panicFileID, otherFileID := client.UploadFile("panic"), client.UploadFile("recording")
	assert.Equal(t, createFailedStatus("unreadable"), client.WaitForOutcome(panicFileID))
	assert.Equal(t, readyStatus, client.WaitForOutcome(otherFileID))
}

func TestTimeoutFailsFileAsTooLong(t *testing.T) {
	env := testenv.New(t)
	env.StartWorker(createIsolatedConverter(200 * time.Millisecond))
	client := env.NewGuest()
	assert.Equal(t, createFailedStatus("too_long"), client.WaitForOutcome(client.UploadFile("infinite loop")))
}

func TestProgressOfConversionProcessReachesStatus(t *testing.T) {
	env := testenv.New(t)
	env.StartWorker(createIsolatedConverter(time.Minute))
	client := env.NewGuest()
	client.WaitForProgress(client.UploadFile("infinite loop"))
}

func TestTransientErrorIsRetried(t *testing.T) {
	env := testenv.New(t)
	env.StartWorker(failFirstCall(errors.New("storage is not mounted")))
	client := env.NewGuest()
	assert.Equal(t, readyStatus, client.WaitForOutcome(client.UploadFile("recording")))
}

func TestUploadingFailedFileAgainRestartsIt(t *testing.T) {
	env := testenv.New(t)
	env.StartWorker(failFirstCall(music.ErrTooLong))
	client := env.NewGuest()
	fileID := client.UploadFile("recording")
	require.Equal(t, createFailedStatus("too_long"), client.WaitForOutcome(fileID))
	require.Equal(t, fileID, client.UploadFile("recording"))
	assert.Equal(t, readyStatus, client.WaitForOutcome(fileID))
}

func TestSeveralWorkersConvertEachFileOnce(t *testing.T) {
	env := testenv.New(t, "WORKER_LEASE_DURATION=1m")
	var callCount atomic.Int64
	for range 3 {
		env.StartWorker(func(ctx context.Context, paths []string, onProgress func(float64)) (music.Conversion, error) {
			callCount.Add(1)
			return testenv.ConvertToMiddleC(ctx, paths, onProgress)
		})
	}
	client := env.NewGuest()
	for index := range 12 {
		client.UploadFile(fmt.Sprint("recording ", index))
	}
	for _, file := range client.ListFiles() {
		assert.Equal(t, readyStatus, client.WaitForOutcome(file.RemoteFileID))
	}
	assert.EqualValues(t, 12, callCount.Load())
}

func setBlobAge(t *testing.T, env *testenv.Env, fileID string, age time.Duration) {
	directory := filepath.Dir(env.Blobs.GetPartPaths(fileID, 1)[0])
	require.NoError(t, os.Chtimes(directory, time.Time{}, time.Now().Add(-age)))
}

func writeOrphanBlob(t *testing.T, env *testenv.Env, age time.Duration) (fileID string) {
	fileID = uuid.NewString()
	require.NoError(t, env.Blobs.WritePart(fileID, 0, strings.NewReader("recording")))
	setBlobAge(t, env, fileID, age)
	return fileID
}

func TestOnlyOldBlobsOfThisDatabaseWithoutRowAreDeleted(t *testing.T) {
	env := testenv.New(t)
	env.MySQL.UpdateRows("goose_db_version", "tstamp = NOW() - INTERVAL 1 DAY")
	ownedID := env.NewGuest().UploadFile("recording")
	setBlobAge(t, env, ownedID, 2*time.Hour)
	uploadingID := writeOrphanBlob(t, env, 0)
	olderThanDatabaseID := writeOrphanBlob(t, env, 48*time.Hour)
	writeOrphanBlob(t, env, 2*time.Hour)

	env.StartWorker(testenv.ConvertToMiddleC)
	testenv.WaitUntil(t, "a blob is deleted", func() bool { return len(env.ListBlobs()) < 4 })
	assert.ElementsMatch(t, []string{ownedID, uploadingID, olderThanDatabaseID}, env.ListBlobs())
}

func TestOnlyGuestsWithoutSessionAreDeleted(t *testing.T) {
	env := testenv.New(t)
	env.NewGuest().UploadFile("recording")
	env.NewClient().SignIn("learner@example.com")
	env.MySQL.UpdateRows("sessions", "expires_at = '2000-01-01'")
	activeGuest := env.NewGuest()
	env.MySQL.UpdateRows("accounts", "created_at = '2000-01-01'")

	env.StartWorker(testenv.ConvertToMiddleC)
	testenv.WaitUntil(t, "the expired guest's file is deleted", func() bool { return env.MySQL.CountRows("files") == 0 })
	assert.Equal(t, 2, env.MySQL.CountRows("accounts"))
	activeGuest.Send(http.MethodGet, "/files", nil).Expect(http.StatusOK)
}
