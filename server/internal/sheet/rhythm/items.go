package rhythm

import (
	"math"
	"slices"

	"fermata/server/internal/sheet/layout"
	"fermata/server/internal/sheet/symbol"
)

const (
	triplet = 2.0 / 3

	markedTupletCost    = 0.1
	uprightDigitCost    = 0.7
	offCentreDigitCost  = 0.6
	repeatedTupletCost  = 0.15
	groupedTripletCost  = 1
	unmarkedTupletCost  = 4.2
	offbeatTupletCost   = 0.8
	wholeBarRestCost    = 0.3
	minAlternativeDoubt = 0.01
)

// option is a duration or a tuplet ratio, and its cost.
type option struct{ value, cost float64 }

// item is an event that takes time, with what the search needs to know of its context.
type item struct {
	layout.Event
	index int
	// top and bottom are the y of the outermost heads.
	top, bottom  float64
	durations    []option
	dropCost     float64
	indexInGroup int
	hasSuccessor bool
	startsTie    bool
	// isPadded is true if an accidental or a grace note precedes the item's column.
	isPadded bool
	// runBeats is the written length from this item to the end of its beam group.
	runBeats float64
	// tuplets lists the tuplets that may start here.
	tuplets []option
}

func prepareItems(events []layout.Event, constraints Constraints) []item {
	var items []item
	for index, event := range events {
		isWholeRest := len(event.Notes) == 0 && event.Values[0].Beats == 4
		if event.IsGrace || (isWholeRest && constraints.Beats <= 4) {
			continue
		}
		it := item{Event: event, index: index, top: event.Y, bottom: event.Y, durations: listDurations(event)}
		for _, note := range event.Notes {
			it.top, it.bottom = min(it.top, note.Y), max(it.bottom, note.Y)
			it.startsTie = it.startsTie || note.StartsTie > 0.7
		}
		it.isPadded = isPadded(events, index)
		it.dropCost = max(0.2, 2+1.5*getLogOdds(event.Probability))
		if isWholeRest {
			it.dropCost = wholeBarRestCost
		}
		items = append(items, it)
	}
	groups := map[int][]*item{}
	for i := range items {
		if it := &items[i]; it.BeamGroup != 0 {
			groups[it.BeamGroup] = append(groups[it.BeamGroup], it)
		}
	}
	for i := range items {
		it := &items[i]
		group := groups[it.BeamGroup]
		if it.BeamGroup == 0 {
			group = []*item{it}
		}
		it.indexInGroup = slices.Index(group, it)
		it.hasSuccessor = it.indexInGroup < len(group)-1
		for _, member := range group[it.indexInGroup:] {
			it.runBeats += member.durations[0].value
		}
		it.tuplets = listTuplets(it, group, items[i:], constraints.IsCompound)
	}
	return items
}

func isPadded(events []layout.Event, index int) bool {
	for _, other := range events[index:] {
		if other.X > events[index].X+0.8 {
			break
		}
		if slices.ContainsFunc(other.Notes, func(note layout.Note) bool { return note.Accidental != symbol.None }) {
			return true
		}
	}
	return index > 0 && events[index-1].IsGrace
}

// getLogOdds is +Inf for a probability of 1.
func getLogOdds(probability float64) float64 { return math.Log(probability / (1 - probability)) }

func listDurations(event layout.Event) []option {
	dots := []option{{getDotFactor(event.DotCount), 0}}
	if event.DotDoubt > minAlternativeDoubt {
		otherCount := event.DotCount - 1
		if event.DotCount == 0 {
			otherCount = 1
		}
		dots = append(dots, option{getDotFactor(otherCount), max(0.1, -getLogOdds(event.DotDoubt))})
	}
	var durations []option
	for _, value := range event.Values {
		for _, dot := range dots {
			cost := dot.cost + math.Log(event.Values[0].Probability/value.Probability)
			durations = append(durations, option{value.Beats * dot.value, cost})
		}
	}
	return durations
}

func getDotFactor(dotCount int) float64 { return 2 - math.Pow(0.5, float64(dotCount)) }

