package transcribe

import (
	"math"
	"math/bits"
	"math/cmplx"
)

// twiddles holds, from index size on, the factors that join two transforms of size values.
var twiddles = func() (factors [fftLength]complex128) {
	for index := 1; index < fftLength; index++ {
		size := 1 << (bits.Len(uint(index)) - 1)
		factors[index] = cmplx.Rect(1, -math.Pi*float64(index-size)/float64(size))
	}
	return factors
}()

// getInputIndex returns where computeFFT expects input value index.
func getInputIndex(index int) int {
	return int(bits.Reverse16(uint16(index)) / (1 << 16 / fftLength))
}

// computeFFT is an in-place radix-2 transform, several times faster than gonum's at this length.
func computeFFT(values *[fftLength]complex128) {
	for size := 1; size < fftLength; size *= 2 {
		factors := twiddles[size : 2*size]
		for start := 0; start < fftLength; start += 2 * size {
			evens, odds := values[start:][:len(factors)], values[start+size:][:len(factors)]
			for index, factor := range factors {
				even, odd := evens[index], odds[index]*factor
				evens[index], odds[index] = even+odd, even-odd
			}
		}
	}
}
