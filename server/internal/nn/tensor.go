// Package nn runs small convolutional networks that were trained in PyTorch.
//
// Layers are immutable and safe for concurrent use. Each call computes on the
// calling goroutine, so callers parallelise over chunks of their input.
package nn

import (
	"fmt"
	"math"
	"slices"
)

// Tensor is a grid of cells in channels-last order. The zero value is an empty
// tensor that an operation can write to.
type Tensor struct {
	Height, Width, Channels int
	Data                    []float32
}

// NewTensor returns a tensor of zeros.
func NewTensor(height, width, channels int) *Tensor {
	return &Tensor{height, width, channels, make([]float32, height*width*channels)}
}

// Resize sets the shape and reuses Data where it fits. The values are undefined.
func (t *Tensor) Resize(height, width, channels int) {
	length := height * width * channels
	*t = Tensor{height, width, channels, slices.Grow(t.Data[:0], length)[:length]}
}

// Row returns the cells of row y, without copying.
func (t *Tensor) Row(y int) []float32 {
	length := t.Width * t.Channels
	return t.Data[y*length : (y+1)*length]
}

// Cell returns the channels at row y and column x, without copying.
func (t *Tensor) Cell(y, x int) []float32 {
	start := (y*t.Width + x) * t.Channels
	return t.Data[start : start+t.Channels]
}

// Add adds other, which must have the same shape, to t.
func (t *Tensor) Add(other *Tensor) {
	if t.Height != other.Height || t.Width != other.Width || t.Channels != other.Channels {
		panic(fmt.Sprintf("nn: cannot add a %dx%dx%d tensor to a %dx%dx%d tensor",
			other.Height, other.Width, other.Channels, t.Height, t.Width, t.Channels))
	}
	Add(t.Data, other.Data)
}

// Upsample writes input to output with every cell repeated factor times along both axes.
func Upsample(output, input *Tensor, factor int) {
	output.Resize(input.Height*factor, input.Width*factor, input.Channels)
	for y := range output.Height {
		for x := range output.Width {
			copy(output.Cell(y, x), input.Cell(y/factor, x/factor))
		}
	}
}

// Add adds the first len(sums) addends to sums.
func Add(sums, addends []float32) {
	addClamped(sums, addends[:len(sums)], noMinimum)
}

// AddReLU is Add, followed by setting negative sums to zero.
func AddReLU(sums, addends []float32) {
	addClamped(sums, addends[:len(sums)], 0)
}

// Sigmoid converts a logit to a probability.
func Sigmoid(logit float32) float32 {
	return float32(1 / (1 + math.Exp(float64(-logit))))
}
