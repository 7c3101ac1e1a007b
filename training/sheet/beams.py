"""Shortens the stems of beamed groups in Verovio's SVG, as crowded plate engraving does."""

from xml.etree.ElementTree import Element

import numpy as np

from sheet.svg import UNITS_PER_SPACE, parse_numbers

BEAM_PITCH = 0.75 * UNITS_PER_SPACE


def find_children(element: Element, class_name: str) -> list[Element]:
    """Return the first child of each descendant group of the given class."""
    return [g[0] for g in element.iter() if g.get("class") == class_name and len(g)]


def move_beams(group: Element, clearance: float, pitch_scale: float) -> None:
    """Move the beams to `clearance` spaces from the nearest head, and scale their spacing."""
    stems = find_children(group, "stem")
    polygons = [child for child in group if child.tag.endswith("polygon")]
    lines = np.array([parse_numbers(stem.attrib["d"]) for stem in stems]).reshape(-1, 4)
    directions = set(np.sign(lines[:, 1] - lines[:, 3]))
    if len(directions) != 1 or not polygons or len(set(lines[:, 0])) < 2:
        return
    direction = directions.pop()
    outer_edge = np.poly1d(np.polyfit(lines[:, 0], lines[:, 3], 1))
    corners = [np.array(parse_numbers(p.attrib["points"])).reshape(-1, 2) for p in polygons]
    depths = [float(np.mean(c[:, 1] - outer_edge(c[:, 0]))) * direction for c in corners]
    heads = np.array(
        [parse_numbers(head.attrib["transform"])[:2] for head in find_children(group, "notehead")]
    )
    nearest = ((heads[:, 1] - outer_edge(heads[:, 0])) * direction).min()
    shift = direction * max(0, nearest - max(depths) - clearance * UNITS_PER_SPACE)
    for polygon, points, depth in zip(polygons, corners, depths, strict=True):
        level = round((depth - min(depths)) / BEAM_PITCH)
        points[:, 1] += shift + direction * level * BEAM_PITCH * (pitch_scale - 1)
        polygon.set("points", " ".join(f"{x:.0f},{y:.0f}" for x, y in points))
    for stem, (x, root_y, _, tip_y) in zip(stems, lines, strict=True):
        stem.set("d", f"M{x:.0f} {root_y:.0f} L{x:.0f} {tip_y + shift:.0f}")
        # An inner stem may be drawn only as far as the innermost beam that spans it.
        spanning = [c[:, 0].min() < x - 30 and c[:, 0].max() > x + 30 for c in corners]
        stem.set("hidden-length", str(max(0, sum(spanning) - 1) * direction * 0.75 * pitch_scale))
