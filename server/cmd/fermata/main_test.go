package main

import (
	"bufio"
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/music"
	"fermata/server/internal/openapi"
	"fermata/server/internal/testenv"
)

var recordedPitches = []int{60, 63, 66, 69, 72, 69, 66, 63}

// TestMain makes the test binary act as the command when its first argument names one.
func TestMain(m *testing.M) {
	if len(os.Args) > 1 && commands[os.Args[1]] != nil {
		main()
		return
	}
	os.Exit(m.Run())
}

func createProcess(t testing.TB, variables []string, args ...string) *exec.Cmd {
	process := exec.Command(os.Args[0], args...) //nolint:noctx // Cleanup stops it, before its sandbox is deleted.
	process.Env = append(os.Environ(), variables...)
	t.Cleanup(func() {
		if process.Process != nil && process.ProcessState == nil {
			stopProcess(t, process)
		}
	})
	return process
}

// stopProcess asserts that the process shuts down gracefully.
func stopProcess(t testing.TB, process *exec.Cmd) {
	require.NoError(t, process.Process.Signal(syscall.SIGTERM))
	assert.NoError(t, process.Wait())
}

// startAPI runs `fermata serve` on a free loopback port.
func startAPI(t testing.TB, variables []string) (process *exec.Cmd, url string) {
	process = createProcess(t, append(variables, "HTTP_ADDRESS=127.0.0.1:0", "LOG_FORMAT=json", "LOG_LEVEL=info"), "serve")
	stderr, err := process.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, process.Start())

	log := bufio.NewReader(stderr)
	firstLine, err := log.ReadBytes('\n')
	require.NoError(t, err)
	var entry struct{ Address string }
	require.NoError(t, json.Unmarshal(firstLine, &entry), "log: %s", firstLine)
	go func() { _, _ = io.Copy(io.Discard, log) }()
	return process, "http://" + entry.Address
}

// createRecording returns an MP3 file that plays the app's piano samples of recordedPitches.
func createRecording(t *testing.T) string {
	var playlist strings.Builder
	for _, pitch := range recordedPitches {
		samplePath, err := filepath.Abs(fmt.Sprintf("../../../assets/piano/%d.wav", pitch))
		require.NoError(t, err)
		fmt.Fprintf(&playlist, "file 'file:%s'\noutpoint 0.5\n", samplePath)
	}
	path := filepath.Join(t.TempDir(), "Arpeggio.mp3")
	ffmpeg := exec.CommandContext(t.Context(), "ffmpeg", "-f", "concat", "-safe", "0", "-protocol_whitelist", "file,pipe", "-i", "pipe:", "-af", "adelay=300", path)
	ffmpeg.Stdin = strings.NewReader(playlist.String())
	output, err := ffmpeg.CombinedOutput()
	require.NoError(t, err, "%s", output)
	return path
}

func listPitches(notes []music.Note) (pitches []int) {
	for _, note := range notes {
		pitches = append(pitches, note.Pitch)
	}
	return pitches
}

func TestUploadedRecordingIsTranscribedByRealProcesses(t *testing.T) {
	// The race detector's shadow memory exceeds any memory limit.
	env := testenv.New(t, "CONVERSION_MEMORY_MEGABYTES=0", "WORKER_LEASE_DURATION=15s")
	_, env.URL = startAPI(t, env.Variables)
	require.NoError(t, createProcess(t, env.Variables, "worker").Start())
	recording, err := os.ReadFile(createRecording(t))
	require.NoError(t, err)

	client := env.NewGuest()
	recordingID, textID := client.UploadFile(string(recording)), client.UploadFile("not audio")

	require.Equal(t, openapi.ConversionStatusReady, client.WaitForOutcome(recordingID).Status)
	var notesByLevel map[string][]music.Note
	client.Send(http.MethodGet, "/files/"+recordingID+"/arrangements", nil).Decode(&notesByLevel)
	assert.Subset(t, listPitches(notesByLevel["pro"]), recordedPitches)
	client.Send(http.MethodGet, "/files/"+recordingID+"/score", nil).Expect(http.StatusOK)
	assert.Equal(t, new("unreadable"), client.WaitForOutcome(textID).ErrorCode)
}

func TestShutdownCompletesActiveUpload(t *testing.T) {
	env := testenv.New(t)
	process, url := startAPI(t, env.Variables)
	env.URL = url
	client := env.NewGuest()
	contentType, body := client.EncodeUpload("", "recording")
	// With this header, the client reads the body only once the handler runs.
	client.Header.Set("Expect", "100-continue")
	signalShutdown := readerFunc(func([]byte) (int, error) {
		assert.NoError(t, process.Process.Signal(syscall.SIGTERM))
		testenv.WaitUntil(t, "the listener closes", func() bool {
			connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(url, "http://"))
			return err != nil || connection.Close() != nil
		})
		return 0, io.EOF
	})
	client.SendBody(http.MethodPost, "/files", contentType, io.MultiReader(signalShutdown, body)).Expect(http.StatusCreated)
	assert.NoError(t, process.Wait())
}

type readerFunc func([]byte) (int, error)

func (f readerFunc) Read(buffer []byte) (int, error) { return f(buffer) }

func TestConvertPrintsOneLinePerFileInOrder(t *testing.T) {
	t.Parallel()
	recordingPath := createRecording(t)
	output, err := createProcess(t, nil, "convert", "missing.mp3", recordingPath).Output()
	require.NoError(t, err)
	lines := bytes.Split(bytes.TrimSpace(output), []byte("\n"))
	require.Len(t, lines, 2)
	assert.JSONEq(t, `{"filePath":"missing.mp3","errorCode":"unreadable"}`, string(lines[0]))

	var line convertLine
	require.NoError(t, json.Unmarshal(lines[1], &line))
	assert.Equal(t, new("Arpeggio"), line.Song.Title)
	assert.Subset(t, listPitches(line.Arrangements[2].Notes), recordedPitches)
}

func TestMigrateCanBeRepeated(t *testing.T) {
	output, err := createProcess(t, testenv.New(t).Variables, "migrate").CombinedOutput()
	require.NoError(t, err)
	assert.Contains(t, string(output), "schema is up to date")
}

func TestServeNamesTheUnreachableBackend(t *testing.T) {
	env := testenv.New(t)
	for name, proxy := range map[string]*testenv.Proxy{"MySQL": env.MySQL.Proxy, "Redis": env.KeySpace.Proxy} {
		proxy.StartOutage()
		output, err := createProcess(t, env.Variables, "serve").CombinedOutput()
		require.Error(t, err)
		assert.Contains(t, string(output), "connect to "+name)
		proxy.EndOutage()
	}
}
