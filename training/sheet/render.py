"""Redraws a Verovio SVG page in a random style, and labels it from the SVG's class names."""

from xml.etree.ElementTree import Element

import cairo
import numpy as np
from numpy.typing import NDArray

from sheet.beams import move_beams
from sheet.fonts import get_bounds, trace_outline
from sheet.labels import Head, PageLabels
from sheet.style import Style
from sheet.svg import PAGE_MARGIN, UNITS_PER_SPACE, parse_numbers, parse_points
from sheet.vocabulary import ACCIDENTALS, COARSE_KINDS, FLAGS, HEADS, SMUFL_KINDS

STORED_PIXELS_PER_SPACE = 16
GLYPH_SCALE = 0.72
TUPLET_ZERO = 0xE880


class PageRenderer:
    """Draws ink coverage into `surface` and collects `labels`, both in staff spaces."""

    def __init__(self, style: Style, width: float, height: float) -> None:
        self.style = style
        self.labels = PageLabels()
        self.surface = cairo.ImageSurface(
            cairo.FORMAT_A8,
            int(width * STORED_PIXELS_PER_SPACE),
            int(height * STORED_PIXELS_PER_SPACE),
        )
        self.context = cairo.Context(self.surface)
        self.context.scale(STORED_PIXELS_PER_SPACE, STORED_PIXELS_PER_SPACE)
        self.context.set_line_join(cairo.LINE_JOIN_ROUND)
        self.staff_line_y = 0.0
        self.note_id = ""

    def draw_element(self, element: Element, classes: tuple[str, ...], event: int) -> None:
        """Draw a subtree. `event` identifies the enclosing chord, or else the enclosing note."""
        tag = element.tag.rpartition("}")[2]
        if tag in ("g", "svg"):
            name = element.get("class", "").partition(" ")[0]
            if name == "chord" or (name == "note" and "chord" not in classes):
                event = id(element)
            if name == "note":
                self.note_id = element.attrib["id"]
            elif name == "tie" and "-" in element.get("id", ""):
                start_id, end_id = element.attrib["id"].split("-")
                self.labels.tie_ends |= {(start_id, 0), (end_id, 1)}
            elif name == "beam":
                clearance = self.style.beam_clearance + self.style.rng.uniform(0, 0.7)
                move_beams(element, clearance, self.style.beam_pitch_scale)
            self.context.save()
            if element.get("transform", "").startswith("rotate"):
                angle, *pivot = parse_numbers(element.attrib["transform"])
                x, y = (np.array(pivot) + PAGE_MARGIN) / UNITS_PER_SPACE
                self.context.translate(x, y)
                self.context.rotate(np.radians(angle))
                self.context.translate(-x, -y)
            for child in element:
                self.draw_element(child, (*classes, name), event)
            self.context.restore()
        elif tag == "use":
            self.draw_glyph(element, classes[-1], event)
        elif tag == "path":
            self.draw_path(element, classes[-1], event)
        elif tag == "polygon":
            self.draw_polygon(parse_points(element.attrib["points"]), classes[-1])
        elif tag == "polyline":
            self.stroke_points(parse_points(element.attrib["points"]), self.style.stem_width)
        elif tag == "ellipse" and classes[-1] == "dots":
            self.draw_dot(*parse_points(f"{element.get('cx')} {element.get('cy')}")[0])
        elif tag == "text" and "x" in element.attrib:
            x, y = parse_points(f"{element.get('x')} {element.get('y')}")[0]
            size = self.style.rng.uniform(1.5, 2.1 if classes[-1] == "fing" else 2.8)
            is_italic = classes[-1] == "dir" and self.style.rng.random() < 0.6
            x -= 0.45 if element.get("text-anchor") == "middle" else 0
            self.draw_text("".join(element.itertext()).strip(), x, y, size, is_italic)

    def draw_text(self, text: str, x: float, y: float, size: float, is_italic: bool) -> None:
        """Draw text from its baseline origin."""
        slant = cairo.FONT_SLANT_ITALIC if is_italic else cairo.FONT_SLANT_NORMAL
        is_bold = self.style.rng.random() < 0.5
        weight = cairo.FONT_WEIGHT_BOLD if is_bold else cairo.FONT_WEIGHT_NORMAL
        self.context.select_font_face(self.style.text_family, slant, weight)
        self.context.set_font_size(size)
        self.context.move_to(x, y)
        self.context.text_path(text)
        self.context.fill()

    def draw_dot(self, x: float, y: float) -> None:
        """Draw an augmentation or repeat dot."""
        x += self.style.rng.uniform(-0.05, 0.25)
        y += self.style.rng.normal(0, self.style.jitter * 1.5)
        self.context.arc(x, y, self.style.dot_radius, 0, 2 * np.pi)
        self.context.fill()
        self.labels.add_point("dot", x, y)

    def draw_glyph(self, element: Element, parent: str, event: int) -> None:
        """Draw a SMuFL glyph and label it if it is in the vocabulary."""
        code = int(element.attrib["{http://www.w3.org/1999/xlink}href"][1:5], 16)
        *translation, scale, _ = parse_numbers(element.attrib["transform"])
        origin = (np.array(translation) + PAGE_MARGIN) / UNITS_PER_SPACE
        scale /= GLYPH_SCALE
        outline = self.style.get_outline(code)
        if not outline:
            return
        kind = SMUFL_KINDS.get(code, "")
        is_on_line = abs((origin[1] - self.staff_line_y + 0.5) % 1 - 0.5) < 0.25
        origin += self.style.rng.normal(0, self.style.jitter, 2) * [0.5, 1]
        x, y = origin + scale * np.mean(get_bounds(outline), axis=0)
        if parent == "tupletNum":
            kind = f"tuplet{code - TUPLET_ZERO}"
        if parent == "tupletNum" and self.style.has_text_tuplets:
            self.draw_text(kind[-1], x - 0.5, y + 0.68, 2, is_italic=True)
        elif kind == "dot":
            self.draw_dot(x - 0.1, y)
        else:
            trace_outline(self.context, [origin + scale * contour for contour in outline])
            self.fill_path(self.style.glyph_spread)
        if kind in HEADS:
            self.labels.heads.append(
                Head(self.note_id, x, y, HEADS.index(kind), event, scale < 0.9, is_on_line)
            )
        elif kind in ACCIDENTALS:
            self.labels.add_point("accidental", x, origin[1], ACCIDENTALS.index(kind))
        elif kind in FLAGS:
            self.labels.flag_counts[event] = FLAGS.index(kind) + 1
        elif kind in COARSE_KINDS:
            self.labels.add_point("glyph", x, y, COARSE_KINDS.index(kind))

    def fill_path(self, spread: float) -> None:
        """Fill the current path, emboldened by a stroke of width `spread`."""
        if spread > 0:
            self.context.set_line_width(spread)
            self.context.stroke_preserve()
        self.context.fill()

    def stroke_points(self, points: NDArray[np.float64], width: float) -> None:
        """Draw a polyline."""
        for x, y in points.tolist():
            self.context.line_to(x, y)
        self.context.set_line_width(width)
        self.context.stroke()

    def draw_polygon(self, points: NDArray[np.float64], parent: str) -> None:
        """Draw a beam or another filled polygon."""
        trace_outline(self.context, [points])
        self.fill_path(self.style.beam_spread)
        if parent == "beam" and len(points) == 4:
            self.labels.add_segment(
                "beam", np.array([points[0] + points[3], points[1] + points[2]]) / 2
            )

    def draw_path(self, element: Element, parent: str, event: int) -> None:
        """Draw a line, or a pair of Bezier curves."""
        points = parse_points(element.attrib["d"])
        style = self.style
        if parent == "tie" and len(points) == 7:
            self.draw_tie(points)
            return
        if "C" in element.attrib["d"] and len(points) == 7:
            self.context.move_to(*points[0])
            self.context.curve_to(*points[1:4].flat)
            self.context.curve_to(*points[4:7].flat)
            self.fill_path(style.arc_width / 2)
            if parent == "slur":
                self.labels.add_arc(points[:4])
                self.labels.slurs.append(points[[0, 3]])
            return
        width = float(element.get("stroke-width", 18)) / UNITS_PER_SPACE
        if parent == "staff":
            width = style.staff_width * style.rng.uniform(0.85, 1.15)
            self.staff_line_y = points[0, 1]
        elif parent == "ledgerLines":
            width = style.ledger_width
        elif parent == "stem" and points[0, 0] == points[1, 0]:
            width = style.stem_width
            self.labels.stems[event] = points.copy()
            if style.has_short_inner_stems:
                points[1, 1] += float(element.get("hidden-length", 0))
        elif parent in ("barLine", "system") and points[0, 0] == points[1, 0]:
            width = max(width, style.bar_width) if width > 0.3 else style.bar_width
            self.labels.add_segment("barLine", points)
        elif parent == "voltaBracket":
            width = style.stem_width
            if points[0, 1] == points[1, 1]:
                self.labels.add_segment("voltaLine", points)
        elif parent == "octave":
            self.context.set_dash(style.octave_dashes)
            width = style.stem_width
            self.labels.add_segment("octaveLine", points)
        self.stroke_points(points, width)
        self.context.set_dash([])

    def draw_tie(self, points: NDArray[np.float64]) -> None:
        """Draw a tie whose ends lie anywhere from beside the heads to above their centres."""
        style = self.style
        direction = np.sign(points[1, 1] - points[0, 1])
        max_inset = (points[3, 0] - points[0, 0] - 1.9) / 2
        inset = max(style.tie_inset * style.rng.uniform(0.5, 1), min(-max_inset, 0))
        lift = direction * (max(inset, 0) * 0.5 + style.rng.uniform(-0.3, 0.25))
        start = points[0] + [0.35 - inset, lift]
        end = points[3] + [inset - 0.35, lift]
        length = max(end[0] - start[0], 0.5)
        height = direction * style.tie_height * min(0.35 + 0.12 * length, 1.3)
        inner = height - direction * style.arc_width
        self.context.move_to(*start)
        along, across = np.array([length / 4, 0]), np.array([0, 1])
        controls = np.array(
            [start, start + along + across * height, end - along + across * height, end]
        )
        self.context.curve_to(*controls[1:].flat)
        self.context.curve_to(
            *end - along + across * inner, *start + along + across * inner, *start
        )
        self.fill_path(0.06)
        self.labels.add_arc(controls)
