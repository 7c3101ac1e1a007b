package sheet

import (
	"context"
	"errors"
	"image"
	"os"
	"slices"
	"sync"

	"fermata/server/internal/sheet/assemble"
	"fermata/server/internal/sheet/detect"
	"fermata/server/internal/sheet/dewarp"
	"fermata/server/internal/sheet/drawing"
	"fermata/server/internal/sheet/layout"
	"fermata/server/internal/sheet/picture"
	"fermata/server/internal/sheet/poppler"
	"fermata/server/internal/sheet/symbol"
	"fermata/server/internal/sheet/vector"
)

const (
	// renderedSidePixels is the longer side of a rasterised PDF page: A4 at about 270 dpi.
	renderedSidePixels = 3200
	// minVectorConfidence is the confidence below which a vector page is also read from its pixels.
	minVectorConfidence = 0.6
	// vectorAdvantage is the factor by which the pixels must give more notes in bars that add up.
	vectorAdvantage = 1.5
)

// decodeMutex lets one image decode at a time, because the largest takes 400 MB in colour.
var decodeMutex sync.Mutex

// readPDFPage reads the page's vector content. If that holds no music, or little of it adds up, it
// also reads the rendered page and returns the better reading.
func readPDFPage(ctx context.Context, document *poppler.Document, number int) ([]symbol.Page, error) {
	page, err := readVectorPage(ctx, document, number)
	if err != nil && !errors.Is(err, drawing.ErrTooComplex) {
		return nil, err
	}
	confidence, noteCount := ratePages(page)
	hasVectorMusic := noteCount > 0 && countOpeningClefs(page) > 0
	if hasVectorMusic && confidence >= minVectorConfidence {
		return []symbol.Page{page}, nil
	}
	gray, err := document.RenderPage(ctx, number, renderedSidePixels)
	if err != nil {
		return nil, err
	}
	pages, err := readImage(ctx, gray)
	if err != nil || !hasVectorMusic {
		return pages, err
	}
	rasterConfidence, rasterNoteCount := ratePages(pages...)
	if vectorAdvantage*confidence*float64(noteCount) >= rasterConfidence*float64(rasterNoteCount) {
		return []symbol.Page{page}, nil
	}
	return pages, nil
}

// ratePages smooths the confidence, so that one odd bar on a short page does not decide it.
func ratePages(pages ...symbol.Page) (confidence float64, noteCount int) {
	var systems []layout.System
	for _, page := range pages {
		systems = append(systems, layout.ReadSystems(page)...)
	}
	result := assemble.BuildScore(systems)
	const priorBarCount = 4
	return 1 - float64(len(result.LowConfidenceBars))/float64(len(result.Score.BarTable)+priorBarCount), len(result.Score.Notes)
}

func readVectorPage(ctx context.Context, document *poppler.Document, number int) (symbol.Page, error) {
	texts, err := document.ReadTexts(ctx, number)
	if err != nil {
		return symbol.Page{}, err
	}
	// Converting a scan to SVG would take seconds and give nothing.
	if len(texts) == 0 {
		if isScan, err := document.HasLargeImage(ctx, number); isScan || err != nil {
			return symbol.Page{}, err
		}
	}
	shapes, err := document.ReadShapes(ctx, number)
	if err != nil {
		return symbol.Page{}, err
	}
	page, spacePt, err := vector.ReadPage(shapes)
	if err != nil || len(page.Staves) == 0 {
		return page, err
	}
	for _, t := range texts {
		page.Texts = append(page.Texts, symbol.Text{
			Content: t.Content, Left: t.Left / spacePt, Right: t.Right / spacePt, Top: t.Top / spacePt, Bottom: t.Bottom / spacePt,
		})
	}
	return page, nil
}

func checkImage(path string) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	return picture.CheckHeader(file)
}

func readImageFile(ctx context.Context, path string) ([]symbol.Page, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	decodeMutex.Lock()
	gray, err := picture.Decode(file)
	decodeMutex.Unlock()
	if err != nil {
		return nil, err
	}
	return readImage(ctx, gray)
}

// readImage returns the pages whose staves open with clefs, which ruled paper and tables lack. If
// there are none, the image may be upside down, so it is read again after a half turn.
func readImage(ctx context.Context, gray *image.Gray) ([]symbol.Page, error) {
	var pages []symbol.Page
	straightened := dewarp.StraightenPages(gray)
	for attempt := 0; attempt < 2 && len(pages) == 0; attempt++ {
		for i := range straightened {
			page, err := detect.ReadPage(ctx, straightened[i])
			if err != nil {
				return nil, err
			}
			if 3*countOpeningClefs(page) >= len(page.Staves) || isLeadSheet(page) {
				pages = append(pages, page)
			}
			straightened[i].RotateHalfTurn()
		}
		slices.Reverse(straightened)
	}
	return pages, nil
}

func countOpeningClefs(page symbol.Page) int {
	count := 0
	for _, staff := range page.Staves {
		if opensWithClef(page, staff, 0) {
			count++
		}
	}
	return count
}

// isLeadSheet accepts a page that prints a clef only on its first staff.
func isLeadSheet(page symbol.Page) bool {
	const maxStaffCount, minClefProbability = 12, 0.5
	return len(page.Staves) <= maxStaffCount && opensWithClef(page, page.Staves[0], minClefProbability)
}

func opensWithClef(page symbol.Page, staff symbol.Staff, minProbability float64) bool {
	return slices.ContainsFunc(page.Glyphs, func(glyph symbol.Glyph) bool {
		return glyph.Kind.IsClef() && glyph.Probability > minProbability &&
			glyph.X < staff.Left+symbol.MaxOpeningClefOffset && staff.GetDistance(glyph.Y) == 0
	})
}
