package detect

import (
	_ "embed"
	"fmt"
	"sync"

	"fermata/server/internal/nn"
)

// Channels of the fine output, as listed in training/sheet/vocabulary.py.
const (
	headChannel = iota
	tipChannel
	accidentalChannel
	dotChannel
	stemChannel
	barLineChannel
	beamChannel
	octaveLineChannel
	voltaLineChannel
	arcChannel
	headKindChannels
	isGraceChannel = iota + 2
	hasStemUpChannel
	hasStemDownChannel
	startsTieChannel
	endsTieChannel
	isOnLineChannel
	beamCountChannels
	isUpChannel = iota + 6
	accidentalKindChannels
)

const (
	fineStride, coarseStride = 2, 4
	// inputMultiple divides the input's sides, because the network halves them three times.
	inputMultiple = 8
)

//go:embed page.safetensors
var networkWeights []byte

type layers map[string]*nn.Conv2D

var loadLayers = sync.OnceValues(func() (layers, error) {
	weights, err := nn.ParseWeights(networkWeights)
	if err != nil {
		return nil, fmt.Errorf("parse page network: %w", err)
	}
	same := nn.ConvOptions{Padding: [2]int{1, 1}}
	halving := nn.ConvOptions{Stride: [2]int{2, 2}, ReLU: true}
	result := layers{}
	for name, options := range map[string]nn.ConvOptions{
		"down1": {Stride: [2]int{2, 2}, Padding: [2]int{2, 2}, ReLU: true}, "encode1": same,
		"down2": halving, "encode2": same,
		"down3": halving, "encode3a": same, "encode3c": same,
		"encode3b": {Padding: [2]int{2, 2}, Dilation: [2]int{2, 2}},
		"up2":      {}, "decode2": same,
		"up1": {}, "decode1": {Padding: [2]int{1, 1}, ReLU: true},
		"fine": {}, "coarse": {},
	} {
		if result[name], err = weights.NewConv2D(name, options); err != nil {
			return nil, err
		}
	}
	return result, nil
})

// network holds the buffers of a forward pass, which successive bands of a page reuse.
type network struct {
	layers                 layers
	level1, level2, level3 nn.Tensor
	scratch, reduced       nn.Tensor
	fine, coarse           nn.Tensor
}

// runForward sets n.fine and n.coarse. It mirrors PageNetwork.forward in training/sheet/network.py.
func (n *network) runForward(ink *nn.Tensor) {
	n.layers["down1"].Apply(&n.level1, ink)
	n.addResidual("encode1", &n.level1)
	n.layers["down2"].Apply(&n.level2, &n.level1)
	n.addResidual("encode2", &n.level2)
	n.layers["down3"].Apply(&n.level3, &n.level2)
	for _, name := range []string{"encode3a", "encode3b", "encode3c"} {
		n.addResidual(name, &n.level3)
	}
	n.addUpsampled("up2", &n.level2, &n.level3)
	n.addResidual("decode2", &n.level2)
	n.addUpsampled("up1", &n.level1, &n.level2)
	n.layers["decode1"].Apply(&n.scratch, &n.level1)
	n.layers["fine"].Apply(&n.fine, &n.scratch)
	n.layers["coarse"].Apply(&n.coarse, &n.level2)
}

func (n *network) addResidual(name string, features *nn.Tensor) {
	n.layers[name].Apply(&n.scratch, features)
	nn.AddReLU(features.Data, n.scratch.Data)
}

func (n *network) addUpsampled(name string, features, lower *nn.Tensor) {
	n.layers[name].Apply(&n.reduced, lower)
	nn.Upsample(&n.scratch, &n.reduced, 2)
	nn.AddReLU(features.Data, n.scratch.Data)
}
