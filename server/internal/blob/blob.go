// Package blob stores uploads as STORAGE_DIRECTORY/<file ID>/<part index>.
package blob

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"runtime"
	"strconv"
	"time"

	"github.com/google/uuid"
)

// Storage is the directory of uploads.
type Storage struct {
	root *os.Root
}

// Open opens directory, creating it if necessary.
func Open(directory string) (*Storage, error) {
	// An absolute path cannot be mistaken for an option or a URL by ffmpeg or poppler.
	directory, err := filepath.Abs(directory)
	if err != nil {
		return nil, fmt.Errorf("resolve STORAGE_DIRECTORY: %w", err)
	}
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create STORAGE_DIRECTORY: %w", err)
	}
	root, err := os.OpenRoot(directory)
	if err != nil {
		return nil, fmt.Errorf("open STORAGE_DIRECTORY: %w", err)
	}
	return &Storage{root: root}, nil
}

// Close releases the directory handle.
func (s *Storage) Close() error {
	return s.root.Close()
}

// WritePart stores one part of a file and flushes it to disk.
func (s *Storage) WritePart(fileID string, partIndex int, content io.Reader) error {
	if err := s.root.MkdirAll(fileID, 0o700); err != nil {
		return err
	}
	part, err := s.root.OpenFile(formatPartName(fileID, partIndex), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	_, err = io.Copy(part, content)
	return errors.Join(err, part.Sync(), part.Close(), s.syncDirectory(fileID), s.syncDirectory("."))
}

// GetPartPaths returns the absolute paths of a file's parts, in order.
func (s *Storage) GetPartPaths(fileID string, partCount int) []string {
	paths := make([]string, partCount)
	for index := range paths {
		paths[index] = filepath.Join(s.root.Name(), formatPartName(fileID, index))
	}
	return paths
}

// Delete removes all parts of a file. A missing file is not an error.
func (s *Storage) Delete(fileID string) error {
	return s.root.RemoveAll(fileID)
}

// ListFileIDs returns the files that were last written between start and end.
func (s *Storage) ListFileIDs(start, end time.Time) ([]string, error) {
	entries, err := fs.ReadDir(s.root.FS(), ".")
	if err != nil {
		return nil, err
	}
	var fileIDs []string
	for _, entry := range entries {
		info, err := entry.Info()
		isUpload := err == nil && entry.IsDir() && uuid.Validate(entry.Name()) == nil
		if isUpload && info.ModTime().After(start) && info.ModTime().Before(end) {
			fileIDs = append(fileIDs, entry.Name())
		}
	}
	return fileIDs, nil
}

func (s *Storage) syncDirectory(name string) error {
	if runtime.GOOS == "windows" {
		return nil // Windows cannot flush a directory handle.
	}
	directory, err := s.root.Open(name)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

func formatPartName(fileID string, partIndex int) string {
	return filepath.Join(fileID, strconv.Itoa(partIndex))
}
