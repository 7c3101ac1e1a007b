package music

// Hand identifies the hand that plays a note. The zero value is unassigned.
type Hand string

// The values of Hand.
const (
	LeftHand  Hand = "L"
	RightHand Hand = "R"
)

// Note is a note of a Score or an Arrangement. Beats are quarter notes from the
// start of the first bar, and Bar is the 1-based index of the written bar.
type Note struct {
	// ID is assigned by the arranger; it is nil in a Score.
	ID             *int        `json:"id,omitempty"`
	Pitch          int         `json:"pitch"`
	StartBeat      float64     `json:"startBeat"`
	DurationBeats  float64     `json:"durationBeats"`
	Bar            int         `json:"bar"`
	Hand           Hand        `json:"hand,omitempty"`
	Finger         int         `json:"finger,omitempty"`
	Spelling       *Spelling   `json:"spelling,omitempty"`
	Voice          *int        `json:"voice,omitempty"`
	GraceNotes     []GraceNote `json:"graceNotes,omitempty"`
	SourceOnsetSec *float64    `json:"sourceOnsetSec,omitempty"`
	PartID         string      `json:"partId,omitempty"`
}

// Spelling is a pitch's letter name ("A" to "G") and its alteration in semitones.
type Spelling struct {
	Step  string `json:"step"`
	Alter int    `json:"alter"`
}

// GraceNote is drawn before its Note and is never scored.
type GraceNote struct {
	Pitch    int       `json:"pitch"`
	Spelling *Spelling `json:"spelling,omitempty"`
}

// Bar is one written bar. DurationBeats is its real length, so it is shorter
// than TimeSig in a pickup.
type Bar struct {
	StartBeat      float64  `json:"startBeat"`
	DurationBeats  float64  `json:"durationBeats"`
	TimeSig        string   `json:"timeSig"`
	KeyFifths      int      `json:"keyFifths"`
	DisplayNumber  int      `json:"displayNumber"`
	RepeatStart    bool     `json:"repeatStart,omitempty"`
	RepeatEnd      bool     `json:"repeatEnd,omitempty"`
	Volta          []int    `json:"volta,omitempty"`
	Marks          []string `json:"marks,omitempty"`
	SourceStartSec *float64 `json:"sourceStartSec,omitempty"`
}

// TempoChange sets the tempo, in quarter notes per minute, from StartBeat.
type TempoChange struct {
	StartBeat float64 `json:"startBeat"`
	BPM       float64 `json:"bpm"`
}
