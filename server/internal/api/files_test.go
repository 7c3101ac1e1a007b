package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/openapi"
	"fermata/server/internal/testenv"
)

func createReadyFile(t *testing.T) (client *testenv.Client, path string) {
	env := testenv.New(t)
	env.StartWorker(testenv.ConvertToMiddleC)
	client = env.NewGuest()
	fileID := client.UploadFile("recording")
	client.WaitForOutcome(fileID)
	return client, "/files/" + fileID
}

func TestReadyStatusHasConfidenceAndNoProgress(t *testing.T) {
	client, path := createReadyFile(t)
	status := client.Send(http.MethodGet, path+"/status", nil)
	assert.JSONEq(t, `{"status":"ready","confidence":0.54,"errorCode":null}`, string(status.Body))
}

func TestArrangementsAreNoteArrays(t *testing.T) {
	client, path := createReadyFile(t)
	var arrangements openapi.Arrangements
	client.Send(http.MethodGet, path+"/arrangements", nil).Expect(http.StatusOK).Decode(&arrangements)
	assert.Equal(t, []openapi.Note{{Pitch: 60, DurationBeats: 4, Bar: 1, Hand: "R", Finger: 1}}, arrangements.Easy)
}

func TestScoreHasDifficultiesAndLowConfidenceBars(t *testing.T) {
	client, path := createReadyFile(t)
	var score openapi.FileScore
	client.Send(http.MethodGet, path+"/score", nil).Expect(http.StatusOK).Decode(&score)
	assert.Equal(t, 3, score.Difficulties.Pro)
	assert.Equal(t, []int{1}, score.LowConfidenceBars)
}

func TestClientWithoutGzipReceivesTheSameDocument(t *testing.T) {
	client, path := createReadyFile(t)
	expectedBody := client.Send(http.MethodGet, path+"/score", nil).Body
	client.Header.Set("Accept-Encoding", "identity")
	assert.Equal(t, expectedBody, client.Send(http.MethodGet, path+"/score", nil).Body)
}

func TestResultsAreUnavailableWhileProcessing(t *testing.T) {
	client := testenv.New(t).NewGuest()
	fileID := client.UploadFile("recording")
	for _, suffix := range []string{"/arrangements", "/score"} {
		client.Send(http.MethodGet, "/files/"+fileID+suffix, nil).ExpectError(http.StatusConflict, openapi.ErrorCodeNotReady)
	}
}

func TestAnotherAccountsFileIsNotFoundByEveryOperation(t *testing.T) {
	env := testenv.New(t)
	env.StartWorker(testenv.ConvertToMiddleC)
	owner, other := env.NewGuest(), env.NewGuest()
	fileID := owner.UploadFile("recording")
	owner.WaitForOutcome(fileID)

	spec, err := openapi.GetSpec()
	require.NoError(t, err)
	for path, item := range spec.Paths.Map() {
		for method := range item.Operations() {
			if strings.Contains(path, "{id}") {
				other.Send(method, strings.ReplaceAll(path, "{id}", fileID), testenv.JSON{"title": "Changed"}).
					ExpectError(http.StatusNotFound, openapi.ErrorCodeNotFound)
			}
		}
	}
	_, status := dialEvents(t, env, other, fileID)
	assert.Equal(t, http.StatusNotFound, status)
	assert.Empty(t, other.ListFiles())
	assert.Equal(t, "Prelude", owner.ListFiles()[0].Title)
}

func TestMalformedFileIDsAreNotFound(t *testing.T) {
	client := testenv.New(t).NewGuest()
	for _, fileID := range []string{"0", "%ff", "%00", "%F0%9F%8E%B9", strings.Repeat("a", 1000)} {
		client.Send(http.MethodGet, "/files/"+fileID+"/status", nil).ExpectError(http.StatusNotFound, openapi.ErrorCodeNotFound)
	}
}

func TestRenameStoresTextUnchanged(t *testing.T) {
	client := testenv.New(t).NewGuest()
	fileID := client.UploadFile("recording")
	const title = `L'Isle "joyeuse" \ 100%? <b> 月光 🎹`
	for range 2 {
		client.Send(http.MethodPatch, "/files/"+fileID, testenv.JSON{"title": title}).Expect(http.StatusNoContent)
	}
	assert.Equal(t, title, client.ListFiles()[0].Title)
}

func TestRenameRejectsBlankAndLongTitles(t *testing.T) {
	client := testenv.New(t).NewGuest()
	fileID := client.UploadFile("recording")
	for _, title := range []string{" ", strings.Repeat("a", 201)} {
		client.Send(http.MethodPatch, "/files/"+fileID, testenv.JSON{"title": title}).Expect(http.StatusBadRequest)
	}
}

func TestDeleteFileRemovesRowBlobsAndTask(t *testing.T) {
	env := testenv.New(t)
	client := env.NewGuest()
	fileID := client.UploadFile("recording")
	require.Equal(t, 1, env.KeySpace.CountTasks())

	client.Send(http.MethodDelete, "/files/"+fileID, nil).Expect(http.StatusNoContent)

	client.Send(http.MethodGet, "/files/"+fileID+"/status", nil).Expect(http.StatusNotFound)
	assert.Empty(t, env.ListBlobs())
	assert.Zero(t, env.KeySpace.CountTasks())
}
