package worker

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"errors"
	"fmt"

	"fermata/server/internal/music"
	"fermata/server/internal/store"
)

// scoreBody is the FileScore schema of openapi.yaml, with the optional fields of the data model.
type scoreBody struct {
	Song              music.Song      `json:"song"`
	Difficulties      map[string]int  `json:"difficulties"`
	Source            json.RawMessage `json:"source"`
	Confidence        float64         `json:"confidence"`
	LowConfidenceBars []int           `json:"lowConfidenceBars"`
}

// encodeDocuments returns the response bodies of a ready file.
func encodeDocuments(fileID string, conversion music.Conversion) ([]store.Document, error) {
	notesByLevel := map[string][]music.Note{}
	score := scoreBody{
		Song:              conversion.Song,
		Difficulties:      map[string]int{},
		Source:            conversion.Source,
		Confidence:        conversion.Confidence,
		LowConfidenceBars: conversion.LowConfidenceBars,
	}
	for _, arrangement := range conversion.Arrangements {
		notesByLevel[arrangement.Level] = arrangement.Notes
		score.Difficulties[arrangement.Level] = arrangement.Difficulty
	}

	var documents []store.Document
	for kind, body := range map[string]any{store.DocumentArrangements: notesByLevel, store.DocumentScore: score} {
		var buffer bytes.Buffer
		writer := gzip.NewWriter(&buffer)
		if err := errors.Join(json.NewEncoder(writer).Encode(body), writer.Close()); err != nil {
			return nil, fmt.Errorf("encode %s document: %w", kind, err)
		}
		documents = append(documents, store.Document{FileID: fileID, Kind: kind, GzipJSON: buffer.Bytes()})
	}
	return documents, nil
}
