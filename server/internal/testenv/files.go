package testenv

import (
	"bytes"
	"context"
	"encoding/json"
	"mime/multipart"
	"net/http"

	"github.com/stretchr/testify/require"

	"fermata/server/internal/music"
	"fermata/server/internal/openapi"
)

// EncodeUpload returns a multipart body with one "file" part for each of contents.
func (c *Client) EncodeUpload(title string, contents ...string) (contentType string, body *bytes.Buffer) {
	body = &bytes.Buffer{}
	writer := multipart.NewWriter(body)
	require.NoError(c.t, writer.WriteField("title", title))
	for _, content := range contents {
		part, err := writer.CreateFormFile("file", "Prelude.mp3")
		require.NoError(c.t, err)
		_, err = part.Write([]byte(content))
		require.NoError(c.t, err)
	}
	require.NoError(c.t, writer.Close())
	return writer.FormDataContentType(), body
}

// SendUpload posts contents as the parts of one file.
func (c *Client) SendUpload(title string, contents ...string) Response {
	c.t.Helper()
	contentType, body := c.EncodeUpload(title, contents...)
	return c.SendBody(http.MethodPost, "/files", contentType, body)
}

// UploadFile uploads contents as the parts of one file, and returns its ID.
func (c *Client) UploadFile(contents ...string) string {
	c.t.Helper()
	var result openapi.UploadResult
	c.SendUpload("", contents...).Expect(http.StatusCreated).Decode(&result)
	return result.RemoteFileID
}

// ListFiles returns the account's files.
func (c *Client) ListFiles() []openapi.FileSummary {
	c.t.Helper()
	var list openapi.FileList
	c.Send(http.MethodGet, "/files", nil).Expect(http.StatusOK).Decode(&list)
	return list.Files
}

// GetStatus returns the status of a file.
func (c *Client) GetStatus(fileID string) (status openapi.FileStatus) {
	c.t.Helper()
	c.Send(http.MethodGet, "/files/"+fileID+"/status", nil).Expect(http.StatusOK).Decode(&status)
	return status
}

// WaitForOutcome returns the status of a file once it is ready or failed.
func (c *Client) WaitForOutcome(fileID string) (status openapi.FileStatus) {
	c.t.Helper()
	WaitUntil(c.t, "the conversion ends", func() bool {
		status = c.GetStatus(fileID)
		return status.Status != openapi.ConversionStatusProcessing
	})
	return status
}

// ConvertToMiddleC is a worker.ConvertFunc whose result is one note with confidence 0.54.
func ConvertToMiddleC(context.Context, []string, func(float64)) (music.Conversion, error) {
	notes := []music.Note{{ID: new(0), Pitch: 60, DurationBeats: 4, Bar: 1, Hand: music.RightHand, Finger: 1}}
	return music.Conversion{
		Lesson: music.Lesson{
			Song: music.Song{
				Bars: 1, BPM: 120, TimeSig: "4/4", KeySig: "C major",
				BarTable:  []music.Bar{{DurationBeats: 4, TimeSig: "4/4", DisplayNumber: 1}},
				TempoMap:  []music.TempoChange{{BPM: 120}},
				PlayOrder: []int{1},
			},
			Arrangements: []music.Arrangement{
				{Level: "easy", Difficulty: 1, Notes: notes},
				{Level: "medium", Difficulty: 2, Notes: notes},
				{Level: "pro", Difficulty: 3, Notes: notes},
			},
		},
		Source:            json.RawMessage(`{"kind":"performance","parts":[],"notes":[]}`),
		Confidence:        0.54,
		LowConfidenceBars: []int{1},
	}, nil
}

// PausedConverter reports progress 0.5 and then waits for Resume or cancellation.
type PausedConverter struct {
	resumed   chan struct{}
	Cancelled chan struct{}
}

// NewPausedConverter returns a PausedConverter.
func NewPausedConverter() *PausedConverter {
	return &PausedConverter{resumed: make(chan struct{}), Cancelled: make(chan struct{}, 1)}
}

// Resume lets every current and later conversion finish.
func (p *PausedConverter) Resume() {
	close(p.resumed)
}

// Convert is a worker.ConvertFunc.
func (p *PausedConverter) Convert(ctx context.Context, paths []string, onProgress func(float64)) (music.Conversion, error) {
	onProgress(0.5)
	select {
	case <-p.resumed:
		return ConvertToMiddleC(ctx, paths, onProgress)
	case <-ctx.Done():
		select {
		case p.Cancelled <- struct{}{}:
		default:
		}
		return music.Conversion{}, ctx.Err()
	}
}

// WaitForProgress returns once the file's status shows the progress of a PausedConverter.
func (c *Client) WaitForProgress(fileID string) {
	c.t.Helper()
	WaitUntil(c.t, "progress is 0.5", func() bool {
		progress := c.GetStatus(fileID).Progress
		return progress != nil && *progress == 0.5
	})
}
