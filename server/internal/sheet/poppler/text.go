package poppler

import (
	"bytes"
	"context"
	"encoding/xml"
	"fmt"
	"strings"
	"unicode"

	"fermata/server/internal/music"
	"fermata/server/internal/sheet/symbol"
)

var ligatures = strings.NewReplacer("ﬀ", "ff", "ﬁ", "fi", "ﬂ", "fl", "ﬃ", "ffi", "ﬄ", "ffl")

// metronomeSymbols maps SMuFL's metronome glyphs to Unicode's half, quarter and eighth notes and a dot.
var metronomeSymbols = map[rune]rune{
	0xECA3: '\U0001D15E', 0xECA4: '\U0001D15E', 0xECA5: '♩', 0xECA6: '♩', 0xECA7: '♪', 0xECA8: '♪', 0xECB7: '.',
}

type word struct {
	Content string  `xml:",chardata"`
	Left    float64 `xml:"xMin,attr"`
	Right   float64 `xml:"xMax,attr"`
	Top     float64 `xml:"yMin,attr"`
	Bottom  float64 `xml:"yMax,attr"`
}

// ReadTexts returns the phrases of a page's text layer, in points.
func (d *Document) ReadTexts(ctx context.Context, page int) ([]symbol.Text, error) {
	output, err := runProgram(ctx, maxReportBytes, "pdftotext", d.listArguments(page, "-bbox", "-cropbox", d.path, "-")...)
	if err != nil {
		return nil, err
	}
	return parseTexts(output)
}

func parseTexts(output []byte) ([]symbol.Text, error) {
	// Music fonts map their glyphs to control and private-use characters, which XML may not hold.
	output = bytes.Map(func(r rune) rune {
		if replacement, ok := metronomeSymbols[r]; ok {
			return replacement
		}
		if !unicode.IsGraphic(r) || r == unicode.ReplacementChar {
			return ' '
		}
		return r
	}, output)
	var document struct {
		Words []word `xml:"body>doc>page>word"`
	}
	decoder := xml.NewDecoder(bytes.NewReader(output))
	decoder.Strict = false
	if err := decoder.Decode(&document); err != nil {
		return nil, fmt.Errorf("%w: parse the output of pdftotext: %w", music.ErrUnreadable, err)
	}
	var texts []symbol.Text
	for _, w := range document.Words {
		if w.Content = ligatures.Replace(strings.TrimSpace(w.Content)); w.Content == "" {
			continue
		}
		if last := len(texts) - 1; last >= 0 && continuesPhrase(texts[last], w) {
			texts[last].Content, texts[last].Right = texts[last].Content+" "+w.Content, w.Right
		} else {
			texts = append(texts, symbol.Text(w))
		}
	}
	return texts, nil
}

func continuesPhrase(phrase symbol.Text, next word) bool {
	height := min(phrase.Bottom-phrase.Top, next.Bottom-next.Top)
	middle := (next.Top + next.Bottom) / 2
	return middle > phrase.Top && middle < phrase.Bottom && next.Left > phrase.Right-1 && next.Left < phrase.Right+0.8*height
}
