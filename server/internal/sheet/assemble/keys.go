package assemble

import "math"

// resolveKeys chooses the keys that best explain the signatures read, by the Viterbi algorithm, so
// that one misread signature does not change the key of its system.
func resolveKeys(bars []bar) {
	const keyCount, announcedCost, unannouncedCost = 15, 0.4, 1.4
	var costs [keyCount]float64
	origins := make([][keyCount]int, len(bars))
	for i, b := range bars {
		changeCost := unannouncedCost
		if len(b.Keys) == 0 {
			changeCost = math.Inf(1)
		} else if b.isKeyAnnounced || (i > 0 && bars[i-1].EndsSection) {
			changeCost = announcedCost
		}
		cheapest := findCheapest(costs[:])
		changedCost := costs[cheapest] + changeCost
		for key := range costs {
			origins[i][key] = key
			if changedCost < costs[key] {
				origins[i][key], costs[key] = cheapest, changedCost
			}
			for _, reading := range b.Keys {
				costs[key] += getMisreadingCost(key-7, reading) * 2 / float64(len(b.Keys))
			}
		}
	}
	for i, key := len(bars)-1, findCheapest(costs[:]); i >= 0; i, key = i-1, origins[i][key] {
		bars[i].fifths = key - 7
	}
}

func findCheapest(costs []float64) int {
	cheapest := len(costs) / 2
	for i, cost := range costs {
		if cost < costs[cheapest] {
			cheapest = i
		}
	}
	return cheapest
}

// getMisreadingCost is lower where the reading lacks accidentals than where it has extra ones.
func getMisreadingCost(fifths, reading int) float64 {
	switch {
	case fifths == reading:
		return 0
	case fifths*reading >= 0 && fifths*fifths > reading*reading:
		return 0.9
	default:
		return 1.2
	}
}
