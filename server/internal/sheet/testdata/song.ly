% Source of song.pdf, a song on page 1 and a lead sheet on page 2: lilypond -dno-point-and-click song.ly
\version "2.24.0"
\header { tagline = ##f }
\paper { paper-width = 150\mm paper-height = 90\mm print-page-number = ##f }
<<
  \new Staff { \time 2/4 a''4 b'' | c'''2 \bar "|." }
  \addlyrics { Do be good. }
  \new PianoStaff <<
    \new Staff { e'4 f' | g'2 }
    \new Staff { \clef bass c2 | g,2 }
  >>
>>
\pageBreak
<<
  \new ChordNames \chordmode { bes2 | f:7 }
  \new Staff { \key f \major \time 2/4 bes'4 d''8 c'' | a'2 \bar "|." }
  \addlyrics { O -- ver the sea. }
>>
