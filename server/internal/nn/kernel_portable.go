//go:build !amd64 || purego

package nn

func computeTile(t *tile) {
	computeTilePortable(t)
}

func addClamped(sums, addends []float32, minimum float32) {
	addClampedPortable(sums, addends, minimum)
}
