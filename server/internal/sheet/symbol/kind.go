package symbol

// Kind is the class of a symbol. The order up to Flag64 is that of KINDS in
// training/sheet/vocabulary.py.
type Kind int

// The values of Kind. Digit0+n is the digit n.
const (
	None Kind = iota
	Letter
	HeadBlack
	HeadHalf
	HeadWhole
	Sharp
	Flat
	Natural
	DoubleSharp
	DoubleFlat
	RestWhole
	RestHalf
	RestQuarter
	Rest8
	Rest16
	Rest32
	Rest64
	ClefG
	ClefF
	ClefC
	TimeCommon
	TimeCut
	Octave
	Segno
	Coda
	Digit0
	Digit9 = Digit0 + 9
	Dot    = Digit9 + 1
	Flag8  = Dot + 1
	Flag64 = Flag8 + 3
)

// IsHead reports whether k is a note head.
func (k Kind) IsHead() bool { return k >= HeadBlack && k <= HeadWhole }

// IsAccidental reports whether k is an accidental.
func (k Kind) IsAccidental() bool { return k >= Sharp && k <= DoubleFlat }

// IsRest reports whether k is a rest.
func (k Kind) IsRest() bool { return k >= RestWhole && k <= Rest64 }

// IsClef reports whether k is a clef.
func (k Kind) IsClef() bool { return k >= ClefG && k <= ClefC }

// IsDigit reports whether k is a digit.
func (k Kind) IsDigit() bool { return k >= Digit0 && k <= Digit9 }

// IsFlag reports whether k is a flag.
func (k Kind) IsFlag() bool { return k >= Flag8 && k <= Flag64 }

// GetAlteration returns the semitones by which an accidental alters its note.
func (k Kind) GetAlteration() int {
	return map[Kind]int{Sharp: 1, Flat: -1, DoubleSharp: 2, DoubleFlat: -2}[k]
}
