% Source of study.pdf: lilypond -dno-point-and-click study.ly
\version "2.24.0"
\header { title = "Little Study" composer = "Fermata" tagline = ##f }
\paper { paper-width = 200\mm paper-height = 125\mm }
\new PianoStaff <<
  \new Staff {
    \key g \major \time 3/4 \tempo 4 = 84 \partial 4
    d''8-1\p( e''-2) |
    \repeat volta 2 {
      fis''4. f''8 f''4 |
      << { g''2 a''4 } \\ { b'4 c'' cis'' } >> |
      \tuplet 3/2 { b'8 c'' d'' } \grace fis''8 e''4 dis''4~ | \break
    }
    \alternative {
      { dis''4 r8 a'16 b' c''8. a'16 | }
      { \ottava 1 b'''4 d'''' \ottava 0 r | }
    }
    <b' d'' g''>2.\f \bar "|."
  }
  \new Staff {
    \clef bass \key g \major
    r4 | <d a>2. | g4 r e | c2 r4 | R2. | \clef treble d'4 fis' a' | \clef bass g,2.
  }
>>
