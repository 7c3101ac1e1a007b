package api_test

import (
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/openapi"
	"fermata/server/internal/testenv"
)

const (
	pngHeader      = "\x89PNG\r\n\x1a\n"
	maxUploadBytes = 50 << 20
)

// sendPartialUpload sends the headers and the start of a body, and then closes the write side.
func sendPartialUpload(t *testing.T, env *testenv.Env, client *testenv.Client, contentLength int) (response string) {
	contentType, body := client.EncodeUpload("", strings.Repeat("x", 200_000))
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(env.URL, "http://"))
	require.NoError(t, err)
	defer connection.Close()
	_, err = fmt.Fprintf(connection, "POST /files HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer %s\r\nContent-Type: %s\r\nContent-Length: %d\r\n\r\n%s",
		client.AccessToken, contentType, contentLength, body.Bytes()[:1000])
	require.NoError(t, err)
	if contentLength <= maxUploadBytes {
		require.NoError(t, connection.(*net.TCPConn).CloseWrite())
	}
	statusLine := make([]byte, len("HTTP/1.1 200"))
	_, err = io.ReadFull(connection, statusLine)
	require.NoError(t, err)
	return string(statusLine)
}

func TestContentDecidesSourceType(t *testing.T) {
	client := testenv.New(t).NewGuest()
	for content, expectedType := range map[string]string{
		"ID3 recording": "audio", "%PDF-1.7": "pdf", "\n\n%PDF-1.4": "pdf", pngHeader: "image", "\xff\xd8\xff\xe0": "image",
	} {
		fileID := client.UploadFile(content)
		files := client.ListFiles()
		index := slices.IndexFunc(files, func(file openapi.FileSummary) bool { return file.RemoteFileID == fileID })
		assert.EqualValues(t, expectedType, files[index].SourceType, "%q", content)
	}
}

func TestPagesAreStoredInOrder(t *testing.T) {
	env := testenv.New(t)
	var pages []string
	for index := range 12 {
		pages = append(pages, fmt.Sprint(pngHeader, index))
	}
	for index, path := range env.Blobs.GetPartPaths(env.NewGuest().UploadFile(pages...), len(pages)) {
		content, err := os.ReadFile(path)
		require.NoError(t, err)
		assert.Equal(t, pages[index], string(content))
	}
}

func TestInvalidUploadsStoreNothing(t *testing.T) {
	env := testenv.New(t)
	client := env.NewGuest()
	client.SendUpload("").ExpectError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
	client.Send(http.MethodPost, "/files", testenv.JSON{}).ExpectError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
	client.SendUpload("", "").ExpectError(http.StatusUnprocessableEntity, openapi.ErrorCodeUnreadable)
	client.SendUpload("", pngHeader, "%PDF-1.7").ExpectError(http.StatusUnprocessableEntity, openapi.ErrorCodeUnreadable)
	client.SendUpload("", slices.Repeat([]string{pngHeader}, 51)...).ExpectError(http.StatusRequestEntityTooLarge, openapi.ErrorCodeTooLong)
	client.Header.Set("Idempotency-Key", strings.Repeat("k", 65))
	client.SendUpload("", "recording").ExpectError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)

	assert.Empty(t, client.ListFiles())
	assert.Empty(t, env.ListBlobs())
}

func TestSizeLimitIsExactly50MiB(t *testing.T) {
	client := testenv.New(t).NewGuest()
	client.UploadFile(strings.Repeat("x", maxUploadBytes))
	client.SendUpload("", strings.Repeat("x", maxUploadBytes+1)).ExpectError(http.StatusRequestEntityTooLarge, openapi.ErrorCodeTooLong)
}

func TestDeclaredOversizeUploadIsRefusedBeforeItsBody(t *testing.T) {
	env := testenv.New(t)
	assert.Equal(t, "HTTP/1.1 413", sendPartialUpload(t, env, env.NewGuest(), 2*maxUploadBytes))
}

