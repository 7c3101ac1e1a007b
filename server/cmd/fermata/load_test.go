package main

import (
	"fmt"
	"net/http"
	"os"
	"regexp"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"fermata/server/internal/openapi"
)

const (
	accountCount       = 20
	statusRequestCount = 20_000
	uploadBytes        = 50 << 20
)

// uploadAsNewGuests uploads content concurrently to accountCount accounts.
func uploadAsNewGuests(server *benchmarkServer, content []byte) (tokens, fileIDs [accountCount]string) {
	var group errgroup.Group
	for index := range tokens {
		tokens[index] = server.createGuest()
		group.Go(func() (err error) {
			fileIDs[index], err = server.uploadFile(tokens[index], content)
			return err
		})
	}
	require.NoError(server.b, group.Wait())
	return tokens, fileIDs
}

// BenchmarkStatus sends requests at a fixed rate, and measures each latency from
// the request's scheduled time, so that a stall delays every request that it affects.
func BenchmarkStatus(b *testing.B) {
	for _, requestsPerSecond := range []int{2000, 4000} {
		b.Run(fmt.Sprint(requestsPerSecond, "PerSecond"), func(b *testing.B) {
			server := startBenchmarkServer(b)
			tokens, fileIDs := uploadAsNewGuests(server, []byte("recording"))
			latencies := make([]time.Duration, statusRequestCount)
			for b.Loop() {
				var group errgroup.Group
				startTime := time.Now()
				for index := range latencies {
					scheduledTime := startTime.Add(time.Duration(index) * time.Second / time.Duration(requestsPerSecond))
					time.Sleep(time.Until(scheduledTime))
					group.Go(func() error {
						defer func() { latencies[index] = time.Since(scheduledTime) }()
						path := "/files/" + fileIDs[index%accountCount] + "/status"
						return server.sendRequest(http.MethodGet, path, tokens[index%accountCount], nil, &openapi.FileStatus{})
					})
				}
				require.NoError(b, group.Wait())
			}

			slices.Sort(latencies)
			b.ReportMetric(latencies[statusRequestCount/2].Seconds()*1000, "p50-ms")
			b.ReportMetric(latencies[statusRequestCount*99/100].Seconds()*1000, "p99-ms")
			stopProcess(b, server.process)
			cpuTime := server.process.ProcessState.UserTime() + server.process.ProcessState.SystemTime()
			b.ReportMetric(float64(cpuTime.Microseconds())/float64(b.N*statusRequestCount), "server-cpu-µs/request")
		})
	}
}

func BenchmarkConcurrentUploads(b *testing.B) {
	server := startBenchmarkServer(b)
	content := make([]byte, uploadBytes)
	b.SetBytes(accountCount * uploadBytes)
	for b.Loop() {
		uploadAsNewGuests(server, content)
	}

	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", server.process.Process.Pid))
	if err != nil {
		b.Skip("peak memory is measured on Linux only")
	}
	peakKilobytes, err := strconv.Atoi(string(regexp.MustCompile(`VmHWM:\s*(\d+)`).FindSubmatch(status)[1]))
	require.NoError(b, err)
	b.ReportMetric(float64(peakKilobytes)/1024, "server-peak-MB")
}
