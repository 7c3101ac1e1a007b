package music

import "encoding/json"

// Lesson is the result of arranging a Source.
type Lesson struct {
	Song         Song          `json:"song"`
	Arrangements []Arrangement `json:"arrangements"`
}

// Song holds the fields that all levels share.
type Song struct {
	Title     *string       `json:"title"`
	Composer  *string       `json:"composer"`
	Bars      int           `json:"bars"`
	BPM       float64       `json:"bpm"`
	TimeSig   string        `json:"timeSig"`
	KeySig    string        `json:"keySig"`
	BarTable  []Bar         `json:"barTable"`
	TempoMap  []TempoChange `json:"tempoMap"`
	PlayOrder []int         `json:"playOrder"`
}

// Arrangement is one level of a song: "easy", "medium" or "pro".
type Arrangement struct {
	Level      string `json:"level"`
	Difficulty int    `json:"difficulty"`
	Notes      []Note `json:"notes"`
}

// Conversion is everything that converting an upload produces.
type Conversion struct {
	Lesson
	// Source is the JSON encoding of the Source that Lesson was arranged from.
	Source json.RawMessage `json:"source"`
	// Confidence is in the range 0-1.
	Confidence        float64 `json:"confidence"`
	LowConfidenceBars []int   `json:"lowConfidenceBars"`
}
