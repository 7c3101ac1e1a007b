import { BUILTIN_SONGS } from '../../content/catalogue';
import { joinDetails } from '../../utils/format';
import ListRow from '../ListRow';
import ListSection from '../ListSection';

const CLASSICS = BUILTIN_SONGS.filter((song) => song.collection === 'classics');
const CREDITS = [
  {
    title: 'Piano sound',
    detail:
      'Salamander Grand Piano V3 by Alexander Holm, CC BY 3.0 (creativecommons.org/licenses/by/3.0). Trimmed and converted to mono.',
  },
  {
    title: 'Music symbols',
    detail: 'Bravura by Steinberg Media Technologies, SIL Open Font License 1.1.',
  },
  { title: 'Typeface', detail: 'Inter by the Inter Project Authors, SIL Open Font License 1.1.' },
  {
    title: 'Course music',
    detail: 'Fermata’s own exercises and arrangements of public-domain tunes.',
  },
];

export default function CreditSections() {
  return (
    <>
      <ListSection title="Credits">
        {CREDITS.map((credit) => (
          <ListRow key={credit.title} {...credit} />
        ))}
      </ListSection>
      <ListSection
        title="Editions of the classics"
        footnote="The music is in the public domain. We took its notes from these editions."
      >
        {CLASSICS.map(({ id, title, composer, edition }) => (
          <ListRow key={id} title={title} detail={joinDetails([composer, edition])} />
        ))}
      </ListSection>
    </>
  );
}
