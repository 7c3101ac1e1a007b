package drawing

import (
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"strings"
)

const (
	maxUseDepth = 12
	// maxWork bounds the elements and points of a page, which <use> could otherwise multiply.
	maxWork = 3_000_000
)

// ErrTooComplex reports a page with far more geometry than any score has.
var ErrTooComplex = errors.New("page geometry exceeds the limit")

// Shape is a dark fill or stroke, in points.
type Shape struct {
	Outline Outline
	// StrokeWidth is 0 for a fill.
	StrokeWidth float64
	IsDashed    bool
	IsEvenOdd   bool
	// Font identifies the font of a glyph, and is empty for a path.
	Font string
}

type element struct {
	name       string
	attributes map[string]string
	children   []*element
	outline    Outline
}

// state is what an element inherits from its ancestors.
type state struct {
	matrix   Matrix
	isFilled bool
	font     string
	depth    int
}

type painter struct {
	elementsByID map[string]*element
	shapes       []Shape
	work         int
}

// ParseSVG returns the shapes of one page in painting order. It ignores images,
// clipping and light colours.
func ParseSVG(reader io.Reader) ([]Shape, error) {
	p := painter{elementsByID: map[string]*element{}}
	root, err := p.parseTree(xml.NewDecoder(reader))
	if err != nil {
		return nil, err
	}
	if err := p.paintElement(root, state{matrix: NewScale(1), isFilled: true}); err != nil {
		return nil, err
	}
	return p.shapes, nil
}

func (p *painter) parseTree(decoder *xml.Decoder) (*element, error) {
	const maxNesting = 200
	stack := []*element{{name: "g"}}
	for {
		token, err := decoder.RawToken()
		if errors.Is(err, io.EOF) {
			return stack[0], nil
		} else if err != nil {
			return nil, fmt.Errorf("parse SVG: %w", err)
		}
		switch token := token.(type) {
		case xml.StartElement:
			// An element's attribute map costs about as much memory as 25 points.
			if p.work += 25; p.work > maxWork || len(stack) > maxNesting {
				return nil, ErrTooComplex
			}
			child := newElement(token)
			p.elementsByID[child.attributes["id"]] = child
			parent := stack[len(stack)-1]
			parent.children = append(parent.children, child)
			stack = append(stack, child)
		case xml.EndElement:
			stack = stack[:max(1, len(stack)-1)]
		}
	}
}

// newElement merges the style into the attributes: cairo 1.16 writes the former and 1.18 the latter.
func newElement(token xml.StartElement) *element {
	attributes := map[string]string{}
	for _, attribute := range token.Attr {
		attributes[attribute.Name.Local] = attribute.Value
	}
	for declaration := range strings.SplitSeq(attributes["style"], ";") {
		if name, value, ok := strings.Cut(declaration, ":"); ok {
			attributes[strings.TrimSpace(name)] = value
		}
	}
	return &element{name: token.Name.Local, attributes: attributes}
}

func (p *painter) paintElement(e *element, s state) error {
	if p.work++; p.work > maxWork || s.depth > maxUseDepth {
		return ErrTooComplex
	}
	if values, err := parseArguments(e.attributes["transform"]); err == nil && len(values) == 6 {
		s.matrix = s.matrix.Multiply(Matrix(values))
	} else if len(values) == 2 {
		s.matrix = s.matrix.Multiply(Matrix{1, 0, 0, 1, values[0], values[1]})
	}
	if fill, ok := e.attributes["fill"]; ok {
		s.isFilled = isDark(fill, e.attributes["fill-opacity"])
	}
	switch e.name {
	case "svg", "g", "symbol":
		for _, child := range e.children {
			if err := p.paintElement(child, s); err != nil {
				return err
			}
		}
	case "use":
		return p.paintReference(e, s)
	case "path":
		return p.paintPath(e, s)
	}
	return nil
}

func (p *painter) paintReference(e *element, s state) error {
	id := strings.TrimPrefix(e.attributes["href"], "#")
	target, ok := p.elementsByID[id]
	if !ok || id == "" {
		return nil
	}
	if offset, err := parseNumbers([]string{e.attributes["x"], e.attributes["y"]}); err == nil {
		s.matrix = s.matrix.Multiply(Matrix{1, 0, 0, 1, offset[0], offset[1]})
	}
	if end := strings.LastIndexByte(id, '-'); strings.HasPrefix(id, "glyph") && end > 0 {
		s.font = id[:end]
	}
	s.depth++
	return p.paintElement(target, s)
}

func (p *painter) paintPath(e *element, s state) (err error) {
	if e.outline == nil {
		if e.outline, err = parsePath(e.attributes["d"]); err != nil || len(e.outline) == 0 {
			return err
		}
	}
	for _, contour := range e.outline {
		p.work += len(contour)
	}
	shape := Shape{Outline: e.outline.Transform(s.matrix), Font: s.font}
	if s.isFilled {
		shape.IsEvenOdd = e.attributes["fill-rule"] == "evenodd"
		p.shapes = append(p.shapes, shape)
	}
	if isDark(e.attributes["stroke"], e.attributes["stroke-opacity"]) {
		const hairline = 0.01
		shape.StrokeWidth = hairline
		if width, err := parseArguments(e.attributes["stroke-width"]); err == nil && len(width) == 1 {
			shape.StrokeWidth = max(width[0]*s.matrix.GetScale(), hairline)
		}
		shape.IsDashed = e.attributes["stroke-dasharray"] != ""
		p.shapes = append(p.shapes, shape)
	}
	return nil
}

// isDark reports whether an rgb() paint with the given opacity is visible as ink on white paper.
func isDark(paint, opacity string) bool {
	channels, err := parseArguments(paint)
	if err != nil || len(channels) != 3 {
		return false
	}
	darkness := 1 - (0.3*channels[0]+0.6*channels[1]+0.1*channels[2])/100
	if alpha, err := parseArguments(opacity); err == nil && len(alpha) == 1 {
		darkness *= alpha[0]
	}
	return darkness > 0.25
}
