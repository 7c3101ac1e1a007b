package nn

import (
	"fmt"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func fillRandom(random *rand.Rand, values []float32) []float32 {
	for index := range values {
		values[index] = random.Float32()*2 - 1
	}
	return values
}

func createWeights(random *rand.Rand, shape ...int) Weights {
	return Weights{
		"conv.weight": {shape, fillRandom(random, make([]float32, shape[0]*shape[1]*shape[2]*shape[3]))},
		"conv.bias":   {shape[:1], fillRandom(random, make([]float32, shape[0]))},
	}
}

// convolveDirectly evaluates the definition of torch.nn.Conv2d.
func convolveDirectly(weights Weights, options ConvOptions, input *Tensor) *Tensor {
	weight := weights["conv.weight"]
	kernelHeight, kernelWidth := weight.Shape[2], weight.Shape[3]
	output := NewTensor(
		(input.Height+2*options.Padding[0]-options.Dilation[0]*(kernelHeight-1)-1)/options.Stride[0]+1,
		(input.Width+2*options.Padding[1]-options.Dilation[1]*(kernelWidth-1)-1)/options.Stride[1]+1,
		weight.Shape[0])
	filterLength := len(weight.Data) / output.Channels
	for index := range output.Data {
		cell, channel := index/output.Channels, index%output.Channels
		sum := weights["conv.bias"].Data[channel]
		for tap, value := range weight.Data[channel*filterLength:][:filterLength] {
			y := cell/output.Width*options.Stride[0] + tap/kernelWidth%kernelHeight*options.Dilation[0] - options.Padding[0]
			x := cell%output.Width*options.Stride[1] + tap%kernelWidth*options.Dilation[1] - options.Padding[1]
			if y >= 0 && y < input.Height && x >= 0 && x < input.Width {
				sum += value * input.Cell(y, x)[tap/(kernelHeight*kernelWidth)]
			}
		}
		if options.ReLU {
			sum = max(0, sum)
		}
		output.Data[index] = sum
	}
	return output
}

func TestConv2DMatchesTheDefinitionForRandomShapes(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))
	drawPair := func(low, high int) [2]int {
		return [2]int{low + random.IntN(high-low+1), low + random.IntN(high-low+1)}
	}
	var output Tensor // Reused, so that stale values would show.
	for range 150 {
		kernel, size, channels := drawPair(1, 4), drawPair(7, 20), drawPair(1, 36)
		options := ConvOptions{drawPair(1, 2), drawPair(0, 2), drawPair(1, 2), random.IntN(2) == 0}
		weights := createWeights(random, channels[0], channels[1], kernel[0], kernel[1])
		input := NewTensor(size[0], size[1], channels[1])
		fillRandom(random, input.Data)
		conv, err := weights.NewConv2D("conv", options)
		require.NoError(t, err)

		conv.Apply(&output, input)

		expected := convolveDirectly(weights, options, input)
		description := fmt.Sprintf("kernel %v, size %v, channels %v, %+v", kernel, size, channels, options)
		require.Equal(t, [2]int{expected.Height, expected.Width}, [2]int{output.Height, output.Width}, description)
		require.InDeltaSlice(t, expected.Data, output.Data, 1e-4, description)
	}
}

func TestVectorKernelMatchesPortableKernel(t *testing.T) {
	random := rand.New(rand.NewPCG(2, 2))
	vector := tile{
		output: make([]float32, tileCellCount*20), outputStride: 20,
		input: fillRandom(random, make([]float32, 400)), inputStride: 11,
		cellCount: tileCellCount, tapOffsets: []int{0, 90, 7}, depth: 33, minimum: -1,
		weights: fillRandom(random, make([]float32, (1+3*33)*tileChannelCount)),
	}
	portable := vector
	portable.output = make([]float32, len(vector.output))

	computeTile(&vector)
	computeTilePortable(&portable)

	assert.InDeltaSlice(t, portable.output, vector.output, 1e-5)
}

func TestConv2DRejectsAnInputWithOtherChannels(t *testing.T) {
	conv, err := createWeights(rand.New(rand.NewPCG(3, 3)), 16, 8, 1, 1).NewConv2D("conv", ConvOptions{})
	require.NoError(t, err)

	assert.Panics(t, func() { conv.Apply(new(Tensor), NewTensor(8, 8, 4)) })
}

func TestNewConv2DNamesAMissingLayer(t *testing.T) {
	_, err := Weights{}.NewConv2D("stem", ConvOptions{})

	assert.ErrorContains(t, err, `"stem"`)
}

func BenchmarkConv2D(b *testing.B) {
	random := rand.New(rand.NewPCG(4, 4))
	conv, err := createWeights(random, 64, 64, 3, 3).NewConv2D("conv", ConvOptions{Padding: [2]int{1, 1}})
	require.NoError(b, err)
	input, output := NewTensor(96, 96, 64), new(Tensor)
	fillRandom(random, input.Data)
	for b.Loop() {
		conv.Apply(output, input)
	}
	b.ReportMetric(float64(b.N)*2*96*96*64*64*9/b.Elapsed().Seconds()/1e9, "GFLOP/s")
}
