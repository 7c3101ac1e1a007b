package vector

import (
	"math"
	"slices"

	"fermata/server/internal/sheet/symbol"
)

const maxDashLength = 1.3

// addHorizontals sorts the horizontal lines into ledger lines, dashed lines and voltas.
func addHorizontals(page *symbol.Page, parts *primitives, figures []figure) {
	var dashes []symbol.Horizontal
	for _, line := range joinHorizontals(parts.horizontals, 0.04, 0.05) {
		if page.Staves[symbol.FindNearestStaff(page.Staves, line.Y)].GetDistance(line.Y) < 0.3 {
			continue
		}
		page.Ledgers = append(page.Ledgers, line)
		if line.Right-line.Left < maxDashLength {
			dashes = append(dashes, line)
		} else if passes := readVoltaNumbers(page, line); len(passes) > 0 {
			page.Voltas = append(page.Voltas, symbol.Volta{Horizontal: line, Passes: passes})
		}
	}
	for _, f := range figures {
		if f.GetHeight() < 0.3 && f.GetWidth() < maxDashLength {
			dashes = append(dashes, symbol.Horizontal{Left: f.Left, Right: f.Right, Y: f.GetCentre().Y})
		}
	}
	page.DashedLines = slices.DeleteFunc(
		joinHorizontals(append(dashes, parts.dashed...), 0.06, 1.6),
		func(line symbol.Horizontal) bool { return line.Right-line.Left < maxDashLength },
	)
}

// readVoltaNumbers returns the digits inside the hook at the line's left end, if it has one.
func readVoltaNumbers(page *symbol.Page, line symbol.Horizontal) []int {
	hasHook := slices.ContainsFunc(page.BarLines, func(hook symbol.Vertical) bool {
		return math.Abs(hook.X-line.Left) < 0.3 && math.Abs(hook.Top-line.Y) < 0.3 && hook.Bottom-hook.Top > 1
	})
	if !hasHook {
		return nil
	}
	var passes []int
	for right, isExtended := line.Left, true; isExtended; {
		isExtended = false
		for _, glyph := range page.Glyphs {
			if glyph.Kind > symbol.Digit0 && glyph.Kind <= symbol.Digit9 && glyph.Y > line.Y+0.4 && glyph.Y < line.Y+2.4 &&
				glyph.X > right && glyph.X < min(right+2.6, line.Right) {
				if pass := int(glyph.Kind - symbol.Digit0); len(passes) == 0 || pass > passes[len(passes)-1] {
					passes, right, isExtended = append(passes, pass), glyph.X, true
				}
			}
		}
	}
	return passes
}
