package assemble

import (
	"regexp"
	"strconv"
	"strings"

	"fermata/server/internal/music"
	"fermata/server/internal/sheet/symbol"
)

const (
	minBPM, maxBPM = 20, 300
	maxNameLength  = 120
)

var (
	metronomePattern = regexp.MustCompile(`(?:([\x{1D15E}♩♪])\s*(\.?)\s*)?=\s*(?:ca?\.\s*)?(\d{2,3})\b`)
	noteBeats        = map[string]float64{"\U0001D15E": 2, "♩": 1, "♪": 0.5}
	namePattern      = regexp.MustCompile(`\p{Lu}\p{L}{2}|\p{L}{4}`)
	creditPattern    = regexp.MustCompile(`(?i)^((music |composed )?by:?|(composer|music):) `)
	arrangerPattern  = regexp.MustCompile(`(?i)^(arr\b|arrange|transcri)`)
	tempoPattern     = regexp.MustCompile(`\pL+`)
	tempoWords       = map[string]float64{
		"grave": 40, "largo": 50, "lento": 54, "larghetto": 60, "adagio": 66, "andante": 80, "andantino": 88,
		"moderato": 104, "allegretto": 112, "allegro": 126, "vivace": 144, "vivo": 144, "presto": 168,
	}
)

// ApplyHeading sets the title, composer and tempo from the text above the first staff of page.
// The title is the largest centred line, and the composer the first line that is flush right.
func ApplyHeading(score *music.Score, page symbol.Page) {
	if len(page.Staves) == 0 {
		return
	}
	first, last := page.Staves[0], page.Staves[len(page.Staves)-1]
	width := first.Right - min(first.Left, last.Left)
	titleHeight, wordBPM, markBPM := 0.0, 0.0, 0.0
	for _, text := range page.Texts {
		if (text.Top+text.Bottom)/2 > first.Top {
			continue
		}
		fromRight := (first.Right - (text.Left+text.Right)/2) / width
		isName := namePattern.MatchString(text.Content) && len(text.Content) <= maxNameLength
		isAtStaff := text.Bottom > first.Top-9
		switch {
		case isAtStaff && metronomePattern.MatchString(text.Content) && markBPM == 0:
			markBPM = readMetronomeMark(text.Content, score.BarTable[0].TimeSig)
		case isAtStaff && text.Left < first.Left+0.25*width && wordBPM == 0:
			wordBPM = readTempoWord(text.Content)
		case isName && text.Right > first.Right-3 && fromRight < 0.3 && score.Composer == nil && !arrangerPattern.MatchString(text.Content):
			score.Composer = new(creditPattern.ReplaceAllString(text.Content, ""))
		case isName && fromRight > 0.38 && fromRight < 0.62 && text.Bottom-text.Top > titleHeight:
			score.Title, titleHeight = &text.Content, text.Bottom-text.Top
		}
	}
	for _, bpm := range []float64{wordBPM, markBPM} {
		if bpm >= minBPM && bpm <= maxBPM {
			score.TempoMap[0].BPM = bpm
		}
	}
}

// readMetronomeMark returns quarter notes a minute. If the mark's note is not text, timeSig implies it.
func readMetronomeMark(content, timeSig string) float64 {
	match := metronomePattern.FindStringSubmatch(content)
	note, dot := match[1], match[2]
	count, err := strconv.Atoi(match[3])
	switch {
	case err != nil:
		return 0
	case note == "":
		return float64(count) * getBeatUnit(timeSig)
	case dot == "":
		return float64(count) * noteBeats[note]
	default:
		return float64(count) * noteBeats[note] * 1.5
	}
}

// getBeatUnit returns the note value, in quarter notes, that a metronome mark in timeSig usually counts.
func getBeatUnit(timeSig string) float64 {
	switch timeSig {
	case "6/8", "9/8", "12/8":
		return 1.5
	default:
		return 1
	}
}

func readTempoWord(content string) float64 {
	for _, word := range tempoPattern.FindAllString(strings.ToLower(content), -1) {
		if bpm, ok := tempoWords[word]; ok {
			return bpm
		}
	}
	return 0
}
