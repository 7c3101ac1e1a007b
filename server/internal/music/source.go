// Package music declares the JSON types that docs/data-model.md specifies.
package music

import "encoding/json"

// MinPitch and MaxPitch are the MIDI numbers of the piano's lowest and highest key.
const (
	MinPitch = 21
	MaxPitch = 108
)

// Source is the unarranged content of a file: a Performance or a Score.
// Its JSON encoding has the "kind" discriminator that the app expects.
type Source interface {
	json.Marshaler
}

// Part is an instrument or track of a source. Default parts are arranged.
type Part struct {
	ID        string `json:"id"`
	Name      string `json:"name"`
	IsDefault bool   `json:"isDefault"`
}

// PianoPartID is the ID of the only part in PianoParts.
const PianoPartID = "piano"

// PianoParts returns the parts of a source that contains only a piano.
func PianoParts() []Part {
	return []Part{{ID: PianoPartID, Name: "Piano", IsDefault: true}}
}

// Performance is a source whose notes are timed in seconds.
type Performance struct {
	Title    *string           `json:"title"`
	Composer *string           `json:"composer"`
	Parts    []Part            `json:"parts"`
	Notes    []PerformanceNote `json:"notes"`
}

// PerformanceNote is one key press. Velocity is in the range 1-127.
type PerformanceNote struct {
	Pitch       int     `json:"pitch"`
	OnsetSec    float64 `json:"onsetSec"`
	DurationSec float64 `json:"durationSec"`
	Velocity    int     `json:"velocity"`
	PartID      string  `json:"partId"`
	Hand        Hand    `json:"hand,omitempty"`
}

// MarshalJSON implements json.Marshaler.
func (p Performance) MarshalJSON() ([]byte, error) {
	type fields Performance
	return json.Marshal(struct {
		Kind string `json:"kind"`
		fields
	}{"performance", fields(p)})
}

// Score is a source whose notes are timed in beats and grouped in bars.
type Score struct {
	Title     *string       `json:"title"`
	Composer  *string       `json:"composer"`
	Parts     []Part        `json:"parts"`
	Notes     []Note        `json:"notes"`
	BarTable  []Bar         `json:"barTable"`
	TempoMap  []TempoChange `json:"tempoMap"`
	PlayOrder []int         `json:"playOrder"`
	// KeyMode is "major", "minor", or nil if unknown.
	KeyMode *string `json:"keyMode"`
}

// MarshalJSON implements json.Marshaler.
func (s Score) MarshalJSON() ([]byte, error) {
	type fields Score
	return json.Marshal(struct {
		Kind string `json:"kind"`
		fields
	}{"score", fields(s)})
}
