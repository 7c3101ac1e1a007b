package api

import (
	"bytes"
	"compress/gzip"
	"context"
	"errors"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"fermata/server/internal/openapi"
	"fermata/server/internal/store"
)

func (h *handlers) ListFiles(c *gin.Context) {
	accountID, err := h.authenticateRequest(c)
	if abortIfError(c, err) {
		return
	}
	files, err := h.Store.ListFiles(c.Request.Context(), accountID)
	if abortIfError(c, err) {
		return
	}
	summaries := make([]openapi.FileSummary, len(files))
	for index, file := range files {
		summaries[index] = openapi.FileSummary{
			RemoteFileID:   file.ID,
			IdempotencyKey: file.IdempotencyKey,
			Title:          file.Title,
			SourceType:     openapi.FileSummarySourceType(file.SourceType),
			Status:         openapi.ConversionStatus(file.Status),
			CreatedAt:      file.CreatedAt,
		}
	}
	c.JSON(http.StatusOK, openapi.FileList{Files: summaries})
}

func (h *handlers) GetFileStatus(c *gin.Context, fileID string) {
	file, err := h.loadOwnedFile(c, fileID)
	if abortIfError(c, err) {
		return
	}
	c.JSON(http.StatusOK, formatStatus(file))
}

func (h *handlers) GetFileArrangements(c *gin.Context, fileID string) {
	abortIfError(c, h.sendDocument(c, fileID, store.DocumentArrangements))
}

func (h *handlers) GetFileScore(c *gin.Context, fileID string) {
	abortIfError(c, h.sendDocument(c, fileID, store.DocumentScore))
}

func (h *handlers) RenameFile(c *gin.Context, fileID string) {
	file, err := h.loadOwnedFile(c, fileID)
	var body openapi.RenameRequest
	if abortIfError(c, err) ||
		abortIfError(c, h.decodeBody(c, "RenameRequest", &body)) ||
		abortIfError(c, h.Store.RenameFile(c.Request.Context(), file, body.Title)) {
		return
	}
	c.Status(http.StatusNoContent)
}

func (h *handlers) DeleteFile(c *gin.Context, fileID string) {
	file, err := h.loadOwnedFile(c, fileID)
	if abortIfError(c, err) || abortIfError(c, h.Store.DeleteFile(c.Request.Context(), file)) {
		return
	}
	h.cleanUpDeletedFiles(c.Request.Context(), file)
	c.Status(http.StatusNoContent)
}

// cleanUpDeletedFiles only logs failures: the worker deletes orphaned blobs and ignores tasks
// without a row. All files share one redisTimeout, so an outage delays the response only once.
func (h *handlers) cleanUpDeletedFiles(ctx context.Context, files ...store.File) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), redisTimeout)
	defer cancel()
	for _, file := range files {
		var err error
		if file.Status == store.StatusProcessing && ctx.Err() == nil {
			err = errors.Join(h.Queue.Remove(file), h.Queue.PublishChange(ctx, file.ID))
		}
		if err = errors.Join(err, h.Blobs.Delete(file.ID)); err != nil {
			h.logger.Warn("cleanup of deleted file is incomplete", "file_id", file.ID, "error", err)
		}
	}
}

func (h *handlers) sendDocument(c *gin.Context, fileID, kind string) error {
	file, err := h.loadOwnedFile(c, fileID)
	if err != nil {
		return err
	}
	if file.Status != store.StatusReady {
		return errNotReady
	}
	document, err := h.Store.GetDocument(c.Request.Context(), file, kind)
	if err != nil {
		return err
	}
	if strings.Contains(c.GetHeader("Accept-Encoding"), "gzip") {
		c.Header("Content-Encoding", "gzip")
		c.Data(http.StatusOK, gin.MIMEJSON, document.GzipJSON)
		return nil
	}
	reader, err := gzip.NewReader(bytes.NewReader(document.GzipJSON))
	if err != nil {
		return err
	}
	c.DataFromReader(http.StatusOK, -1, gin.MIMEJSON, reader, nil)
	return nil
}

func formatStatus(file store.File) openapi.FileStatus {
	status := openapi.FileStatus{
		Status:     openapi.ConversionStatus(file.Status),
		Confidence: file.Confidence,
		ErrorCode:  file.ErrorCode,
	}
	if file.Status == store.StatusProcessing {
		status.Progress = &file.Progress
	}
	return status
}
