package detect

import (
	"context"
	"math"
	"slices"

	"fermata/server/internal/nn"
	"fermata/server/internal/sheet/dewarp"
	"fermata/server/internal/sheet/picture"
)

const (
	// bandPixels bounds the memory of a forward pass, and haloRows gives each band its context.
	bandPixels, haloRows = 500_000, 40
	// minPeakLogit is a probability of about 0.08.
	minPeakLogit  = -2.5
	cellsPerSpace = dewarp.PixelsPerSpace / fineStride
)

// peak is a local maximum of a heat map, in spaces, with the logits of all channels there.
type peak struct {
	x, y, probability float64
	logits            []float32
}

func (p peak) getFlag(channel int) float64 { return float64(nn.Sigmoid(p.logits[channel])) }

// getClasses returns the softmax of count channels from first, and the index of the largest.
func (p peak) getClasses(first, count int) (probabilities []float64, best int) {
	logits := p.logits[first : first+count]
	highest, total := slices.Max(logits), 0.0
	for _, logit := range logits {
		probabilities = append(probabilities, math.Exp(float64(logit-highest)))
		total += probabilities[len(probabilities)-1]
	}
	for i := range probabilities {
		probabilities[i] /= total
	}
	return probabilities, slices.Index(logits, highest)
}

// mask is a probability map at the fine stride, addressed in spaces.
type mask struct{ *picture.Plane }

func (m mask) getValue(x, y float64) float64 {
	return float64(m.Sample(x*cellsPerSpace, y*cellsPerSpace))
}

// measureLine returns the mean along a line, of the largest value within one cell across it.
func (m mask) measureLine(x0, y0, x1, y1 float64) float64 {
	length := math.Hypot(x1-x0, y1-y0)
	if length == 0 {
		return m.getValue(x0, y0)
	}
	acrossX, acrossY := (y1-y0)/length/cellsPerSpace, (x0-x1)/length/cellsPerSpace
	count, total := math.Ceil(length*cellsPerSpace/2), 0.0
	for i := 0.5; i < count; i++ {
		x, y := x0+(x1-x0)*i/count, y0+(y1-y0)*i/count
		total += max(m.getValue(x, y), m.getValue(x+acrossX, y+acrossY), m.getValue(x-acrossX, y-acrossY))
	}
	return total / count
}

// maps is the network's output for a page, indexed by channel.
type maps struct {
	peaks      map[int][]peak
	masks      map[int]mask
	glyphPeaks []peak
}

// computeMaps runs the network over horizontal bands of ink.
func computeMaps(ctx context.Context, ink *picture.Plane) (*maps, error) {
	layers, err := loadLayers()
	if err != nil {
		return nil, err
	}
	net := network{layers: layers}
	width, height := roundUp(ink.Width), roundUp(ink.Height)
	result := &maps{peaks: map[int][]peak{}, masks: map[int]mask{}}
	for channel := stemChannel; channel <= arcChannel; channel++ {
		result.masks[channel] = mask{picture.NewPlane(width/fineStride, height/fineStride)}
	}
	bandRows := roundUp(height / (width*height/bandPixels + 1))
	// Bands of one size reuse the network's buffers.
	input := nn.NewTensor(min(height, bandRows+2*haloRows), width, 1)
	for top := 0; top < height; top += bandRows {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		b := band{first: min(max(0, top-haloRows), height-input.Height), top: top, bottom: min(height, top+bandRows)}
		clear(input.Data)
		for y := range min(input.Height, ink.Height-b.first) {
			copy(input.Row(y), ink.GetRow(b.first+y))
		}
		net.runForward(input)
		for channel := range stemChannel {
			result.peaks[channel] = append(result.peaks[channel], b.findPeaks(&net.fine, channel, fineStride)...)
		}
		result.glyphPeaks = append(result.glyphPeaks, b.findPeaks(&net.coarse, 0, coarseStride)...)
		for channel, m := range result.masks {
			for y := b.top / fineStride; y < b.bottom/fineStride; y++ {
				logits := net.fine.Row(y - b.first/fineStride)
				for x := range m.Width {
					if logit := logits[x*net.fine.Channels+channel]; logit > 2*minPeakLogit {
						m.Pixels[y*m.Width+x] = nn.Sigmoid(logit)
					}
				}
			}
		}
	}
	return result, nil
}

func roundUp(size int) int { return (size/inputMultiple + 1) * inputMultiple }

// band is the pixel rows from top to bottom, computed from an input that starts at row first.
type band struct{ first, top, bottom int }

func (b band) findPeaks(output *nn.Tensor, channel, stride int) []peak {
	var peaks []peak
	for y := max(1, (b.top-b.first)/stride); y < min(output.Height-1, (b.bottom-b.first)/stride); y++ {
		row := output.Row(y)
		for x := 1; x < output.Width-1; x++ {
			if row[x*output.Channels+channel] < minPeakLogit {
				continue
			}
			if p, isPeak := refinePeak(output, channel, x, y); isPeak {
				p.x = p.x * float64(stride) / dewarp.PixelsPerSpace
				p.y = (p.y*float64(stride) + float64(b.first)) / dewarp.PixelsPerSpace
				peaks = append(peaks, p)
			}
		}
	}
	return peaks
}

// refinePeak averages position and logits over the 3 x 3 cells around a maximum. The probability
// is their mass relative to that of the training target, a Gaussian with a sigma of 0.9 cells.
func refinePeak(output *nn.Tensor, channel, x, y int) (p peak, isPeak bool) {
	const targetMass = 4.15
	centre := output.Cell(y, x)[channel]
	p.logits = make([]float32, output.Channels)
	var mass, weightSum float64
	for index := range 9 {
		dx, dy := index%3-1, index/3-1
		cell := output.Cell(y+dy, x+dx)
		if cell[channel] > centre || (cell[channel] == centre && index < 4) {
			return p, false
		}
		value := float64(nn.Sigmoid(cell[channel]))
		weight := value * value
		mass, weightSum = mass+value, weightSum+weight
		p.x, p.y = p.x+weight*float64(dx), p.y+weight*float64(dy)
		for i, logit := range cell {
			p.logits[i] += float32(weight) * logit
		}
	}
	for i := range p.logits {
		p.logits[i] /= float32(weightSum)
	}
	p.x, p.y = float64(x)+0.5+p.x/weightSum, float64(y)+0.5+p.y/weightSum
	p.probability = min(mass/targetMass, 0.995)
	return p, true
}
