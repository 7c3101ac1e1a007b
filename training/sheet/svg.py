"""Coordinates in Verovio's SVG."""

import re

import numpy as np
from numpy.typing import NDArray

UNITS_PER_SPACE = 180
PAGE_MARGIN = 500
NUMBER = re.compile(r"-?\d+\.?\d*")


def parse_numbers(text: str) -> list[float]:
    """Return the numbers in an SVG attribute."""
    return [float(number) for number in NUMBER.findall(text)]


def parse_points(text: str) -> NDArray[np.float64]:
    """Return the coordinate pairs in an SVG attribute, in staff spaces."""
    return (np.array(parse_numbers(text)).reshape(-1, 2) + PAGE_MARGIN) / UNITS_PER_SPACE
