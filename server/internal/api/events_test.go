package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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
