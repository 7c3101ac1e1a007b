package main

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"fermata/server/internal/openapi"
	"fermata/server/internal/testenv"
	"fermata/server/internal/testenv/sandbox"
)

const maxConnections = 256

// benchmarkServer is a `fermata serve` process that a benchmark starts on loopback.
type benchmarkServer struct {
	b         *testing.B
	process   *exec.Cmd
	url       string
	variables []string
	inbox     *testenv.Inbox
	client    *http.Client
}

func startBenchmarkServer(b *testing.B) *benchmarkServer {
	data, err := sandbox.Create(b.Context())
	require.NoError(b, err)
	b.Cleanup(func() { require.NoError(b, data.Delete()) })
	server := &benchmarkServer{
		b: b, inbox: testenv.StartInbox(b),
		client: &http.Client{Transport: &http.Transport{MaxConnsPerHost: maxConnections, MaxIdleConnsPerHost: maxConnections}},
	}
	server.variables = append(data.GetVariables(), "STORAGE_DIRECTORY="+b.TempDir(), "SMTP_ADDRESS="+server.inbox.GetAddress(),
		"CLIENT_REQUESTS_PER_HOUR=1000000", "EMAIL_CODES_PER_HOUR=1000000")
	require.NoError(b, createProcess(b, server.variables, "migrate").Run())
	server.process, server.url = startAPI(b, server.variables)
	b.Cleanup(server.client.CloseIdleConnections)
	return server
}

// sendRequest decodes the response into result, unless that is nil. The API reads the content type of uploads only.
func (s *benchmarkServer) sendRequest(method, path, token string, body io.Reader, result any) error {
	request, err := http.NewRequestWithContext(s.b.Context(), method, s.url+path, body)
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+token)
	request.Header.Set("Content-Type", "multipart/form-data; boundary=boundary")
	response, err := s.client.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	switch {
	case response.StatusCode >= http.StatusMultipleChoices:
		return fmt.Errorf("%s %s: status %d, body %s", method, path, response.StatusCode, content)
	case err != nil || result == nil:
		return err
	default:
		return json.Unmarshal(content, result)
	}
}

func (s *benchmarkServer) createGuest() (token string) {
	var session openapi.SessionTokens
	require.NoError(s.b, s.sendRequest(http.MethodPost, "/auth/guest", "", nil, &session))
	return session.AccessToken
}

func (s *benchmarkServer) uploadFile(token string, contents ...[]byte) (fileID string, err error) {
	var form []io.Reader
	for _, content := range contents {
		header := strings.NewReader("\r\n--boundary\r\nContent-Disposition: form-data; name=file; filename=upload\r\n\r\n")
		form = append(form, header, bytes.NewReader(content))
	}
	var result openapi.UploadResult
	err = s.sendRequest(http.MethodPost, "/files", token, io.MultiReader(append(form, strings.NewReader("\r\n--boundary--\r\n"))...), &result)
	return result.RemoteFileID, err
}
