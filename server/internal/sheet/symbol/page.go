// Package symbol declares the notation symbols of a page. The vector and raster
// readers both produce them. Lengths are in staff spaces of the page's main
// staves, y points down, and staves are horizontal.
package symbol

import "math"

// MaxBeamCount is the number of beams of the shortest note, a 64th.
const MaxBeamCount = 4

// MaxOpeningClefOffset is the distance from a staff's left end within which its first clef stands.
const MaxOpeningClefOffset = 6

// Page is an unordered collection of symbols, except that Staves is sorted from the top.
type Page struct {
	Staves []Staff
	Heads  []Head
	Stems  []Stem
	// Glyphs holds accidentals, dots, rests, clefs, digits and signs.
	Glyphs []Glyph
	// BarLines are vertical; they include the line that joins a system's staves.
	BarLines []Vertical
	Ledgers  []Horizontal
	// DashedLines are candidates for octave lines.
	DashedLines []Horizontal
	Voltas      []Volta
	Arcs        []Arc
	Texts       []Text
}

// Staff is five lines, Space apart, of which the first is at Top.
type Staff struct {
	Left, Right, Top, Space float64
	// LedgerStretch is the share by which ledger lines are further apart than staff lines.
	LedgerStretch float64
	// Misalignment is the share of the staff's length along which its lines are not where Top says.
	Misalignment float64
}

// GetBottom returns the y of the fifth line.
func (s Staff) GetBottom() float64 { return s.Top + 4*s.Space }

// GetPosition returns the number of half spaces by which y is above the bottom line.
func (s Staff) GetPosition(y float64) float64 {
	edge := min(max(y, s.Top), s.GetBottom())
	return (s.GetBottom() - edge + (edge-y)/(1+s.LedgerStretch)) * 2 / s.Space
}

// GetLedgerY returns the y of a ledger line, counted from 1 above the staff and from -1 below it.
func (s Staff) GetLedgerY(line int) float64 {
	edge := s.Top
	if line < 0 {
		edge = s.GetBottom()
	}
	return edge - float64(line)*s.Space*(1+s.LedgerStretch)
}

// GetDistance returns the distance from y to the staff, which is 0 between its outer lines.
func (s Staff) GetDistance(y float64) float64 { return max(s.Top-y, y-s.GetBottom(), 0) }

// FindNearestStaff returns the index of the staff nearest to y. staves must not be empty.
func FindNearestStaff(staves []Staff, y float64) int {
	nearest := 0
	for index, staff := range staves {
		if staff.GetDistance(y) < staves[nearest].GetDistance(y) {
			nearest = index
		}
	}
	return nearest
}

// Glyph is a symbol centred on (X, Y), except that an accidental's Y is that of its pitch.
type Glyph struct {
	Kind   Kind
	X, Y   float64
	Height float64
	// IsItalic tells a tuplet's digit from a fingering.
	IsItalic bool
	// Probability is 1 for vector input.
	Probability float64
}

// Head is a note head centred on (X, Y). Its other numbers are probabilities.
type Head struct {
	Kind        Kind
	X, Y, Width float64
	IsGrace     bool
	Probability float64
	// OtherFill is the probability that a black head is hollow, or the reverse.
	OtherFill float64
	// OnLine is the probability that a line crosses the head; 0.5 is unknown.
	OnLine             float64
	StartsTie, EndsTie float64
}

// Vertical is a vertical line.
type Vertical struct {
	X, Top, Bottom, Width float64
}

// Horizontal is a horizontal line.
type Horizontal struct {
	Left, Right, Y float64
}

// Stem is a stem with its beams or flags.
type Stem struct {
	Vertical
	IsUp bool
	// IsAssumed is true if only the stem's head was detected.
	IsAssumed bool
	// BeamCounts is the probability of each number of beams or flags.
	BeamCounts [MaxBeamCount + 1]float64
	// BeamGroup is shared by the stems that a beam joins, and is 0 without a beam.
	BeamGroup int
}

// GetSide returns -1 if head touches the line from the left, 1 if from the right, and otherwise 0.
func (v Vertical) GetSide(head Head) int {
	const tolerance, overhang = 0.32, 0.65
	offset := head.X - v.X
	if head.Kind == HeadWhole || math.Abs(math.Abs(offset)-head.Width/2) > tolerance ||
		head.Y < v.Top-overhang || head.Y > v.Bottom+overhang {
		return 0
	}
	return int(math.Copysign(1, offset))
}

// Arc is a tie or a slur. Bulge is the height of its middle over its chord, and is negative upwards.
type Arc struct {
	Left, LeftY, Right, RightY, Bulge float64
}

// Volta is the bracket of an ending. Passes is empty if its numbers were not read.
type Volta struct {
	Horizontal
	Passes []int
}

// Text is a line of a PDF's text layer.
type Text struct {
	Content                  string
	Left, Right, Top, Bottom float64
}
