package nn

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAddReLUClampsTheVectorPartAndTheRemainder(t *testing.T) {
	sums := []float32{1, -1, 2, -2, 3, -3, 4, -4, 5, -5}

	AddReLU(sums, []float32{1, 2, 1, 1, 1, 1, 1, 1, 1, 1})

	assert.Equal(t, []float32{2, 1, 3, 0, 4, 0, 5, 0, 6, 0}, sums)
}

func TestAddKeepsNegativeSums(t *testing.T) {
	tensor := &Tensor{1, 3, 3, []float32{-1, -2, -3, -4, -5, -6, -7, -8, -9}}

	tensor.Add(tensor)

	assert.Equal(t, []float32{-2, -4, -6, -8, -10, -12, -14, -16, -18}, tensor.Data)
}

func TestUpsampleRepeatsCellsAlongBothAxes(t *testing.T) {
	var output Tensor

	Upsample(&output, &Tensor{1, 2, 1, []float32{1, 2}}, 2)

	assert.Equal(t, Tensor{2, 4, 1, []float32{1, 1, 2, 2, 1, 1, 2, 2}}, output)
}
