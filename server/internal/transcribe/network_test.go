package transcribe

import (
	"context"
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/nn"
)

var fixtureCalibration = calibration{referenceDB: -15}

func loadTrainerOutput(t testing.TB) (*network, nn.Weights) {
	t.Helper()
	network, err := loadNetwork()
	require.NoError(t, err)
	file, err := os.ReadFile("testdata/trainer_output.safetensors")
	require.NoError(t, err)
	fixture, err := nn.ParseWeights(file)
	require.NoError(t, err)
	return network, fixture
}

func ignoreProgress(float64) {}

// getLargestDifference compares activations with probabilities in the same order.
func getLargestDifference(actual activations, getExpected func(index int) float64) (difference float64) {
	for index := range len(actual) * keyCount * outputCount {
		value := actual[index/outputCount/keyCount][index/outputCount%keyCount][index%outputCount].toFloat()
		difference = max(difference, value-getExpected(index), getExpected(index)-value)
	}
	return difference
}

func TestActivationsMatchTheTrainer(t *testing.T) {
	network, fixture := loadTrainerOutput(t)
	expected := fixture["probabilities"]

	actual, err := network.computeActivations(t.Context(), fixture["samples"].Data, fixtureCalibration, ignoreProgress)

	require.NoError(t, err)
	require.Len(t, actual, expected.Shape[0])
	assert.Less(t, getLargestDifference(actual, func(index int) float64 { return float64(expected.Data[index]) }), 0.003)
}

func TestChunksGiveTheSameActivationsAsOnePass(t *testing.T) {
	network, fixture := loadTrainerOutput(t)
	samples := slices.Repeat(fixture["samples"].Data, 21)
	frameCount := len(samples) / hopLength
	require.Greater(t, frameCount/framesPerStep, chunkStepCount+receptiveStepCount)
	frames := newFrameReader(samples, fixtureCalibration).readFrames(-contextFrameCount, frameCount+contextFrameCount)
	logits := network.computeLogits(new(workspace), frames)
	expected := make(activations, frameCount)
	for step := range logits.Height {
		expected.storeStep(step, logits.Row(step))
	}

	actual, err := network.computeActivations(t.Context(), samples, fixtureCalibration, ignoreProgress)

	require.NoError(t, err)
	assert.True(t, slices.Equal(expected, actual))
}

func TestCancellationStopsTheNetwork(t *testing.T) {
	network, fixture := loadTrainerOutput(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := network.computeActivations(ctx, fixture["samples"].Data, fixtureCalibration, ignoreProgress)

	assert.ErrorIs(t, err, context.Canceled)
}

func BenchmarkMinuteOfAudio(b *testing.B) {
	network, fixture := loadTrainerOutput(b)
	samples := slices.Repeat(fixture["samples"].Data, 150)
	for b.Loop() {
		activations, err := network.computeActivations(b.Context(), samples, calibrate(samples), ignoreProgress)
		require.NoError(b, err)
		activations.extractNotes(activations.findOnsets())
	}
}
