package store

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"
)

// The values of File.Status.
const (
	StatusProcessing = "processing"
	StatusReady      = "ready"
	StatusFailed     = "failed"
)

// The values of Document.Kind.
const (
	DocumentArrangements = "arrangements"
	DocumentScore        = "score"
)

const matchesOwnedFile = "id = ? AND account_id = ?"

// ErrQuotaExceeded reports that a file does not fit in its account's Quota.
var ErrQuotaExceeded = errors.New("account quota exceeded")

// File is an upload and the state of its conversion.
type File struct {
	ID             string
	AccountID      string
	IdempotencyKey string
	Title          string
	SourceType     string
	PartCount      int
	SizeBytes      int64
	Status         string
	Progress       float64
	Confidence     *float64
	ErrorCode      *string
	AttemptCount   int
	CreatedAt      time.Time
}

// Document is a response body of a ready file.
type Document struct {
	FileID   string
	Kind     string
	GzipJSON []byte
}

// Quota limits the files of one account.
type Quota struct {
	FileCount int64
	SizeBytes int64
}

// CreateFile inserts file as processing and returns it. If the account has a file
// with the same IdempotencyKey it returns that one instead, restarted if it had
// failed. It returns ErrNotFound if the account does not exist.
func (s *Store) CreateFile(ctx context.Context, file File, quota Quota) (File, error) {
	err := s.runTransaction(ctx, func(tx *gorm.DB) error {
		// The lock serialises the account's uploads, its adoption and its deletion.
		if _, err := lockAccount(tx, file.AccountID); err != nil {
			return err
		}
		var existing File
		err := tx.Take(&existing, "account_id = ? AND idempotency_key = ?", file.AccountID, file.IdempotencyKey).Error
		if err == nil {
			file = existing
			return restartIfFailed(tx, &file)
		}
		if !errors.Is(err, ErrNotFound) {
			return err
		}

		var usage Quota
		err = tx.Model(&File{}).Select("COUNT(*) AS file_count, COALESCE(SUM(size_bytes), 0) AS size_bytes").
			Where("account_id = ?", file.AccountID).Scan(&usage).Error
		if err != nil {
			return err
		}
		if usage.FileCount >= quota.FileCount || usage.SizeBytes+file.SizeBytes > quota.SizeBytes {
			return ErrQuotaExceeded
		}
		file.Status = StatusProcessing
		return tx.Create(&file).Error
	})
	return file, err
}

func restartIfFailed(tx *gorm.DB, file *File) error {
	if file.Status != StatusFailed {
		return nil
	}
	return tx.Model(file).Select("status", "progress", "error_code", "attempt_count").
		Updates(File{Status: StatusProcessing}).Error
}

// GetSessionFile returns a file if the session exists and its account owns the file.
func (s *Store) GetSessionFile(ctx context.Context, sessionID, fileID string) (file File, err error) {
	err = s.db.WithContext(ctx).
		Take(&file, "id = ? AND account_id = (SELECT account_id FROM sessions WHERE sessions.id = ?)", fileID, sessionID).Error
	return file, err
}

// ListFiles returns the account's files, oldest first.
func (s *Store) ListFiles(ctx context.Context, accountID string) (files []File, err error) {
	err = s.db.WithContext(ctx).Order("created_at, id").Find(&files, "account_id = ?", accountID).Error
	return files, err
}

// RenameFile sets the title of file.
func (s *Store) RenameFile(ctx context.Context, file File, title string) error {
	return requireRow(s.db.WithContext(ctx).Model(&File{}).Where(matchesOwnedFile, file.ID, file.AccountID).Update("title", title))
}

// DeleteFile deletes file and its documents.
func (s *Store) DeleteFile(ctx context.Context, file File) error {
	return requireRow(s.db.WithContext(ctx).Delete(&File{}, matchesOwnedFile, file.ID, file.AccountID))
}

// GetDocument returns the document of file that has the given kind.
func (s *Store) GetDocument(ctx context.Context, file File, kind string) (document Document, err error) {
	err = s.db.WithContext(ctx).Take(&document, "file_id = ? AND kind = ?", file.ID, kind).Error
	return document, err
}

// FilterExistingFileIDs returns the elements of fileIDs that have a row.
func (s *Store) FilterExistingFileIDs(ctx context.Context, fileIDs []string) (existingIDs []string, err error) {
	err = s.db.WithContext(ctx).Model(&File{}).Where("id IN ?", fileIDs).Pluck("id", &existingIDs).Error
	return existingIDs, err
}
