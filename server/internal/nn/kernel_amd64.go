//go:build !purego

package nn

import "golang.org/x/sys/cpu"

const vectorLength = 8

var hasAVX2 = cpu.X86.HasAVX2 && cpu.X86.HasFMA

// computeTileAVX2 requires tileCellCount cells, and checks no bounds.
//
//go:noescape
func computeTileAVX2(t *tile)

// addClampedAVX2 requires a positive length that is a multiple of vectorLength.
//
//go:noescape
func addClampedAVX2(sums, addends []float32, minimum float32)

func computeTile(t *tile) {
	if hasAVX2 && t.cellCount == tileCellCount {
		computeTileAVX2(t)
	} else {
		computeTilePortable(t)
	}
}

func addClamped(sums, addends []float32, minimum float32) {
	if length := len(sums) / vectorLength * vectorLength; hasAVX2 && length > 0 {
		addClampedAVX2(sums[:length], addends[:length], minimum)
		sums, addends = sums[length:], addends[length:]
	}
	addClampedPortable(sums, addends, minimum)
}