// listTuplets returns the tuplets that may start at it. following starts with it.
func listTuplets(it *item, group []*item, following []item, isCompound bool) []option {
	marked, distance := findTupletNumber(it, following)
	number, markCost := marked.TupletNumber, markedTupletCost
	if !marked.IsTupletItalic {
		markCost = uprightDigitCost
	}
	tripletCost := unmarkedTupletCost
	if len(group)%3 == 0 && it.indexInGroup%3 == 0 && (!isCompound || it.Values[0].Beats < 0.5) {
		tripletCost = groupedTripletCost
	}
	// The digit is centred on its tuplet.
	if offset := math.Abs(float64(distance) - float64(number-1)/2); number == 3 || number == 6 {
		tripletCost = min(tripletCost, markCost+offCentreDigitCost*max(0, offset-0.5))
	}
	tuplets := []option{{triplet, tripletCost}}
	if it.indexInGroup > 0 {
		return tuplets
	}
	count := number
	if len(group) > 1 {
		shortest := slices.MinFunc(group, func(a, b *item) int { return int(64 * (a.Values[0].Beats - b.Values[0].Beats)) })
		count = int(math.Round(it.runBeats / shortest.Values[0].Beats))
	}
	cost := unmarkedTupletCost
	if number != 0 && (number == count || count > 9) && (marked.IsTupletItalic || (len(group) > 4)) {
		cost = markCost + 0.3
	} else if count != len(group) || count < 5 || count&(count-1) == 0 {
		return tuplets
	}
	// n notes take the time of the next lower power of two, or in compound time of 3, 6 or 12.
	for _, base := range []int{4, 8, 16, 32, 3, 6, 12, 24} {
		isDuplet := count == 2 && base == 3
		if ratio := float64(base) / float64(count); (ratio > 0.5 && ratio < 1 && ratio != triplet) || isDuplet {
			tuplets = append(tuplets, option{ratio, cost + 0.05*float64(len(tuplets))})
		}
	}
	return tuplets
}

// findTupletNumber returns the next event with a digit in the item's voice, preferring an italic
// digit, and the number of events before it.
func findTupletNumber(it *item, following []item) (marked layout.Event, markedDistance int) {
	distance := 0
	lastX := math.Inf(-1)
	for _, other := range following {
		isInGroup := it.BeamGroup != 0 && other.BeamGroup == it.BeamGroup
		if !isInGroup && (other.Staff != it.Staff || distance > 3) {
			continue
		}
		if other.X > lastX+1 {
			distance, lastX = distance+1, other.X
		}
		isOtherVoice := other.StemDirection*it.StemDirection < 0 && other.BeamGroup != 0
		if other.TupletNumber != 0 && (isInGroup || (!isOtherVoice && min(it.BeamGroup, other.BeamGroup) == 0)) {
			if other.IsTupletItalic {
				return other.Event, distance - 1
			} else if marked.TupletNumber == 0 {
				marked, markedDistance = other.Event, distance-1
			}
		}
	}
	return marked, markedDistance
}

// listRatios returns the tuplet ratios that next may have when it continues previous at onset.
// A tuplet runs until its voice is back on the grid of plain note values.
func listRatios(next *item, previous *voice, onset float64) []option {
	isInTuplet := previous != nil && previous.ratio != 1
	switch {
	case isInTuplet && (!isDyadic(onset) || (previous.ratio != triplet && next.indexInGroup > 0)):
		return []option{{previous.ratio, 0}, {1, brokenTupletCost}}
	case !isDyadic(onset):
		return []option{{triplet, repeatedTupletCost}, {1, repeatedTupletCost}}
	}
	ratios := append(make([]option, 0, 1+len(next.tuplets)), option{1, 0})
	for _, tuplet := range next.tuplets {
		if isInTuplet && previous.ratio == tuplet.value {
			tuplet.cost = min(tuplet.cost, repeatedTupletCost+tuplet.cost*tuplet.cost/8)
		}
		if !isMultiple(onset, min(1, 2*next.Values[0].Beats)) {
			tuplet.cost += offbeatTupletCost
		}
		ratios = append(ratios, tuplet)
	}
	return ratios
}
