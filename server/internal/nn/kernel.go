package nn

import "math"

// A tile is the part of the output that one kernel call computes. Its sums fill 12 AVX2 registers.
const (
	tileCellCount    = 6
	tileChannelCount = 16
)

// noMinimum is the lower bound that clamps nothing. A bound of 0 is a ReLU.
const noMinimum = -math.MaxFloat32

// tile describes a convolution for cellCount adjacent cells and tileChannelCount channels.
type tile struct {
	output, input             []float32 // Both start at the tile's first cell.
	outputStride, inputStride int       // Distances between adjacent cells.
	cellCount                 int
	tapOffsets                []int     // Where in input each tap of the first cell starts.
	depth                     int       // Values in a tap.
	weights                   []float32 // The bias, then [tap][depth], each tileChannelCount wide.
	minimum                   float32
}

func computeTilePortable(t *tile) {
	const groupSize = 8 // Sums that stay in scalar registers.
	for cell := range t.cellCount {
		for group := 0; group < tileChannelCount; group += groupSize {
			b := (*[groupSize]float32)(t.weights[group:])
			s0, s1, s2, s3, s4, s5, s6, s7 := b[0], b[1], b[2], b[3], b[4], b[5], b[6], b[7]
			weightIndex := group
			for _, offset := range t.tapOffsets {
				for _, value := range t.input[cell*t.inputStride+offset:][:t.depth] {
					weightIndex += tileChannelCount
					w := (*[groupSize]float32)(t.weights[weightIndex:])
					s0, s1, s2, s3 = s0+value*w[0], s1+value*w[1], s2+value*w[2], s3+value*w[3]
					s4, s5, s6, s7 = s4+value*w[4], s5+value*w[5], s6+value*w[6], s7+value*w[7]
				}
			}
			for index, sum := range [groupSize]float32{s0, s1, s2, s3, s4, s5, s6, s7} {
				t.output[cell*t.outputStride+group+index] = max(sum, t.minimum)
			}
		}
	}
}

func addClampedPortable(sums, addends []float32, minimum float32) {
	for index, addend := range addends {
		sums[index] = max(sums[index]+addend, minimum)
	}
}
