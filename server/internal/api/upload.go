package api

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"path"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"fermata/server/internal/openapi"
	"fermata/server/internal/sourcetype"
	"fermata/server/internal/store"
)

const defaultTitle = "Untitled"

func (h *handlers) UploadFile(c *gin.Context, params openapi.UploadFileParams) {
	accountID, err := h.authenticateRequest(c)
	if abortIfError(c, err) {
		return
	}
	if params.IdempotencyKey != nil && abortIfError(c, h.validateValue("IdempotencyKey", *params.IdempotencyKey)) {
		return
	}
	// net/http removes the form's temporary files after the handler returns.
	parts, sizeBytes, err := receiveParts(c)
	if abortIfError(c, err) {
		return
	}
	sourceType, err := sourcetype.Detect(parts, (*multipart.FileHeader).Open)
	if abortIfError(c, err) {
		return
	}

	file := store.File{
		ID:         uuid.NewString(),
		AccountID:  accountID,
		Title:      h.chooseTitle(c.PostForm("title"), parts[0].Filename),
		SourceType: string(sourceType),
		PartCount:  len(parts),
		SizeBytes:  sizeBytes,
	}
	if params.IdempotencyKey != nil {
		file.IdempotencyKey = *params.IdempotencyKey
	}
	file, err = h.saveUpload(c.Request.Context(), file, parts)
	if abortIfError(c, err) {
		return
	}
	h.enqueueConversion(c.Request.Context(), file)
	c.JSON(http.StatusCreated, openapi.UploadResult{RemoteFileID: file.ID})
}

// saveUpload writes the blobs before the row, so a row always has its blobs.
func (h *handlers) saveUpload(ctx context.Context, file store.File, parts []*multipart.FileHeader) (store.File, error) {
	contentHash := sha256.New()
	for index, part := range parts {
		if err := h.writePart(file.ID, index, part, contentHash); err != nil {
			return file, errors.Join(fmt.Errorf("store part %d: %w", index, err), h.Blobs.Delete(file.ID))
		}
	}
	if file.IdempotencyKey == "" {
		file.IdempotencyKey = hex.EncodeToString(contentHash.Sum(nil))
	}

	quota := store.Quota{FileCount: h.config.AccountMaxFiles, SizeBytes: h.config.AccountMaxMegabytes << 20}
	savedFile, err := h.Store.CreateFile(ctx, file, quota)
	// After any other error the row may exist, so the blobs stay until the worker finds them orphaned.
	if savedFile.ID != file.ID || errors.Is(err, store.ErrQuotaExceeded) || errors.Is(err, store.ErrNotFound) {
		if err := h.Blobs.Delete(file.ID); err != nil {
			h.logger.Warn("unused blobs were not deleted", "file_id", file.ID, "error", err)
		}
	}
	return savedFile, classifyMissingAccount(err)
}

func (h *handlers) writePart(fileID string, index int, part *multipart.FileHeader, hash io.Writer) error {
	content, err := part.Open()
	if err != nil {
		return err
	}
	defer content.Close()
	return h.Blobs.WritePart(fileID, index, io.TeeReader(content, hash))
}

// enqueueConversion only logs a failure: the worker enqueues every waiting row.
func (h *handlers) enqueueConversion(ctx context.Context, file store.File) {
	if file.Status != store.StatusProcessing {
		return
	}
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	if err := h.Queue.Enqueue(ctx, file); err != nil {
		h.logger.Warn("conversion was not enqueued", "file_id", file.ID, "error", err)
	}
}

// chooseTitle shortens a long title instead of rejecting a complete upload.
func (h *handlers) chooseTitle(title, fileName string) string {
	maxLength := int(*h.schemas["Title"].Value.MaxLength)
	for _, candidate := range []string{title, strings.TrimSuffix(fileName, path.Ext(fileName))} {
		if runes := []rune(strings.TrimSpace(candidate)); len(runes) > 0 {
			return string(runes[:min(len(runes), maxLength)])
		}
	}
	return defaultTitle
}
