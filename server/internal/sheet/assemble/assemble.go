// Package assemble turns the systems of all pages into a Score. It resolves
// what spans bars: meters, keys, clefs, accidentals, ties and repeats.
package assemble

import (
	"cmp"
	"fmt"
	"math"

	"fermata/server/internal/music"
	"fermata/server/internal/sheet/layout"
	"fermata/server/internal/sheet/rhythm"
)

const defaultBPM = 100

// Result is a recognised score.
type Result struct {
	Score music.Score
	// Confidence, from 0 to 1, falls with the share of bars whose rhythm or pitches are doubtful.
	Confidence float64
	// LowConfidenceBars lists those bars, by 1-based index.
	LowConfidenceBars []int
}

// bar is a written bar with everything that has been resolved for it.
type bar struct {
	layout.Bar
	system *layout.System
	// isKeyAnnounced is true where a key change is expected: inside a system, or after a courtesy signature.
	isKeyAnnounced    bool
	meter             layout.Meter
	fifths            int
	solution          rhythm.Solution
	start, duration   float64
	hasDoubtfulRhythm bool
	isFirstOfSystem   bool
	isBesideBoundary  bool
}

// BuildScore assembles systems, which are in reading order. The Score has no
// notes if they have none. Its PlayOrder is empty: the arranger derives it from the bars' marks.
func BuildScore(systems []layout.System) Result {
	bars := listBars(systems)
	resolveKeys(bars)
	solveSections(bars)
	bars = splitMergedBars(joinSplitBars(bars))
	resolveTimes(bars)
	resolveVoltas(bars)
	result := Result{Score: music.Score{
		Parts: music.PianoParts(), PlayOrder: []int{}, Notes: buildNotes(bars),
		TempoMap: []music.TempoChange{{StartBeat: 0, BPM: defaultBPM}},
	}}
	firstNumber := 1
	if len(bars) > 1 && bars[0].duration < bars[0].meter.GetBeats()-rhythm.Epsilon {
		firstNumber = 0
	}
	for i, b := range bars {
		result.Score.BarTable = append(result.Score.BarTable, music.Bar{
			StartBeat: roundBeats(b.start), DurationBeats: roundBeats(b.duration),
			TimeSig: fmt.Sprintf("%d/%d", b.meter.Count, b.meter.Unit), KeyFifths: b.fifths,
			DisplayNumber: firstNumber + i, RepeatStart: b.RepeatStart, RepeatEnd: b.RepeatEnd,
			Volta: b.Volta, Marks: b.Marks,
		})
	}
	result.Confidence, result.LowConfidenceBars = rateBars(bars)
	return result
}

func roundBeats(beats float64) float64 { return math.Round(beats*1e6) / 1e6 }

func listBars(systems []layout.System) []bar {
	var bars []bar
	var previous layout.System
	for s := range systems {
		for i, written := range systems[s].Bars {
			b := bar{Bar: written, system: &systems[s], isKeyAnnounced: i > 0 || previous.HasNextKey, isFirstOfSystem: i == 0}
			if i == 0 {
				b.Meter = cmp.Or(b.Meter, previous.NextMeter)
			}
			bars = append(bars, b)
		}
		previous = systems[s]
	}
	for i := range bars {
		b := &bars[i]
		b.isBesideBoundary = i == 0 || i == len(bars)-1 || b.EndsSection || b.RepeatStart || b.IsInVolta ||
			bars[i-1].EndsSection
	}
	return bars
}

// resolveVoltas numbers the brackets whose digits were not read, and extends an ending across a
// system break to its repeat sign.
func resolveVoltas(bars []bar) {
	const maxEndingBars = 8
	for i := range bars {
		b := &bars[i]
		if !b.StartsVolta {
			continue
		}
		followsEnding := i > 0 && bars[i-1].RepeatEnd && len(bars[i-1].Volta) > 0
		last := i
		for last+1 < len(bars) && last-i < maxEndingBars && !bars[last].RepeatEnd &&
			(!bars[last+1].StartsVolta || (bars[last+1].isFirstOfSystem && len(bars[last+1].Volta) == 0)) && !bars[last+1].RepeatStart {
			last++
		}
		passes := b.Volta
		switch {
		case len(passes) > 0:
		case followsEnding:
			passes = []int{bars[i-1].Volta[len(bars[i-1].Volta)-1] + 1}
		case bars[last].RepeatEnd:
			passes = []int{1}
		}
		for j := i; j <= last && (bars[j].IsInVolta || (bars[last].RepeatEnd && !followsEnding)); j++ {
			bars[j].Volta, bars[j].StartsVolta = passes, false
		}
	}
}
