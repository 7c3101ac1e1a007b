"""Random piano notation in MEI. It need not sound like music, only look like it."""

import random
from dataclasses import dataclass, field

METERS = [(4, 4), (3, 4), (2, 4), (6, 8), (3, 8), (2, 2), (9, 8), (12, 8), (5, 4), (6, 4)]
METERS += [(3, 2), (7, 8), (4, 8), (12, 16), (10, 8), (9, 16), (5, 8), (7, 4), (2, 8), (1, 4)]
CLEFS = ['shape="G" line="2"'] * 5 + ['shape="F" line="4"'] * 5 + ['shape="C" line="3"']
WORDS = ["dolce", "cresc.", "dim.", "rit.", "a tempo", "legato", "poco a poco", "Allegro", "Fine"]
WORDS += ["D.C. al Coda", "sotto voce", "Andante.", "love", "good", "be", "the", "O", "do", "Bb7"]
WORDS += ["C", "Am", "F#m", "G7", "Eb", "con Ped.", "L.H.", "12", "38", "- - -", "espress."]
DYNAMICS = ["p", "pp", "f", "ff", "mf", "mp", "sf", "fz", "fp", "sfz"]
ARTICULATIONS = ["stacc"] * 5 + ["acc", "acc", "acc", "acc", "ten", "marc", "stacciss", "ten stacc"]
ACCIDENTALS = ["s"] * 6 + ["f"] * 6 + ["n"] * 6 + ["x", "ff"]

# Rhythms by their length in eighth notes. A dot follows its note value; "/" marks a tuplet.
RHYTHMS = {
    1: ["8", "8", "16 16", "16. 32", "32 32 32 32", "16 32 32", "16 16 16/3:2", "32 64 64 16"],
    2: ["4"] * 7
    + ["8 8"] * 6
    + ["16 16 16 16"] * 5
    + ["8. 16", "8. 16", "16 8.", "8 16 16", "16 16 8", "16 8 16", "8.. 32", "8 8 8/3:2"]
    + ["8 8 8/3:2", "4 8/3:2", "16 16 16 16 16 16/6:4", "16 16 16 16 16/5:4", "8. 32 32"]
    + ["32 32 32 32 32 32 32 32", "16 16 16 16 16 16 16/7:4", "8 16 64 64 64 64"],
    3: ["4.", "4.", "8 8 8", "8 8 8", "4 8", "8 4", "8. 16 8", "8 16 16 8", "8 8/2:3"],
    4: ["2"] * 5 + ["4. 8", "4. 8", "8 8 8 8", "8 8 8 8", "8 4 8", "4.. 16", "4 4 4/3:2"],
    6: ["2.", "2.", "2.", "8 8 8 8 8 8", "8 8 8 8/4:6"],
    8: ["1"] * 7 + ["2.. 8"],
    12: ["1."],
}


@dataclass
class Line:
    """The state of one voice: its staff position and the notes of its last event."""

    staff: int
    low: int
    high: int
    position: int
    previous: dict[int, str] = field(default_factory=dict)
    # Long notes are tied more often than short ones.
    tie_factor: float = 1


