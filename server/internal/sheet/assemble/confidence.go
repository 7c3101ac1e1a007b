package assemble

import (
	"slices"

	"fermata/server/internal/sheet/layout"
)

// pitchDoubtWeight brings the confidence under 0.6 once over a tenth of the bars have doubtful pitches.
const pitchDoubtWeight = 4

// rateBars returns the confidence and the 1-based indexes of the doubtful bars.
func rateBars(bars []bar) (confidence float64, doubtfulBars []int) {
	doubtfulBars = []int{}
	if len(bars) == 0 {
		return 0, doubtfulBars
	}
	penalty := 0.0
	for i, hasDoubtfulPitches := range findPitchDoubts(bars) {
		switch {
		case hasDoubtfulPitches:
			penalty += pitchDoubtWeight
		case bars[i].hasDoubtfulRhythm:
			penalty++
		default:
			continue
		}
		doubtfulBars = append(doubtfulBars, i+1)
	}
	return max(0, 1-penalty/float64(len(bars))), doubtfulBars
}

// findPitchDoubts reports for each bar whether many of its pitches may be wrong or missing. Such
// errors come from the staves, clefs and keys of an image, and leave the rhythm intact.
func findPitchDoubts(bars []bar) []bool {
	const maxMisalignment = 0.3
	pianoBarCount := 0
	for _, b := range bars {
		if len(b.system.Staves) > 1 {
			pianoBarCount++
		}
	}
	doubts := make([]bool, len(bars))
	isClefKnown := false
	for i, b := range bars {
		staves := b.system.Staves
		isClefKnown = isClefKnown || !slices.ContainsFunc(staves, func(s layout.Staff) bool { return !s.HasOpeningClef() })
		isMisaligned := slices.ContainsFunc(staves, func(s layout.Staff) bool { return s.Misalignment > maxMisalignment })
		lacksStaff := b.system.HasUnreadNotes || (len(staves) == 1 && 2*pianoBarCount > len(bars))
		doubts[i] = isDetected(b.Events) && (!isClefKnown || isMisaligned || lacksStaff || hasOffGridNotes(b.Events))
		// Either this signature was misread, or a change inside the previous system was missed.
		if i > 0 && b.fifths != bars[i-1].fifths && !b.isKeyAnnounced && !bars[i-1].EndsSection && isDetected(b.Events) {
			doubts[i-1], doubts[i] = true, true
		}
	}
	return doubts
}

// hasOffGridNotes reports whether many heads lie between a line and a space, or contradict their position.
func hasOffGridNotes(events []layout.Event) bool {
	const minOffGridCount = 3
	noteCount, offGridCount := 0, 0
	for _, event := range events {
		for _, note := range event.Notes {
			if noteCount++; note.IsOffGrid {
				offGridCount++
			}
		}
	}
	return offGridCount >= minOffGridCount && 3*offGridCount >= noteCount
}
