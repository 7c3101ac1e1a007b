package transcribe

import (
	"context"
	"math"
	"runtime"
	"sync"

	"golang.org/x/sync/errgroup"

	"fermata/server/internal/nn"
)

const (
	chunkStepCount = 192
	// Each worker holds about 20 MB of tensors.
	maxWorkerCount = 4
)

// probability is a value from 0 to 1 in one byte, which keeps 10 minutes of output at 11 MB.
type probability uint8

func (p probability) toFloat() float64 {
	return float64(p) / math.MaxUint8
}

// activations holds the network's outputs for each frame and key.
type activations [][keyCount][outputCount]probability

// computeActivations runs the network on overlapping chunks, in parallel. The overlap covers the
// receptive field, so the result does not depend on where the chunks end.
func (n *network) computeActivations(
	ctx context.Context, samples []float32, c calibration, onProgress func(float64),
) (activations, error) {
	stepCount := len(samples) / hopLength / framesPerStep
	result := make(activations, stepCount*framesPerStep)
	workerCount := min(runtime.GOMAXPROCS(0), maxWorkerCount)
	var progressMutex sync.Mutex
	finishedStepCount := 0

	group, ctx := errgroup.WithContext(ctx)
	for worker := range workerCount {
		group.Go(func() error {
			var w workspace
			reader := newFrameReader(samples, c)
			for first := worker * chunkStepCount; first < stepCount; first += workerCount * chunkStepCount {
				if err := ctx.Err(); err != nil {
					return err
				}
				end := min(first+chunkStepCount, stepCount)
				paddedFirst, paddedEnd := max(0, first-receptiveStepCount), min(end+receptiveStepCount, stepCount)
				logits := n.computeLogits(&w, reader.readFrames(
					paddedFirst*framesPerStep-contextFrameCount, paddedEnd*framesPerStep+contextFrameCount))
				for step := first; step < end; step++ {
					result.storeStep(step, logits.Row(step-paddedFirst))
				}

				progressMutex.Lock()
				finishedStepCount += end - first
				onProgress(float64(finishedStepCount) / float64(stepCount))
				progressMutex.Unlock()
			}
			return nil
		})
	}
	return result, group.Wait()
}

func (a activations) storeStep(step int, logits []float32) {
	for index, logit := range logits {
		key, frame := index/(framesPerStep*outputCount), step*framesPerStep+index/outputCount%framesPerStep
		a[frame][key][index%outputCount] = probability(nn.Sigmoid(logit)*math.MaxUint8 + 0.5)
	}
}
