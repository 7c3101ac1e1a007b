package worker

import (
	"context"
	"slices"
	"time"
)

const (
	// minOrphanAge protects an upload between the writing of its blobs and of its row.
	minOrphanAge    = time.Hour
	orphanBatchSize = 500
)

// deleteGarbage deletes expired rows, and blobs that have no row.
func (w *Worker) deleteGarbage(ctx context.Context) error {
	if err := w.Store.DeleteExpired(ctx, time.Now()); err != nil {
		return err
	}
	// An older blob belongs to another database, so a wrong MYSQL_DSN must not delete it.
	databaseCreationTime, err := w.Store.GetCreationTime(ctx)
	if err != nil {
		return err
	}
	fileIDs, err := w.Blobs.ListFileIDs(databaseCreationTime, time.Now().Add(-minOrphanAge))
	if err != nil {
		return err
	}
	for batch := range slices.Chunk(fileIDs, orphanBatchSize) {
		existingIDs, err := w.Store.FilterExistingFileIDs(ctx, batch)
		if err != nil {
			return err
		}
		for _, fileID := range batch {
			if slices.Contains(existingIDs, fileID) {
				continue
			}
			w.Logger.Info("deleting orphaned blobs", "file_id", fileID)
			if err := w.Blobs.Delete(fileID); err != nil {
				return err
			}
		}
	}
	return nil
}