func TestChunkedUploadIsRefusedAtTheLimit(t *testing.T) {
	client := testenv.New(t).NewGuest()
	contentType, body := client.EncodeUpload("", strings.Repeat("x", maxUploadBytes+300<<10))
	// MultiReader hides the length, so the request has no Content-Length.
	client.SendBody(http.MethodPost, "/files", contentType, io.MultiReader(body)).
		ExpectError(http.StatusRequestEntityTooLarge, openapi.ErrorCodeTooLong)
}

func TestInterruptedUploadStoresNothingAndIsRetryable(t *testing.T) {
	env := testenv.New(t)
	client := env.NewGuest()
	assert.Equal(t, "HTTP/1.1 408", sendPartialUpload(t, env, client, 200_000))
	assert.Empty(t, client.ListFiles())
	assert.Empty(t, env.ListBlobs())
}

func TestConcurrentRetriesCreateOneFile(t *testing.T) {
	env := testenv.New(t)
	client := env.NewGuest()
	client.Header.Set("Idempotency-Key", "song-1")
	fileIDs := make([]string, 8)
	var uploads sync.WaitGroup
	for index := range fileIDs {
		uploads.Go(func() { fileIDs[index] = client.UploadFile("recording") })
	}
	uploads.Wait()
	assert.Equal(t, env.ListBlobs(), slices.Compact(fileIDs))
	assert.Equal(t, 1, env.KeySpace.CountTasks())
}

func TestRetryWithoutKeyIsIdentifiedByContent(t *testing.T) {
	client := testenv.New(t).NewGuest()
	fileID := client.UploadFile("recording")
	assert.Equal(t, fileID, client.UploadFile("recording"))
	assert.NotEqual(t, fileID, client.UploadFile("other recording"))
}

func TestIdempotencyKeyIsScopedToItsAccount(t *testing.T) {
	env := testenv.New(t)
	assert.NotEqual(t, env.NewGuest().UploadFile("recording"), env.NewGuest().UploadFile("recording"))
}

func TestUploadOverTheFileQuotaStoresNothing(t *testing.T) {
	env := testenv.New(t, "ACCOUNT_MAX_FILES=1")
	client := env.NewGuest()
	fileID := client.UploadFile("first")
	client.SendUpload("", "second").ExpectError(http.StatusForbidden, openapi.ErrorCodeQuotaExceeded)
	assert.Equal(t, []string{fileID}, env.ListBlobs())
}

func TestRetrySucceedsAtTheFileQuota(t *testing.T) {
	client := testenv.New(t, "ACCOUNT_MAX_FILES=1").NewGuest()
	fileID := client.UploadFile("first")
	assert.Equal(t, fileID, client.UploadFile("first"))
}

func TestDeletionFreesTheFileQuota(t *testing.T) {
	client := testenv.New(t, "ACCOUNT_MAX_FILES=1").NewGuest()
	client.Send(http.MethodDelete, "/files/"+client.UploadFile("first"), nil).Expect(http.StatusNoContent)
	client.SendUpload("", "second").Expect(http.StatusCreated)
}

func TestSizeQuotaCountsAllFiles(t *testing.T) {
	client := testenv.New(t, "ACCOUNT_MAX_MEGABYTES=1").NewGuest()
	client.UploadFile(strings.Repeat("a", 600<<10))
	client.SendUpload("", strings.Repeat("b", 600<<10)).ExpectError(http.StatusForbidden, openapi.ErrorCodeQuotaExceeded)
}

func TestTitleDefaultsToFileName(t *testing.T) {
	client := testenv.New(t).NewGuest()
	client.SendUpload(" ", "recording").Expect(http.StatusCreated)
	assert.Equal(t, "Prelude", client.ListFiles()[0].Title)
}

func TestLongTitleIsTruncated(t *testing.T) {
	client := testenv.New(t).NewGuest()
	client.SendUpload(strings.Repeat("é", 300), "recording").Expect(http.StatusCreated)
	assert.Equal(t, strings.Repeat("é", 200), client.ListFiles()[0].Title)
}
