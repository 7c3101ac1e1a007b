package drawing

import (
	"fmt"
	"strconv"
	"strings"
)

const curveSegmentCount = 8

var pointCounts = map[string]int{"M": 1, "L": 1, "C": 3, "Z": 0}

// parsePath flattens path data in cairo's dialect: absolute M, L, C and Z, separated by spaces.
func parsePath(data string) (Outline, error) {
	var outline Outline
	var contour Contour
	closeContour := func() {
		if len(contour) > 1 {
			outline = append(outline, contour)
		}
		contour = nil
	}
	fields := strings.Fields(data)
	for len(fields) > 0 {
		command := fields[0]
		pointCount, isKnown := pointCounts[command]
		if !isKnown || len(fields) <= 2*pointCount || (command != "M" && len(contour) == 0) {
			return nil, fmt.Errorf("unexpected path command %.20q", command)
		}
		values, err := parseNumbers(fields[1 : 1+2*pointCount])
		if err != nil {
			return nil, err
		}
		fields = fields[1+2*pointCount:]
		switch command {
		case "M":
			closeContour()
			contour = Contour{{values[0], values[1]}}
		case "L":
			contour = append(contour, Point{values[0], values[1]})
		case "C":
			contour = appendCurve(contour, values)
		case "Z":
			contour = append(contour, contour[0])
		}
	}
	closeContour()
	return outline, nil
}

func appendCurve(contour Contour, controls []float64) Contour {
	start := contour[len(contour)-1]
	for step := 1; step <= curveSegmentCount; step++ {
		t := float64(step) / curveSegmentCount
		a, b, c, d := (1-t)*(1-t)*(1-t), 3*(1-t)*(1-t)*t, 3*(1-t)*t*t, t*t*t
		contour = append(contour, Point{
			a*start.X + b*controls[0] + c*controls[2] + d*controls[4],
			a*start.Y + b*controls[1] + c*controls[3] + d*controls[5],
		})
	}
	return contour
}

func parseNumbers(fields []string) ([]float64, error) {
	const maxMagnitude = 1e12
	values := make([]float64, len(fields))
	for i, field := range fields {
		value, err := strconv.ParseFloat(field, 64)
		if isInRange := value > -maxMagnitude && value < maxMagnitude; err != nil || !isInRange {
			return nil, fmt.Errorf("invalid number %.20q", field)
		}
		values[i] = value
	}
	return values, nil
}

// parseArguments returns the numbers of a function such as "rgb(0%, 0%, 0%)", or of a bare list.
func parseArguments(text string) ([]float64, error) {
	return parseNumbers(strings.FieldsFunc(text[strings.IndexByte(text, '(')+1:], func(r rune) bool {
		return strings.ContainsRune(", %)", r)
	}))
}
