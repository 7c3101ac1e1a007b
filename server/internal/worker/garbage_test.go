package worker_test

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/testenv"
)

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
