package nn

import (
	"fmt"
	"sync"
)

// ConvOptions are the arguments of torch.nn.Conv2d that its weights do not
// record. Each pair is {rows, columns}. A Stride or Dilation of 0 means 1.
type ConvOptions struct {
	Stride, Padding, Dilation [2]int
	// ReLU sets negative outputs to zero.
	ReLU bool
}

// Conv2D is a two-dimensional convolution with a bias and zero padding.
type Conv2D struct {
	options                       ConvOptions
	inputChannels, outputChannels int
	kernelHeight, kernelWidth     int
	// panels holds tile.weights for each group of tileChannelCount output channels.
	panels [][]float32
}

var paddedInputs = sync.Pool{New: func() any { return new(Tensor) }}

// NewConv2D builds the layer from the tensors name+".weight" and name+".bias".
func (w Weights) NewConv2D(name string, options ConvOptions) (*Conv2D, error) {
	weight, bias := w[name+".weight"], w[name+".bias"]
	if len(weight.Shape) != 4 || len(weight.Data) == 0 || len(bias.Data) != weight.Shape[0] {
		return nil, fmt.Errorf("layer %q is not a convolution: weight shape %v, bias shape %v",
			name, weight.Shape, bias.Shape)
	}
	for axis := range 2 {
		options.Stride[axis] = max(1, options.Stride[axis])
		options.Dilation[axis] = max(1, options.Dilation[axis])
	}
	conv := &Conv2D{
		options:        options,
		outputChannels: weight.Shape[0], inputChannels: weight.Shape[1],
		kernelHeight: weight.Shape[2], kernelWidth: weight.Shape[3],
	}
	tapCount := conv.kernelHeight * conv.kernelWidth
	filterLength := tapCount * conv.inputChannels
	for channel := range conv.outputChannels {
		lane := channel % tileChannelCount
		if lane == 0 {
			conv.panels = append(conv.panels, make([]float32, (1+filterLength)*tileChannelCount))
		}
		panel := conv.panels[channel/tileChannelCount]
		panel[lane] = bias.Data[channel]
		for index, value := range weight.Data[channel*filterLength:][:filterLength] {
			inputChannel, tap := index/tapCount, index%tapCount
			panel[(1+tap*conv.inputChannels+inputChannel)*tileChannelCount+lane] = value
		}
	}
	return conv, nil
}

// Apply resizes output and writes the convolution of input to it. They must be different tensors.
func (c *Conv2D) Apply(output, input *Tensor) {
	if input.Channels != c.inputChannels || len(input.Data) != input.Height*input.Width*input.Channels {
		panic(fmt.Sprintf("nn: input is %dx%dx%d with %d values, expected %d channels",
			input.Height, input.Width, input.Channels, len(input.Data), c.inputChannels))
	}
	if c.options.Padding != [2]int{} {
		padded := paddedInputs.Get().(*Tensor)
		defer paddedInputs.Put(padded)
		padTensor(padded, input, c.options.Padding)
		input = padded
	}
	output.Resize(c.getOutputSize(0, input.Height, c.kernelHeight),
		c.getOutputSize(1, input.Width, c.kernelWidth), c.outputChannels)

	t := tile{
		inputStride: c.options.Stride[1] * input.Channels,
		cellCount:   min(tileCellCount, output.Width),
		tapOffsets:  c.getTapOffsets(input),
		depth:       input.Channels,
		minimum:     noMinimum,
	}
	if c.options.ReLU {
		t.minimum = 0
	}
	partialTile := make([]float32, tileCellCount*tileChannelCount)
	for y := range output.Height {
		inputRows := input.Data[y*c.options.Stride[0]*input.Width*input.Channels:]
		for panelIndex, panel := range c.panels {
			t.weights = panel
			firstChannel := panelIndex * tileChannelCount
			for column := 0; column < output.Width; column += tileCellCount {
				// The last tile of a row overlaps its neighbour, so that it is a full tile too.
				x := min(column, output.Width-t.cellCount)
				t.input = inputRows[x*t.inputStride:]
				if firstChannel+tileChannelCount <= output.Channels {
					t.output, t.outputStride = output.Row(y)[x*output.Channels+firstChannel:], output.Channels
					computeTile(&t)
					continue
				}
				t.output, t.outputStride = partialTile, tileChannelCount
				computeTile(&t)
				for cell := range t.cellCount {
					copy(output.Cell(y, x+cell)[firstChannel:], partialTile[cell*tileChannelCount:])
				}
			}
		}
	}
}

func (c *Conv2D) getOutputSize(axis, paddedSize, kernelSize int) int {
	span := (kernelSize-1)*c.options.Dilation[axis] + 1
	return max(0, (paddedSize-span+c.options.Stride[axis])/c.options.Stride[axis])
}

func (c *Conv2D) getTapOffsets(input *Tensor) []int {
	offsets := make([]int, 0, c.kernelHeight*c.kernelWidth)
	for y := range c.kernelHeight {
		for x := range c.kernelWidth {
			cell := y*c.options.Dilation[0]*input.Width + x*c.options.Dilation[1]
			offsets = append(offsets, cell*input.Channels)
		}
	}
	return offsets
}

func padTensor(output, input *Tensor, padding [2]int) {
	output.Resize(input.Height+2*padding[0], input.Width+2*padding[1], input.Channels)
	margin := padding[1] * input.Channels
	for y := range output.Height {
		row := output.Row(y)
		if y < padding[0] || y >= padding[0]+input.Height {
			clear(row)
			continue
		}
		clear(row[:margin])
		copy(row[margin:], input.Row(y-padding[0]))
		clear(row[len(row)-margin:])
	}
}
