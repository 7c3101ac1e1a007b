"""Symbol classes and output channels. The Go packages index them in the same order."""

DIGITS = tuple(f"digit{value}" for value in range(10))
HEADS = ("headBlack", "headHalf", "headWhole")
ACCIDENTALS = ("sharp", "flat", "natural", "doubleSharp", "doubleFlat")
RESTS = ("restWhole", "restHalf", "restQuarter", "rest8", "rest16", "rest32", "rest64")
CLEFS = ("clefG", "clefF", "clefC")
SIGNS = ("timeCommon", "timeCut", "octave", "segno", "coda")
FLAGS = ("flag8", "flag16", "flag32", "flag64")

# Classes of the outline classifier, in the order of symbol.Kind.
KINDS = ("none", "letter", *HEADS, *ACCIDENTALS, *RESTS, *CLEFS, *SIGNS, *DIGITS, "dot", *FLAGS)

# Classes of the page network's coarse output, which follow its heat-map channel.
TUPLET_DIGITS = (2, 3, 4, 5, 6, 7)
COARSE_KINDS = (*RESTS, *CLEFS, *SIGNS, *DIGITS, *(f"tuplet{n}" for n in TUPLET_DIGITS))

# The page network's fine output: heat maps, masks, then the attributes of each heat map's peaks.
HEAT_MAPS = ("head", "stemTip", "accidental", "dot")
MASKS = ("stem", "barLine", "beam", "octaveLine", "voltaLine", "arc")
HEAD_FLAGS = ("isGrace", "hasStemUp", "hasStemDown", "startsTie", "endsTie", "isOnLine")
TIP_FLAGS = ("isUp",)
BEAM_COUNT_CLASSES = 5
FINE_CHANNEL_COUNT = 32
COARSE_CHANNEL_COUNT = 1 + len(COARSE_KINDS)

PIXELS_PER_SPACE = 10

SMUFL_KINDS: dict[int, str] = {
    0xE0A4: "headBlack",
    0xE0A3: "headHalf",
    0xE0A2: "headWhole",
    0xE262: "sharp",
    0xE260: "flat",
    0xE261: "natural",
    0xE263: "doubleSharp",
    0xE264: "doubleFlat",
    **{0xE4E3 + index: kind for index, kind in enumerate(RESTS)},
    0xE4F2: "restQuarter",
    0xE4F4: "restWhole",
    0xE4F5: "restHalf",
    0xE4F6: "restQuarter",
    0xE050: "clefG",
    0xE07A: "clefG",
    0xE052: "clefG",
    0xE062: "clefF",
    0xE07C: "clefF",
    0xE05C: "clefC",
    0xE07B: "clefC",
    0xE08A: "timeCommon",
    0xE08B: "timeCut",
    **dict.fromkeys((0xE510, 0xE511, 0xE512, 0xE513, 0xE51C), "octave"),
    0xE047: "segno",
    0xE048: "coda",
    **{0xE080 + value: kind for value, kind in enumerate(DIGITS)},
    0xE044: "dot",
    0xE1E7: "dot",
    **{0xE240 + index: FLAGS[index // 2] for index in range(8)},
}
