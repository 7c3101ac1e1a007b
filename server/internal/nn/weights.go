package nn

import (
	"encoding/binary"
	"encoding/json"
	"fmt"
	"math"
)

const headerLengthBytes = 8

// Array is a tensor in PyTorch's row-major layout.
type Array struct {
	Shape []int
	Data  []float32
}

// Weights maps the names of a PyTorch state_dict to their values.
type Weights map[string]Array

type arrayHeader struct {
	Type    string `json:"dtype"`
	Shape   []int  `json:"shape"`
	Offsets [2]int `json:"data_offsets"`
}

// ParseWeights reads the float16 and float32 tensors of a safetensors file,
// which training/weights.py writes.
func ParseWeights(file []byte) (Weights, error) {
	if len(file) < headerLengthBytes || binary.LittleEndian.Uint64(file) > uint64(len(file)-headerLengthBytes) {
		return nil, fmt.Errorf("weights file of %d bytes ends inside its header", len(file))
	}
	dataStart := headerLengthBytes + binary.LittleEndian.Uint64(file)
	var headers map[string]arrayHeader
	if err := json.Unmarshal(file[headerLengthBytes:dataStart], &headers); err != nil {
		return nil, fmt.Errorf("parse weights header: %w", err)
	}
	delete(headers, "__metadata__")
	weights := Weights{}
	for name, header := range headers {
		values, err := decodeValues(header, file[dataStart:])
		if err != nil {
			return nil, fmt.Errorf("tensor %q: %w", name, err)
		}
		weights[name] = Array{header.Shape, values}
	}
	return weights, nil
}

func decodeValues(header arrayHeader, data []byte) ([]float32, error) {
	valueBytes, isSupported := map[string]int{"F16": 2, "F32": 4}[header.Type]
	if !isSupported {
		return nil, fmt.Errorf("dtype is %q, expected F16 or F32", header.Type)
	}
	count := 1
	for _, size := range header.Shape {
		count *= size
	}
	start, end := header.Offsets[0], header.Offsets[1]
	if start < 0 || end < start || end > len(data) || end-start != count*valueBytes {
		return nil, fmt.Errorf("data_offsets %v do not hold shape %v within %d bytes",
			header.Offsets, header.Shape, len(data))
	}
	values := make([]float32, count)
	for index := range values {
		if encoded := data[start+index*valueBytes:]; header.Type == "F16" {
			values[index] = decodeFloat16(binary.LittleEndian.Uint16(encoded))
		} else {
			values[index] = math.Float32frombits(binary.LittleEndian.Uint32(encoded))
		}
	}
	return values, nil
}

// decodeFloat16 converts a finite value. The factor corrects the exponent bias, subnormals included.
func decodeFloat16(bits uint16) float32 {
	return math.Float32frombits(uint32(bits&0x8000)<<16|uint32(bits&0x7fff)<<13) * 0x1p112
}
