"""The labels of one page, in staff spaces."""

from dataclasses import dataclass, field

import numpy as np
from numpy.typing import NDArray

from sheet.vocabulary import BEAM_COUNT_CLASSES, HEAD_FLAGS, HEAT_MAPS, MASKS

POINT_GROUPS = (*HEAT_MAPS, "glyph", "distractor")
# One end of a slur often looks like one end of a tie, so its target is neither 0 nor 1.
SLUR_END_TARGET = 0.4
Points = NDArray[np.float64]


@dataclass
class Head:
    """A note head. Heads of one chord share `event`."""

    note_id: str
    x: float
    y: float
    kind: int
    event: int
    is_grace: bool
    is_on_line: bool


@dataclass
class PageLabels:
    """Point rows are (group, x, y, class, flags...); segment rows are (mask, x0, y0, x1, y1)."""

    points: list[list[float]] = field(default_factory=list)
    segments: list[list[float]] = field(default_factory=list)
    heads: list[Head] = field(default_factory=list)
    stems: dict[int, Points] = field(default_factory=dict)
    flag_counts: dict[int, int] = field(default_factory=dict)
    slurs: list[Points] = field(default_factory=list)
    # A note ID, and 0 if a tie starts there or 1 if one ends there.
    tie_ends: set[tuple[str, int]] = field(default_factory=set)

    def add_point(
        self, group: str, x: float, y: float, kind: int = 0, flags: tuple[float, ...] = ()
    ) -> None:
        """Label a heat-map peak."""
        padding = [0.0] * (len(HEAD_FLAGS) - len(flags))
        self.points.append([POINT_GROUPS.index(group), x, y, kind, *flags, *padding])

    def add_segment(self, mask: str, ends: Points) -> None:
        """Label a line of a mask."""
        self.segments.append([MASKS.index(mask), *ends[0], *ends[1]])

    def add_arc(self, controls: Points) -> None:
        """Label a cubic Bezier curve."""
        t = np.linspace(0, 1, 13)[:, None]
        weights = np.hstack([(1 - t) ** 3, 3 * t * (1 - t) ** 2, 3 * t * t * (1 - t), t**3])
        curve = weights @ controls
        for index in range(len(curve) - 1):
            self.add_segment("arc", curve[index : index + 2])

    def build_arrays(self) -> tuple[Points, Points]:
        """Derive the stem and head labels, and return the point and segment rows."""
        self.label_stems()
        self.label_heads()
        return np.array(self.points), np.array(self.segments)

    def label_stems(self) -> None:
        """Label each stem and its tip, whose class is the number of beams or flags."""
        rows = [row[1:] for row in self.segments if row[0] == MASKS.index("beam")]
        x0, y0, x1, y1 = np.array(rows).reshape(-1, 4).T
        slope = (y1 - y0) / np.where(x1 == x0, 1, x1 - x0)
        for event, ends in self.stems.items():
            (x, root_y), (_, tip_y) = ends
            is_up = tip_y < root_y
            depth = (y0 + (x - x0) * slope - tip_y) * (1 if is_up else -1)
            is_crossed = (np.minimum(x0, x1) - 0.1 <= x) & (x <= np.maximum(x0, x1) + 0.1)
            count = 0
            last_depth = -0.55
            for value in np.sort(depth[is_crossed & (depth > -0.5)]):
                if 0.4 < value - last_depth < 1.1 or (count == 0 and value < 0.45):
                    count, last_depth = count + 1, value
            count = min(self.flag_counts.get(event, count), BEAM_COUNT_CLASSES - 1)
            self.add_point("stemTip", x, tip_y + (0.3 if is_up else -0.3), count, (is_up,))
            self.add_segment("stem", ends)

    def label_heads(self) -> None:
        """Label the heads, merging a head that two voices share."""
        centres = np.array([(head.x, head.y) for head in self.heads])
        tie_targets = np.array(
            [[(h.note_id, side) in self.tie_ends for side in (0, 1)] for h in self.heads], float
        )
        for ends in self.slurs:
            for side, end in enumerate(ends):
                distances = np.hypot((centres[:, 0] - end[0]) * 0.6, centres[:, 1] - end[1])
                index = distances.argmin()
                if distances[index] < 1.3:
                    tie_targets[index, side] = max(tie_targets[index, side], SLUR_END_TARGET)
        flags = np.zeros((len(centres), len(HEAD_FLAGS)))
        for index, head in enumerate(self.heads):
            stem = self.stems.get(head.event)
            rise = 0 if stem is None else stem[0, 1] - stem[1, 1]
            flags[index] = (head.is_grace, rise > 0, rise < 0, *tie_targets[index], head.is_on_line)
        for index, head in enumerate(self.heads):
            shared = np.flatnonzero(np.abs(centres - centres[index]).max(axis=1) < 0.3)
            if shared[0] == index:
                self.add_point("head", head.x, head.y, head.kind, tuple(flags[shared].max(axis=0)))
