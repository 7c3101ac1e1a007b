package layout

import (
	"math"
	"slices"
)

// unifyGraceGroups makes each beamed group all grace notes or none, by majority. Blur shrinks heads,
// so in an image, a long group whose heads are aligned with another staff's main notes is no grace group.
func unifyGraceGroups(events []*Event) {
	const minLongGroupSize = 4
	groups := map[int][]*Event{}
	for _, event := range events {
		if event.BeamGroup != 0 {
			groups[event.BeamGroup] = append(groups[event.BeamGroup], event)
		}
	}
	isGraceByEvent := map[*Event]bool{}
	for _, group := range groups {
		graceCount, alignedCount := 0, 0
		for _, event := range group {
			if event.IsGrace {
				graceCount++
			}
			if event.IsGrace && event.Probability < 1 && len(group) >= minLongGroupSize && isAlignedWithMainNote(event, events) {
				alignedCount++
			}
		}
		for _, event := range group {
			if balance := 2*(graceCount-alignedCount) - len(group); balance != 0 || alignedCount > 0 {
				isGraceByEvent[event] = balance > 0
			}
		}
	}
	for event, isGrace := range isGraceByEvent {
		event.IsGrace = isGrace
	}
}

func isAlignedWithMainNote(event *Event, events []*Event) bool {
	const maxOffset, maxDistance = 0.3, 18
	return slices.ContainsFunc(events, func(other *Event) bool {
		return !other.IsGrace && other.Staff != event.Staff && math.Abs(other.X-event.X) < maxOffset && math.Abs(other.Y-event.Y) < maxDistance
	})
}
