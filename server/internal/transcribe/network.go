package transcribe

import (
	_ "embed" // For weightsFile.
	"errors"
	"fmt"
	"sync"

	"fermata/server/internal/nn"
)

//go:embed weights.safetensors
var weightsFile []byte

// The network's outputs for one frame and key.
const (
	onsetOutput = iota
	soundingOutput
	velocityOutput
	interferenceOutput
	outputCount
)

// blockDilations equals BLOCK_DILATIONS in training/audio/transcriber.py.
var blockDilations = []struct{ steps, keys int }{{1, 12}, {2, 1}, {1, 19}, {4, 12}, {2, 7}, {1, 24}}

// receptiveStepCount is how far an output sees to either side: the sum of the dilations in steps.
const receptiveStepCount = 11

type block struct {
	time, context, keys *nn.Conv2D
}

type network struct {
	stem, head *nn.Conv2D
	keyBias    []float32
	blocks     []block
}

// workspace holds the tensors of one forward pass, so that consecutive chunks reuse their memory.
type workspace struct {
	features, row, state, hidden, update, means, context, logits nn.Tensor
}

var loadNetwork = sync.OnceValues(func() (*network, error) {
	weights, err := nn.ParseWeights(weightsFile)
	if err != nil {
		return nil, fmt.Errorf("load transcription weights: %w", err)
	}
	loadConv := func(name string, dilation [2]int) *nn.Conv2D {
		conv, convErr := weights.NewConv2D(name, nn.ConvOptions{Dilation: dilation, Padding: dilation})
		err = errors.Join(err, convErr)
		return conv
	}
	n := &network{
		stem:    loadConv("stem", [2]int{}),
		head:    loadConv("head", [2]int{}),
		keyBias: weights["key_bias"].Data,
	}
	for index, dilation := range blockDilations {
		prefix := fmt.Sprintf("blocks.%d.", index)
		n.blocks = append(n.blocks, block{
			time:    loadConv(prefix+"time", [2]int{dilation.steps, 0}),
			context: loadConv(prefix+"context", [2]int{}),
			keys:    loadConv(prefix+"keys", [2]int{0, dilation.keys}),
		})
	}
	return n, err
})

// computeLogits returns a [step, key, frame in step and output] tensor that belongs to w.
// frames has contextFrameCount extra frames on each side.
func (n *network) computeLogits(w *workspace, frames []scaledFrame) *nn.Tensor {
	stepCount := (len(frames) - 2*contextFrameCount) / framesPerStep
	w.state.Resize(stepCount, keyCount, len(n.keyBias)/keyCount)
	for step := range stepCount {
		computeStepFeatures(&w.features, frames[step*framesPerStep:])
		n.stem.Apply(&w.row, &w.features)
		nn.AddReLU(w.row.Data, n.keyBias)
		copy(w.state.Row(step), w.row.Data)
	}
	for _, block := range n.blocks {
		block.apply(w)
	}
	clear(w.update.Data)
	nn.AddReLU(w.state.Data, w.update.Data)
	n.head.Apply(&w.logits, &w.state)
	return &w.logits
}

func (b block) apply(w *workspace) {
	averageKeys(&w.means, &w.state)
	b.context.Apply(&w.context, &w.means)
	b.time.Apply(&w.hidden, &w.state)
	for step := range w.hidden.Height {
		for key := range keyCount {
			nn.AddReLU(w.hidden.Cell(step, key), w.context.Cell(0, step))
		}
	}
	b.keys.Apply(&w.update, &w.hidden)
	w.state.Add(&w.update)
}

// averageKeys writes one row with a cell for each step of state.
func averageKeys(means, state *nn.Tensor) {
	means.Resize(1, state.Height, state.Channels)
	clear(means.Data)
	for step := range state.Height {
		for key := range keyCount {
			nn.Add(means.Cell(0, step), state.Cell(step, key))
		}
	}
	for index := range means.Data {
		means.Data[index] /= keyCount
	}
}