class Composer:
    """Writes one random piece, whose texture is drawn once from `seed`."""

    def __init__(self, seed: int) -> None:
        self.rng = rng = random.Random(seed)
        self.note_count = 0
        self.chord_rate = rng.choice([0.05, 0.2, 0.4, 0.8])
        self.accidental_rate = rng.choice([0.1, 0.2, 0.35])
        self.rest_rate = rng.choice([0.05, 0.12, 0.25])
        self.tie_rate = rng.choice([0.08, 0.2, 0.35])
        self.two_voice_rate = rng.choice([0.05, 0.3, 0.7])
        self.marking_rate = rng.choice([0.3, 1, 2])
        self.long_note_bias = rng.choice([0.7, 1.5, 4, 12])
        self.short_stem_rate = rng.choice([0.05, 0.2, 0.9])
        self.meter = (4, 4)
        self.controls: list[str] = []
        self.event_ids: list[str] = []
        self.lines = {staff: Line(staff, -7, 15, 4) for staff in (1, 2)}

    def sample_bool(self, probability: float) -> bool:
        """Return True with the given probability."""
        return self.rng.random() < probability

    def write_piece(self, bar_count: int) -> str:
        """Return the MEI document."""
        staves = "".join(
            f'<staffDef n="{n}" lines="5"><clef {self.rng.choice(CLEFS)}/></staffDef>'
            for n in (1, 2)
        )
        head = (
            f'<scoreDef {self.write_meter()} {self.write_key()}><staffGrp symbol="brace" '
            f'bar.thru="{str(self.sample_bool(0.8)).lower()}">{staves}</staffGrp></scoreDef>'
        )
        body = []
        for _ in range(bar_count):
            changes = [self.write_meter()] if self.sample_bool(0.3) else []
            changes += [self.write_key()] if self.sample_bool(0.12) else []
            if changes:
                body.append(f"<scoreDef {' '.join(changes)}/>")
            bar = self.write_bar()
            is_ending = self.sample_bool(0.08)
            body.append(
                f'<ending n="{self.rng.randint(1, 2)}.">{bar}</ending>' if is_ending else bar
            )
        return (
            '<mei xmlns="http://www.music-encoding.org/ns/mei" meiversion="5.0"><music><body><mdiv>'
            f"<score>{head}<section>{''.join(body)}</section></score></mdiv></body></music></mei>"
        )

    def write_meter(self) -> str:
        """Choose a meter and return its attributes."""
        self.meter = self.rng.choice(METERS[: self.rng.choice([1, 6, 8, len(METERS), len(METERS)])])
        symbol = {(4, 4): "common", (2, 2): "cut"}.get(self.meter)
        attribute = f' meter.sym="{symbol}"' if symbol and self.sample_bool(0.7) else ""
        return f'meter.count="{self.meter[0]}" meter.unit="{self.meter[1]}"{attribute}'

    def write_key(self) -> str:
        """Return the attribute of a random key signature."""
        count = self.rng.randint(0, 7)
        return f'keysig="{count}{self.rng.choice("sf") if count else ""}"'

    def write_bar(self) -> str:
        """Return one measure of both staves."""
        self.controls = []
        staves = []
        for staff, line in self.lines.items():
            if self.sample_bool(0.05):
                layers = ["<mRest/>"]
                line.previous = {}
            elif self.sample_bool(self.two_voice_rate):
                line.low, line.high = 1, 16
                lower = Line(staff, -7, 9, 2)
                if self.sample_bool(0.3):  # Close voices share heads and displace each other.
                    lower.position = line.position = self.rng.randint(-2, 10)
                    lower.low = line.low = line.position - 1
                    lower.high = line.high = line.position + 1
                layers = [self.write_voice(line), self.write_voice(lower)]
            else:
                line.low, line.high = -7, 15
                layers = [self.write_voice(line)]
            content = "".join(f'<layer n="{n + 1}">{v}</layer>' for n, v in enumerate(layers))
            staves.append(f'<staff n="{staff}">{content}</staff>')
        right = self.rng.choice(["single"] * 16 + ["rptend", "dbl", "end", "rptboth", "rptstart"])
        return f'<measure right="{right}">{"".join(staves + self.controls)}</measure>'

    def write_voice(self, line: Line) -> str:
        """Fill the bar with rhythms, then attach markings to their events."""
        self.event_ids = []
        remaining = self.meter[0] * 8 // self.meter[1]
        parts = []
        while remaining > 0:
            lengths = [length for length in RHYTHMS if length <= remaining]
            weights = [{1: 1, 2: 6, 3: 1.5}.get(n, 1.5 * self.long_note_bias) for n in lengths]
            length = self.rng.choices(lengths, weights)[0]
            remaining -= length
            if self.sample_bool(0.025):
                parts.append(f"<clef {self.rng.choice(CLEFS)}/>")
                line.previous = {}
            if self.sample_bool(0.04):
                parts.append(self.write_grace_notes(line))
            parts.append(self.write_rhythm(line, self.rng.choice(RHYTHMS[length])))
        self.add_markings(line.staff)
        return "".join(parts)

    def write_grace_notes(self, line: Line) -> str:
        """Return one flagged grace note or a beamed group."""
        count = self.rng.choice([1, 1, 2, 3])
        attributes = f'dur="{self.rng.choice([8, 16, 16, 32])}" '
        attributes += f'grace="{self.rng.choice(["acc", "unacc"])}"'
        notes = "".join(
            f'<note loc="{line.position + self.rng.randint(-2, 3)}" {attributes}'
            f"{self.write_accidental()}/>"
            for _ in range(count)
        )
        line.previous = {}
        return f"<beam>{notes}</beam>" if count > 1 else notes

    def write_accidental(self) -> str:
        """Return an accidental attribute, or an empty string."""
        has_accidental = self.sample_bool(self.accidental_rate)
        return f' accid="{self.rng.choice(ACCIDENTALS)}"' if has_accidental else ""

    def write_rhythm(self, line: Line, rhythm: str) -> str:
        """Return the events of one entry of RHYTHMS."""
        pattern, _, ratio = rhythm.partition("/")
        values = pattern.split()
        is_short = all(int(value.rstrip(".")) >= 8 for value in values)
        is_beamed = is_short and len(values) > 1 and self.sample_bool(0.85)
        rest_rate = self.rest_rate * (0.4 if is_beamed else 1.6)
        content = "".join(self.write_event(line, value, rest_rate) for value in values)
        if is_beamed and content.count("<rest") < len(values) - 1:
            if "<chord" not in content and self.sample_bool(0.07):
                content = self.cross_staves(content, line)
            content = f"<beam>{content}</beam>"
        if ratio:
            count, base = ratio.split(":")
            bracket = str(not is_beamed or self.sample_bool(0.2)).lower()
            content = (
                f'<tuplet num="{count}" numbase="{base}" bracket.visible="{bracket}" '
                f'num.place="{self.rng.choice(["above", "below"])}">{content}</tuplet>'
            )
        return content

    def cross_staves(self, content: str, line: Line) -> str:
        """Move the first notes of a beamed group to the other staff."""
        line.previous = {}
        count = self.rng.randint(1, content.count("<note") - 1)
        return content.replace("<note", f'<note staff="{3 - line.staff}"', count)

    def write_event(self, line: Line, value: str, rest_rate: float) -> str:
        """Return a rest, note or chord, which may be tied to the previous one."""
        attributes = f'dur="{value.rstrip(".")}" dots="{value.count(".")}"'
        if self.sample_bool(rest_rate):
            line.previous = {}
            return f"<rest {attributes}/>"
        is_tied = bool(line.previous) and self.sample_bool(self.tie_rate * line.tie_factor)
        is_repeated = is_tied or (bool(line.previous) and self.sample_bool(0.2))
        line.tie_factor = {"1": 3, "2": 3, "4": 2, "8": 0.7}.get(value.rstrip("."), 0.25)
        positions = list(line.previous) if is_repeated else self.choose_positions(line)
        child = ""
        if self.sample_bool(0.18 * self.marking_rate):
            side = self.rng.choice(["", "", ' place="above"', ' place="below"'])
            child = f'<artic artic="{self.rng.choice(ARTICULATIONS)}"{side}/>'
        if self.sample_bool(self.short_stem_rate):
            attributes += f' stem.len="{self.rng.uniform(4.8, 7):.1f}"'
        notes, ids = [], {}
        for position in positions:
            self.note_count += 1
            ids[position] = f"n{self.note_count}"
            own = attributes if len(positions) == 1 else ""
            if is_tied and self.sample_bool(0.85):
                start = line.previous[position]
                self.controls.append(
                    f'<tie xml:id="{start}-{ids[position]}" startid="#{start}" '
                    f'endid="#{ids[position]}"/>'
                )
            else:
                own += self.write_accidental()
            notes.append(f'<note xml:id="{ids[position]}" loc="{position}" {own}>')
        line.previous = ids
        self.event_ids.append(ids[positions[0]])
        if len(notes) > 2 and self.sample_bool(0.04):
            self.controls.append(f'<arpeg plist="{" ".join(f"#{i}" for i in ids.values())}"/>')
        if len(notes) == 1:
            return f"{notes[0]}{child}</note>"
        return f"<chord {attributes}>{child}{'</note>'.join(notes)}</note></chord>"

    def choose_positions(self, line: Line) -> list[int]:
        """Move the line and return the staff positions of its next note or chord."""
        step = self.rng.choice([-1, -1, -1, 1, 1, 1, -2, 2, -2, 2, -3, 3, -4, 4, -5, 5, -7, 7])
        if not line.low <= line.position + step <= line.high:
            step = -step
        line.position = min(max(line.position + step, line.low), line.high)
        positions = [line.position]
        if self.sample_bool(self.chord_rate):
            direction = -1 if line.position > 4 else 1
            for _ in range(self.rng.choice([1, 1, 2, 2, 3])):
                interval = self.rng.choice([1, 2, 2, 2, 2, 3, 3, 4, 5, 7])
                if abs(positions[-1] - line.position) + interval <= 9:
                    positions.append(positions[-1] + direction * interval)
        return sorted(positions)

    def add_markings(self, staff: int) -> None:
        """Attach slurs, text and ornaments, most of which the network must ignore."""
        rng = self.rng
        for index, event_id in enumerate(self.event_ids):
            side = rng.choice(["above", "below"])
            anchor = f'staff="{staff}" startid="#{event_id}"'
            placed = f'{anchor} place="{side}"'
            markings = [
                (0.12, f"<fing {placed}>{rng.randint(1, 5)}</fing>"),
                (0.025, f"<dynam {placed}>{rng.choice(DYNAMICS)}</dynam>"),
                (0.03, f"<dir {placed}>{rng.choice(WORDS)}</dir>"),
                (0.02, f"<{rng.choice(['trill', 'mordent', 'turn', 'fermata'])} {placed}/>"),
                (0.008, f'<pedal {anchor} dir="{rng.choice(["down", "up"])}"/>'),
                (0.004, f'<repeatMark {anchor} func="{rng.choice(["segno", "coda"])}"/>'),
            ]
            if later_ids := self.event_ids[index + 1 : index + 9]:
                end = f'endid="#{rng.choice(later_ids)}"'
                form = rng.choice(["cres", "dim"])
                markings += [
                    (0.09, f"<slur {anchor} {end}/>"),
                    (0.02, f'<hairpin {placed} {end} form="{form}"/>'),
                    (0.008, f'<octave {anchor} {end} dis="8" dis.place="{side}"/>'),
                ]
            self.controls += [
                m for rate, m in markings if self.sample_bool(rate * self.marking_rate)
            ]
