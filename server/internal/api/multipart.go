package api

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"fermata/server/internal/music"
)

const (
	maxUploadBytes = 50 << 20
	// maxUploadBodyBytes adds room for the part headers and the title.
	maxUploadBodyBytes = maxUploadBytes + 256<<10
	uploadIdleTimeout  = 30 * time.Second
	// uploadResponseTimeout counts from the last read, and includes storing the upload.
	uploadResponseTimeout = 2 * time.Minute
	fileFieldName         = "file"
)

var errUploadTooLarge = fmt.Errorf("%w: upload exceeds %d bytes", music.ErrTooLong, maxUploadBytes)

// receiveParts reads the multipart body and returns its files in order.
func receiveParts(c *gin.Context) (parts []*multipart.FileHeader, sizeBytes int64, err error) {
	if c.Request.ContentLength > maxUploadBodyBytes {
		return nil, 0, errUploadTooLarge
	}
	body := &uploadBody{ReadCloser: c.Request.Body, controller: http.NewResponseController(c.Writer)}
	c.Request.Body = http.MaxBytesReader(c.Writer, body, maxUploadBodyBytes)
	if _, err := c.FormFile(fileFieldName); err != nil {
		return nil, 0, classifyFormError(err, body)
	}

	parts = c.Request.MultipartForm.File[fileFieldName]
	for _, part := range parts {
		sizeBytes += part.Size
	}
	if sizeBytes > maxUploadBytes {
		return nil, 0, errUploadTooLarge
	}
	return parts, sizeBytes, nil
}

// classifyFormError returns a status that the app retries unless the request itself is at fault.
func classifyFormError(err error, body *uploadBody) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok || errors.Is(err, multipart.ErrMessageTooLarge) {
		return errUploadTooLarge
	}
	if body.isInterrupted {
		return errUploadInterrupted
	}
	if _, ok := errors.AsType[*fs.PathError](err); ok {
		return fmt.Errorf("write temporary file: %w", err)
	}
	return newRequestError(fmt.Sprintf("body must be multipart/form-data with a %q part: %v", fileFieldName, err))
}

// uploadBody replaces the server's total timeouts with an idle timeout, so that
// a slow upload completes.
type uploadBody struct {
	io.ReadCloser
	controller    *http.ResponseController
	isInterrupted bool
}

func (b *uploadBody) Read(buffer []byte) (count int, err error) {
	now := time.Now()
	err = errors.Join(
		b.controller.SetReadDeadline(now.Add(uploadIdleTimeout)),
		b.controller.SetWriteDeadline(now.Add(uploadResponseTimeout)),
	)
	if err == nil {
		count, err = b.ReadCloser.Read(buffer)
	}
	if err != nil && !errors.Is(err, io.EOF) {
		b.isInterrupted = true
	}
	return count, err
}
