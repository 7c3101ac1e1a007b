package nn

import (
	"encoding/binary"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func encodeWeightsFile() []byte {
	header := `{"__metadata__":{"notice":"test"},
		"half":{"dtype":"F16","shape":[1,3],"data_offsets":[0,6]},
		"single":{"dtype":"F32","shape":[1],"data_offsets":[6,10]}}`
	file := append(binary.LittleEndian.AppendUint64(nil, uint64(len(header))), header...)
	return append(file, 0x00, 0x3e, 0x00, 0xc0, 0x01, 0x00, 0x00, 0x00, 0x20, 0x41)
}

func TestParseWeightsDecodesBothPrecisions(t *testing.T) {
	weights, err := ParseWeights(encodeWeightsFile())

	require.NoError(t, err)
	assert.Equal(t, Weights{
		"half":   {[]int{1, 3}, []float32{1.5, -2, 0x1p-24}},
		"single": {[]int{1}, []float32{10}},
	}, weights)
}

func TestParseWeightsRejectsEveryTruncation(t *testing.T) {
	file := encodeWeightsFile()
	for length := range len(file) {
		_, err := ParseWeights(file[:length])
		assert.Error(t, err, "length %d", length)
	}
}
