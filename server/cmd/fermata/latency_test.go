//go:build linux

package main

import (
	"flag"
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"fermata/server/internal/openapi"
)

// reportDuration reports the wall-clock time of operation as the metric NAME-ms.
func reportDuration(b *testing.B, name string, operation func()) {
	startTime := time.Now()
	operation()
	b.ReportMetric(time.Since(startTime).Seconds()*1000, name+"-ms")
}

// BenchmarkAccount times a sign-in that adopts a guest's files, their listing, and the deletions.
func BenchmarkAccount(b *testing.B) {
	const email = "learner@example.com"
	for _, fileCount := range []int{50, 500} {
		b.Run(fmt.Sprint(fileCount, "Files"), func(b *testing.B) {
			server := startBenchmarkServer(b)
			session := openapi.SessionTokens{AccessToken: server.createGuest()}
			sendRequest := func(method, path, body string, result any) {
				require.NoError(b, server.sendRequest(method, path, session.AccessToken, strings.NewReader(body), result))
			}
			for index := range fileCount {
				_, err := server.uploadFile(session.AccessToken, fmt.Append(nil, "recording ", index))
				require.NoError(b, err)
			}

			reportDuration(b, "sign-in", func() {
				sendRequest(http.MethodPost, "/auth/request-code", fmt.Sprintf(`{"email":%q}`, email), nil)
				sendRequest(http.MethodPost, "/auth/verify", fmt.Sprintf(`{"email":%q,"code":%q}`, email, server.inbox.GetCode(email)), &session)
			})
			var list openapi.FileList
			reportDuration(b, "list", func() { sendRequest(http.MethodGet, "/files", "", &list) })
			require.Len(b, list.Files, fileCount)
			reportDuration(b, "delete-file", func() { sendRequest(http.MethodDelete, "/files/"+list.Files[0].RemoteFileID, "", nil) })
			reportDuration(b, "delete-account", func() { sendRequest(http.MethodDelete, "/account", "", nil) })
		})
	}
}

// BenchmarkConversion uploads each argument after -args, which is a file or a pattern for the
// images of one score, and times it until it is ready and downloaded.
func BenchmarkConversion(b *testing.B) {
	for _, pattern := range flag.Args() {
		b.Run(filepath.Base(pattern), func(b *testing.B) {
			server, contents := startBenchmarkServer(b), readMatchingFiles(b, pattern)
			worker, token := createProcess(b, server.variables, "worker"), server.createGuest()
			require.NoError(b, worker.Start())

			var path string
			reportDuration(b, "ready", func() {
				fileID, err := server.uploadFile(token, contents...)
				require.NoError(b, err)
				path = "/files/" + fileID
				status := openapi.FileStatus{Status: openapi.ConversionStatusProcessing}
				for status.Status == openapi.ConversionStatusProcessing {
					time.Sleep(50 * time.Millisecond)
					require.NoError(b, server.sendRequest(http.MethodGet, path+"/status", token, nil, &status))
				}
				require.Nil(b, status.ErrorCode)
			})
			reportDuration(b, "download", func() {
				require.NoError(b, server.sendRequest(http.MethodGet, path+"/score", token, nil, nil))
				require.NoError(b, server.sendRequest(http.MethodGet, path+"/arrangements", token, nil, nil))
			})

			// The worker's usage includes its descendants; Maxrss is that of the largest process.
			stopProcess(b, worker)
			b.ReportMetric((worker.ProcessState.UserTime() + worker.ProcessState.SystemTime()).Seconds(), "worker-cpu-s")
			b.ReportMetric(float64(worker.ProcessState.SysUsage().(*syscall.Rusage).Maxrss)/1024, "peak-MB")
		})
	}
}

func readMatchingFiles(b *testing.B, pattern string) (contents [][]byte) {
	paths, err := filepath.Glob(pattern)
	require.NoError(b, err)
	for _, path := range paths {
		content, err := os.ReadFile(path)
		require.NoError(b, err)
		contents = append(contents, content)
	}
	return contents
}
