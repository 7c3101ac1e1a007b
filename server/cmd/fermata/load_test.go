package main

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"os"
	"os/exec"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"fermata/server/internal/openapi"
	"fermata/server/internal/testenv/sandbox"
)

const (
	accountCount       = 20
	statusRequestCount = 20_000
	maxConnections     = 256
	uploadBytes        = 50 << 20
)

// loadTarget is a `fermata serve` process that the benchmark starts on loopback.
type loadTarget struct {
	process *exec.Cmd
	url     string
	client  *http.Client
	tokens  []string
}

func startLoadTarget(b *testing.B) *loadTarget {
	data, err := sandbox.Create(b.Context())
	require.NoError(b, err)
	b.Cleanup(func() { require.NoError(b, data.Delete()) })
	// No benchmark requests a code, so nothing connects to SMTP_ADDRESS.
	variables := append(data.GetVariables(), "STORAGE_DIRECTORY="+b.TempDir(), "SMTP_ADDRESS=127.0.0.1:0")
	require.NoError(b, createProcess(b, variables, "migrate").Run())

	target := &loadTarget{client: &http.Client{Transport: &http.Transport{MaxConnsPerHost: maxConnections, MaxIdleConnsPerHost: maxConnections}}}
	target.process, target.url = startAPI(b, variables)
	b.Cleanup(target.client.CloseIdleConnections)
	for range accountCount {
		var session openapi.SessionTokens
		require.NoError(b, target.send(b, http.MethodPost, "/auth/guest", "", nil, &session))
		target.tokens = append(target.tokens, session.AccessToken)
	}
	return target
}

func (l *loadTarget) send(b *testing.B, method, path, token string, form io.Reader, result any) error {
	request, err := http.NewRequestWithContext(b.Context(), method, l.url+path, form)
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+token)
	request.Header.Set("Content-Type", "multipart/form-data; boundary=boundary")
	response, err := l.client.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if err != nil || response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("%s %s: status %d, body %s: %w", method, path, response.StatusCode, body, err)
	}
	return json.Unmarshal(body, result)
}

// uploadToEachAccount uploads content concurrently, and returns the file IDs.
func (l *loadTarget) uploadToEachAccount(b *testing.B, content []byte) []openapi.UploadResult {
	results := make([]openapi.UploadResult, accountCount)
	var group errgroup.Group
	for index, token := range l.tokens {
		form := io.MultiReader(
			strings.NewReader("--boundary\r\nContent-Disposition: form-data; name=file; filename=load.wav\r\n\r\n"),
			bytes.NewReader(content),
			strings.NewReader("\r\n--boundary--\r\n"),
		)
		group.Go(func() error { return l.send(b, http.MethodPost, "/files", token, form, &results[index]) })
	}
	require.NoError(b, group.Wait())
	return results
}

// BenchmarkStatus sends requests at a fixed rate, and measures each latency from
// the request's scheduled time, so that a stall delays every request that it affects.
func BenchmarkStatus(b *testing.B) {
	for _, requestsPerSecond := range []int{2000, 4000} {
		b.Run(fmt.Sprint(requestsPerSecond, "PerSecond"), func(b *testing.B) {
			target := startLoadTarget(b)
			files := target.uploadToEachAccount(b, []byte("recording"))
			latencies := make([]time.Duration, statusRequestCount)
			for b.Loop() {
				var group errgroup.Group
				startTime := time.Now()
				for index := range latencies {
					scheduledTime := startTime.Add(time.Duration(index) * time.Second / time.Duration(requestsPerSecond))
					time.Sleep(time.Until(scheduledTime))
					group.Go(func() error {
						defer func() { latencies[index] = time.Since(scheduledTime) }()
						path := "/files/" + files[index%accountCount].RemoteFileID + "/status"
						return target.send(b, http.MethodGet, path, target.tokens[index%accountCount], nil, &openapi.FileStatus{})
					})
				}
				require.NoError(b, group.Wait())
			}

			slices.Sort(latencies)
			b.ReportMetric(latencies[statusRequestCount/2].Seconds()*1000, "p50-ms")
			b.ReportMetric(latencies[statusRequestCount*99/100].Seconds()*1000, "p99-ms")
			stopProcess(b, target.process)
			cpuTime := target.process.ProcessState.UserTime() + target.process.ProcessState.SystemTime()
			b.ReportMetric(float64(cpuTime.Microseconds())/float64(b.N*statusRequestCount), "server-cpu-µs/request")
		})
	}
}

func BenchmarkConcurrentUploads(b *testing.B) {
	target := startLoadTarget(b)
	content := make([]byte, uploadBytes)
	b.SetBytes(accountCount * uploadBytes)
	for b.Loop() {
		target.uploadToEachAccount(b, content)
	}

	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", target.process.Process.Pid))
	if err != nil {
		b.Skip("peak memory is measured on Linux only")
	}
	peakKilobytes, err := strconv.Atoi(string(regexp.MustCompile(`VmHWM:\s*(\d+)`).FindSubmatch(status)[1]))
	require.NoError(b, err)
	b.ReportMetric(float64(peakKilobytes)/1024, "server-peak-MB")
}
