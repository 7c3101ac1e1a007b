package vector

import (
	_ "embed"
	"fmt"
	"math"
	"slices"
	"sync"

	"fermata/server/internal/nn"
	"fermata/server/internal/sheet/drawing"
	"fermata/server/internal/sheet/symbol"
)

const (
	gridSize        = 20
	samplesPerCell  = 3
	maxFigureWidth  = 6
	maxFigureHeight = 10
)

//go:embed outlines.safetensors
var classifierWeights []byte

var loadClassifier = sync.OnceValues(func() ([]*nn.Conv2D, error) {
	weights, err := nn.ParseWeights(classifierWeights)
	if err != nil {
		return nil, fmt.Errorf("parse outline classifier: %w", err)
	}
	layers := make([]*nn.Conv2D, 3)
	for i, name := range []string{"0", "2", "4"} {
		// A linear layer is a 1x1 convolution.
		matrix := weights[name+".weight"]
		weights[name+".weight"] = nn.Array{Shape: append(matrix.Shape, 1, 1), Data: matrix.Data}
		if layers[i], err = weights.NewConv2D(name, nn.ConvOptions{ReLU: i < 2}); err != nil {
			return nil, err
		}
	}
	return layers, nil
})

// figure is a classified outline. logits is indexed by symbol.Kind.
type figure struct {
	drawing.Box
	kind    symbol.Kind
	font    string
	logits  []float32
	outline drawing.Outline
}

// chooseKind returns the most probable of the kinds that isAllowed accepts.
func (f figure) chooseKind(isAllowed func(symbol.Kind) bool) symbol.Kind {
	best, bestLogit := symbol.None, float32(math.Inf(-1))
	for index, logit := range f.logits {
		if logit > bestLogit && isAllowed(symbol.Kind(index)) {
			best, bestLogit = symbol.Kind(index), logit
		}
	}
	return best
}

// outlineKey identifies an outline regardless of its position.
type outlineKey struct {
	font                      string
	pointCount                int
	width, height, firstPoint int
}

// classifyFigures classifies each distinct outline once, by its shape and size alone.
func classifyFigures(shapes []drawing.Shape) ([]figure, error) {
	layers, err := loadClassifier()
	if err != nil {
		return nil, err
	}
	cache := map[outlineKey][]float32{}
	var figures []figure
	for _, shape := range shapes {
		box := shape.Outline.GetBounds()
		if box.GetWidth() > maxFigureWidth || box.GetHeight() > maxFigureHeight ||
			min(box.GetWidth(), box.GetHeight()) < 0.1 {
			continue
		}
		first := shape.Outline[0][0]
		key := outlineKey{
			shape.Font, len(shape.Outline)*1000 + len(shape.Outline[0]),
			int(box.GetWidth() * 50), int(box.GetHeight() * 50),
			int((first.X-box.Left)*20)*1000 + int((first.Y-box.Top)*20),
		}
		if cache[key] == nil {
			features := computeFeatures(shape, box)
			for _, layer := range layers {
				output := &nn.Tensor{}
				layer.Apply(output, features)
				features = output
			}
			cache[key] = features.Cell(0, 0)
		}
		f := figure{Box: box, font: shape.Font, logits: cache[key], outline: shape.Outline}
		f.kind = symbol.Kind(slices.Index(f.logits, slices.Max(f.logits)))
		figures = append(figures, f)
	}
	applyFontConsensus(figures)
	return figures, nil
}

// computeFeatures mirrors compute_features in training/sheet/train_outlines.py.
func computeFeatures(shape drawing.Shape, box drawing.Box) *nn.Tensor {
	features := nn.NewTensor(1, 1, gridSize*gridSize+4)
	for i := range features.Data {
		features.Data[i] = -0.5
	}
	for sample := range gridSize * samplesPerCell {
		x := box.Left + (float64(sample)+0.5)/(gridSize*samplesPerCell)*box.GetWidth()
		for _, span := range shape.Outline.FindSpans(x, shape.IsEvenOdd) {
			top := (span.Top - box.Top) / box.GetHeight() * gridSize
			bottom := (span.Bottom - box.Top) / box.GetHeight() * gridSize
			for row := max(0, int(top)); row < gridSize && float64(row) < bottom; row++ {
				coverage := min(bottom, float64(row+1)) - max(top, float64(row))
				features.Data[row*gridSize+sample/samplesPerCell] += float32(coverage / samplesPerCell)
			}
		}
	}
	width, height := 3*float32(math.Log(box.GetWidth())), 3*float32(math.Log(box.GetHeight()))
	copy(features.Data[gridSize*gridSize:], []float32{width, height, width - height, width + height})
	return features
}

// applyFontConsensus resolves look-alikes, such as "o" and a whole note, by the font's other glyphs.
func applyFontConsensus(figures []figure) {
	letterCounts, musicCounts := map[string]int{}, map[string]int{}
	for _, f := range figures {
		if f.kind == symbol.Letter {
			letterCounts[f.font]++
		} else if f.kind > symbol.Letter && !f.kind.IsDigit() && f.kind != symbol.Dot {
			musicCounts[f.font]++
		}
	}
	for i, f := range figures {
		switch {
		case f.font == "":
		case letterCounts[f.font] >= max(3, 2*musicCounts[f.font]):
			if !f.kind.IsDigit() {
				figures[i].kind = symbol.Letter
			}
		case musicCounts[f.font] > 5*letterCounts[f.font]:
			figures[i].kind = f.chooseKind(func(k symbol.Kind) bool { return k != symbol.Letter })
		}
	}
}
