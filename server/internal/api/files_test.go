package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/openapi"
	"fermata/server/internal/testenv"
)

func dialEvents(t *testing.T, env *testenv.Env, client *testenv.Client, fileID string) (socket *websocket.Conn, status int) {
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", client.AccessToken}}
	url := "ws" + strings.TrimPrefix(env.URL, "http") + "/files/" + fileID + "/events"
	socket, response, _ := dialer.DialContext(t.Context(), url, client.Header)
	require.NotNil(t, response)
	defer response.Body.Close()
	if socket != nil {
		t.Cleanup(func() { _ = socket.Close() })
	}
	return socket, response.StatusCode
}

func readMessage(t *testing.T, socket *websocket.Conn) string {
	_, message, err := socket.ReadMessage()
	require.NoError(t, err)
	return string(message)
}

func expectClose(t *testing.T, socket *websocket.Conn, closeCode int) {
	_, _, err := socket.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, closeCode), "error: %v", err)
}

func TestReadyFileHasStatusArrangementsAndScore(t *testing.T) {
	env := testenv.New(t)
	env.StartWorker(testenv.ConvertToMiddleC)
	client := env.NewGuest()
	fileID := client.UploadFile("recording")
	client.WaitForOutcome(fileID)

	status := client.Send(http.MethodGet, "/files/"+fileID+"/status", nil)
	assert.JSONEq(t, `{"status":"ready","confidence":0.54,"errorCode":null}`, string(status.Body))

	var arrangements openapi.Arrangements
	client.Send(http.MethodGet, "/files/"+fileID+"/arrangements", nil).Expect(http.StatusOK).Decode(&arrangements)
	assert.Equal(t, []openapi.Note{{Pitch: 60, DurationBeats: 4, Bar: 1, Hand: "R", Finger: 1}}, arrangements.Easy)

	var score openapi.FileScore
	client.Header.Set("Accept-Encoding", "identity")
	client.Send(http.MethodGet, "/files/"+fileID+"/score", nil).Expect(http.StatusOK).Decode(&score)
	assert.Equal(t, 3, score.Difficulties.Pro)
	assert.Equal(t, []int{1}, score.LowConfidenceBars)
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

func TestWebSocketPushesEachStatusAndCloses(t *testing.T) {
	env := testenv.New(t)
	client := env.NewGuest()
	socket, _ := dialEvents(t, env, client, client.UploadFile("recording"))
	assert.JSONEq(t, `{"status":"processing","confidence":null,"errorCode":null,"progress":0}`, readMessage(t, socket))

	converter := testenv.NewPausedConverter()
	env.StartWorker(converter.Convert)
	assert.JSONEq(t, `{"status":"processing","confidence":null,"errorCode":null,"progress":0.5}`, readMessage(t, socket))

	converter.Resume()
	assert.JSONEq(t, `{"status":"ready","confidence":0.54,"errorCode":null}`, readMessage(t, socket))
	expectClose(t, socket, websocket.CloseNormalClosure)
}

func TestWebSocketClosesWhenFileIsDeleted(t *testing.T) {
	env := testenv.New(t)
	client := env.NewGuest()
	fileID := client.UploadFile("recording")
	socket, _ := dialEvents(t, env, client, fileID)
	readMessage(t, socket)
	client.Send(http.MethodDelete, "/files/"+fileID, nil)
	expectClose(t, socket, websocket.CloseNormalClosure)
}

func TestWebSocketReportsOutcomeWithoutRedis(t *testing.T) {
	env := testenv.New(t)
	converter := testenv.NewPausedConverter()
	env.StartWorker(converter.Convert)
	client := env.NewGuest()
	fileID := client.UploadFile("recording")
	client.WaitForProgress(fileID)
	socket, _ := dialEvents(t, env, client, fileID)
	readMessage(t, socket)

	env.KeySpace.StartOutage()
	defer env.KeySpace.EndOutage()
	converter.Resume()
	assert.Contains(t, readMessage(t, socket), `"ready"`)
}

func TestWebSocketAcceptsAnyOrigin(t *testing.T) {
	env := testenv.New(t, "CORS_ORIGINS=http://localhost:8081")
	client := env.NewGuest()
	fileID := client.UploadFile("recording")
	client.Header.Set("Origin", "http://192.0.2.1")
	_, status := dialEvents(t, env, client, fileID)
	assert.Equal(t, http.StatusSwitchingProtocols, status)
}
