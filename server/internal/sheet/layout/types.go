// Package layout organises the symbols of a page into systems, bars and chords.
// It uses geometry only; rhythm and pitch are resolved later, across pages.
package layout

import "fermata/server/internal/sheet/symbol"

// System is the piano's part of one line of music.
type System struct {
	// Staves has one to three staves.
	Staves []Staff
	Bars   []Bar
	// NextMeter and HasNextKey describe courtesy signatures after the last bar line.
	NextMeter  Meter
	HasNextKey bool
	// HasUnreadNotes is true if notes were detected beside the system, but not their staff.
	HasUnreadNotes bool
}

// Staff holds the signs of one staff that apply from some x onwards.
type Staff struct {
	symbol.Staff
	// Clefs is sorted by X.
	Clefs   []Clef
	Octaves []OctaveLine
}

// Clef sets the pitch of the staff's bottom line, in diatonic steps above C0.
type Clef struct {
	X          float64
	BottomStep int
}

// The values of Clef.BottomStep for the two usual clefs.
const (
	TrebleBottomStep = 4*7 + 2
	BassBottomStep   = 2*7 + 4
)

// OctaveLine transposes the notes between Left and Right by Shift octaves.
type OctaveLine struct {
	Left, Right float64
	Shift       int
	// IsUnlabelled marks a dashed line that counts only if it continues the previous system's.
	IsUnlabelled bool
}

// Meter is a time signature. The zero value means that none is printed.
type Meter struct{ Count, Unit int }

// GetBeats returns the length of a bar in quarter notes.
func (m Meter) GetBeats() float64 { return float64(m.Count) * 4 / float64(m.Unit) }

// IsCompound reports whether the beat is a dotted quarter note.
func (m Meter) IsCompound() bool { return m.Unit == 8 && m.Count%3 == 0 }

// Bar is the content between two bar lines.
type Bar struct {
	Left, Right float64
	// Events is sorted by X.
	Events []Event
	Meter  Meter
	// Keys holds one reading, in fifths, for each staff on which a key signature could be read.
	Keys                   []int
	RepeatStart, RepeatEnd bool
	// EndsSection is true before a double or final bar line.
	EndsSection bool
	// StartsVolta is true where a bracket begins. Its Volta is empty if the numbers were not read.
	StartsVolta, IsInVolta bool
	Volta                  []int
	Marks                  []string
}

// Event is a chord, a single note or a rest.
type Event struct {
	// X is the centre of the heads on the usual side of the stem.
	X, Y float64
	// Staff indexes System.Staves.
	Staff int
	// Notes is empty for a rest.
	Notes []Note
	// StemDirection is 1 for up, -1 for down and 0 without a stem.
	StemDirection int
	TipY          float64
	BeamGroup     int
	IsGrace       bool
	// Values lists the readings of the undotted duration, the most probable first.
	Values   []Value
	DotCount int
	// DotDoubt is the probability that DotCount is one too high, or too low if it is 0.
	DotDoubt    float64
	Probability float64
	// TupletNumber is a digit printed near the event. Unless it is italic, it may be a fingering.
	TupletNumber   int
	IsTupletItalic bool
}

// Value is one reading of an event's duration.
type Value struct{ Beats, Probability float64 }

// Note is a head with its position on a staff.
type Note struct {
	symbol.Head
	Staff int
	// Position counts half spaces above the bottom line.
	Position int
	// IsOffGrid is true if the head fits Position badly.
	IsOffGrid bool
	// Accidental is symbol.None if none is printed.
	Accidental symbol.Kind
}
