package sheet_test

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/music"
	"fermata/server/internal/sheet"
)

const studyPath = "testdata/study.pdf"

// studyBars is testdata/study.ly, in the format of formatBars.
var studyBars = []string{
	"R74@0+0.5 R76@0.5+0.5",
	"L50@0+3 L57@0+3 R78@0+1.5 R77@1.5+0.5 R77@2+1",
	"L55@0+1 R71@0+1 R79@0+2 R72@1+1 L52@2+1 R73@2+1 R81@2+1",
	"L48@0+2 R71@0+0.333 R72@0.333+0.333 R74@0.667+0.333 R76@1+1 R75@2+2",
	"R69@1.5+0.25 R71@1.75+0.25 R72@2+0.75 R69@2.75+0.25",
	"L62@0+1 R95@0+1 L66@1+1 R98@1+1 L69@2+1",
	"L43@0+3 R71@0+3 R74@0+3 R79@0+3",
}

// formatBars writes each note as hand, pitch, onset in its bar and duration.
func formatBars(score music.Score) []string {
	bars := make([]string, len(score.BarTable))
	for _, note := range score.Notes {
		onset := note.StartBeat - score.BarTable[note.Bar-1].StartBeat
		text := fmt.Sprintf("%s %s%d@%.3g+%.3g", bars[note.Bar-1], note.Hand, note.Pitch, onset, note.DurationBeats)
		bars[note.Bar-1] = strings.TrimSpace(text)
	}
	return bars
}

func recognizeFiles(t *testing.T, paths ...string) sheet.Result {
	t.Helper()
	result, err := sheet.Recognize(t.Context(), paths, nil)
	require.NoError(t, err)
	return result
}

func writeFile(t *testing.T, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "upload")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

// buildPDF returns a PDF whose pages all have the given content stream.
func buildPDF(pageCount int, content string) []byte {
	var kids, pages strings.Builder
	for i := range pageCount {
		fmt.Fprintf(&kids, "%d 0 R ", 4+i)
		fmt.Fprintf(&pages, "%d 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 300 200]/Contents 3 0 R>>endobj\n", 4+i)
	}
	return fmt.Appendf(nil, "%%PDF-1.4\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj\n"+
		"2 0 obj<</Type/Pages/Kids[%s]/Count %d>>endobj\n3 0 obj<</Length %d>>stream\n%s\nendstream\nendobj\n%s"+
		"trailer<</Root 1 0 R>>\n", kids.String(), pageCount, len(content), content, pages.String())
}

func TestVectorPDFGivesExactNotes(t *testing.T) {
	result := recognizeFiles(t, studyPath)

	assert.Equal(t, studyBars, formatBars(result.Score))
	assert.InDelta(t, 1, result.Confidence, 0)
	assert.Empty(t, result.LowConfidenceBars)
}

func TestVectorPDFGivesPickupRepeatsAndVoltas(t *testing.T) {
	bars := recognizeFiles(t, studyPath).Score.BarTable

	assert.Equal(t, music.Bar{DurationBeats: 1, TimeSig: "3/4", KeyFifths: 1}, bars[0])
	assert.True(t, bars[1].RepeatStart)
	assert.True(t, bars[4].RepeatEnd)
	assert.Equal(t, [][]int{nil, {1}, {2}, nil}, [][]int{bars[3].Volta, bars[4].Volta, bars[5].Volta, bars[6].Volta})
}

func TestVectorPDFGivesTitleComposerAndTempo(t *testing.T) {
	score := recognizeFiles(t, studyPath).Score

	assert.Equal(t, new("Little Study"), score.Title)
	assert.Equal(t, new("Fermata"), score.Composer)
	assert.Equal(t, []music.TempoChange{{BPM: 84}}, score.TempoMap)
}

func TestGraceNoteIsAttachedToItsMainNote(t *testing.T) {
	graceNotes := map[int][]music.GraceNote{}
	for _, note := range recognizeFiles(t, studyPath).Score.Notes {
		if len(note.GraceNotes) > 0 {
			graceNotes[note.Pitch] = note.GraceNotes
		}
	}

	assert.Equal(t, map[int][]music.GraceNote{76: {{Pitch: 78, Spelling: &music.Spelling{Step: "F", Alter: 1}}}}, graceNotes)
}

func TestSongGivesItsPianoAndLeadSheetItsMelody(t *testing.T) {
	assert.Equal(t, []string{
		"L48@0+2 R64@0+1 R65@1+1", "L43@0+2 R67@0+2", "R70@0+1 R74@1+0.5 R72@1.5+0.5", "R69@0+2",
	}, formatBars(recognizeFiles(t, "testdata/song.pdf").Score))
}

func TestProgressIsReportedForEachPage(t *testing.T) {
	var progress []float64

	_, err := sheet.Recognize(t.Context(), []string{"testdata/song.pdf"}, func(share float64) { progress = append(progress, share) })

	require.NoError(t, err)
	assert.Equal(t, []float64{0.5, 1}, progress)
}

func TestBadInputGivesItsErrorCode(t *testing.T) {
	study, err := os.ReadFile(studyPath)
	require.NoError(t, err)
	const emptyStaff = "20 100 m 280 100 l 20 106 m 280 106 l 20 112 m 280 112 l 20 118 m 280 118 l 20 124 m 280 124 l S"
	for name, testCase := range map[string]struct {
		path     string
		expected error
	}{
		"empty file":       {writeFile(t, nil), music.ErrUnreadable},
		"text file":        {writeFile(t, []byte("no music here")), music.ErrUnreadable},
		"truncated PDF":    {writeFile(t, study[:300]), music.ErrUnreadable},
		"encrypted PDF":    {"testdata/encrypted.pdf", music.ErrUnreadable},
		"too many pages":   {writeFile(t, buildPDF(sheet.MaxPageCount+1, "")), music.ErrTooLong},
		"blank page":       {writeFile(t, buildPDF(1, "")), music.ErrNoNotes},
		"manuscript paper": {writeFile(t, buildPDF(1, emptyStaff)), music.ErrNoNotes},
		"blank WebP":       {"testdata/blank.webp", music.ErrNoNotes},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := sheet.Recognize(t.Context(), []string{testCase.path}, nil)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestPageLimitIsCheckedBeforeAnyPageIsRead(t *testing.T) {
	paths := []string{studyPath, writeFile(t, buildPDF(sheet.MaxPageCount, ""))}

	_, err := sheet.Recognize(t.Context(), paths, func(float64) { t.Error("a page was read") })

	assert.ErrorIs(t, err, music.ErrTooLong)
}

func TestCancellationIsNotAnInputError(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())

	_, err := sheet.Recognize(ctx, []string{"testdata/song.pdf"}, func(float64) { cancel() })

	require.ErrorIs(t, err, context.Canceled)
	_, isInputError := music.GetErrorCode(err)
	assert.False(t, isInputError)
}
