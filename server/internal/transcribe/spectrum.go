package transcribe

import (
	"math"
	"math/cmplx"

	"fermata/server/internal/music"
)

// These values define the network's input, so they equal those in training/audio/spectrum.py.
const (
	sampleRate       = 16000
	hopLength        = 320
	frameSec         = float64(hopLength) / sampleRate
	fftLength        = 2048
	binCount         = fftLength/2 + 1
	keyCount         = music.MaxPitch - music.MinPitch + 1
	bandsPerSemitone = 3
	bandCount        = 98 * bandsPerSemitone
	minPower         = 1e-12
)

// The long window resolves pitch, and the short window resolves time.
const (
	longWindow = iota
	shortWindow
	windowCount
)

var windows = [windowCount][]float64{createHannWindow(2048), createHannWindow(768)}

// createHannWindow returns a window that shows a full-scale sine as 0 dB.
func createHannWindow(length int) []float64 {
	window := make([]float64, length)
	for index := range window {
		window[index] = (1 - math.Cos(2*math.Pi*float64(index)/float64(length))) * 2 / float64(length)
	}
	return window
}

// analyzer computes power spectra. It is not safe for concurrent use.
type analyzer struct {
	values [fftLength]complex128
	powers [windowCount][binCount]float64
}

// computePowers returns each window's spectrum centred on frame, valid until the next call.
// One complex transform computes both, as its real and its imaginary input.
func (a *analyzer) computePowers(samples []float32, frame int) *[windowCount][binCount]float64 {
	clear(a.values[:])
	for window, unit := range [windowCount]complex128{1, 1i} {
		weights := windows[window]
		start := frame*hopLength - len(weights)/2
		for index := max(0, -start); index < min(len(weights), len(samples)-start); index++ {
			a.values[getInputIndex(index)] += unit * complex(float64(samples[start+index])*weights[index], 0)
		}
	}
	computeFFT(&a.values)
	for bin := range binCount {
		value, mirror := a.values[bin], cmplx.Conj(a.values[(fftLength-bin)%fftLength])
		for window, doubled := range [windowCount]complex128{value + mirror, value - mirror} {
			a.powers[window][bin] = (real(doubled)*real(doubled) + imag(doubled)*imag(doubled)) / 4
		}
	}
	return &a.powers
}

// filterbank holds triangular filters that are a third of a semitone apart.
type filterbank [bandCount]struct {
	firstBin int
	weights  []float64
}

func newFilterbank(tuningCents float64) *filterbank {
	var bank filterbank
	for band := range bank {
		pitch := music.MinPitch + float64(band-1)/bandsPerSemitone + tuningCents/100
		center := 440 * math.Exp2((pitch-69)/12) * fftLength / sampleRate
		halfWidth := max(1, center*(math.Exp2(1.0/(12*bandsPerSemitone))-1))
		filter := &bank[band]
		filter.firstBin = int(math.Ceil(center - halfWidth))
		for bin := float64(filter.firstBin); bin < min(center+halfWidth, binCount); bin++ {
			filter.weights = append(filter.weights, 1-math.Abs(bin-center)/halfWidth)
		}
	}
	return &bank
}

// computeLevels returns the level of each band in dBFS.
func (bank *filterbank) computeLevels(powers *[binCount]float64) (levels [bandCount]float32) {
	for band, filter := range bank {
		power := minPower
		for index, weight := range filter.weights {
			power += weight * powers[filter.firstBin+index]
		}
		levels[band] = float32(10 * math.Log10(power))
	}
	return levels
}
