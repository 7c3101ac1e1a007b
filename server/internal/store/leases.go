package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Leases use MySQL's clock, so the workers' clocks need not agree.
const isUnleased = "status = 'processing' AND (lease_expires_at IS NULL OR lease_expires_at <= UTC_TIMESTAMP(3))"

// Lease is the exclusive right to convert File. The methods that take a Lease
// return ErrNotFound once the file is deleted or another worker has leased it.
type Lease struct {
	ID       string
	File     File
	Duration time.Duration
}

// ListUnleasedFiles returns the oldest files that wait for a worker.
func (s *Store) ListUnleasedFiles(ctx context.Context, limit int) (files []File, err error) {
	err = s.db.WithContext(ctx).Order("created_at").Limit(limit).Find(&files, isUnleased).Error
	return files, err
}

// AcquireLease starts an attempt. It returns ErrNotFound unless the file waits for a worker.
func (s *Store) AcquireLease(ctx context.Context, fileID string, duration time.Duration) (Lease, error) {
	lease := Lease{ID: uuid.NewString(), Duration: duration}
	err := s.runTransaction(ctx, func(tx *gorm.DB) error {
		err := requireRow(tx.Model(&File{}).Where("id = ?", fileID).Where(isUnleased).Updates(map[string]any{
			"lease_id":         lease.ID,
			"lease_expires_at": computeLeaseExpiry(duration),
			"attempt_count":    gorm.Expr("attempt_count + 1"),
		}))
		if err != nil {
			return err
		}
		return tx.Take(&lease.File, "id = ?", fileID).Error
	})
	return lease, err
}

// RenewLease extends lease and records progress.
func (s *Store) RenewLease(ctx context.Context, lease Lease, progress float64) error {
	return updateLeasedFile(s.db.WithContext(ctx), lease, map[string]any{
		"lease_expires_at": computeLeaseExpiry(lease.Duration),
		"progress":         progress,
	})
}

// ReleaseLease lets another attempt start, with attemptCount attempts counted so far.
func (s *Store) ReleaseLease(ctx context.Context, lease Lease, attemptCount int) error {
	return endLease(s.db.WithContext(ctx), lease, map[string]any{"attempt_count": attemptCount, "progress": 0})
}

// FailFile marks the leased file as failed.
func (s *Store) FailFile(ctx context.Context, lease Lease, errorCode string) error {
	return endLease(s.db.WithContext(ctx), lease, map[string]any{"status": StatusFailed, "error_code": errorCode})
}

// CompleteFile marks the leased file as ready and stores its documents, atomically.
func (s *Store) CompleteFile(ctx context.Context, lease Lease, confidence float64, documents []Document) error {
	return s.runTransaction(ctx, func(tx *gorm.DB) error {
		if err := endLease(tx, lease, map[string]any{"status": StatusReady, "confidence": confidence}); err != nil {
			return err
		}
		return tx.Create(&documents).Error
	})
}

func endLease(db *gorm.DB, lease Lease, values map[string]any) error {
	values["lease_id"], values["lease_expires_at"] = nil, nil
	return updateLeasedFile(db, lease, values)
}

func updateLeasedFile(db *gorm.DB, lease Lease, values map[string]any) error {
	return requireRow(db.Model(&File{}).Where("id = ? AND lease_id = ?", lease.File.ID, lease.ID).Updates(values))
}

func computeLeaseExpiry(duration time.Duration) any {
	return gorm.Expr("UTC_TIMESTAMP(3) + INTERVAL ? MICROSECOND", duration.Microseconds())
}
