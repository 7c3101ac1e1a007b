package worker_test

import (
	"context"
	"errors"
	"fmt"
	"sync/atomic"
	"testing"
	"time"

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
